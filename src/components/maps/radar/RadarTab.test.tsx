import { createStubState } from '@dev/stub-server/state';
import { setAppState, setNetworkConnected } from '@dev/testing/device';
import { createOverridingApi } from '@dev/testing/overridingApi';
import { pressControl } from '@dev/testing/pressControl';
import { createIntensitySeries, createRadarFrame, getTilePath } from '@dev/testing/radarFactories';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { FRAME_DURATIONS_MS } from './useRadarPlayback';

const HIDDEN = { includeHiddenElements: true };
const FIVE_MINUTE_OFFSETS = Array.from({ length: 49 }, (_, index) => index * 5 - 180);
const JMA_OFFSETS = [...FIVE_MINUTE_OFFSETS, 120, 180, 240, 300, 360];

const createFault = (pathPrefix, kind = 'server_error') => ({ pathPrefix, kind });
const createDelay = (pathPrefix) => ({ pathPrefix, kind: 'delay', delayMs: 5000 });
const getFrameLabel = () => screen.getByTestId('radar-frame');
const getFrameTime = () => within(getFrameLabel()).getByText(/^\d+:\d+$/).props.children;

/** `offsets` are the listed frames in minutes from 8:10; by default the stand-in lists its own. */
async function openRadar({ offsets, classes, faults = [], ...options } = {}) {
  const stub = { ...createStubState(), faults };
  const api = createOverridingApi(stub, {
    '/radar/frames': offsets?.map(createRadarFrame),
    '/radar/intensity-series': classes && createIntensitySeries(classes),
  });
  await renderApp({ path: 'course/c00468?tab=radar', stub, services: { api }, ...options });
  await completeProbes();
  return stub;
}

/** Each batch of probes starts after the render that the previous one caused. */
async function completeProbes(batchCount = 4) {
  for (let index = 0; index < batchCount; index += 1) await advanceTime(1);
}

/** Returns the time shown after each of `frameCount` frames. */
async function playFrames(frameCount) {
  const times = [];
  while (times.length < frameCount) {
    const measure = screen.queryByText(/1-hour total/) ? 'hourly_total' : 'intensity';
    await advanceTime(FRAME_DURATIONS_MS[measure]);
    times.push(getFrameTime());
  }
  return times;
}

async function seekToMinute(minutesFromFirstFrame) {
  await fireEvent(screen.getByTestId('time-slider', HIDDEN), 'valueChange', minutesFromFirstFrame);
  await completeProbes();
}

/** Returns the tile path of each visible layer, from bottom to top. */
function listVisibleLayers() {
  return screen.queryAllByTestId('map-tile-layer').map((layer) => {
    const [tile] = within(layer).getAllByTestId('map-tile');
    return tile.props.source.uri.match(/\/radar\/tiles\/\w+\/\d+\//)[0];
  });
}

const listProbedPaths = (stub) =>
  Object.keys(stub.requestCounts).filter((path) => path.startsWith('/radar/tiles/'));

describe('on opening', () => {
  it('shows the latest observation, labelled as now', async () => {
    await openRadar();

    expect(getFrameLabel()).toHaveTextContent('8:10ObservedNow');
    expect(listVisibleLayers()).toEqual([getTilePath(0)]);
  });

  it('shows the course, the legend, the range and the credit', async () => {
    await openRadar();

    expect(screen.getByRole('img', { name: 'Kasumigaseki Country Club' })).toBeVisible();
    expect(screen.getByRole('img', { name: /^Rain intensity legend/ })).toBeVisible();
    expect(screen.getByRole('slider')).toHaveTextContent('−3 h+6 hNow');
    expect(screen.getByText(/Japan Meteorological Agency/)).toBeVisible();
  });

  it('shows no banner', async () => {
    await openRadar();

    expect(screen.queryByTestId('ad-banner')).toBeNull();
  });

  it('probes only the first three frames, at the course', async () => {
    const stub = await openRadar();

    const expectedPaths = [0, 5, 10].map((offset) => `${getTilePath(offset)}8/227/100.png`);
    expect(listProbedPaths(stub)).toEqual(expectedPaths);
  });

  it('is reached from a municipality, without a banner', async () => {
    await openRadar({ path: 'municipality/131121' });

    await pressControl('Rain Radar');
    await completeProbes();

    expect(getFrameTime()).toBe('8:10');
    expect(screen.queryByTestId('ad-banner')).toBeNull();
  });
});

describe('playback', () => {
  async function startPlayback(options) {
    const stub = await openRadar(options);
    await pressControl('Play');
    await completeProbes();
    return stub;
  }

  it('advances through now into 5-minute forecast frames, ending at +6 h', async () => {
    await startPlayback();

    const times = await playFrames(78);

    expect(times.slice(4, 7)).toEqual(['8:05', '8:10', '8:15']);
    expect(getFrameLabel()).toHaveTextContent('14:10ForecastIn 6 h');
  });

  it('advances through now into hourly totals, ending at +6 h', async () => {
    await startPlayback({ offsets: JMA_OFFSETS });

    const times = await playFrames(23);

    expect(times.slice(4, 7)).toEqual(['8:05', '8:10', '8:15']);
    expect(times.slice(-6)).toEqual(['9:10', '10:10', '11:10', '12:10', '13:10', '14:10']);
    expect(getFrameLabel()).toHaveTextContent('14:10ForecastIn 6 h · 1-hour total');
  });

  it('loops', async () => {
    await startPlayback({ offsets: [-5, 0, 5] });

    expect(await playFrames(4)).toEqual(['8:10', '8:15', '8:05', '8:10']);
  });

  it('replaces the visible layer with each frame', async () => {
    await startPlayback({ offsets: [0, 5, 10] });

    await playFrames(1);

    expect(listVisibleLayers()).toEqual([getTilePath(5)]);
  });

  it('reveals the layer that preloaded the next frame', async () => {
    await startPlayback({ offsets: [0, 5, 10] });
    const [preloadingLayer] = screen.getAllByTestId('map-hidden-tile-layer', HIDDEN);
    const [preloadedTile] = within(preloadingLayer).getAllByTestId('map-tile', HIDDEN);

    await playFrames(1);

    expect(preloadedTile).toBeVisible();
  });

  it.each(['server_error', 'dropped_connection', 'truncated_body'])(
    'skips a frame after a %s',
    async (kind) => {
      await startPlayback({ offsets: [0, 5, 10, 15], faults: [createFault(getTilePath(5), kind)] });

      expect(await playFrames(2)).toEqual(['8:20', '8:25']);
    },
  );

  it('waits for a slow frame', async () => {
    await startPlayback({ offsets: [0, 5, 10], faults: [createDelay(getTilePath(5))] });

    expect(await playFrames(2)).toEqual(['8:10', '8:10']);
  });

  it('pauses', async () => {
    await startPlayback({ offsets: [0, 5, 10] });

    await pressControl('Pause');

    expect(await playFrames(1)).toEqual(['8:10']);
  });

  it('stands still in the background', async () => {
    await startPlayback({ offsets: [0, 5, 10] });

    await setAppState('background');
    const times = await playFrames(2);
    await setAppState('active');

    expect(times).toEqual(['8:10', '8:10']);
  });

  it('stands still under another screen', async () => {
    await startPlayback({ offsets: [0, 5, 10] });
    const [, openLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
    await act(() => openLink({ url: 'kazeyomi://licences' }));

    await advanceTime(FRAME_DURATIONS_MS.intensity);

    expect(screen.getByTestId('radar-frame', HIDDEN)).toHaveTextContent(/^8:10/);
  });
});

describe('the scrubber', () => {
  it('selects the frame nearest in time', async () => {
    await openRadar({ offsets: JMA_OFFSETS });

    await seekToMinute(350);

    expect(getFrameLabel()).toHaveTextContent('11:10ForecastIn 3 h · 1-hour total');
  });

  it('keeps a loaded frame and its time until the selected frame has loaded', async () => {
    await openRadar({ offsets: [0, 120], faults: [createDelay(getTilePath(120))] });

    await seekToMinute(120);

    expect(getFrameTime()).toBe('8:10');
    expect(listVisibleLayers()).toEqual([getTilePath(0)]);
  });

  it('keeps at most four probes in flight', async () => {
    const stub = await openRadar({ faults: [createDelay('/radar/tiles/')] });
    await advanceTime(5000);

    for (const minute of [0, 30, 60, 90]) await seekToMinute(minute);

    expect(listProbedPaths(stub)).toHaveLength(3 + 4);
  });

  it('returns to the latest observation', async () => {
    await openRadar();
    await seekToMinute(0);

    await pressControl('Back to the latest observation');

    expect(getFrameTime()).toBe('8:10');
  });
});

describe('failures', () => {
  it('shows neither a layer nor an outlook before the first tile has loaded', async () => {
    await openRadar({ faults: [createDelay('/radar/tiles/')] });

    expect(screen.getByText('Loading the radar…')).toBeVisible();
    expect(listVisibleLayers()).toEqual([]);
  });

  it.each(['/radar/tiles/', '/radar/frames'])('is unavailable when %s fails', async (path) => {
    await openRadar({ offsets: JMA_OFFSETS, faults: [createFault(path)] });
    await completeProbes(JMA_OFFSETS.length);

    expect(screen.getByText('Radar unavailable')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'Rain radar map' })).toBeNull();
  });

  it('gives up after six frames without an answer', async () => {
    const stub = await openRadar({ faults: [createFault('/radar/tiles/', 'dropped_connection')] });

    expect(screen.getByText('Radar unavailable')).toBeVisible();
    expect(listProbedPaths(stub)).toHaveLength(6);
  });

  it.each(['/radar/tiles/', '/radar/frames'])(
    'recovers with Retry after %s failed',
    async (path) => {
      const stub = await openRadar({ offsets: [0, 5], faults: [createFault(path)] });
      stub.faults = [];

      await pressControl('Retry');
      await completeProbes();

      expect(listVisibleLayers()).toEqual([getTilePath(0)]);
    },
  );

  it('notices when tiles that had loaded begin to fail', async () => {
    const stub = await openRadar({ offsets: [0, 5] });
    stub.faults = [createFault('/radar/tiles/')];

    await advanceTime(110_000);
    await completeProbes();

    expect(screen.getByText('Radar unavailable')).toBeVisible();
  });

  it('counts down a rate limit on tiles', async () => {
    await openRadar({ faults: [createFault('/radar/tiles/', 'rate_limit')] });

    expect(screen.getByText('You can try again in 60 s.')).toBeVisible();
  });

  it('replaces the map while offline', async () => {
    await openRadar();

    await setNetworkConnected(false);

    expect(screen.getByText('No connection')).toBeVisible();
    expect(screen.queryByRole('img', { name: 'Rain radar map' })).toBeNull();
  });

  it('does not present an old frame list as now', async () => {
    await openRadar({ offsets: JMA_OFFSETS, now: '2027-01-16T09:00:00+09:00' });

    expect(screen.getByText('The radar is delayed. Its latest image is from 8:10.')).toBeVisible();
    expect(screen.queryByText('Now', HIDDEN)).toBeNull();
  });
});

describe('the rain outlook', () => {
  it.each([
    ['en', 'Rain from about 8:20'],
    ['ja', '8:20ごろから雨'],
  ])('says in %s when rain starts', async (language, expectedText) => {
    await openRadar({ classes: { 0: 0, 5: 0, 10: 2, 15: 2 }, language });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('draws an hourly total over the hour before its time', async () => {
    await openRadar({ offsets: [0, 120, 240], classes: { 0: 0, 120: 3 } });

    expect(screen.getByTestId('intensity-bar', HIDDEN)).toHaveStyle({ left: '25%', width: '25%' });
  });

  it('marks an unknown frame in the bars and the sentence', async () => {
    await openRadar({ classes: { 0: 0, 5: 0, 10: null, 15: 0 } });

    expect(screen.getByText('Dry until 8:20, unknown after that')).toBeVisible();
    expect(screen.getByTestId('unknown-intensity-bar', HIDDEN)).toBeOnTheScreen();
  });

  it('is unknown when the series fails, while the radar still shows', async () => {
    await openRadar({ faults: [createFault('/radar/intensity-series')] });

    expect(screen.getByText('Rain outlook unknown here')).toBeVisible();
    expect(listVisibleLayers()).toEqual([getTilePath(0)]);
  });

  it('is unknown when the series is old', async () => {
    await openRadar({ classes: { 0: 0, 5: 0 }, now: '2027-01-16T09:00:00+09:00' });

    expect(screen.getByText('Rain outlook unknown here')).toBeVisible();
  });
});

describe('lightning', () => {
  async function showLightning(options) {
    await openRadar(options);
    await pressControl('Show lightning');
    await completeProbes();
  }

  it('is drawn above the rain, within three layers', async () => {
    await showLightning();

    expect(listVisibleLayers()).toEqual([getTilePath(0), getTilePath(0, 'lightning')]);
    expect(screen.getAllByTestId(/tile-layer$/, HIDDEN)).toHaveLength(3);
  });

  it('can be hidden again', async () => {
    await showLightning();

    await pressControl('Hide lightning');

    expect(listVisibleLayers()).toEqual([getTilePath(0)]);
  });

  it('is reported as missing when its tile fails', async () => {
    await showLightning({ faults: [createFault('/radar/tiles/lightning/')] });

    expect(screen.getByText('No lightning data for this time')).toBeVisible();
    expect(listVisibleLayers()).toEqual([getTilePath(0)]);
  });

  it('is reported as missing for an hourly frame', async () => {
    await showLightning({ offsets: [0, 120] });

    await seekToMinute(120);

    expect(screen.getByText('No lightning data for this time')).toBeVisible();
  });
});
