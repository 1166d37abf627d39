import type { Page } from '@playwright/test';

import { expect, test } from '../harness';

const LABELS = {
  ja: { gear: 'ギア', retry: '再試行', source: '出典' },
  en: { gear: 'Gear', retry: 'Retry', source: 'Source' },
};

const UNUSUAL_ARTICLE = {
  id: '900',
  title:
    '画像がなく、とても長いタイトルの記事でも、一覧と本文のどちらでも最後まで崩れずに表示されることを確かめる',
  category: 'partner_review',
  publishedAt: '2027-01-08T07:00:00+09:00',
  imageUrl: null,
  bodyMarkdown: [
    '**強調の途中で  \n改行**しても、`コード`や~~取り消し~~が続きます。',
    '9. 番号つき\n   - 入れ子の箇条書き\n10. 二けたの番号',
    '| Hole | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | Out |\n|---|--:|--:|--:|--:|--:|--:|--:|--:|--:|--:|\n| Yards | 385 | 160 | 510 | 402 | 355 | 188 | 420 | 535 | 390 | 3,345 |',
    '---',
  ].join('\n\n'),
  sourceCredit: 'サンプル記事',
  sourceUrl: 'https://example.com/',
};

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function waitForCover(page: Page): Promise<void> {
  await expect(page.getByTestId('cover-image').locator('img').first()).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
}

test('article list', async ({ app, page, language }) => {
  await app.open('/articles');
  await expect(page.getByRole('button', { name: /^風速5メートル/ })).toBeVisible();
  await waitForCover(page);
  await app.captureScreen('articles');
  await page.getByRole('tab', { name: LABELS[language].gear }).click();
  await app.captureScreen('articles-gear');
});

test('Japanese article', async ({ app, page, language }) => {
  await app.open('/articles');
  await page.getByRole('button', { name: /^シーサイド/ }).click();
  await app.captureScreen('article-top');
  await scrollToText(page, '海風と陸風');
  await app.captureScreen('article-figure');
  await scrollToText(page, 'スタート時刻が難易度を決める');
  await app.captureScreen('article-quote');
  await scrollToText(page, LABELS[language].source);
  await app.captureScreen('article-end');
});

test('English article', async ({ app, page }) => {
  await app.open('/articles');
  await page.getByRole('button', { name: /^Laser or GPS/ }).click();
  await app.captureScreen('article-english-top');
  await scrollToText(page, 'Side by side');
  await app.captureScreen('article-english-table');
});

test('article without an image', async ({ api, app, page }) => {
  const categories = ['partner_review', 'column', 'gear', 'report'];
  await api.respond(
    '/articles',
    categories.map((category) => ({ ...UNUSUAL_ARTICLE, id: category, category })),
  );
  await app.open('/articles');
  await app.captureScreen('articles-no-image');
  await page
    .getByRole('button', { name: /^画像がなく/ })
    .first()
    .click();
  await scrollToText(page, '強調の途中で');
  await app.captureScreen('article-wide-table');
});

test('article list offline', async ({ app, page, context }) => {
  await app.open('/articles');
  await expect(page.getByRole('button', { name: /^風速5メートル/ })).toBeVisible();
  await waitForCover(page);
  await context.setOffline(true);
  await app.captureScreen('articles-offline');
});

test('article list loading', async ({ api, app }) => {
  await api.delay('/articles', 60_000);
  await app.open('/articles');
  await app.captureScreen('articles-loading');
});

test('article list empty', async ({ api, app }) => {
  await api.respond('/articles', []);
  await app.open('/articles');
  await app.captureScreen('articles-empty');
});

test('article list rate limited', async ({ api, app, page, language }) => {
  await api.fail('/articles', 429);
  await app.open('/articles');
  await expect(page.getByRole('button', { name: LABELS[language].retry })).toBeDisabled();
  await app.captureScreen('articles-rate-limited');
});

test('article loading', async ({ api, app }) => {
  await api.delay('/articles', 60_000);
  await app.open('/article/1');
  await app.captureScreen('article-loading');
});

test('article withdrawn', async ({ api, app }) => {
  await api.fail('/articles', 404);
  await app.open('/article/1');
  await app.captureScreen('article-withdrawn');
});
