// Prepares the database, then runs the stand-in, the server and both development entries.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { createServerEnvironment, usesSampleData } from './environment';
import { selectNetworkAddress } from './networkAddress';
import { assertPortsFree, type Ports, readPorts, waitForPort } from './ports';
import { assertRedisAvailable, assertServerPackagesInstalled } from './prerequisites';
import { listProcesses } from './processes';
import { PREPARE_DATABASE_PATH, PYTHON_PATH } from './serverPaths';
import { StartupError } from './StartupError';
import { createStartupMessage } from './startupMessage';

const KILL_TIMEOUT_MS = 5000;

async function runDevelopmentStack(): Promise<void> {
  if (existsSync('.env')) process.loadEnvFile('.env');
  const ports = readPorts(process.env);
  assertServerPackagesInstalled();
  assertRedisAvailable();
  await assertPortsFree(ports);
  prepareDatabase(ports);

  const networkAddress =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME || selectNetworkAddress(networkInterfaces());
  const { result } = concurrently(listProcesses(process.env, ports, networkAddress), {
    prefixColors: ['auto'],
    padPrefix: true,
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
  });
  // concurrently has already printed which process ended, and its exit code.
  result.catch(() => (process.exitCode = 1));

  await Promise.all(Object.values(ports).map(waitForPort));
  console.log(
    await createStartupMessage(ports, networkAddress, usesSampleData(process.env, ports)),
  );
}

function prepareDatabase(ports: Ports): void {
  const env = { ...process.env, ...createServerEnvironment(process.env, ports) };
  const { status } = spawnSync(PYTHON_PATH, [PREPARE_DATABASE_PATH], { env, stdio: 'inherit' });
  // The script prints the cause of its own failure.
  if (status !== 0) process.exit(1);
}

runDevelopmentStack().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
