import { expect, test } from '../harness';

const COURSE_PATH = '/course/c00468';
const NOW = '2027-01-16T08:12:00+09:00';

async function waitForRows(page) {
  await expect(page.getByTestId('forecast-row').first()).toBeAttached();
}

async function scrollTable(page, offset) {
  await page
    .getByTestId('forecast-table')
    .evaluate((table, top) => (table.scrollTop = top), offset);
}

test.beforeEach(async ({ api }) => {
  await api.setClock(NOW);
  await api.useScenario('seasonal');
});

test('84 hours', async ({ app, page }) => {
  await app.open(COURSE_PATH);
  await waitForRows(page);
  await app.captureScreen('course-84h');
  await scrollTable(page, 1300);
  await app.captureScreen('course-84h-table');
  await scrollTable(page, 9000);
  await app.captureScreen('course-84h-end');
});

test('14 days', async ({ app, page }) => {
  await app.open(`${COURSE_PATH}?tab=extended`);
  await waitForRows(page);
  await app.captureScreen('course-14day');
  await page.getByRole('button', { name: /1\/23/ }).click();
  await app.captureScreen('course-14day-selected');
});

test('municipality', async ({ app, page }) => {
  await app.open('/municipality/473812');
  await waitForRows(page);
  await app.captureScreen('municipality');
});

test('offline with a cache', async ({ app, page, context }) => {
  await app.open(COURSE_PATH);
  await waitForRows(page);
  await context.setOffline(true);
  await scrollTable(page, 520);
  await app.captureScreen('course-offline-cached');
});

const FAILURES = {
  loading: (api) => api.delay('/forecast', 60_000),
  offline: (api) => api.dropConnection('/forecast'),
  failed: (api) => api.fail('/forecast', 503),
  'rate-limited': (api) => api.fail('/forecast', 429),
};

for (const [state, injectFailure] of Object.entries(FAILURES)) {
  test(`without a cache: ${state}`, async ({ api, app, page }) => {
    await injectFailure(api);
    await app.open(COURSE_PATH);
    await app.captureScreen(`course-${state}`);
    await page.getByRole('tab', { name: /^14/ }).click();
    await app.captureScreen(`course-14day-${state}`);
  });
}

test('unknown course', async ({ app }) => {
  await app.open('/course/c99999');
  await app.captureScreen('not-found');
});
