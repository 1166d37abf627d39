import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';

import { rateDay } from './rating';

const day = Date.parse('2027-01-16T00:00:00+09:00');

function rateHours(hours, startTime = '2027-01-16T07:00:00+09:00') {
  return rateDay(createForecastSet({ steps: createForecastSteps(startTime, hours) }), day);
}

it.each([
  ['thunder', [{ symbol: 'thunderstorm' }], 'poor', 'thunder'],
  ['snow', [{ symbol: 'snow' }], 'poor', 'snow'],
  ['4 mm in an hour', [{ precipMm: 4 }], 'poor', 'heavyRain'],
  ['10 mm in all', Array(4).fill({ precipMm: 2.5 }), 'poor', 'heavyRain'],
  ['a wind of 9 m/s', [{ windMs: 9 }], 'poor', 'strongWind'],
  ['a WBGT of 31', [{ wbgtC: 31 }], 'poor', 'extremeHeat'],
  ['3.9 mm in an hour', [{ precipMm: 3.9 }], 'fair', 'rain'],
  ['1 mm in an hour', [{ precipMm: 1 }], 'fair', 'rain'],
  ['3 mm in all', Array(5).fill({ precipMm: 0.6 }), 'fair', 'rain'],
  ['a wind of 6 m/s', [{ windMs: 6 }], 'fair', 'wind'],
  ['a WBGT of 28', [{ wbgtC: 28 }], 'fair', 'heat'],
  ['a maximum of 4.9 °C', [{ tempC: 4.9 }], 'fair', 'cold'],
  ['fog', [{ symbol: 'fog' }], 'fair', 'fog'],
  ['0.5 mm at a probability of 0 %', [{ precipMm: 0.5, precipProb: 0 }], 'good', 'lightRain'],
  ['a probability of 40 %', [{ precipProb: 40 }], 'good', 'rainChance'],
  ['a WBGT of 25', [{ wbgtC: 25 }], 'good', 'warmth'],
  ['a maximum of 5 °C', [{ tempC: 5 }], 'good', 'chill'],
])('rates %s', (_, hours, expectedLevel, expectedReason) => {
  expect(rateHours(hours)).toEqual({ level: expectedLevel, reasons: [expectedReason] });
});

it('rates values just inside every threshold as great', () => {
  expect(rateHours([{ tempC: 12, windMs: 5.9, wbgtC: 24.9, precipProb: 39 }])).toEqual({
    level: 'great',
    reasons: [],
  });
});

it('takes no missing value as a reason', () => {
  expect(rateHours([{ wbgtC: null, precipProb: null }]).level).toBe('great');
});

it('gives only the reasons of the worst level', () => {
  expect(rateHours([{ precipMm: 5, windMs: 10, tempC: 3 }]).reasons).toEqual([
    'heavyRain',
    'strongWind',
  ]);
});

it('ignores weather before 07:00 and from 16:00', () => {
  const hours = [{ windMs: 12 }, ...Array(9).fill({}), { windMs: 12 }];

  expect(rateHours(hours, '2027-01-16T06:00:00+09:00').level).toBe('great');
});

it('counts only the playing hours of a 3-hour step', () => {
  const steps = createForecastSteps('2027-01-16T15:00:00+09:00', [{ precipMm: 11.7 }], 3);

  expect(rateDay(createForecastSet({ stepHours: 3, steps }), day).level).toBe('fair');
});

it('gives no rating without a step in the playing hours', () => {
  expect(rateHours([{}], '2027-01-16T20:00:00+09:00')).toBeNull();
});
