import { createRoundPlan } from '@dev/testing/roundFactories';

import {
  createDefaultPlan,
  findFollowingNine,
  formatNine,
  getRoundEndTime,
  listNines,
  scheduleHoles,
} from './roundPlan';
import { formatClockTime } from './time';

function createHoles(section, holeCount) {
  return Array.from({ length: holeCount }, (_, index) => ({ section, number: index + 1 }));
}

const threeNines = [...createHoles('東', 9), ...createHoles('中', 9), ...createHoles('西', 9)];
const twoEighteens = [...createHoles('A', 18), ...createHoles('B', 18)];

it.each([
  [18, true, '13:42'],
  [18, false, '12:42'],
  [9, true, '10:27'],
])('ends %d holes from 8:12 with hasLunch %s at %s', (holeCount, hasLunch, expectedTime) => {
  expect(formatClockTime(getRoundEndTime(createRoundPlan({ holeCount, hasLunch })))).toBe(
    expectedTime,
  );
});

it('puts lunch between the ninth and the tenth hole', () => {
  const times = scheduleHoles(createRoundPlan()).map((hole) => formatClockTime(hole.time));

  expect(times.slice(8, 10)).toEqual(['10:12', '11:27']);
});

it('plays 10 to 18 and then 1 to 9 from IN', () => {
  const { firstNine: out, secondNine: inNine } = createRoundPlan();

  const holes = scheduleHoles(createRoundPlan({ firstNine: inNine, secondNine: out }));

  expect([0, 8, 9, 17].map((index) => holes[index].number)).toEqual([10, 18, 1, 9]);
});

it.each([
  ['an unmapped course', [], ['OUT', 'IN']],
  ['a partly mapped course', createHoles(null, 3), ['OUT', 'IN']],
  ['27 holes numbered through', createHoles(null, 27), ['OUT', 'IN', '19–27']],
  ['27 holes in three sections', threeNines, ['東', '中', '西']],
  ['36 holes', twoEighteens, ['A OUT', 'A IN', 'B OUT', 'B IN']],
])('lists the nines of %s', (_, holes, expectedNames) => {
  const nines = listNines(holes);

  expect(nines.map((nine) => formatNine(nine, nines, (section) => section))).toEqual(expectedNames);
});

it('follows the last of three nines with the first', () => {
  expect(findFollowingNine(listNines(threeNines), { section: '西', firstNumber: 1 }).section).toBe(
    '東',
  );
});

it('stays within an 18-hole section for the second nine', () => {
  expect(findFollowingNine(listNines(twoEighteens), { section: 'A', firstNumber: 10 })).toEqual({
    section: 'A',
    firstNumber: 1,
  });
});

it.each([
  ['07:59', '2027-01-16T08:00:00+09:00'],
  ['08:00', '2027-01-17T08:00:00+09:00'],
])('proposes the next 8:00 at %s', (clockTime, expectedTime) => {
  expect(createDefaultPlan([], Date.parse(`2027-01-16T${clockTime}:00+09:00`)).teeTime).toBe(
    Date.parse(expectedTime),
  );
});
