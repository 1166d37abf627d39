import { getDayPhase, getSunTimes, isNightAt, isNightStep } from './sun';
import { formatTimestamp } from './time';

const tokyo = { lat: 35.658, lon: 139.741 };

it('is night in Tokyo at 18:00 in January', () => {
  expect(isNightAt(Date.parse('2027-01-16T18:00:00+09:00'), tokyo)).toBe(true);
});

it('is day in Tokyo at 18:00 in June', () => {
  expect(isNightAt(Date.parse('2027-06-21T18:00:00+09:00'), tokyo)).toBe(false);
});

it('counts a 3-hour step from just before sunrise as day', () => {
  expect(isNightStep(Date.parse('2027-01-16T06:00:00+09:00'), 3, tokyo)).toBe(false);
});

it.each(['00:00', '23:59'])('gives the sun times of the same day in Japan at %s', (clockTime) => {
  const time = Date.parse(`2027-01-16T${clockTime}:00+09:00`);

  const { sunrise, sunset } = getSunTimes(time, tokyo);

  expect([formatTimestamp(sunrise, time), formatTimestamp(sunset, time)]).toEqual([
    '6:50',
    '16:51',
  ]);
});

it.each([
  ['12:00', 'day'],
  ['16:50', 'dusk'],
  ['21:00', 'night'],
])('gives the phase at %s as %s', (clockTime, expectedPhase) => {
  expect(getDayPhase(Date.parse(`2027-01-16T${clockTime}:00+09:00`), tokyo)).toBe(expectedPhase);
});
