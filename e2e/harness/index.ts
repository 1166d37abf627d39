import { test as baseTest, expect } from '@playwright/test';

import { APP_URL, USES_RUNNING_STACK } from './addresses';
import { ApiController } from './ApiController';
import { AppDriver } from './AppDriver';
import { collectBrowserErrors } from './browserErrors';

interface Fixtures {
  app: AppDriver;
  api: ApiController;
  language: 'ja' | 'en';
  /** Matches the console errors that do not fail a test. */
  allowedErrorPattern: RegExp | null;
}

export const test = baseTest.extend<Fixtures>({
  allowedErrorPattern: [null, { option: true }],

  page: async ({ page, allowedErrorPattern }, provide) => {
    // Metro's socket would reload the page whenever a source file is saved.
    if (USES_RUNNING_STACK) {
      await page.routeWebSocket(
        ({ host }) => host === new URL(APP_URL).host,
        () => {},
      );
    }
    const errors = collectBrowserErrors(page);
    await provide(page);
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
    const unexpectedErrors = errors.filter((error) => !allowedErrorPattern?.test(error));
    expect(unexpectedErrors, 'errors in the browser').toEqual([]);
  },

  app: ({ page }, provide, testInfo) => provide(new AppDriver(page, testInfo)),
  api: ({ page }, provide) => provide(new ApiController(page)),
  language: ({ locale }, provide) => provide(locale?.startsWith('ja') ? 'ja' : 'en'),
});

export { expect };
