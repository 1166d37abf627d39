import path from 'node:path';

import type { Page, TestInfo } from '@playwright/test';

import { ROOT_DIRECTORY } from './stack';

// Entrance animations run in JavaScript, where Playwright cannot skip them.
const ANIMATION_DURATION_MS = 700;
const LAUNCH_TIMEOUT_MS = 60_000;

export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly testInfo: TestInfo,
  ) {}

  /** Launches the app at a deep link, such as /course/c00468, and waits for its first screen. */
  async open(deepLinkPath = '/'): Promise<void> {
    await this.page.goto(deepLinkPath);
    await this.page
      .locator('#root')
      .getByText(/\S/)
      .filter({ visible: true })
      .first()
      .waitFor({ timeout: LAUNCH_TIMEOUT_MS });
  }

  /** Fills a persisted store before the first launch. A reload keeps what the app saved since. */
  async preloadStore(name: string, state: object, version = 1): Promise<void> {
    await this.page.addInitScript(
      ({ key, value }) => {
        if (sessionStorage.getItem(key)) return;
        sessionStorage.setItem(key, 'preloaded');
        localStorage.setItem(key, value);
      },
      { key: `store/${name}`, value: JSON.stringify({ state, version }) },
    );
  }

  /** Saves the viewport as output/screenshots/<project>/<name>.png. */
  async captureScreen(name: string): Promise<void> {
    await this.page.evaluate(async () => void (await document.fonts.ready));
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    const directory = path.join(ROOT_DIRECTORY, 'output/screenshots', this.testInfo.project.name);
    await this.page.screenshot({ path: path.join(directory, `${name}.png`) });
  }
}
