import {
  createForecastSet,
  createForecastStep,
  createForecastSteps,
} from '@dev/testing/forecastFactories';

import { summarizeDay } from './periodSummary';

const evening = Date.parse('2027-01-16T20:00:00+09:00');

function summarizeSymbols(symbols) {
  const steps = createForecastSteps(
    '2027-01-16T09:00:00+09:00',
    symbols.map((symbol) => ({ symbol })),
  );
  return summarizeDay(createForecastSet({ steps }), evening).symbol;
}

it('keeps the past hours in the maximum and minimum of today', () => {
  const steps = [
    createForecastStep({ time: '2027-01-16T06:00:00+09:00', tempC: 2 }),
    createForecastStep({ time: '2027-01-16T14:00:00+09:00', tempC: 12 }),
    createForecastStep({ time: '2027-01-16T20:00:00+09:00', tempC: 6 }),
    createForecastStep({ time: '2027-01-17T00:00:00+09:00', tempC: -3 }),
  ];

  expect(summarizeDay(createForecastSet({ steps }), evening)).toMatchObject({
    maxTempC: 12,
    minTempC: 2,
  });
});

it('shows a day with one hour of rain as rainy', () => {
  expect(summarizeSymbols(['clear', 'clear', 'rain', 'clear'])).toBe('rain');
});

it('shows a dry day by its mean cloud cover', () => {
  expect(summarizeSymbols(['clear', 'clear', 'cloudy', 'cloudy'])).toBe('partly_cloudy');
});
