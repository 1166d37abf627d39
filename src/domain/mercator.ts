import { type Bounds, type Coordinate, toDegrees, toRadians } from './geo';

/** A position in screen points; `y` grows southwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Camera {
  center: Coordinate;
  /** Fractional. The world is `TILE_SIZE * 2 ** zoom` points wide, as on Google's map. */
  zoom: number;
}

export const TILE_SIZE = 256;
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;

const EQUATOR_LENGTH_M = 40_075_017;

/** Returns the Web Mercator position of `coordinate`, from the world's north-west corner. */
export function projectCoordinate({ lat, lon }: Coordinate, zoom: number): Point {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lon / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(toRadians(lat))) / (2 * Math.PI)) * worldSize,
  };
}

export function unprojectPoint({ x, y }: Point, zoom: number): Coordinate {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    lat: toDegrees(Math.atan(Math.sinh((0.5 - y / worldSize) * 2 * Math.PI))),
    lon: (x / worldSize - 0.5) * 360,
  };
}

export function getMetersPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos(toRadians(lat))) / (TILE_SIZE * 2 ** zoom);
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

/** Returns the closest camera that shows all of `bounds` in an area of `size`. */
export function fitCamera({ south, west, north, east }: Bounds, size: Size): Camera {
  const topLeft = projectCoordinate({ lat: north, lon: west }, 0);
  const bottomRight = projectCoordinate({ lat: south, lon: east }, 0);
  const scale = Math.min(
    Math.max(1, size.width) / (bottomRight.x - topLeft.x),
    Math.max(1, size.height) / (bottomRight.y - topLeft.y),
  );
  return {
    center: unprojectPoint(interpolatePoint(topLeft, bottomRight, 0.5), 0),
    zoom: clampZoom(Math.log2(scale)),
  };
}

/** Returns the projected area that `camera` shows in a view of `size`. */
export function getVisibleRect({ center, zoom }: Camera, size: Size): Rect {
  return createCenteredRect(projectCoordinate(center, zoom), size);
}

export function createCenteredRect({ x, y }: Point, { width, height }: Size): Rect {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** Returns the point at `fraction` of the segment: `start` at 0, `end` at 1. */
export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const [dx, dy] = [end.x - start.x, end.y - start.y];
  const fraction = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx ** 2 + dy ** 2 || 1);
  const nearest = interpolatePoint(start, end, Math.min(1, Math.max(0, fraction)));
  return Math.hypot(point.x - nearest.x, point.y - nearest.y);
}
