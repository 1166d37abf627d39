import catalogue from '../../assets/catalogue.json';
import { expect, test } from '../harness';

test('search regions', async ({ app }) => {
  await app.open('/search');
  await app.captureScreen('search-regions');
});

test('search results', async ({ app, page, language }) => {
  await app.open('/search');
  await page.getByRole('searchbox').fill(language === 'ja' ? 'かるいざわ' : 'karuizawa');
  await expect(page.getByRole('button', { name: /軽井沢|Karuizawa/ }).first()).toBeVisible();
  await app.captureScreen('search-results');
});

test('search results with a closed course', async ({ api, app, page, language }) => {
  const version = '2100-01-01T00:00:00Z';
  const courses = catalogue.courses.map((course) => ({
    ...course,
    isClosed: course.name.startsWith('ゴールド川奈'),
  }));
  await api.respond('/catalogue', { ...catalogue, version, courses });
  await api.respond('/catalogue/version', { version });
  await app.open('/search');
  await page.getByRole('searchbox').fill(language === 'ja' ? '川奈' : 'kawana');
  await expect(page.getByText(/閉鎖|Closed/)).toBeVisible();
  await app.captureScreen('search-closed-course');
});

test('search without results', async ({ app, page, language }) => {
  await app.open('/search');
  await page.getByRole('searchbox').fill(language === 'ja' ? '天童国際CC' : 'Tendo Kokusai CC');
  await expect(page.getByRole('button', { name: /天童市|Tendo City/ })).toBeVisible();
  await app.captureScreen('search-no-results');
});

test('region', async ({ app }) => {
  await app.open('/region/関東');
  await app.captureScreen('search-region');
});

test('prefecture', async ({ app, page }) => {
  await app.open('/prefecture/12');
  await app.captureScreen('search-prefecture-courses');
  await page.getByRole('radio').last().click();
  await app.captureScreen('search-prefecture-municipalities');
});
