import type { Page } from '@playwright/test';

import { expect, test } from '../harness';

const RADAR = '/course/c00468?tab=radar';
const RETRY = { name: /再試行|Retry/ };

async function waitForTiles(page: Page): Promise<void> {
  await expect(page.getByRole('slider')).toBeVisible();
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
}

async function seekToFraction(page: Page, fraction: number): Promise<void> {
  const slider = page.getByRole('slider');
  const { width } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: 22 } });
  await expect(page.getByRole('progressbar')).toBeHidden();
  await waitForTiles(page);
}

test('approaching rain', async ({ api, app, context, page }) => {
  await api.setClock('2027-01-16T08:12:00+09:00');
  await api.useScenario('seasonal');
  await app.open(RADAR);
  await waitForTiles(page);
  await app.captureScreen('radar');

  await seekToFraction(page, 0.5);
  await app.captureScreen('radar-forecast');

  await context.setOffline(true);
  await expect(page.getByRole('button', RETRY)).toBeVisible();
  await app.captureScreen('radar-offline');
});

test('storm with lightning', async ({ api, app, page }) => {
  await api.setClock('2027-01-16T14:12:00+09:00');
  await api.useScenario('storm');
  await app.open('/municipality/131121/radar');
  await page.getByRole('button', { name: /雷の活動度を表示|Show lightning/ }).click();
  await expect(page.getByText(/激しい雷|Severe/)).toBeVisible();
  await waitForTiles(page);
  await app.captureScreen('radar-lightning');
});

test('hourly frames', async ({ app, page }) => {
  await app.open(RADAR);
  await seekToFraction(page, 0.8);
  await app.captureScreen('radar-hourly');
});

test('failures', async ({ api, app, page }) => {
  await api.useScenario('seasonal');
  await api.fail('/radar/intensity-series');
  const restoreTiles = await api.fail('/radar/tiles');
  await app.open(RADAR);
  await expect(page.getByRole('heading', { name: /表示できません|unavailable/ })).toBeVisible();
  await app.captureScreen('radar-unavailable');

  await restoreTiles();
  await api.delay('/radar/tiles', 4000);
  await page.getByRole('button', RETRY).click();
  await app.captureScreen('radar-loading');

  await expect(page.getByRole('slider')).toBeVisible();
  await app.captureScreen('radar-no-outlook');
});
