import { expect, test } from './harness';

test('a planned round is on Home after a reload', async ({ app, page }) => {
  await app.open('/course/c00468');
  await page.getByRole('button', { name: 'ラウンド', exact: true }).click();
  await page.getByRole('button', { name: /^スタート時刻/ }).click();
  await page.getByRole('radio', { name: '10分' }).click();
  await page.getByRole('button', { name: '1分遅く' }).dblclick();
  await page.getByRole('button', { name: '完了' }).click();
  await expect(page.getByTestId('hole-row')).toHaveCount(18);
  await page.getByRole('button', { name: '保存' }).click();

  await app.open('/');

  await expect(
    page.getByRole('button', { name: /8:12 – 13:42.*霞ヶ関カンツリー倶楽部/ }),
  ).toBeVisible();
});
