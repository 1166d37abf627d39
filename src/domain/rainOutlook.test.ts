import { createIntensitySeries, getTime } from '@dev/testing/radarFactories';

import { listRainPeriods, summarizeRain } from './rainOutlook';

const DRY_NOWCAST = Object.fromEntries(Array.from({ length: 13 }, (_, index) => [index * 5, 0]));

const summarizeClasses = (classes) =>
  summarizeRain(listRainPeriods(createIntensitySeries(classes)));

it.each([
  ['rain starts at the first rainy frame', { 0: 0, 5: 0, 10: 1, 15: 3 }, 'starting', 10],
  ['an hourly total starts an hour early', { ...DRY_NOWCAST, 110: 0, 170: 2 }, 'starting', 110],
  ['an hourly total yields to dry 5-minute frames', { ...DRY_NOWCAST, 110: 2 }, 'starting', 65],
  ['dry frames are dry through the last one', { ...DRY_NOWCAST, 110: 0 }, 'dry', 110],
  ['an unknown frame ends the dry period', { 0: 0, 5: 0, 10: null, 15: 0 }, 'dryThenUnknown', 10],
  ['a gap between frames is not dry', { 0: 0, 170: 0 }, 'dryThenUnknown', 5],
  ['a dry observation alone is no forecast', { 0: 0 }, 'dryThenUnknown', 0],
  [
    'rain after an unknown frame may start earlier',
    { 0: 0, 5: null, 10: 2 },
    'startingAtLatest',
    10,
  ],
  ['rain ends at the first dry frame', { 0: 2, 5: 1, 10: 0, 15: 0 }, 'ending', 10],
  ['a short pause does not end rain', { 0: 2, 5: 0, 10: 2, 15: 0 }, 'ending', 15],
  ['an unknown frame does not end rain', { 0: 2, 5: null, 10: 0 }, 'continuing', 5],
  ['rain in every frame continues past the last one', { 0: 2, 5: 4, 10: 1 }, 'continuing', 10],
])('%s', (_, classes, expectedKind, expectedMinutes) => {
  expect(summarizeClasses(classes)).toEqual({ kind: expectedKind, time: getTime(expectedMinutes) });
});

it('reports when rain resumes after 20 dry minutes', () => {
  expect(summarizeClasses({ 0: 2, 5: 0, 10: 0, 15: 0, 20: 0, 25: 3 })).toEqual({
    kind: 'pausing',
    time: getTime(5),
    resumeTime: getTime(25),
  });
});

it.each([[{}], [{ 0: null, 5: null }], [{ 0: null, 5: 0 }]])('reports %j as unknown', (classes) => {
  expect(summarizeClasses(classes)).toEqual({ kind: 'unknown' });
});

it('merges consecutive frames of one class', () => {
  expect(listRainPeriods(createIntensitySeries({ 0: 2, 5: 2, 10: 3, 15: 3 }))).toEqual([
    { startTime: getTime(0), endTime: getTime(10), intensityClass: 2 },
    { startTime: getTime(10), endTime: getTime(15), intensityClass: 3 },
  ]);
});
