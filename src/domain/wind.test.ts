import { getCompassPoint, getWindBand } from './wind';

it.each([
  [0, 'N'],
  [350, 'N'],
  [360, 'N'],
  [348, 'NNW'],
  [270, 'W'],
])('names %d° as %s', (degrees, expectedPoint) => {
  expect(getCompassPoint(degrees)).toBe(expectedPoint);
});

it.each([
  [2.9, 'light'],
  [3, 'moderate'],
  [5.9, 'moderate'],
  [6, 'strong'],
  [9, 'severe'],
])('puts %d m/s in the %s band', (windMs, expectedBand) => {
  expect(getWindBand(windMs)).toBe(expectedBand);
});
