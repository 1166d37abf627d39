import type { AreaContents } from './browse';
import { type Coordinate, toRadians } from './geo';

export interface GridCell {
  column: number;
  row: number;
}

interface DotMap {
  columnCount: number;
  rowCount: number;
  /** Cells with a golf course. */
  courseCells: GridCell[];
  /** Cells with only a municipal office. */
  otherCells: GridCell[];
}

// Okinawa, Amami, the Izu Islands and Ogasawara would shrink the rest of their region to a speck.
function isOnMainIslands({ lat, lon }: Coordinate): boolean {
  return lat > 30.9 && !(lon > 139.1 && lat < 34.85);
}

/** Plots an area's courses and municipal offices on a grid with `size` cells on its longer side. */
export function createDotMap({ courses, municipalities }: AreaContents, size: number): DotMap {
  const offices = municipalities
    .map(({ officeLat, officeLon }) => ({ lat: officeLat, lon: officeLon }))
    .filter(isOnMainIslands);
  const mainlandCourses = courses.filter(isOnMainIslands);
  const positions = [...offices, ...mainlandCourses];
  if (positions.length === 0)
    return { columnCount: 1, rowCount: 1, courseCells: [], otherCells: [] };

  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lon }) => lon);
  const north = Math.max(...latitudes);
  const west = Math.min(...longitudes);
  const longitudeScale = Math.cos(toRadians(north));
  const heightDeg = north - Math.min(...latitudes);
  const widthDeg = (Math.max(...longitudes) - west) * longitudeScale;
  const cellSizeDeg = Math.max(heightDeg, widthDeg, Number.EPSILON) / (size - 1);

  const occupiedCells = new Set<number>();
  const listNewCells = (cellPositions: Coordinate[]) =>
    cellPositions.flatMap(({ lat, lon }) => {
      const column = Math.round(((lon - west) * longitudeScale) / cellSizeDeg);
      const row = Math.round((north - lat) / cellSizeDeg);
      if (occupiedCells.has(row * size + column)) return [];
      occupiedCells.add(row * size + column);
      return [{ column, row }];
    });

  return {
    columnCount: Math.round(widthDeg / cellSizeDeg) + 1,
    rowCount: Math.round(heightDeg / cellSizeDeg) + 1,
    courseCells: listNewCells(mainlandCourses),
    otherCells: listNewCells(offices),
  };
}
