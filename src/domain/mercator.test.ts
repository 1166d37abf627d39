import {
  fitCamera,
  getVisibleRect,
  MAX_ZOOM,
  projectCoordinate,
  TILE_SIZE,
  unprojectPoint,
} from './mercator';

const TOKYO = { lat: 35.681, lon: 139.767 };

it('projects Tokyo into tile 10/909/403', () => {
  const { x, y } = projectCoordinate(TOKYO, 10);

  expect([Math.floor(x / TILE_SIZE), Math.floor(y / TILE_SIZE)]).toEqual([909, 403]);
});

it('unprojects a point to the coordinate that it came from', () => {
  const { lat, lon } = unprojectPoint(projectCoordinate(TOKYO, 15.3), 15.3);

  expect(lat).toBeCloseTo(TOKYO.lat, 9);
  expect(lon).toBeCloseTo(TOKYO.lon, 9);
});

it('fits wide bounds to the width of the view', () => {
  const size = { width: 300, height: 500 };

  const camera = fitCamera({ south: 35, west: 139, north: 35.001, east: 139.02 }, size);

  const westEdge = projectCoordinate({ lat: 35, lon: 139 }, camera.zoom).x;
  expect(getVisibleRect(camera, size).x).toBeCloseTo(westEdge);
});

it('fits a single point at the maximum zoom', () => {
  const camera = fitCamera(
    { south: 35, west: 139, north: 35, east: 139 },
    { width: 300, height: 500 },
  );

  expect(camera.zoom).toBe(MAX_ZOOM);
});
