import { spawnSync } from 'node:child_process';

import { PYTHON_PATH } from './serverPaths';
import { StartupError } from './StartupError';

const REDIS_CHECK = 'import os, redis; redis.from_url(os.environ["REDIS_URL"]).ping()';

export function assertServerPackagesInstalled(): void {
  if (runPython('import django, psycopg, uvicorn')) return;
  throw new StartupError("The server's packages are missing. Run: poetry -C server install");
}

export function assertRedisAvailable(): void {
  if (!process.env.REDIS_URL || runPython(REDIS_CHECK)) return;
  throw new StartupError('Redis does not answer at REDIS_URL. Start it, or unset REDIS_URL.');
}

/** Returns whether `code` ran without an error. */
function runPython(code: string): boolean {
  return spawnSync(PYTHON_PATH, ['-c', code]).status === 0;
}
