import { execSync } from 'node:child_process';

import { createTestServerEnvironment, DROP_DATABASE_COMMAND, ROOT_DIRECTORY } from './stack';

export default function dropDatabase(): void {
  const env = { ...process.env, ...createTestServerEnvironment() };
  execSync(DROP_DATABASE_COMMAND, { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' });
}
