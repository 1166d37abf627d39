import { expect, test } from './harness';

test.use({ locale: 'en-US' });

test('the radar plays from the server through now to the hourly totals, and loops', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open('/course/c00468?tab=radar');
  const frameLabel = page.getByTestId('radar-frame');
  await expect(frameLabel).toContainText('Now');
  const waitForLabel = (pattern: RegExp) =>
    page.waitForFunction(
      (regExp) => regExp.test(document.querySelector('[data-testid=radar-frame]')!.textContent!),
      pattern,
      { timeout: 60_000 },
    );

  await page.getByRole('button', { name: 'Play' }).click();

  // Polls on every animation frame; an assertion's slower polling could miss a radar frame.
  await waitForLabel(/Observed.*ago/);
  await waitForLabel(/ForecastIn \d+ min/);
  await waitForLabel(/ForecastIn 6 h.*1-hour total/);
  await waitForLabel(/Observed[23] h.*ago/);
  await page.getByRole('button', { name: 'Pause' }).click();
  const tile = page.getByTestId('map-tile-layer').locator('img').first();
  await expect(tile).toHaveJSProperty('naturalWidth', 256);
});
