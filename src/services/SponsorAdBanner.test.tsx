import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { DAY_MS } from '@/domain/time';

import { SponsorAdBanner } from './SponsorAdBanner';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const BANNER = { name: '広告：スポンサーバナーの見本' };
const OPTIONS = { language: 'ja', services: { AdBanner: SponsorAdBanner } } as const;

async function renderBanner() {
  const app = await renderApp(OPTIONS);
  await advanceTime(100);
  return app;
}

it('marks the banner as an ad', async () => {
  await renderBanner();

  expect(within(screen.getByRole('link', BANNER)).getByText('広告')).toBeOnTheScreen();
});

it("opens the sponsor's link unchanged", async () => {
  await renderBanner();

  await fireEvent.press(screen.getByRole('link', BANNER));

  expect(openURL).toHaveBeenCalledWith('https://example.com/');
});

it('disappears when its image fails to load', async () => {
  await renderBanner();

  await fireEvent(screen.getByTestId('ad-image'), 'error', { nativeEvent: { error: '' } });

  expect(screen.queryByRole('link', BANNER)).toBeNull();
});

// The stand-in's ad ends seven days after the request.
it.each([
  [6, 1],
  [8, 0],
])('offline after %i days, shows %i stored banner', async (dayCount, expectedCount) => {
  const { stub } = await renderBanner();
  stub.faults = [{ pathPrefix: '/ads', kind: 'dropped_connection' }];

  await restartApp({ ...OPTIONS, stub, now: Date.now() + dayCount * DAY_MS });
  await advanceTime(100);

  expect(screen.queryAllByRole('link', BANNER)).toHaveLength(expectedCount);
});
