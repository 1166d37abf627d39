import { expect, test } from './harness';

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
