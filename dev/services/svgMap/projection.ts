import type { Coordinate } from '@/domain/geo';
import {
  type Camera,
  type Point,
  projectCoordinate,
  type Rect,
  type Size,
  unprojectPoint,
} from '@/domain/mercator';
import type { MapPadding } from '@/services/mapView';

/** The projected area that the view shows. */
export interface Projection extends Rect {
  zoom: number;
}

/** Puts the camera's centre in the middle of the padded area, as Google's map does. */
export function createProjection(
  { center, zoom }: Camera,
  size: Size,
  padding: MapPadding,
): Projection {
  const { x, y } = projectCoordinate(center, zoom);
  return {
    x: x - (size.width + padding.left - padding.right) / 2,
    y: y - (size.height + padding.top - padding.bottom) / 2,
    width: size.width,
    height: size.height,
    zoom,
  };
}

export function toViewPoint(coordinate: Coordinate, projection: Projection): Point {
  const { x, y } = projectCoordinate(coordinate, projection.zoom);
  return { x: x - projection.x, y: y - projection.y };
}

export function toCoordinate({ x, y }: Point, projection: Projection): Coordinate {
  return unprojectPoint({ x: x + projection.x, y: y + projection.y }, projection.zoom);
}

export interface GridCell extends Point {
  column: number;
  row: number;
}

/** Lists the cells of a world-aligned grid that the view touches, with their view positions. */
export function listGridCells(
  { x, y, width, height }: Rect,
  cellSize: number,
  margin = 0,
): GridCell[] {
  const cells: GridCell[] = [];
  for (let row = Math.floor((y - margin) / cellSize); row * cellSize < y + height + margin; row++) {
    for (
      let column = Math.floor((x - margin) / cellSize);
      column * cellSize < x + width + margin;
      column++
    ) {
      cells.push({ column, row, x: column * cellSize - x, y: row * cellSize - y });
    }
  }
  return cells;
}
