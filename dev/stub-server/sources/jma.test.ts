import { PNG } from 'pngjs';

import { encodeBody } from '../encodeBody';
import { handleJmaRequest } from './jma';

const NOW = Date.parse('2027-01-16T08:15:00+09:00');
const JMA_COLOURS = [
  'f2f2ff',
  'a0d2ff',
  '218cff',
  '0041ff',
  'faf500',
  'ff9900',
  'ff2800',
  'b40068',
];

function request(path) {
  return handleJmaRequest({
    method: 'GET',
    url: `http://127.0.0.1/jma/${path}`,
    now: NOW,
    scenario: 'storm',
  });
}

function listOpaqueColours(tileCoordinates) {
  const layerPath = 'jmatile/data/nowc/20270115231500/none/20270115231500/surf/hrpns';
  const { data } = PNG.sync.read(encodeBody(request(`${layerPath}/${tileCoordinates}.png`)));
  const colours = new Set(data.toString('hex').match(/.{8}/g));
  return [...colours].filter((rgba) => rgba.endsWith('ff')).map((rgba) => rgba.slice(0, 6));
}

it('names the latest observation in Japan time', () => {
  expect(request('amedas/data/latest_time.txt').body).toBe('2027-01-16T08:10:00+09:00');
});

it('has no observation file for a later time', () => {
  expect(request('amedas/data/map/20270116082000.json').status).toBe(404);
});

it.each([
  ['a calm station', (values) => values.windDirection?.[0] === 0],
  ['a rain-only station', (values) => !('temp' in values)],
  ['a station under maintenance', (values) => values.temp?.[1] === 5],
])('includes %s', (_, matchesValues) => {
  const stations = JSON.parse(request('amedas/data/map/20270116081000.json').body);

  expect(Object.values(stations).some(matchesValues)).toBe(true);
});

it.each([
  ['N1', 37, '20270115231500'],
  ['N2', 12, '20270116001500'],
])('lists in %s %i frames up to %s UTC', (listName, expectedCount, expectedTime) => {
  const rows = JSON.parse(request(`jmatile/data/nowc/targetTimes_${listName}.json`).body);

  expect(rows).toHaveLength(expectedCount);
  expect(rows[0].validtime).toBe(expectedTime);
});

it("draws rain in JMA's palette at an even zoom", () => {
  const colours = listOpaqueColours('8/227/100');

  expect(colours.length).toBeGreaterThan(3);
  expect(JMA_COLOURS).toEqual(expect.arrayContaining(colours));
});

it('draws nothing at an odd zoom', () => {
  expect(listOpaqueColours('9/454/201')).toEqual([]);
});
