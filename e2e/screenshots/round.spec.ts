import { expect, test } from '../harness';

const ROUND_PATH = '/course/c00468/round';
const WINTER_MORNING = '2027-01-16T07:12:00+09:00';

const bookmarks = ['c00468', 'c01293', 'c00019', 'c00904', 'c00815'].map((courseId, position) => ({
  courseId,
  name: courseId,
  position,
  addedAt: '2027-01-10T00:00:00Z',
}));

const savedRound = {
  id: 'round-1',
  courseId: 'c00468',
  courseName: '霞ヶ関カンツリー倶楽部',
  plan: {
    teeTime: Date.parse('2027-01-18T08:12:00+09:00'),
    holeCount: 18,
    firstNine: { section: 'East', firstNumber: 1 },
    secondNine: { section: 'East', firstNumber: 10 },
    hasLunch: true,
  },
  snapshot: { level: 'great', precipMm: 0, windMs: 2.4, maxTempC: 13 },
};

async function openRound({ api, app, page }, scenario, now, path = ROUND_PATH) {
  await api.setClock(now);
  await api.useScenario(scenario);
  await app.open(path);
  await expect(page.getByTestId('hole-row')).toHaveCount(18);
}

for (const [scenario, now] of [
  ['seasonal', '2026-10-17T07:12:00+09:00'],
  ['summer', '2027-08-07T07:12:00+09:00'],
  ['winter', WINTER_MORNING],
  ['storm', '2027-09-18T07:12:00+09:00'],
]) {
  test(`round in ${scenario} weather`, async ({ api, app, page }) => {
    await openRound({ api, app, page }, scenario, now);
    await app.captureScreen(`round-${scenario}`);
  });
}

test('holes', async ({ api, app, page }) => {
  await openRound({ api, app, page }, 'seasonal', WINTER_MORNING);
  await page.getByTestId('hole-row').nth(4).scrollIntoViewIfNeeded();
  await app.captureScreen('round-holes');
});

test('holes of an unmapped course', async ({ api, app, page }) => {
  await openRound({ api, app, page }, 'seasonal', WINTER_MORNING, '/course/c00001/round');
  await page.getByTestId('hole-row').last().scrollIntoViewIfNeeded();
  await app.captureScreen('round-holes-unmapped');
});

for (const [name, buttonName] of [
  ['date', /^(プレー日|Date):/],
  ['tee-time', /^(スタート時刻|Tee time):/],
  ['nines', /^(回るコース|Holes):/],
  ['guide', /評価の見方|How ratings work/],
]) {
  test(`sheet: ${name}`, async ({ api, app, page }) => {
    await openRound({ api, app, page }, 'seasonal', WINTER_MORNING);
    await page.getByRole('button', { name: buttonName }).click();
    await app.captureScreen(`round-sheet-${name}`);
  });
}

for (const [state, injectFailure] of Object.entries({
  loading: (api) => api.delay('/forecast', 60_000),
  offline: (api) => api.dropConnection('/forecast'),
})) {
  test(`round and comparison: ${state}`, async ({ api, app }) => {
    await injectFailure(api);
    await app.preloadStore('bookmarks', { bookmarks });
    await app.open(ROUND_PATH);
    await app.captureScreen(`round-${state}`);
    await app.open('/comparison');
    await app.captureScreen(`comparison-${state}`);
  });
}

test('saved round and comparison', async ({ api, app, page }) => {
  await api.setClock(WINTER_MORNING);
  await api.useScenario('seasonal');
  await app.preloadStore('bookmarks', { bookmarks });
  await app.preloadStore('rounds', { rounds: [savedRound] });
  await app.open('/');
  await expect(page.getByText(/0 → [\d.]+ mm/)).toBeVisible();
  await app.captureScreen('home-saved-round');
  await app.open('/comparison');
  await expect(page.getByRole('button', { name: /1\/17/ }).first()).toBeVisible();
  await app.captureScreen('comparison');
  await page.getByRole('button', { name: /1\/24/ }).first().scrollIntoViewIfNeeded();
  await app.captureScreen('comparison-scrolled');
});

test('comparison without courses', async ({ app }) => {
  await app.open('/comparison');
  await app.captureScreen('comparison-empty');
});
