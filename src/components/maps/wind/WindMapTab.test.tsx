import { createStubState } from '@dev/stub-server/state';
import { setNetworkConnected } from '@dev/testing/device';
import { createForecastApi } from '@dev/testing/forecastApi';
import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { saveHole } from '@/stores/savedHoles';
import { updateSettings } from '@/stores/settings';
import { windColors } from '@/theme';

const KASUMIGASEKI = 'c00468';
const COURSE_WITHOUT_HOLES = 'c00001';
const NORTHBOUND_HOLE = {
  courseId: COURSE_WITHOUT_HOLES,
  section: null,
  number: 1,
  teeLat: 43.113,
  teeLon: 144.151,
  greenLat: 43.116,
  greenLon: 144.151,
};
const SOUTH_WIND = { windMs: 5, windFromDeg: 180 };
const HIDDEN = { includeHiddenElements: true };

const getPath = (courseId) => `course/${courseId}?tab=windMap`;
const getSlider = () => screen.getByRole('slider', { name: 'Forecast time' });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const queryHoleLabels = () => screen.queryAllByRole('button', { name: /^Hole \d+/ });

/** `winds` are those of the hours from 8:00, the hour in progress; the last one persists. */
async function openWindMap(courseId, winds = [SOUTH_WIND], language = 'en') {
  const hourlyWinds = Array.from({ length: 100 }, (_, index) => winds[index] ?? winds.at(-1));
  const steps = createForecastSteps('2027-01-16T08:00:00+09:00', hourlyWinds);
  const api = createForecastApi(createForecastSet({ targetId: courseId, steps }));
  await renderApp({ path: getPath(courseId), language, services: { api } });
  await screen.findByRole('slider');
}

async function openNorthboundHole(winds, language) {
  await openWindMap(COURSE_WITHOUT_HOLES, winds, language);
  await act(() => void saveHole(NORTHBOUND_HOLE));
}

function pressMap(locationX, locationY) {
  const map = screen.getByRole('img', { name: 'Wind map of the course' });
  return fireEvent(map, 'responderRelease', { nativeEvent: { locationX, locationY } });
}

async function drawNorthboundLine() {
  await pressMap(195, 480);
  await pressMap(195, 420);
}

function getArrow(markerId) {
  return within(screen.getByTestId(`map-marker-${markerId}`, HIDDEN)).getByTestId(
    'wind-arrow',
    HIDDEN,
  );
}

function expectArrowColor(arrow, color) {
  const [path] = arrow.queryAll(({ type }) => type === 'RNSVGPath');
  expect(path.props.fill.payload).toBe(processColor(color));
}

describe('wind on a hole', () => {
  it('acceptance check 5: 5 m/s from 180° on a 0° hole is Tail in the 3–6 colour', async () => {
    await openNorthboundHole([{ windMs: 5, windFromDeg: 180 }]);

    expect(
      within(screen.getByRole('button', { name: 'Hole 1 · Tail' })).getByText('Tail'),
    ).toBeOnTheScreen();
    expectArrowColor(getArrow('arrow-1'), windColors.moderate);
  });

  it('gives exactly 6.0 m/s the 6–9 colour', async () => {
    await openNorthboundHole([{ windMs: 6, windFromDeg: 180 }]);

    expectArrowColor(getArrow('arrow-1'), windColors.strong);
  });

  it('keeps the colour of 5.0 m/s when it is shown as 18 km/h', async () => {
    await openNorthboundHole([{ windMs: 5, windFromDeg: 180 }]);

    await act(() => updateSettings({ windUnit: 'kmh' }));

    expect(screen.getByText('Tail 18 · Cross 0 km/h')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: /<11, 11–22, 22–32, 32\+ km\/h/ })).toBeOnTheScreen();
    expectArrowColor(getArrow('arrow-1'), windColors.moderate);
  });

  it.each([
    { windFromDeg: 0, rotate: '180deg', compassPoint: '北', title: '1番　アゲンスト' },
    { windFromDeg: 270, rotate: '90deg', compassPoint: '西', title: '1番　左から' },
  ])(
    'points the arrow downwind and names the source of wind from $windFromDeg°',
    async ({ windFromDeg, rotate, compassPoint, title }) => {
      await openNorthboundHole([{ windMs: 4, windFromDeg }], 'ja');

      expect(getArrow('arrow-1')).toHaveStyle({ transform: [{ rotate }] });
      expect(screen.getByRole('slider')).toHaveAccessibilityValue({
        text: new RegExp(`, ${compassPoint} 4.0`),
      });
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    },
  );

  it('shows the head and cross components of the selected hole', async () => {
    await openNorthboundHole([{ windMs: 10, windFromDeg: 30 }]);

    expect(screen.getByText('Head 8.7 · Right 5.0 m/s')).toBeOnTheScreen();
  });

  it('draws no arrow in a calm', async () => {
    await openNorthboundHole([{ windMs: 0.2, windFromDeg: 90 }]);

    expect(screen.getByRole('heading', { name: 'Hole 1 · Calm' })).toBeOnTheScreen();
    expect(
      within(screen.getByTestId('map-marker-arrow-1', HIDDEN)).queryByTestId('wind-arrow', HIDDEN),
    ).toBeNull();
  });
});

describe('time slider', () => {
  it('moves to the next hour for a screen reader', async () => {
    await openNorthboundHole([SOUTH_WIND, { windMs: 7, windFromDeg: 0 }]);

    await fireEvent(getSlider(), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(getSlider()).toHaveAccessibilityValue({ text: 'Sat 1/16 9:00, N 7.0 m/s' });
    expect(screen.getByRole('button', { name: 'Hole 1 · Head' })).toBeOnTheScreen();
  });

  it('ends 84 hours ahead', async () => {
    await openNorthboundHole([SOUTH_WIND]);
    const slider = screen.getByTestId('time-slider', HIDDEN);

    await fireEvent(slider, 'valueChange', slider.props.maximumValue);

    expect(screen.getByText('Tue 1/19 20:00')).toBeOnTheScreen();
  });

  it('colours its track by wind speed', async () => {
    await openNorthboundHole([2, 2, 9, 4].map((windMs) => ({ windMs })));

    const colors = screen
      .getAllByTestId('track-segment', HIDDEN)
      .map(({ props }) => props.style.backgroundColor);

    expect(colors).toEqual([windColors.light, windColors.severe, windColors.moderate]);
  });
});

describe('holes of the catalogue', () => {
  it('shows the 18 holes of one section of a 36-hole club', async () => {
    await openWindMap(KASUMIGASEKI);

    expect(queryHoleLabels()).toHaveLength(18);
    expect(screen.getByRole('heading', { name: 'Hole 1 · Head' })).toBeOnTheScreen();
  });

  it('switches to another section', async () => {
    await openWindMap(KASUMIGASEKI, [{ windMs: 5, windFromDeg: 240 }]);

    await pressButton('Switch course (East)');
    await fireEvent.press(screen.getByRole('radio', { name: 'West' }));

    expect(screen.getByRole('button', { name: 'Switch course (West)' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hole 9 · Tail' })).toBeOnTheScreen();
  });

  it('selects a hole by its label', async () => {
    await openWindMap(KASUMIGASEKI);

    await pressButton(/^Hole 7 /);

    expect(screen.getByRole('heading', { name: /^Hole 7 / })).toBeOnTheScreen();
  });

  it.each([
    { button: 'Next hole', expectedTitle: /^Hole 2 / },
    { button: 'Previous hole', expectedTitle: /^Hole 18 / },
  ])('steps from hole 1 with $button', async ({ button, expectedTitle }) => {
    await openWindMap(KASUMIGASEKI);

    await pressButton(button);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('says that a layout of five holes is incomplete', async () => {
    await openWindMap('c00610');

    expect(screen.getByText('Hole layout is incomplete')).toBeOnTheScreen();
  });

  it('shows one arrow and a note on a course without holes', async () => {
    await openWindMap(COURSE_WITHOUT_HOLES);

    expect(screen.getByText('Hole layout unavailable')).toBeOnTheScreen();
    expect(screen.getAllByTestId(/^map-marker-/, HIDDEN)).toHaveLength(1);
    expectArrowColor(getArrow('course-arrow'), windColors.moderate);
  });
});

describe('shot line', () => {
  it('gives the length and wind between two taps', async () => {
    await openWindMap(COURSE_WITHOUT_HOLES);

    await drawNorthboundLine();

    // The map is fitted to 1,200 m across 346 points, so 60 points are 208 m.
    expect(screen.getByRole('heading', { name: '228 yd · Tail' })).toBeOnTheScreen();
    expect(screen.getByText('228 yd · 208 m')).toBeOnTheScreen();
    expect(screen.getByText('Tail 5.0 · Cross 0.0 m/s')).toBeOnTheScreen();
  });

  it('starts from a button on a course with holes', async () => {
    await openWindMap(KASUMIGASEKI);

    await pressButton('Draw a shot line');
    await drawNorthboundLine();

    expect(screen.getByRole('heading', { name: /^\d+ yd · Tail$/ })).toBeOnTheScreen();
  });

  it('refuses a target on top of the start', async () => {
    await openWindMap(COURSE_WITHOUT_HOLES);

    await pressMap(195, 480);
    await pressMap(195, 480);

    expect(screen.getByText('Tap at least 10 m from the other point.')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tap your target' })).toBeOnTheScreen();
  });
});

describe('saved holes', () => {
  it('keeps a line saved as hole 4 after a restart', async () => {
    await openWindMap(COURSE_WITHOUT_HOLES);
    await drawNorthboundLine();
    await pressButton('Save');
    await fireEvent.press(screen.getByRole('radio', { name: 'Hole 4' }));
    await pressButton('Save as hole 4');

    await restartApp({ path: getPath(COURSE_WITHOUT_HOLES) });

    expect(await screen.findByRole('button', { name: 'Hole 4 · Tail' })).toBeOnTheScreen();
  });

  it('warns before a line replaces a hole', async () => {
    await openNorthboundHole();
    await pressButton('Draw a shot line');
    await drawNorthboundLine();
    await pressButton('Save');

    await fireEvent.press(screen.getByRole('radio', { name: 'Hole 1' }));

    expect(screen.getByText('This replaces the current hole 1.')).toBeOnTheScreen();
  });

  it('redraws a hole', async () => {
    await openNorthboundHole();
    await pressButton('Edit hole 1');
    await pressButton('Start again');
    await pressMap(150, 420);
    await pressMap(250, 420);

    await pressButton('Save');
    await pressButton('Save as hole 1');

    expect(queryHoleLabels()).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Hole 1 · From right' })).toBeOnTheScreen();
  });

  it('removes a hole', async () => {
    await openNorthboundHole();
    await pressButton('Edit hole 1');

    await pressButton('Remove hole 1');

    expect(screen.getByText('Hole layout unavailable')).toBeOnTheScreen();
  });

  it('restores a removed hole with Undo', async () => {
    await openNorthboundHole();
    await pressButton('Edit hole 1');
    await pressButton('Remove hole 1');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Hole 1 · Tail' })).toBeOnTheScreen();
  });
});

describe('without a fresh forecast', () => {
  async function openWithFault(fault) {
    const stub = createStubState();
    stub.faults = [{ pathPrefix: '/forecast', ...fault }];
    await renderApp({ path: getPath(KASUMIGASEKI), stub });
    return stub;
  }

  it('shows the numbered holes while the forecast loads', async () => {
    await openWithFault({ kind: 'delay', delayMs: 5000 });

    expect(screen.getByRole('button', { name: 'Hole 18' })).toBeOnTheScreen();
    expect(screen.queryByRole('slider')).toBeNull();
  });

  it('shows the map after Retry', async () => {
    const stub = await openWithFault({ kind: 'dropped_connection' });
    await screen.findByText('No connection');
    stub.faults = [];

    await pressButton('Retry');
    await advanceTime(0);

    expect(await screen.findByRole('slider')).toBeOnTheScreen();
  });

  it('keeps the cached wind offline and says when it was updated', async () => {
    await openNorthboundHole();

    await setNetworkConnected(false);

    expect(screen.getByText('Offline · Last updated 8:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Hole 1 · Tail' })).toBeOnTheScreen();
  });
});
