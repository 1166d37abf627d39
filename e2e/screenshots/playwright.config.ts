import { defineConfig } from '@playwright/test';

import { baseConfig, PHONE_VIEWPORT } from '../harness/baseConfig';

const LOCALES = { ja: 'ja-JP', en: 'en-US' };
const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 568 }];

export default defineConfig(baseConfig, {
  testDir: '.',
  use: { deviceScaleFactor: 2 },
  projects: Object.entries(LOCALES).flatMap(([language, locale]) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${viewport.width}`,
      use: { locale, viewport },
    })),
  ),
});
