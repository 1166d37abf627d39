import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';

import { getNextPlayingPeriod, listHazards } from './hazards';

const tokyo = { lat: 35.658, lon: 139.741 };

function parseClockTime(clockTime) {
  return Date.parse(`2027-01-16T${clockTime}:00+09:00`);
}

function listRoundHazards(overridesByHour, start = '08:12', end = '13:42') {
  const hours = Array.from({ length: 24 }, (_, hour) => overridesByHour[hour] ?? {});
  const forecast = createForecastSet({
    steps: createForecastSteps('2027-01-16T00:00:00+09:00', hours),
  });
  return listHazards(forecast, tokyo, parseClockTime(start), parseClockTime(end));
}

it('lists nothing for a mild round', () => {
  expect(listRoundHazards({})).toEqual([]);
});

it('gives the first hour of thunder', () => {
  expect(
    listRoundHazards({ 11: { symbol: 'thunderstorm' }, 12: { symbol: 'thunderstorm' } }),
  ).toEqual([{ kind: 'thunder', time: parseClockTime('11:00') }]);
});

it.each([
  [20.9, undefined],
  [null, undefined],
  [21, 'caution'],
  [25, 'high'],
  [28, 'veryHigh'],
  [31, 'extreme'],
])('puts a WBGT of %s in the band %s', (wbgtC, expectedBand) => {
  expect(listRoundHazards({ 12: { wbgtC } })[0]?.band).toBe(expectedBand);
});

describe('frost', () => {
  it('is possible at 3 °C and 2 m/s in a dry hour before dawn', () => {
    expect(listRoundHazards({ 5: { tempC: 3, windMs: 2 } })).toEqual([{ kind: 'frost', tempC: 3 }]);
  });

  it.each([
    ['above 3 °C', { 5: { tempC: 3.1 } }],
    ['above 2 m/s', { 5: { tempC: 0, windMs: 2.1 } }],
    ['in rain', { 5: { tempC: 0, precipMm: 0.1 } }],
    ['for cold after dawn', { 8: { tempC: 0 } }],
  ])('is not listed %s', (_, overridesByHour) => {
    expect(listRoundHazards(overridesByHour)).toEqual([]);
  });

  it('is not listed for an afternoon start', () => {
    expect(listRoundHazards({ 5: { tempC: 0 } }, '13:00', '15:15')).toEqual([]);
  });
});

it('lists a round that ends after sunset', () => {
  expect(listRoundHazards({}, '12:00', '17:30')).toEqual([
    { kind: 'sunset', time: parseClockTime('16:51') },
  ]);
});

it('looks at the playing hours of tomorrow from 16:00', () => {
  expect(getNextPlayingPeriod(parseClockTime('16:00')).startTime).toBe(
    Date.parse('2027-01-17T07:00:00+09:00'),
  );
});
