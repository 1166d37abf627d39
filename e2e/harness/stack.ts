import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import type { PlaywrightTestConfig } from '@playwright/test';

import { createAppEnvironment, createServerEnvironment } from '../../dev/scripts/environment';
import { createApiCommand } from '../../dev/scripts/processes';
import { PREPARE_DATABASE_PATH, PYTHON_PATH } from '../../dev/scripts/serverPaths';
import { E2E_PORTS } from './addresses';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DROP_DATABASE_COMMAND = `${PYTHON_PATH} ${PREPARE_DATABASE_PATH} --drop`;

const STARTUP_TIMEOUT_MS = 600_000;

/** Takes only the PostgreSQL server from the developer's settings, so tests touch no real data. */
export function createTestServerEnvironment(): Record<string, string> {
  const envPath = path.join(ROOT_DIRECTORY, '.env');
  const fileEnvironment = existsSync(envPath) ? parseEnv(readFileSync(envPath, 'utf8')) : {};
  const databaseUrl = new URL(
    process.env.DATABASE_URL || fileEnvironment.DATABASE_URL || 'postgres:///',
  );
  databaseUrl.pathname = '/test_kazeyomi_e2e';
  return {
    ...createServerEnvironment({ DATABASE_URL: databaseUrl.href }, E2E_PORTS),
    // An empty value overrides the one in .env and counts as unset.
    REDIS_URL: '',
    S3_BUCKET_NAME: '',
    MEDIA_URL: '',
    DJANGO_ALLOWED_HOSTS: '',
    FORECAST_SOURCE_API_KEY: '',
    MEDIA_ROOT: path.join(ROOT_DIRECTORY, 'output/e2e-media'),
  };
}

export function listWebServers(): PlaywrightTestConfig['webServer'] {
  const { API_PORT, PREVIEW_PORT, STUB_PORT } = E2E_PORTS;
  const servers = [
    {
      name: 'stand-in',
      port: STUB_PORT,
      command: 'npx tsx dev/stub-server/main.ts',
      env: { STUB_PORT: String(STUB_PORT) },
    },
    {
      name: 'api',
      port: API_PORT,
      command: [
        DROP_DATABASE_COMMAND,
        `${PYTHON_PATH} ${PREPARE_DATABASE_PATH}`,
        `${createApiCommand('127.0.0.1', API_PORT)} --log-level warning`,
      ].join(' && '),
      env: createTestServerEnvironment(),
    },
    {
      name: 'preview',
      port: PREVIEW_PORT,
      command: [
        'npx expo export --platform web --output-dir dist dev/preview',
        'npx tsx e2e/harness/servePreview.ts',
      ].join(' && '),
      env: createAppEnvironment({}, E2E_PORTS, 'localhost'),
    },
  ];
  return servers.map((server) => ({ ...server, cwd: ROOT_DIRECTORY, timeout: STARTUP_TIMEOUT_MS }));
}
