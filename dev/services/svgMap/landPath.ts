import type { Coordinate } from '@/domain/geo';
import { getMetersPerPoint, interpolatePoint, type Point } from '@/domain/mercator';

import { type Projection, toViewPoint } from './projection';

/** A position known to be on land, and how far the land is assumed to reach around it. */
export interface LandSite extends Coordinate {
  radiusM: number;
}

const BUCKET_SIZE_DEG = 0.25;
const ISOLATED_SITE_RADIUS_M = 34_000;
const CELL_SIZE = 8;
const LAND_THRESHOLD = 0.3;

/** Gives crowded sites a smaller radius, which keeps the bays beside large cities open. */
export function createLandSites(coordinates: Coordinate[]): LandSite[] {
  const getBucketKey = ({ lat, lon }: Coordinate): string =>
    `${Math.round(lat / BUCKET_SIZE_DEG)},${Math.round(lon / BUCKET_SIZE_DEG)}`;
  const siteCounts = new Map<string, number>();
  for (const key of coordinates.map(getBucketKey))
    siteCounts.set(key, (siteCounts.get(key) ?? 0) + 1);
  return coordinates.map((coordinate) => ({
    ...coordinate,
    radiusM: ISOLATED_SITE_RADIUS_M / (siteCounts.get(getBucketKey(coordinate)) ?? 1) ** 0.4,
  }));
}

/** Returns the SVG path of the area where sites are dense, traced by marching squares. */
export function createLandPath(sites: LandSite[], projection: Projection): string {
  const columnCount = Math.ceil(projection.width / CELL_SIZE) + 1;
  const rowCount = Math.ceil(projection.height / CELL_SIZE) + 1;
  const densities = sampleDensities(sites, projection, columnCount, rowCount);
  const getSample = (column: number, row: number): Sample => ({
    x: column * CELL_SIZE,
    y: row * CELL_SIZE,
    density: densities[row * columnCount + column] ?? 0,
  });

  let path = '';
  for (let row = 0; row < rowCount - 1; row++) {
    for (let column = 0; column < columnCount - 1; column++) {
      path += traceCell([
        getSample(column, row),
        getSample(column + 1, row),
        getSample(column + 1, row + 1),
        getSample(column, row + 1),
      ]);
    }
  }
  return path;
}

interface Sample extends Point {
  density: number;
}

function sampleDensities(
  sites: LandSite[],
  projection: Projection,
  columnCount: number,
  rowCount: number,
): Float32Array {
  const densities = new Float32Array(columnCount * rowCount);
  for (const site of sites) {
    const point = toViewPoint(site, projection);
    const [x, y] = [point.x / CELL_SIZE, point.y / CELL_SIZE];
    const radius = Math.max(
      1,
      site.radiusM / getMetersPerPoint(site.lat, projection.zoom) / CELL_SIZE,
    );
    for (
      let row = Math.max(0, Math.ceil(y - radius));
      row < Math.min(rowCount, y + radius);
      row++
    ) {
      for (
        let column = Math.max(0, Math.ceil(x - radius));
        column < Math.min(columnCount, x + radius);
        column++
      ) {
        const weight = Math.max(0, 1 - Math.hypot(column - x, row - y) / radius) ** 2;
        const index = row * columnCount + column;
        densities[index] = (densities[index] ?? 0) + weight;
      }
    }
  }
  return densities;
}

/** Returns the polygon of a cell's land; `corners` are in clockwise order. */
function traceCell(corners: Sample[]): string {
  const vertices = corners.flatMap((corner, index) => {
    const next = corners[(index + 1) % corners.length] ?? corner;
    const isLand = corner.density >= LAND_THRESHOLD;
    const landCorners: Point[] = isLand ? [corner] : [];
    if (isLand === next.density >= LAND_THRESHOLD) return landCorners;
    const fraction = (LAND_THRESHOLD - corner.density) / (next.density - corner.density);
    return [...landCorners, interpolatePoint(corner, next, fraction)];
  });
  if (vertices.length === 0) return '';
  return `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
