import catalogue from '../assets/catalogue.json';
import { expect, test } from './harness';

test('updates the results during an IME composition without ending it', async ({ app, page }) => {
  await app.open('/search');
  const searchField = page.getByRole('searchbox');
  await searchField.focus();
  const session = await page.context().newCDPSession(page);
  const composeText = (text) =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });

  await composeText('かわな');
  await expect(page.getByText('川奈ホテルゴルフコース 富士コース')).toBeVisible();
  await composeText('川奈');

  // An ended composition would have left かわな in front of the converted text.
  await expect(searchField).toHaveValue('川奈');
});

test('clears the field and keeps it focused', async ({ app, page }) => {
  await app.open('/search');
  const searchField = page.getByRole('searchbox');
  await searchField.fill('はこね');

  await page.getByRole('button', { name: '入力を消去' }).click();

  await expect(searchField).toHaveValue('');
  await expect(searchField).toBeFocused();
});

test('keeps the results after returning from a course', async ({ app, page }) => {
  await app.open('/search');
  await page.getByRole('searchbox').fill('鳴尾GC');
  await page.getByRole('button', { name: /鳴尾ゴルフ倶楽部/ }).click();

  await page.getByRole('button', { name: '戻る' }).click();

  await expect(page.getByRole('searchbox')).toHaveValue('鳴尾GC');
  await expect(page.getByRole('button', { name: /鳴尾ゴルフ倶楽部/ })).toBeVisible();
});

test('browses from a region to a municipality', async ({ app, page }) => {
  await app.open('/search');

  await page.getByRole('button', { name: /関東/ }).click();
  await page.getByRole('button', { name: /千葉県/ }).click();
  await page.getByRole('radio', { name: /市区町村/ }).click();
  await page.getByRole('button', { name: /我孫子市/ }).click();

  await expect(page.getByRole('heading', { name: '我孫子市' })).toBeVisible();
});

test('finds a course that only a newer catalogue has', async ({ api, app, page }) => {
  const version = '2100-01-01T00:00:00Z';
  const newCourse = { ...catalogue.courses[0], id: 'c09999', name: '風読リンクス' };
  await api.respond('/catalogue', {
    ...catalogue,
    version,
    courses: [...catalogue.courses, newCourse],
  });
  await api.respond('/catalogue/version', { version });
  await app.open('/search');

  await page.getByRole('searchbox').fill('風読');

  await expect(page.getByRole('button', { name: /風読リンクス/ })).toBeVisible();
});
