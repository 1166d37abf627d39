import { createStubState } from '@dev/stub-server/state';
import { createOverridingApi } from '@dev/testing/overridingApi';
import { pressControl } from '@dev/testing/pressControl';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { updateSettings } from '@/stores/settings';

const PATH = 'course/c00468?tab=observations';
const NO_VALUES = { tempC: null, windMs: null, windFromDeg: null, precipMm1h: null };
const NORTH = {
  stationId: 'north',
  name: '北',
  nameEn: 'North',
  lat: 36.05,
  lon: 139.4,
  elevationM: 44,
  distanceKm: 16.6,
  observedAt: '2027-01-16T08:00:00+09:00',
  tempC: 3.4,
  windMs: 4,
  windFromDeg: 315,
  precipMm1h: 0,
};
const SOUTH = { ...NORTH, stationId: 'south', nameEn: 'South', lat: 35.6, distanceKm: 33.4 };

const queryMarker = (stationId) => screen.queryByTestId(`map-marker-${stationId}`);
const selectLayer = (name) => pressControl(new RegExp(`^${name}`), 'radio');

async function openObservations(stations, { faults = [], ...options } = {}) {
  const stub = { ...createStubState(), faults };
  const api = createOverridingApi(stub, { '/observations': stations });
  await renderApp({ path: PATH, stub, services: { api }, ...options });
  await advanceTime(100);
  return stub;
}

it('shows the circle, the time and the credit, and no banner', async () => {
  await openObservations([NORTH]);

  expect(screen.getByTestId('map-circle-radius')).toBeOnTheScreen();
  expect(screen.getByText('Observed 8:00')).toBeVisible();
  expect(screen.getByText(/Japan Meteorological Agency/)).toBeVisible();
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

describe('layers', () => {
  it.each([
    ['Wind', '4.0', /^Wind speed/],
    ['Temp', '3°', /^Temperature legend/],
    ['Rain', '2.5', /^Hourly rain legend/],
  ])('%s shows %s and its legend', async (layer, expectedText, expectedLegend) => {
    await openObservations([{ ...NORTH, precipMm1h: 2.5 }]);

    await selectLayer(layer);

    expect(queryMarker('north')).toHaveTextContent(expectedText);
    expect(screen.getByRole('img', { name: expectedLegend })).toBeVisible();
  });

  it.each([
    [0, '180deg', '風 北'],
    [270, '90deg', '風 西'],
  ])('a wind from %d° points to %s and reads %s', async (windFromDeg, rotate, expectedText) => {
    await openObservations([{ ...NORTH, windFromDeg }], { language: 'ja' });

    const arrow = within(queryMarker('north')).getByTestId('wind-arrow');
    expect(arrow).toHaveStyle({ transform: [{ rotate }] });
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('draws no arrow in a calm', async () => {
    await openObservations([{ ...NORTH, windMs: 0.2, windFromDeg: null }]);

    expect(within(queryMarker('north')).queryByTestId('wind-arrow')).toBeNull();
    expect(screen.getByRole('radio', { name: 'Wind, Calm' })).toBeVisible();
  });

  it('shows a station whose only value is 0 °C', async () => {
    await openObservations([NORTH, { ...SOUTH, ...NO_VALUES, tempC: 0 }]);

    await selectLayer('Temp');

    expect(queryMarker('south')).toHaveTextContent('0°');
  });

  it('omits a station from a layer that it does not measure', async () => {
    await openObservations([NORTH, { ...SOUTH, precipMm1h: null }]);

    await selectLayer('Rain');

    expect(queryMarker('south')).toBeNull();
  });

  it('colours rain by its amount', async () => {
    await openObservations([NORTH, { ...SOUTH, precipMm1h: 5 }]);

    await selectLayer('Rain');

    const dot = within(queryMarker('south')).getByTestId('station-dot');
    expect(dot).toHaveStyle({ backgroundColor: '#218CFF' });
  });

  it('prefers the wetter of two stations that overlap', async () => {
    const wetStation = { ...SOUTH, stationId: 'wet', lon: 139.401, precipMm1h: 12 };
    await openObservations([NORTH, SOUTH, wetStation]);

    await selectLayer('Rain');

    expect(queryMarker('wet')).toBeVisible();
    expect(queryMarker('south')).toBeNull();
  });

  it('follows the unit settings, and keeps a missing temperature missing', async () => {
    await openObservations([{ ...NORTH, windMs: 5, tempC: null }]);

    await act(() => updateSettings({ windUnit: 'kmh', tempUnit: 'fahrenheit' }));

    expect(queryMarker('north')).toHaveTextContent('18');
    expect(screen.getByRole('radio', { name: 'Temp, –' })).toBeVisible();
  });
});

describe('stations', () => {
  it('starts at the nearest station that measures wind', async () => {
    await openObservations([{ ...NORTH, ...NO_VALUES, precipMm1h: 0 }, SOUTH]);

    expect(screen.getByRole('heading', { name: 'South' })).toBeVisible();
  });

  it('shows the details of a tapped station', async () => {
    await openObservations([NORTH, { ...SOUTH, tempC: -1.5 }]);

    await pressControl(/^South/);

    expect(screen.getByText('33.4 km · elev. 44 m')).toBeVisible();
    expect(screen.getByRole('radio', { name: 'Temp, −1.5°' })).toBeVisible();
  });

  it('selects the station nearest to a tap on the map', async () => {
    await openObservations([NORTH, SOUTH]);
    const map = screen.getByRole('img', { name: 'Map of nearby weather stations' });

    await fireEvent(map, 'responderRelease', { nativeEvent: { locationX: 195, locationY: 600 } });

    expect(screen.getByRole('heading', { name: 'South' })).toBeVisible();
  });

  it('steps to a station whose marker had no room', async () => {
    await openObservations([NORTH, { ...SOUTH, lat: 36.051 }]);
    expect(queryMarker('south')).toBeNull();

    await pressControl('Next station');

    expect(queryMarker('south')).toBeVisible();
  });

  it('hides a station with no value', async () => {
    await openObservations([NORTH, { ...SOUTH, ...NO_VALUES }]);

    expect(queryMarker('south')).toBeNull();
    expect(screen.getByRole('button', { name: 'Next station' })).toBeDisabled();
  });
});

describe('states', () => {
  it.each([
    ['10:00', 0],
    ['10:01', 1],
  ])('at %s, data from 8:00 has %d stale flags', async (clockTime, expectedCount) => {
    await openObservations([NORTH], { now: `2027-01-16T${clockTime}:00+09:00` });

    expect(screen.queryAllByText('Over 2 h old')).toHaveLength(expectedCount);
  });

  it('shows a skeleton while loading', async () => {
    const faults = [{ pathPrefix: '/observations', kind: 'delay', delayMs: 5000 }];
    await openObservations([NORTH], { faults });

    expect(screen.getByRole('progressbar')).toBeVisible();
  });

  it('says so when no station reports', async () => {
    await openObservations([{ ...NORTH, ...NO_VALUES }]);

    expect(screen.getByText('No observations nearby')).toBeVisible();
  });

  it('recovers with Retry from a lost connection', async () => {
    const faults = [{ pathPrefix: '/observations', kind: 'dropped_connection' }];
    const stub = await openObservations([NORTH], { faults });
    expect(screen.getByText('No connection')).toBeVisible();
    stub.faults = [];

    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: 'North' })).toBeVisible();
  });

  it('shows cached stations with their date when offline the next day', async () => {
    await openObservations([NORTH]);
    const stub = {
      ...createStubState(),
      faults: [{ pathPrefix: '/', kind: 'dropped_connection' }],
    };

    await restartApp({ path: PATH, stub, now: '2027-01-17T08:00:00+09:00' });

    expect(await screen.findByText('Offline · Last updated 1/16 8:00')).toBeVisible();
    expect(queryMarker('north')).toBeVisible();
  });
});
