import { fireLayout, renderAllRows, setWindow } from '@dev/testing/device';
import { createForecastApi } from '@dev/testing/forecastApi';
import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { FlatList } from 'react-native';

import { HOUR_MS } from '@/domain/time';
import { updateSettings } from '@/stores/settings';

jest.mock('expo-haptics');

const path = 'course/c00468';

async function getAllRows() {
  await screen.findAllByTestId('forecast-row');
  await renderAllRows(screen.getByTestId('forecast-table'));
  return screen.getAllByTestId('forecast-row');
}

/** Opens the course with a forecast whose every hour has `stepOverrides`; returns the first row. */
async function renderFirstRow(stepOverrides, settings = {}, language = 'en') {
  const steps = createForecastSteps('2027-01-16T00:00:00+09:00', Array(24).fill(stepOverrides));
  await renderApp({
    path,
    language,
    services: { api: createForecastApi(createForecastSet({ steps })) },
  });
  await act(() => updateSettings(settings));
  return (await screen.findAllByTestId('forecast-row'))[0];
}

describe('header', () => {
  it('shows the name and the prefecture', async () => {
    await renderApp({ path, language: 'ja' });

    expect(screen.getByRole('heading', { name: '霞ヶ関カンツリー倶楽部' })).toBeOnTheScreen();
    expect(screen.getByText('埼玉県')).toBeOnTheScreen();
  });

  it('gives haptic feedback on the star', async () => {
    await renderApp({ path });

    await fireEvent.press(screen.getByRole('button', { name: 'Add to My Course' }));

    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('restores a removed bookmark with Undo', async () => {
    await renderApp({ path });
    await fireEvent.press(screen.getByRole('button', { name: 'Add to My Course' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Remove from My Course' }));

    await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.getByRole('button', { name: 'Remove from My Course' })).toBeOnTheScreen();
  });
});

describe('84h tab', () => {
  it('acceptance 3: roughly triples the rows when switched from 3h to 1h', async () => {
    await renderApp({ path });
    const threeHourRowCount = (await getAllRows()).length;

    await fireEvent.press(screen.getByRole('radio', { name: '1h' }));

    expect([threeHourRowCount, (await getAllRows()).length]).toEqual([29, 85]);
  });

  it('acceptance 3: ends at most 84 hours ahead', async () => {
    await renderApp({ path, now: '2027-01-16T08:12:00+09:00' });

    await fireEvent.press(screen.getByRole('radio', { name: '1h' }));

    expect((await getAllRows()).at(-1)).toHaveAccessibleName(/^20:00/);
    expect(screen.getAllByRole('heading', { name: /Sunrise/ }).at(-1)).toHaveAccessibleName(
      /^Tue 1\/19/,
    );
  });

  it('separates the days, with sunrise and sunset', async () => {
    await renderApp({ path });

    expect(
      await screen.findByRole('heading', {
        name: 'Tomorrow, Sun 1/17, Sunrise 6:52, Sunset 16:53',
      }),
    ).toBeOnTheScreen();
  });

  it('shows the issue time and the source credit', async () => {
    await renderApp({ path, services: { api: createForecastApi(createForecastSet()) } });

    expect(await screen.findAllByText('Issued 3:00')).not.toHaveLength(0);
    expect(screen.getByRole('link', { name: /Open-Meteo/ })).toBeOnTheScreen();
  });

  it('marks where the overseas model takes over', async () => {
    const forecast = createForecastSet({ fallbackModelStartTime: '2027-01-16T13:00:00+09:00' });

    await renderApp({ path, services: { api: createForecastApi(forecast) } });

    expect(await screen.findByText('From here: overseas model (ECMWF)')).toBeOnTheScreen();
  });

  it('draws a bar for each step in the chart', async () => {
    await renderApp({ path });
    const chart = await screen.findByRole('img', { name: /^Temperature and wind chart/ });

    await fireLayout(chart.queryAll((element) => 'onLayout' in element.props)[0], 812, 168);

    expect(chart.queryAll((element) => element.type === 'RNSVGRect')).toHaveLength(29);
  });

  it('drops a step that ends while the screen is open', async () => {
    await renderApp({ path, now: '2027-01-16T08:12:00+09:00' });

    await advanceTime(HOUR_MS);

    expect(screen.getAllByTestId('forecast-row')[0]).toHaveAccessibleName(/^9:00/);
  });
});

describe('a row', () => {
  it.each([
    [0, '180deg', '北'],
    [270, '90deg', '西'],
  ])('points a wind from %d° to %s and names it %s', async (windFromDeg, rotate, direction) => {
    const row = await renderFirstRow({ windFromDeg }, {}, 'ja');

    expect(within(row).getByTestId('wind-arrow')).toHaveStyle({ transform: [{ rotate }] });
    expect(row).toHaveAccessibleName(new RegExp(`、${direction}の風`));
  });

  it('shows a missing probability as a dash', async () => {
    const row = await renderFirstRow({ precipProb: null });

    expect(within(row).getByText('–')).toBeOnTheScreen();
  });

  it('shows rain and a probability of 0 % unchanged', async () => {
    const row = await renderFirstRow({ symbol: 'light_rain', precipMm: 0.1, precipProb: 0 });

    expect(row).toHaveAccessibleName(/Light rain, 18°, rain 0.3 mm, chance 0%/);
  });

  it('converts its values when the units change', async () => {
    const row = await renderFirstRow(
      { tempC: 40, windMs: 5 },
      { tempUnit: 'fahrenheit', windUnit: 'kmh' },
    );

    expect(row).toHaveAccessibleName(/104°.*18 km\/h/);
  });

  it('stacks its values with their units at 200 % text', async () => {
    setWindow({ width: 320, fontScale: 2 });

    const row = await renderFirstRow(
      { tempC: -12, windMs: 30, precipProb: 100 },
      { windUnit: 'kmh' },
    );

    expect(row).toHaveTextContent(/−12°.*100 %.*108 km\/h/);
  });
});

describe('14-day tab', () => {
  async function openExtendedTab() {
    await renderApp({ path, now: '2027-01-16T08:12:00+09:00' });
    await fireEvent.press(screen.getByRole('tab', { name: '14-day' }));
    await screen.findAllByTestId('forecast-row');
  }

  it('acceptance 4: shows the model notice', async () => {
    await openExtendedTab();

    expect(screen.getByText(/comes from an overseas model/)).toBeOnTheScreen();
  });

  it('acceptance 4: lists 3-hour rows up to 14 days ahead', async () => {
    await openExtendedTab();

    expect(await getAllRows()).toHaveLength(14 * 8 + 1);
  });

  it('rates each of 14 days with its reason', async () => {
    await openExtendedTab();

    expect(screen.getAllByRole('button', { name: /(Great|Good|Fair|Poor) · \w+/ })).toHaveLength(
      14,
    );
  });

  it('scrolls to the day of a pressed card', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await openExtendedTab();

    await fireEvent.press(screen.getByRole('button', { name: /^Sat 1\/23/ }));

    const scrolledRow =
      scrollToIndex.mock.contexts[0].props.data[scrollToIndex.mock.calls[0][0].index];
    expect(scrolledRow).toMatchObject({
      kind: 'day',
      time: Date.parse('2027-01-23T00:00:00+09:00'),
    });
  });
});

describe('a municipality', () => {
  it('opens on hourly rows', async () => {
    await renderApp({ path: 'municipality/131121' });

    expect(await getAllRows()).toHaveLength(85);
  });

  it('cannot be bookmarked', async () => {
    await renderApp({ path: 'municipality/131121' });

    expect(screen.queryByRole('button', { name: 'Add to My Course' })).toBeNull();
  });

  it('says where the forecast is for when its office lies elsewhere', async () => {
    await renderApp({ path: 'municipality/473812', language: 'ja' });

    expect(
      screen.getByText('役場が石垣市にあるため、石垣市の予報を表示しています。'),
    ).toBeOnTheScreen();
  });
});
