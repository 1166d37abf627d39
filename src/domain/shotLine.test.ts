import { addShotPoint, createShotLine, findShotLineError, measureLine } from './shotLine';

const START = { lat: 35, lon: 139 };
const END = { lat: 35.002, lon: 139 };

it('sets the start and then the end', () => {
  expect(addShotPoint(addShotPoint([], START), END)).toEqual([START, END]);
});

it('moves the nearer end of a complete line', () => {
  const nearStart = { lat: 35.0002, lon: 139 };

  expect(addShotPoint([START, END], nearStart)).toEqual([nearStart, END]);
});

it('measures a line in yards and metres', () => {
  expect(measureLine(createShotLine([START, END]))).toEqual({ yards: 243, meters: 222 });
});

it.each([
  { points: [START, END], expected: null },
  { points: [START, START], expected: 'tooShort' },
  { points: [START, { lat: 35.01, lon: 139 }], expected: 'tooLong' },
  { points: [{ lat: 35.1, lon: 139 }], expected: 'offCourse' },
])('finds the error $expected', ({ points, expected }) => {
  expect(findShotLineError(points, START)).toBe(expected);
});
