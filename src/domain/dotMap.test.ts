import { createDotMap } from './dotMap';

const northWestOffice = { officeLat: 36, officeLon: 139 };
const southEastOffice = { officeLat: 35, officeLon: 140 };

it('plots north at the top, west at the left, and narrows degrees of longitude', () => {
  const map = createDotMap({ courses: [], municipalities: [northWestOffice, southEastOffice] }, 11);

  expect(map.otherCells).toEqual([
    { column: 0, row: 0 },
    { column: 8, row: 10 },
  ]);
});

it('draws one course dot where a course and an office share a cell', () => {
  const map = createDotMap(
    { courses: [{ lat: 36, lon: 139 }], municipalities: [northWestOffice] },
    11,
  );

  expect(map).toMatchObject({ courseCells: [{ column: 0, row: 0 }], otherCells: [] });
});

it('omits remote islands', () => {
  const ogasawaraOffice = { officeLat: 27.09, officeLon: 142.19 };

  const map = createDotMap({ courses: [], municipalities: [northWestOffice, ogasawaraOffice] }, 11);

  expect(map.otherCells).toHaveLength(1);
});
