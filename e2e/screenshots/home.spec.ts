import type { Page } from '@playwright/test';

import { expect, test } from '../harness';
import { createBookmarksState, HISTORY_STATE, SATURDAY_MORNING } from '../homeData';

const TWO_BOOKMARKS = createBookmarksState(['c00468', 'c00019']);

async function waitForWeather(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: /最高|high/ }).first()).toBeVisible();
}

test.beforeEach(async ({ api }) => {
  await api.setClock(SATURDAY_MORNING);
  await api.useScenario('seasonal');
});

test('home, empty', async ({ app }) => {
  await app.open('/');
  await app.captureScreen('home-empty');
});

test('home, cached and then expired', async ({ api, app, page }) => {
  await app.preloadStore('bookmarks', TWO_BOOKMARKS);
  await app.preloadStore('history', HISTORY_STATE);
  await app.open('/');
  await waitForWeather(page);
  await app.captureScreen('home');

  await api.dropConnection('/forecast');
  await api.setClock('2027-05-15T18:40:00+09:00');
  await app.open('/');
  await app.captureScreen('home-offline');

  await api.setClock('2027-05-21T08:12:00+09:00');
  await app.open('/');
  await app.captureScreen('home-expired');
});

test('home in a storm, with a long name and a removed course', async ({ api, app, page }) => {
  await api.useScenario('storm');
  await app.preloadStore('bookmarks', createBookmarksState(['c00904', 'removed', 'c00468']));
  await app.open('/');
  await waitForWeather(page);
  await app.captureScreen('home-storm');
});

test('home, loading', async ({ api, app }) => {
  await api.delay('/forecast', 60_000);
  await app.preloadStore('bookmarks', TWO_BOOKMARKS);
  await app.open('/');
  await app.captureScreen('home-loading');
});

test('home, failed', async ({ api, app }) => {
  await api.fail('/forecast?type=course&id=c00468', 503);
  await api.dropConnection('/forecast?type=course&id=c00019');
  await api.fail('/forecast?type=course&id=c01293', 429);
  await app.preloadStore('bookmarks', createBookmarksState(['c00468', 'c00019', 'c01293']));
  await app.open('/');
  await app.captureScreen('home-failed');
});

test('home, edit mode', async ({ app, page }) => {
  await app.preloadStore(
    'bookmarks',
    createBookmarksState(['c00468', 'c00019', 'c00904', 'c01293', 'removed']),
  );
  await app.open('/');
  await page.getByRole('button', { name: /マイコースを編集|Edit My Course/ }).click();
  await app.captureScreen('home-edit');
  await page.getByRole('button', { name: /廣野|Hirono/ }).click();
  await app.captureScreen('home-edit-undo');
});

test('history', async ({ app, page }) => {
  await app.preloadStore('history', HISTORY_STATE);
  await app.open('/history');
  await app.captureScreen('history');
  await page.getByRole('button', { name: /すべて削除|Clear all/ }).click();
  await app.captureScreen('history-confirm');
  await page.getByRole('button', { name: /履歴を削除|Clear history/ }).click();
  await app.captureScreen('history-empty');
});

test('settings', async ({ app, page }) => {
  await app.open('/settings');
  await app.captureScreen('settings');
  await page.getByRole('button', { name: /端末のデータを削除|Delete my local data/ }).click();
  await app.captureScreen('settings-confirm');
});

test('licences', async ({ app, page }) => {
  await app.open('/licences');
  await app.captureScreen('licences');
  await page.getByRole('button', { name: /@babel\/runtime/ }).click();
  await app.captureScreen('licences-library');
});
