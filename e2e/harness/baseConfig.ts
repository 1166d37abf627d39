import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { APP_URL, USES_RUNNING_STACK } from './addresses';
import { createLaunchOptions } from './chromium';
import { listWebServers, ROOT_DIRECTORY } from './stack';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const managedStack = {
  webServer: listWebServers(),
  globalTeardown: path.join(__dirname, 'dropDatabase.ts'),
};

export const baseConfig: PlaywrightTestConfig = {
  ...(USES_RUNNING_STACK ? {} : managedStack),
  outputDir: path.join(ROOT_DIRECTORY, 'output/test-results'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    launchOptions: createLaunchOptions(),
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'ja-JP',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
};
