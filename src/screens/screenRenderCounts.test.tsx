import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import * as chartPanel from '@/components/forecast/chart/ChartPanel';
import * as currentWeatherCard from '@/components/forecast/CurrentWeatherCard';
import * as headerLandscape from '@/components/forecast/HeaderLandscape';
import * as stepRow from '@/components/forecast/table/StepRow';
import * as chipTabs from '@/components/ui/ChipTabs';
import * as stackScreen from '@/components/ui/StackScreen';
import { MINUTE_MS } from '@/domain/time';
import * as searchIndex from '@/hooks/useSearchIndex';

const spies = {
  StackScreen: jest.spyOn(stackScreen, 'StackScreen'),
  HeaderLandscape: jest.spyOn(headerLandscape, 'HeaderLandscape'),
  CurrentWeatherCard: jest.spyOn(currentWeatherCard, 'CurrentWeatherCard'),
  ChipTabs: jest.spyOn(chipTabs, 'ChipTabs'),
  ChartPanel: jest.spyOn(chartPanel, 'ChartPanel'),
  StepRow: jest.spyOn(stepRow, 'StepRow'),
};

async function openCourse() {
  await renderApp({ path: 'course/c00468' });
  await screen.findAllByTestId('forecast-row');
  for (const spy of Object.values(spies)) {
    expect(spy).toHaveBeenCalled();
    spy.mockClear();
  }
}

function getRenderCounts() {
  return Object.fromEntries(
    Object.entries(spies).map(([name, spy]) => [name, spy.mock.calls.length]),
  );
}

it('renders only the chart panel, and each mounted row once, on the 3h/1h toggle', async () => {
  await openCourse();

  await fireEvent.press(screen.getByRole('radio', { name: '1h' }));

  expect(getRenderCounts()).toEqual({
    StackScreen: 0,
    HeaderLandscape: 0,
    CurrentWeatherCard: 0,
    ChipTabs: 0,
    // Once for the toggle itself and once, deferred, for the chart.
    ChartPanel: 2,
    StepRow: screen.getAllByTestId('forecast-row').length,
  });
});

it('renders neither the chart nor the rows when a minute passes', async () => {
  await openCourse();

  await advanceTime(MINUTE_MS);

  expect(getRenderCounts()).toMatchObject({ ChartPanel: 0, StepRow: 0 });
});

it('draws Home from the cache with no forecast request and no search index', async () => {
  const useSearchIndex = jest.spyOn(searchIndex, 'useSearchIndex');
  await openCourse();
  await fireEvent.press(screen.getByRole('button', { name: 'Add to My Course' }));

  const { stub } = await restartApp();

  expect(await screen.findByRole('button', { name: /^Kasumigaseki.*high/i })).toBeOnTheScreen();
  expect(stub.requestCounts['/forecast']).toBeUndefined();
  expect(useSearchIndex).not.toHaveBeenCalled();
});
