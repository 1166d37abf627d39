import { expect, test } from './harness';

test.use({ timezoneId: 'Pacific/Honolulu' });

test('a device in Honolulu shows the forecast in Japan time', async ({ api, app, page }) => {
  await api.setClock('2027-01-15T23:00:00Z');
  await api.useScenario('seasonal');

  await app.open('/municipality/131121');

  await expect(page.getByRole('heading', { name: /^今日 1\/16（土）/ })).toBeVisible();
  await expect(page.getByTestId('forecast-row').first()).toHaveAccessibleName(/^8:00/);
});

test('a day card scrolls the 14-day rows to its day', async ({ app, page }) => {
  await app.open('/course/c00468?tab=extended');
  const card = page.getByRole('button', { name: /最高.*最低/ }).nth(9);
  const [date] = (await card.getAttribute('aria-label')).split('、');

  await card.click();

  await expect(page.getByRole('heading', { name: date })).toBeInViewport();
  await expect(page.getByRole('button', { name: `${date}のラウンド予報` })).toBeVisible();
});

test('a viewed forecast opens again without the server', async ({ api, app, page, context }) => {
  await app.open('/course/c00468');
  await expect(page.getByTestId('forecast-row').first()).toBeVisible();
  await api.dropConnection('/');

  await app.open('/course/c00468');
  await context.setOffline(true);

  await expect(page.getByText(/オフライン・最終更新/)).toBeVisible();
  await expect(page.getByTestId('forecast-row').first()).toBeAttached();
});
