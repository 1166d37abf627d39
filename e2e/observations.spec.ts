import type { WebSocketRoute } from '@playwright/test';

import { expect, test } from './harness';
import { countOverlaps } from './harness/countOverlaps';

test.use({ locale: 'en-US', viewport: { width: 320, height: 568 } });

test('station markers from the server do not overlap in Kanto at 320 pt', async ({ app, page }) => {
  await app.open('/course/c00468?tab=observations');

  for (const layer of ['Wind', 'Temp', 'Rain']) {
    await page.getByRole('radio', { name: layer }).click();
    const markers = page.getByRole('button', { name: `, ${layer}` });
    await expect(markers.nth(4)).toBeVisible();

    expect(await countOverlaps(markers)).toBe(0);
  }
});

test('an announcement on the socket refetches the observations', async ({ app, page }) => {
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/updates$/, (socket) => void sockets.push(socket));
  await app.open('/course/c00468?tab=observations');
  await expect(page.getByRole('radiogroup')).toBeVisible();
  const nextRequest = page.waitForRequest(/\/observations\?/);

  sockets.at(-1)!.send(JSON.stringify({ topic: 'observations' }));

  expect(new URL((await nextRequest).url()).searchParams.get('radiusKm')).toBe('50');
});
