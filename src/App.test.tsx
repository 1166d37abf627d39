import { createStubState } from '@dev/stub-server/state';
import { openDeepLink, setAppState, setNetworkConnected } from '@dev/testing/device';
import { createForecastSet } from '@dev/testing/forecastFactories';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiClient } from '@/api/client';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { updateSettings } from '@/stores/settings';

const path = 'course/c00468';

function createFailingStub(kind) {
  return { ...createStubState(), faults: [{ pathPrefix: '/', kind }] };
}

async function viewForecast(now = '2027-01-16T08:12:00+09:00') {
  const app = await renderApp({ path, now });
  await screen.findAllByTestId('forecast-row');
  return app;
}

describe('a cached forecast', () => {
  it('is reused without a request for 30 minutes, across a restart', async () => {
    await viewForecast('2027-01-16T08:12:00+09:00');

    const { stub } = await restartApp({ path, now: '2027-01-16T08:41:00+09:00' });

    await screen.findAllByTestId('forecast-row');
    expect(stub.requestCounts['/forecast']).toBeUndefined();
  });

  it('is refreshed 30 minutes after its request while the screen stays open', async () => {
    await viewForecast('2027-01-16T08:12:00+09:00');
    const { stub } = await restartApp({ path, now: '2027-01-16T08:41:00+09:00' });

    await advanceTime(2 * MINUTE_MS);

    expect(stub.requestCounts['/forecast']).toBe(1);
  });

  it('is refreshed on returning to the foreground', async () => {
    const { stub } = await viewForecast();
    await setAppState('background');
    await advanceTime(45 * MINUTE_MS);
    expect(stub.requestCounts['/forecast']).toBe(1);

    await setAppState('active');
    await advanceTime(0);

    expect(stub.requestCounts['/forecast']).toBe(2);
  });

  it('acceptance 7: is shown with the "Last updated" bar in airplane mode', async () => {
    await viewForecast('2027-01-16T08:12:00+09:00');

    await restartApp({ path, stub: createFailingStub('dropped_connection') });
    await setNetworkConnected(false);

    expect(await screen.findByText(/^Offline · Last updated 8:\d\d$/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('forecast-row')).not.toHaveLength(0);
  });

  it('starts at the current hour and dates the bar on the next morning', async () => {
    await viewForecast('2027-01-15T21:00:00+09:00');
    await act(() => updateSettings({ defaultStep: 1 }));

    await restartApp({
      path,
      now: '2027-01-16T08:12:00+09:00',
      stub: createFailingStub('dropped_connection'),
    });

    expect(await screen.findByText('Offline · Last updated 1/15 21:00')).toBeOnTheScreen();
    expect(screen.getAllByTestId('forecast-row')[0]).toHaveAccessibleName(/^8:00/);
  });

  it('gives no current weather five days later', async () => {
    await viewForecast('2027-01-15T21:00:00+09:00');

    await restartApp({
      path,
      now: '2027-01-20T21:00:00+09:00',
      stub: createFailingStub('dropped_connection'),
    });

    expect(await screen.findByText('No forecast for now')).toBeOnTheScreen();
  });

  it.each(['server_error', 'truncated_body', 'rate_limit'])(
    'stays, with Retry, after a %s',
    async (kind) => {
      await viewForecast('2027-01-16T08:12:00+09:00');

      await restartApp({ path, now: '2027-01-16T08:43:00+09:00', stub: createFailingStub(kind) });

      expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
      expect(screen.getAllByTestId('forecast-row')).not.toHaveLength(0);
    },
  );

  it('is refreshed when the device clock has been set back', async () => {
    await viewForecast('2027-01-16T08:12:00+09:00');

    const { stub } = await restartApp({ path, now: '2027-01-16T06:00:00+09:00' });

    await screen.findAllByTestId('forecast-row');
    expect(stub.requestCounts['/forecast']).toBe(1);
  });
});

describe('with no cached forecast', () => {
  it('loads on Retry after "No connection"', async () => {
    const { stub } = await renderApp({ path, stub: createFailingStub('dropped_connection') });
    await screen.findByText('No connection');
    stub.faults = [];

    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findAllByTestId('forecast-row')).not.toHaveLength(0);
  });

  it('loads by itself on reconnecting', async () => {
    const { stub } = await renderApp({ path, stub: createFailingStub('dropped_connection') });
    await setNetworkConnected(false);
    await screen.findByText('No connection');
    stub.faults = [];

    await setNetworkConnected(true);

    expect(await screen.findAllByTestId('forecast-row')).not.toHaveLength(0);
  });

  it('counts down the backoff with Retry disabled', async () => {
    await renderApp({ path, stub: createFailingStub('rate_limit') });
    await screen.findByText('The service is busy');

    await advanceTime(20 * SECOND_MS);

    expect(screen.getByText('You can try again in 40 s.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });
});

it('follows the server time when the device clock is a year ahead', async () => {
  const headers = { date: 'Fri, 15 Jan 2027 23:12:00 GMT' };
  const api = createApiClient('http://api.test', async (config) => ({
    status: 200,
    headers,
    data: createForecastSet(),
    config,
  }));

  await renderApp({ path, now: '2028-01-16T08:12:00+09:00', services: { api } });

  expect(await screen.findByRole('heading', { name: /^Today, Sat 1\/16/ })).toBeOnTheScreen();
});

describe('a deep link', () => {
  it.each(['course/c99999', 'municipality/000000', 'unknown/path'])(
    'to %s leads to Search',
    async (unknownPath) => {
      await renderApp({ path: unknownPath });

      await fireEvent.press(screen.getByRole('button', { name: 'Go to Search' }));

      expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
    },
  );

  it('opens a course while another is open', async () => {
    await renderApp({ path: 'course/c00468?tab=extended' });

    await openDeepLink('course/c00001');

    expect(screen.getByRole('heading', { name: 'Akan Country Club' })).toBeVisible();
    expect(screen.getByRole('tab', { name: '84h' })).toBeSelected();
  });

  it('changes the date of an open round', async () => {
    await renderApp({ path: 'course/c00468/round' });

    await openDeepLink(`course/c00468/round?dayStart=${Date.parse('2027-01-20T00:00:00+09:00')}`);

    expect(screen.getByRole('button', { name: 'Date: Wed 1/20' })).toBeVisible();
  });

  it('ignores a round date that is out of range', async () => {
    await renderApp({ path: 'course/c00468/round?dayStart=1e30' });

    expect(screen.getByRole('button', { name: 'Date: Sun 1/17' })).toBeVisible();
  });

  it('goes back to Home', async () => {
    await renderApp({ path });

    await fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('opens the 84h tab in place of an unknown one', async () => {
    await renderApp({ path: `${path}?tab=unknown` });

    expect(screen.getByRole('tab', { name: '84h' })).toBeSelected();
  });
});

it('offers a way back to Home when a screen crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const AdBanner = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderApp({ path, services: { AdBanner } });
  AdBanner.mockImplementation(() => null);

  await fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});
