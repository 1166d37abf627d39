import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import { createRoundPlan } from '@dev/testing/roundFactories';

import { listRoundChanges } from './roundChanges';
import { createRoundForecast, listHoleForecasts } from './roundForecast';
import { formatClockTime } from './time';

const plan = createRoundPlan();
const northboundLine = { teeLat: 35, teeLon: 139, greenLat: 35.003, greenLon: 139 };

/** `overridesByHour` maps an hour of the round's day to its values, or to null to omit it. */
function createDay(overridesByHour = {}) {
  const hours = Array.from({ length: 24 }, (_, hour) => overridesByHour[hour] ?? {});
  const steps = createForecastSteps('2027-01-16T00:00:00+09:00', hours);
  return createForecastSet({ steps: steps.filter((_, hour) => overridesByHour[hour] !== null) });
}

describe('createRoundForecast', () => {
  it('counts the rain of the hours that the round touches', () => {
    const forecast = createDay({
      7: { precipMm: 5 },
      8: { precipMm: 0.1 },
      13: { precipMm: 0.2 },
      14: { precipMm: 5 },
    });

    expect(createRoundForecast(forecast, plan).period.totalPrecipMm).toBe(0.3);
  });

  it('gives the time at which the rain starts', () => {
    const round = createRoundForecast(createDay({ 11: { precipMm: 0.5, precipProb: 0 } }), plan);

    expect(formatClockTime(round.precipitationStartTime)).toBe('11:00');
  });

  it('sums the rain earlier that day', () => {
    const forecast = createDay({ 0: { precipMm: 2 }, 7: { precipMm: 5 }, 8: { precipMm: 1 } });

    expect(createRoundForecast(forecast, plan).earlierPrecipMm).toBe(7);
  });

  it('leaves the earlier rain unknown when an hour is missing', () => {
    expect(createRoundForecast(createDay({ 3: null }), plan).earlierPrecipMm).toBeNull();
  });

  it('marks a round with a missing hour as incomplete', () => {
    expect(createRoundForecast(createDay({ 13: null }), plan).isComplete).toBe(false);
  });

  it('takes the strongest gust from the hours that have one', () => {
    expect(
      createRoundForecast(createDay({ 8: { gustMs: null }, 9: { gustMs: 11 } }), plan).period
        .maxGustMs,
    ).toBe(11);
  });

  it('gives nothing for a round with no step', () => {
    const nextWeek = createRoundPlan({ teeTime: Date.parse('2027-01-23T08:12:00+09:00') });

    expect(createRoundForecast(createDay(), nextWeek)).toBeNull();
  });

  it.each([
    ['light', {}],
    ['rising', { 12: { windMs: 5 } }],
    ['falling', { 9: { windMs: 5 } }],
    ['steady', { 9: { windMs: 4 }, 12: { windMs: 5 } }],
  ])('finds a %s wind', (expectedTrend, overridesByHour) => {
    expect(createRoundForecast(createDay(overridesByHour), plan).windTrend).toBe(expectedTrend);
  });
});

describe('listHoleForecasts', () => {
  it('labels each hole with the wind of the time at which it is played', () => {
    const forecast = createDay({ 8: { windFromDeg: 0 }, 13: { windFromDeg: 180 } });
    const knownHoles = [1, 18].map((number) => ({ section: null, number, ...northboundLine }));

    const holes = listHoleForecasts(forecast, plan, knownHoles);

    expect([holes[0].wind.relativeDirection, holes[17].wind.relativeDirection]).toEqual([
      'head',
      'tail',
    ]);
  });

  it('takes the geometry from the played sections of a 27-hole course', () => {
    const sectionPlan = createRoundPlan({
      firstNine: { section: '西', firstNumber: 1 },
      secondNine: { section: '東', firstNumber: 1 },
    });
    const knownHoles = [
      { section: '東', number: 1, ...northboundLine },
      { section: '中', number: 1, ...northboundLine },
      { section: '西', number: 1, ...northboundLine, greenLat: 34.997 },
    ];

    const holes = listHoleForecasts(createDay(), sectionPlan, knownHoles);

    expect([holes[0].wind.relativeDirection, holes[9].wind.relativeDirection]).toEqual([
      'tail',
      'head',
    ]);
  });

  it('gives an unmapped hole its weather without a relative wind', () => {
    expect(listHoleForecasts(createDay(), plan, [])[0]).toMatchObject({
      step: { symbol: 'clear' },
      wind: undefined,
    });
  });
});

describe('listRoundChanges', () => {
  const previous = { level: 'great', precipMm: 0, windMs: 3.1, maxTempC: 15 };

  it('lists a new rating and more rain', () => {
    expect(listRoundChanges(previous, { ...previous, level: 'fair', precipMm: 6 })).toEqual([
      { field: 'level', from: 'great', to: 'fair' },
      { field: 'precipMm', from: 0, to: 6 },
    ]);
  });

  it('ignores small differences', () => {
    expect(listRoundChanges(previous, { ...previous, windMs: 4, maxTempC: 16.9 })).toEqual([]);
  });
});
