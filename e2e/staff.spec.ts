import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './harness';
import { API_URL } from './harness/addresses';
import { ROOT_DIRECTORY } from './harness/stack';

const ILLUSTRATION_FILE = path.join(ROOT_DIRECTORY, 'dev/seed/illustrations/sea-breeze.webp');
const ILLUSTRATION_WIDTH = 1200;

async function signIn(admin: Page): Promise<void> {
  await admin.goto(`${API_URL}/admin/`);
  await admin.getByLabel('ユーザー名').fill('staff');
  await admin.getByLabel('パスワード').fill('kazeyomi-dev');
  await admin.getByRole('button', { name: 'ログイン' }).click();
  await admin.getByRole('button', { name: 'ログアウト' }).waitFor();
}

async function publishArticle(admin: Page, title: string): Promise<void> {
  await admin.goto(`${API_URL}/admin/articles/article/add/`);
  await admin.getByLabel('タイトル').fill(title);
  await admin.getByLabel('カテゴリー').selectOption('コラム');
  await admin.getByLabel('カバー画像').setInputFiles(ILLUSTRATION_FILE);
  await admin.getByRole('textbox', { name: '本文' }).fill('## 朝の風\n\n今日は**「海風」**です。');
  await admin.getByLabel('本文に追加する画像').setInputFiles(ILLUSTRATION_FILE);
  await admin.getByRole('region', { name: 'プレビュー' }).getByRole('img').waitFor();
  await admin.getByRole('radio', { name: '公開' }).check();
  await admin.getByRole('button', { name: '保存', exact: true }).click();
  await admin.getByRole('link', { name: title }).first().waitFor();
}

async function deleteArticle(admin: Page, title: string): Promise<void> {
  await admin.getByRole('link', { name: title }).first().click();
  await admin.getByRole('link', { name: '削除' }).click();
  await admin.getByRole('button', { name: 'はい' }).click();
  await admin.getByText('削除しました').waitFor();
}

test('an article that staff publish in the admin appears in the app', async ({
  app,
  page,
  context,
}) => {
  const title = `管理画面からの記事 ${Date.now()}`;
  const admin = await context.newPage();
  await signIn(admin);

  await publishArticle(admin, title);

  // The server may answer from a page that it rendered during the last second.
  await expect
    .poll(async () => (await page.request.get(`${API_URL}/articles?limit=10`)).text())
    .toContain(title);
  await page.bringToFront();
  await app.open('/articles');
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: '朝の風' })).toBeVisible();
  await expect(page.getByText(/^今日は[^*]+です。$/).first()).toBeVisible();
  await expect(page.getByTestId('figure-image').locator('img')).toHaveJSProperty(
    'naturalWidth',
    ILLUSTRATION_WIDTH,
  );

  await deleteArticle(admin, title);
});

test('a hole that staff add in the admin appears on the Wind Map', async ({
  app,
  page,
  context,
}) => {
  const admin = await context.newPage();
  await signIn(admin);
  const hole = {
    number: 1,
    tee_lat: 43.912,
    tee_lon: 142.593,
    green_lat: 43.915,
    green_lon: 142.594,
  };

  await admin.goto(`${API_URL}/admin/catalogue/course/c00002/change/`);
  await admin.getByText('ホール の追加').click();
  for (const [field, value] of Object.entries(hole)) {
    await admin.locator(`#id_holes-0-${field}`).fill(String(value));
  }
  await admin.getByRole('button', { name: '保存', exact: true }).first().click();
  await admin.getByText('変更しました').waitFor();

  await page.bringToFront();
  await app.open('/course/c00002?tab=windMap');
  await expect(page.getByRole('button', { name: /^1番/ })).toBeVisible();
});
