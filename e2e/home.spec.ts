import type { Locator, Page } from '@playwright/test';

import catalogue from '../assets/catalogue.json';
import { expect, test } from './harness';
import { createBookmarksState, HISTORY_STATE } from './homeData';

async function dragBy(page: Page, element: Locator, deltaX: number, deltaY: number): Promise<void> {
  const box = await element.boundingBox();
  if (!box) throw new Error('The element to drag is not visible');
  const x = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  await page.mouse.move(x, y);
  await page.mouse.down();
  // A press begins after a short delay.
  await page.waitForTimeout(200);
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 20 });
  await page.mouse.up();
}

/** Answers the map app's link in the browser, so that no request leaves the machine. */
async function interceptMapApp(page: Page): Promise<void> {
  await page.route('https://www.google.com/**', (route) => route.fulfill({ body: 'Map app' }));
}

test('a starred course appears on Home with its weather, also after a restart', async ({
  app,
  page,
}) => {
  await app.open('/');
  await page.getByRole('button', { name: 'コースを追加' }).click();
  await page.getByPlaceholder(/ゴルフ場/).fill('かすみがせき');
  await page.getByRole('button', { name: /霞ヶ関カンツリー倶楽部/ }).click();
  await page.getByRole('button', { name: 'マイコースに追加' }).click();

  await app.open('/');

  await expect(
    page.getByRole('button', { name: /^霞ヶ関カンツリー倶楽部.*最高.*最大風速/ }),
  ).toBeVisible();
});

test('200 bookmarks request only the cards on or near the screen', async ({ app, page }) => {
  const forecastUrls = new Set<string>();
  page.on('request', (request) => {
    if (request.url().includes('/forecast?')) forecastUrls.add(request.url());
  });
  const courseIds = catalogue.courses.slice(0, 200).map(({ id }) => id);
  await app.preloadStore('bookmarks', createBookmarksState(courseIds));

  await app.open('/');

  await expect(page.getByRole('button', { name: /最高/ }).nth(6)).toBeAttached();
  expect(forecastUrls.size).toBeLessThanOrEqual(12);
});

test('dragging a handle reorders My Course', async ({ app, page }) => {
  await app.preloadStore('bookmarks', createBookmarksState(['c00468', 'c00019', 'c01293']));
  await app.open('/');
  await page.getByRole('button', { name: 'マイコースを編集' }).click();

  await dragBy(page, page.getByTestId('drag-handle').first(), 0, 160);

  await expect(page.getByLabel('霞ヶ関カンツリー倶楽部、3件中3番目')).toBeVisible();
});

test('swiping deletes a history entry, and Undo restores it', async ({ app, page }) => {
  await app.preloadStore('history', HISTORY_STATE);
  await app.open('/history');
  const row = page.getByRole('button', { name: /世田谷区/ });

  await dragBy(page, row, -220, 0);
  await expect(row).toBeHidden();
  await expect(page).toHaveURL(/\/history$/);

  await page.getByRole('button', { name: '元に戻す' }).click();
  await expect(row).toBeInViewport({ ratio: 1 });
});

test('a short swipe keeps the entry, which then opens on a tap', async ({ app, page }) => {
  await app.preloadStore('history', HISTORY_STATE);
  await app.open('/history');
  const row = page.getByRole('button', { name: /世田谷区/ });

  await dragBy(page, row, -40, 0);
  await row.click();

  await expect(page).toHaveURL(/\/municipality\/131121$/);
});

test('deleting local data empties Home', async ({ app, page }) => {
  await app.preloadStore('bookmarks', createBookmarksState(['c00468']));
  await app.preloadStore('history', HISTORY_STATE);
  await app.open('/settings');

  await page.getByRole('button', { name: '端末のデータを削除' }).click();
  await page.getByRole('button', { name: 'すべて削除する' }).click();
  await expect(page.getByRole('alert')).toContainText('削除しました');
  await app.open('/');

  await expect(page.getByText('いつものコースを登録')).toBeVisible();
  await expect(page.getByText('最近見た場所')).toBeHidden();
});

test('Route opens the map app from the user’s position', async ({ app, context, page }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.68, longitude: 139.76 });
  await interceptMapApp(page);
  await app.open('/course/c00468');

  await page.getByRole('button', { name: 'ルート' }).click();

  await expect(page).toHaveURL(
    /destination=35\.900650%2C139\.406360&origin=35\.680000%2C139\.760000$/,
  );
});

test('Route opens the destination alone without permission', async ({ app, context, page }) => {
  await context.grantPermissions([]);
  await interceptMapApp(page);
  await app.open('/course/c00468');

  await page.getByRole('button', { name: 'ルート' }).click();

  await expect(page).toHaveURL(/destination=35\.900650%2C139\.406360$/);
});
