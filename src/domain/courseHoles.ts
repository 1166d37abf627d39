import type { Course, Hole } from '../api/types';
import { type Bounds, type Coordinate, getCircleBounds, getEnclosingBounds } from './geo';
import { getGreen, getTee, type HoleLine } from './holeWind';
import { getDistanceToSegment, projectCoordinate } from './mercator';

/** Identifies a hole within its course; `number` counts within `section`. */
export type HoleKey = Pick<Hole, 'section' | 'number'>;

/** A hole that the user has drawn. */
export interface SavedHole extends HoleKey, HoleLine {
  courseId: string;
}

export interface CourseHole extends Hole {
  isSaved: boolean;
}

export const MAX_HOLE_NUMBER = 27;

const COMPLETE_LAYOUT_HOLE_COUNT = 9;
const DEFAULT_COURSE_RADIUS_M = 600;

export function isSameHole(first: HoleKey, second: HoleKey): boolean {
  return first.section === second.section && first.number === second.number;
}

/** Returns the holes by section and number. A saved hole replaces its catalogue counterpart. */
export function mergeHoles(course: Course, savedHoles: SavedHole[]): CourseHole[] {
  const drawnHoles = savedHoles
    .filter(({ courseId }) => courseId === course.id)
    .map(({ courseId: _courseId, ...hole }) => ({
      ...hole,
      par: course.holes.find((other) => isSameHole(other, hole))?.par ?? null,
      isSaved: true,
    }));
  const catalogueHoles = course.holes
    .filter((hole) => !drawnHoles.some((other) => isSameHole(other, hole)))
    .map((hole) => ({ ...hole, isSaved: false }));

  const sections = listSections([...course.holes, ...drawnHoles]);
  return [...catalogueHoles, ...drawnHoles].sort(
    (first, second) =>
      sections.indexOf(first.section) - sections.indexOf(second.section) ||
      first.number - second.number,
  );
}

/** Returns the distinct sections in order of first appearance. */
export function listSections(holes: HoleKey[]): (string | null)[] {
  return [...new Set(holes.map(({ section }) => section))];
}

export function isLayoutIncomplete(sectionHoles: Hole[]): boolean {
  return sectionHoles.length < COMPLETE_LAYOUT_HOLE_COUNT;
}

/** Returns what the map shows: the holes, and the grounds too while holes are missing. */
export function getLayoutBounds(course: Course, sectionHoles: Hole[]): Bounds {
  const holeCoordinates = sectionHoles.flatMap((hole) => [getTee(hole), getGreen(hole)]);
  if (!isLayoutIncomplete(sectionHoles)) return getEnclosingBounds(holeCoordinates);

  const { south, west, north, east } = getGroundsBounds(course);
  return getEnclosingBounds([
    ...holeCoordinates,
    course,
    { lat: south, lon: west },
    { lat: north, lon: east },
  ]);
}

function getGroundsBounds(course: Course): Bounds {
  if (!course.bounds) return getCircleBounds(course, DEFAULT_COURSE_RADIUS_M);
  const [south = course.lat, west = course.lon, north = course.lat, east = course.lon] =
    course.bounds;
  return { south, west, north, east };
}

/** Returns the hole whose line is nearest to `coordinate`, if within `maxDistance` points. */
export function findNearestHole<Line extends HoleLine>(
  holes: Line[],
  coordinate: Coordinate,
  zoom: number,
  maxDistance: number,
): Line | undefined {
  const point = projectCoordinate(coordinate, zoom);
  const distances = holes.map((hole) =>
    getDistanceToSegment(
      point,
      projectCoordinate(getTee(hole), zoom),
      projectCoordinate(getGreen(hole), zoom),
    ),
  );
  return holes[distances.indexOf(Math.min(maxDistance, ...distances))];
}

/** Returns the lowest number that no hole has, or the highest number when all are in use. */
export function findFreeHoleNumber(sectionHoles: HoleKey[]): number {
  let number = 1;
  while (number < MAX_HOLE_NUMBER && sectionHoles.some((hole) => hole.number === number)) number++;
  return number;
}
