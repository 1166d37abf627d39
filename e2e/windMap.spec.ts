import type { Page } from '@playwright/test';

import { expect, test } from './harness';
import { countOverlaps } from './harness/countOverlaps';

const KASUMIGASEKI = '/course/c00468?tab=windMap';
const HIRONO = '/course/c01293?tab=windMap';
const COURSE_WITHOUT_HOLES = '/course/c00001?tab=windMap';

const getHoleLabels = (page: Page) => page.getByRole('button', { name: /^(\d+番|Hole \d+)/ });

test.beforeEach(({ api }) => api.useScenario('seasonal'));

for (const locale of ['ja-JP', 'en-US']) {
  test.describe(locale, () => {
    test.use({ locale });

    for (const path of [KASUMIGASEKI, HIRONO]) {
      test(`no two labels overlap on ${path}`, async ({ app, page }) => {
        await app.open(path);
        await expect(page.getByRole('slider')).toBeVisible();

        await expect(getHoleLabels(page)).toHaveCount(18);
        expect(await countOverlaps(getHoleLabels(page))).toBe(0);
      });
    }
  });
}

test('dragging the slider changes the time', async ({ api, app, page }) => {
  await api.setClock('2027-01-16T08:12:00+09:00');
  await app.open(KASUMIGASEKI);
  const slider = page.getByRole('slider');

  await slider.dragTo(slider, {
    sourcePosition: { x: 11, y: 22 },
    targetPosition: { x: 354, y: 22 },
  });

  await expect(page.getByText('1/19（火） 20:00')).toBeVisible();
});

test('a tap beside a label selects the nearest hole', async ({ app, page }) => {
  await app.open(KASUMIGASEKI);
  await expect(page.getByRole('slider')).toBeVisible();
  const green = (await page.getByTestId('map-circle-flag-6').boundingBox())!;

  await page.mouse.click(green.x + green.width / 2, green.y + green.height / 2);

  await expect(page.getByRole('heading', { name: /^6番/ })).toBeVisible();
});

test('the view returns to the whole course after a pan', async ({ app, page }) => {
  await app.open(HIRONO);
  await expect(page.getByRole('slider')).toBeVisible();
  const tee = page.getByTestId('map-circle-tee-1');
  const fittedBox = await tee.boundingBox();
  await page.mouse.move(200, 240);
  await page.mouse.down();
  await page.mouse.move(100, 280, { steps: 5 });
  await page.mouse.up();
  expect((await tee.boundingBox())!.x).toBeCloseTo(fittedBox!.x - 100, 0);

  await page.getByRole('button', { name: '全体を表示' }).click();

  await expect.poll(() => tee.boundingBox()).toEqual(fittedBox);
});

test('a shot line saved as a hole is there after a reload', async ({ app, page }) => {
  await app.open(COURSE_WITHOUT_HOLES);
  await expect(page.getByRole('slider')).toBeVisible();
  await page.mouse.click(150, 480);
  await page.mouse.click(220, 400);
  await page.getByRole('button', { name: '保存' }).click();
  await page.getByRole('button', { name: '1番として保存' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: /^1番/ })).toBeVisible();
});
