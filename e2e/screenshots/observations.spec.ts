import { expect, test } from '../harness';

const OBSERVATIONS = '/course/c00468?tab=observations';
const RETRY = { name: /再試行|Retry/ };

test('layers', async ({ api, app, context, page }) => {
  await api.setClock('2027-01-16T09:42:00+09:00');
  await api.useScenario('seasonal');
  await app.open(OBSERVATIONS);
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await app.captureScreen('observations-wind');

  await page.getByRole('radio', { name: /気温|Temp/ }).click();
  await app.captureScreen('observations-temperature');

  await page.getByRole('radio', { name: /雨量|Rain/ }).click();
  await app.captureScreen('observations-precipitation');

  await api.dropConnection('/');
  await context.setOffline(true);
  await page.clock.setSystemTime('2027-01-16T12:30:00+09:00');
  await expect(page.getByText(/2時間以上前|Over 2 h old/)).toBeVisible({ timeout: 20_000 });
  await app.captureScreen('observations-offline-stale');
});

test('no data', async ({ api, app, page }) => {
  await api.dropConnection('/observations');
  await app.open(OBSERVATIONS);
  await expect(page.getByRole('button', RETRY)).toBeVisible();
  await app.captureScreen('observations-no-connection');

  await api.respond('/observations', []);
  await api.delay('/observations', 4000);
  await page.getByRole('button', RETRY).click();
  await app.captureScreen('observations-loading');

  await expect(page.getByRole('button', RETRY)).toBeVisible();
  await app.captureScreen('observations-empty');
});
