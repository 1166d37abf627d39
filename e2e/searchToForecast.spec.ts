import { expect, test } from './harness';

test('searching かすみがせき opens the course with both forecasts', async ({ app, page }) => {
  const rows = page.getByTestId('forecast-row').filter({ visible: true });
  await app.open();

  await page.getByRole('tab', { name: '検索' }).click();
  await page.getByLabel('ゴルフ場・市区町村を検索').fill('かすみがせき');
  await page.getByRole('button', { name: '霞ヶ関カンツリー倶楽部' }).click();

  await expect(page.getByRole('heading', { name: '霞ヶ関カンツリー倶楽部' })).toBeVisible();
  await expect(rows.first()).toContainText('°');

  await page.getByRole('tab', { name: '14日間' }).click();

  await expect(page.getByText('14日間予報は海外モデルによるものです')).toBeVisible();
  await expect(rows.first()).toContainText('°');
});

test('searching 世田谷 opens its hourly table', async ({ app, page }) => {
  const rows = page.getByTestId('forecast-row');
  await app.open('/search');

  await page.getByLabel('ゴルフ場・市区町村を検索').fill('世田谷');
  await page.getByRole('button', { name: '世田谷区' }).first().click();

  await expect(page.getByRole('heading', { name: '世田谷区' })).toBeVisible();
  await expect(rows.nth(1)).toBeAttached();
  const [firstHour, secondHour] = (await rows.allInnerTexts()).map((text) => parseInt(text, 10));
  expect(secondHour).toBe((firstHour + 1) % 24);
});
