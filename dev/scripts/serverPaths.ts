/** Paths are relative to the repository's root, where npm runs its scripts. */
export const PYTHON_PATH = 'server/.venv/bin/python';
export const PREPARE_DATABASE_PATH = 'dev/scripts/prepare_database.py';
