import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import * as fc from 'fast-check';

import aggregationCases from '../../server/forecasts/tests/aggregation_cases.json';
import {
  aggregateSteps,
  findStepAt,
  selectHours,
  selectUpcomingSteps,
  sumPrecipitation,
} from './forecastSteps';

const MIDNIGHT = '2027-01-16T00:00:00+09:00';
const now = Date.parse('2027-01-16T08:12:00+09:00');

describe('aggregateSteps', () => {
  it.each(aggregationCases)('agrees with the server: $name', ({ hourlySteps, expectedSteps }) => {
    expect(aggregateSteps(hourlySteps)).toEqual(expectedSteps);
  });

  const hourlyStepsArbitrary = fc
    .array(
      fc.record({
        precipMm: fc.nat(500).map((tenths) => tenths / 10),
        windMs: fc.nat(300).map((tenths) => tenths / 10),
        windFromDeg: fc.nat(359),
      }),
      { minLength: 1, maxLength: 100 },
    )
    .map((overrides) => createForecastSteps(MIDNIGHT, overrides));

  it('preserves the total precipitation', () => {
    fc.assert(
      fc.property(hourlyStepsArbitrary, (steps) => {
        expect(sumPrecipitation(aggregateSteps(steps))).toBe(sumPrecipitation(steps));
      }),
      { seed: 1 },
    );
  });

  it('reports only winds that some hour has', () => {
    fc.assert(
      fc.property(hourlyStepsArbitrary, (steps) => {
        for (const { windMs, windFromDeg } of aggregateSteps(steps)) {
          expect(steps).toContainEqual(expect.objectContaining({ windMs, windFromDeg }));
        }
      }),
      { seed: 1 },
    );
  });
});

describe('selectUpcomingSteps', () => {
  const forecast = createForecastSet({ steps: createForecastSteps(MIDNIGHT, Array(120).fill({})) });

  it.each([
    [1, '2027-01-16T08:00:00+09:00'],
    [3, '2027-01-16T06:00:00+09:00'],
  ])('starts at the %d-hour step in progress', (stepHours, expectedTime) => {
    expect(selectUpcomingSteps(forecast, now, stepHours)[0].time).toBe(expectedTime);
  });

  it('ends 84 hours ahead', () => {
    expect(selectUpcomingSteps(forecast, now).at(-1).time).toBe('2027-01-19T20:00:00+09:00');
  });

  it('omits a last 3-hour step that lacks some of its hours', () => {
    const untilTen = createForecastSet({
      steps: createForecastSteps(MIDNIGHT, Array(10).fill({})),
    });

    expect(selectUpcomingSteps(untilTen, now, 3).at(-1).time).toBe('2027-01-16T06:00:00+09:00');
  });
});

it('finds no current step in a forecast that has ended', () => {
  expect(findStepAt(createForecastSet(), Date.parse('2027-01-21T08:12:00+09:00'))).toBeUndefined();
});

it('shares the precipitation of a 3-hour step evenly between its hours', () => {
  const forecast = createForecastSet({
    stepHours: 3,
    steps: createForecastSteps(MIDNIGHT, [{ precipMm: 6 }], 3),
  });

  const hours = selectHours(forecast, Date.parse(MIDNIGHT), now);

  expect(hours.map((hour) => hour.precipMm)).toEqual([2, 2, 2]);
});
