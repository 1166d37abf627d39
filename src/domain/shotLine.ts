import { calculateDistanceM, type Coordinate } from './geo';
import { getGreen, getTee, type HoleLine } from './holeWind';

/** A line being drawn: no point yet, its start, or its start and end. */
export type ShotPoints = [] | [Coordinate] | [Coordinate, Coordinate];

type ShotLineError = 'tooShort' | 'tooLong' | 'offCourse';

/** A shorter line has no dependable bearing. */
export const MIN_SHOT_LENGTH_M = 10;
export const MAX_SHOT_LENGTH_M = 1000;

/** Further away, the course's forecast does not apply. */
const MAX_DISTANCE_FROM_COURSE_M = 5000;
const METERS_PER_YARD = 0.9144;

/** Sets the start, then the end; after that, moves whichever is nearer to `point`. */
export function addShotPoint(points: ShotPoints, point: Coordinate): ShotPoints {
  const [start, end] = points;
  if (!start) return [point];
  const movesStart = end && calculateDistanceM(point, start) < calculateDistanceM(point, end);
  return movesStart ? [point, end] : [start, point];
}

export function findShotLineError(
  points: ShotPoints,
  courseCenter: Coordinate,
): ShotLineError | null {
  if (
    points.some((point) => calculateDistanceM(point, courseCenter) > MAX_DISTANCE_FROM_COURSE_M)
  ) {
    return 'offCourse';
  }
  if (points.length !== 2) return null;
  const lengthM = calculateDistanceM(...points);
  if (lengthM < MIN_SHOT_LENGTH_M) return 'tooShort';
  return lengthM > MAX_SHOT_LENGTH_M ? 'tooLong' : null;
}

/** Returns null until both points are set. */
export function createShotLine([start, end]: ShotPoints): HoleLine | null {
  if (!start || !end) return null;
  return { teeLat: start.lat, teeLon: start.lon, greenLat: end.lat, greenLon: end.lon };
}

/** Returns the length in whole yards and whole metres. */
export function measureLine(line: HoleLine): { yards: number; meters: number } {
  const lengthM = calculateDistanceM(getTee(line), getGreen(line));
  return { yards: Math.round(lengthM / METERS_PER_YARD), meters: Math.round(lengthM) };
}
