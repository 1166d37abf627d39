import { calculateBearingDeg, calculateDistanceM, getCircleBounds } from './geo';

it('shortens degrees of longitude by the latitude in a bearing', () => {
  const bearingDeg = calculateBearingDeg({ lat: 35, lon: 139 }, { lat: 35.002, lon: 139.002 });

  expect(bearingDeg).toBeCloseTo(39.3, 1);
});

it('gives a westward bearing as 270, not as -90', () => {
  expect(calculateBearingDeg({ lat: 35, lon: 139 }, { lat: 35, lon: 138.999 })).toBeCloseTo(270);
});

it('measures one degree of latitude as 111.2 km', () => {
  expect(calculateDistanceM({ lat: 35, lon: 139 }, { lat: 36, lon: 139 })).toBeCloseTo(111_195, 0);
});

it('puts the edges of circle bounds at the radius', () => {
  const center = { lat: 43, lon: 142 };

  const { north, east } = getCircleBounds(center, 50_000);

  expect(calculateDistanceM(center, { ...center, lat: north })).toBeCloseTo(50_000, -1);
  expect(calculateDistanceM(center, { ...center, lon: east })).toBeCloseTo(50_000, -1);
});
