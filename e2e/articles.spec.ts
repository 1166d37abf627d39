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

test('filters by Gear and reads an article with its credit (acceptance check 11)', async ({
  app,
  page,
}) => {
  await app.open('/articles');

  await page.getByRole('tab', { name: 'ギア' }).click();
  await expect(page.getByTestId('article-list').getByRole('button')).toHaveText([
    /ギア/,
    /ギア/,
    /ギア/,
  ]);
  await page.getByRole('button', { name: /^レインウェア/ }).click();

  await expect(page.getByRole('heading', { name: '二つの数字の意味' })).toBeVisible();
  await expect(page.getByTestId('article-source')).toContainText('Kazeyomi サンプル記事');
});

test('loads more on scroll and reads it after a restart without a connection', async ({
  api,
  app,
  page,
}) => {
  const oldestCard = page.getByRole('button', { name: /^河川敷コース/ });
  const scrollToOldestCard = () =>
    expect(async () => {
      await page
        .getByTestId('article-list')
        .evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(oldestCard).toBeInViewport({ timeout: 1000 });
    }).toPass();
  await app.open('/articles');
  await scrollToOldestCard();

  await api.dropConnection('/');
  await app.open('/articles');
  await scrollToOldestCard();
  await oldestCard.click();

  await expect(page.getByRole('heading', { name: '晴れていても、川を見る' })).toBeVisible();
});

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
