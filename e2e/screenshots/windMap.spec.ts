import { expect, test } from '../harness';

const KASUMIGASEKI = '/course/c00468?tab=windMap';
const COURSE_WITHOUT_HOLES = '/course/c00001?tab=windMap';

const SAVED_HOLES = [
  { number: 1, teeLat: 43.1115, teeLon: 144.148, greenLat: 43.1148, greenLon: 144.1468 },
  { number: 2, teeLat: 43.1156, teeLon: 144.1474, greenLat: 43.1178, greenLon: 144.1521 },
  { number: 3, teeLat: 43.1172, teeLon: 144.1534, greenLat: 43.1155, greenLon: 144.1546 },
].map((hole) => ({ ...hole, courseId: 'c00001', section: null }));

test.beforeEach(async ({ api }) => {
  await api.setClock('2027-01-16T11:12:00+09:00');
  await api.useScenario('seasonal');
});

test('36-hole club', async ({ app, page }) => {
  await app.open(KASUMIGASEKI);
  await expect(page.getByRole('slider')).toBeVisible();
  await app.captureScreen('wind-map');

  await page.getByRole('button', { name: /コースを切り替え|Switch course/ }).click();
  await app.captureScreen('wind-map-sections');

  await page.getByRole('radio', { name: /西|West/ }).click();
  await app.captureScreen('wind-map-west');
});

test('dense layout', async ({ app, page }) => {
  await app.open('/course/c01293?tab=windMap');
  await expect(page.getByRole('slider')).toBeVisible();
  await app.captureScreen('wind-map-dense');

  await page.mouse.move(160, 280);
  await page.mouse.wheel(0, -300);
  await app.captureScreen('wind-map-zoomed');
});

test('shot line', async ({ app, page }) => {
  await app.open(COURSE_WITHOUT_HOLES);
  await expect(page.getByRole('slider')).toBeVisible();
  await app.captureScreen('wind-map-no-layout');

  await page.mouse.click(130, 340);
  await app.captureScreen('wind-map-shot-start');

  await page.mouse.click(190, 260);
  await app.captureScreen('wind-map-shot-line');
});

test('saved holes', async ({ app, page }) => {
  await app.preloadStore('savedHoles', { holes: SAVED_HOLES });
  await app.open(COURSE_WITHOUT_HOLES);
  await expect(page.getByRole('slider')).toBeVisible();
  await app.captureScreen('wind-map-saved-holes');

  await page.getByRole('button', { name: /を編集|Edit hole/ }).click();
  await app.captureScreen('wind-map-edit-hole');

  await page.getByRole('button', { name: /^(保存|Save)$/ }).click();
  await page.getByRole('radio', { name: /^(2番|Hole 2)$/ }).click();
  await app.captureScreen('wind-map-save-hole');
});

test('loading', async ({ api, app }) => {
  await api.delay('/forecast', 60_000);
  await app.open(KASUMIGASEKI);
  await app.captureScreen('wind-map-loading');
});

test('offline with a cached forecast', async ({ app, context, page }) => {
  await app.open(KASUMIGASEKI);
  await expect(page.getByRole('slider')).toBeVisible();
  await context.setOffline(true);
  await app.captureScreen('wind-map-offline');
});

test('offline without a cached forecast', async ({ api, app, page }) => {
  await api.dropConnection('/forecast');
  await app.open(KASUMIGASEKI);
  await expect(page.getByRole('button', { name: /再試行|Retry/ })).toBeVisible();
  await app.captureScreen('wind-map-no-connection');
});
