import { createRadarFrame, getTime } from '@dev/testing/radarFactories';

import { formatTileUrl, isRadarOutdated, rotateFrames } from './radarFrames';

const frames = [-5, 0, 5].map(createRadarFrame);

it.each([
  [20, false],
  [21, true],
])('%d minutes after the latest observation, outdated is %s', (minutes, expected) => {
  expect(isRadarOutdated(frames, getTime(minutes))).toBe(expected);
});

it.each([
  [0, [0, 5, -5]],
  [-60, [-5, 0, 5]],
  [60, [5, -5, 0]],
])('rotates the frames from minute %d to %j', (minutes, expectedOffsets) => {
  expect(rotateFrames(frames, getTime(minutes))).toEqual(expectedOffsets.map(createRadarFrame));
});

it('addresses the tile that contains a position', () => {
  expect(formatTileUrl('/{z}/{x}/{y}.png', { lat: 35.68, lon: 139.77 }, 8)).toBe('/8/227/100.png');
});
