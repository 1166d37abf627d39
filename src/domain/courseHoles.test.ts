import { findFreeHoleNumber, findNearestHole, getLayoutBounds, mergeHoles } from './courseHoles';

const LINE = { teeLat: 35, teeLon: 139, greenLat: 35.003, greenLon: 139 };
const COURSE = { id: 'c1', lat: 35, lon: 139, bounds: [34.99, 138.99, 35.01, 139.01], holes: [] };

const createHole = (number, overrides = {}) => ({
  ...LINE,
  section: null,
  number,
  par: 4,
  ...overrides,
});
const createSavedHole = (number, overrides = {}) => ({
  ...LINE,
  courseId: 'c1',
  section: null,
  number,
  ...overrides,
});

describe('mergeHoles', () => {
  it('sorts saved holes among the catalogue holes by section and number', () => {
    const course = {
      ...COURSE,
      holes: [createHole(2, { section: '東' }), createHole(1, { section: '西' })],
    };

    const holes = mergeHoles(course, [createSavedHole(1, { section: '東' })]);

    expect(holes.map(({ section, number }) => section + number)).toEqual(['東1', '東2', '西1']);
  });

  it('replaces a catalogue hole by the saved hole of its number, keeping its par', () => {
    const course = { ...COURSE, holes: [createHole(1, { par: 5 })] };

    const holes = mergeHoles(course, [createSavedHole(1, { greenLat: 35.004 })]);

    expect(holes).toEqual([createHole(1, { greenLat: 35.004, par: 5, isSaved: true })]);
  });

  it('ignores the saved holes of other courses', () => {
    expect(mergeHoles(COURSE, [createSavedHole(1, { courseId: 'c2' })])).toEqual([]);
  });
});

describe('getLayoutBounds', () => {
  it('shows the whole grounds while holes are missing', () => {
    expect(getLayoutBounds(COURSE, [createHole(1)])).toEqual({
      south: 34.99,
      west: 138.99,
      north: 35.01,
      east: 139.01,
    });
  });

  it('shows the holes alone once there are nine', () => {
    const holes = Array.from({ length: 9 }, (_, index) => createHole(index + 1));

    expect(getLayoutBounds(COURSE, holes)).toEqual({
      south: 35,
      west: 139,
      north: 35.003,
      east: 139,
    });
  });
});

describe('findNearestHole', () => {
  const holes = [createHole(1), createHole(2, { teeLon: 139.0004, greenLon: 139.0004 })];

  it('finds the hole whose line is nearest', () => {
    expect(findNearestHole(holes, { lat: 35.002, lon: 139.0003 }, 16, 22)?.number).toBe(2);
  });

  it('finds none far beyond the end of a line', () => {
    expect(findNearestHole(holes, { lat: 35.005, lon: 139 }, 16, 22)).toBeUndefined();
  });
});

it('suggests the lowest free hole number', () => {
  expect(findFreeHoleNumber([createHole(1), createHole(2), createHole(4)])).toBe(3);
});
