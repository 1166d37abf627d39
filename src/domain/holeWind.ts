import type { ForecastStep, Hole } from '../api/types';
import { calculateBearingDeg, type Coordinate, toRadians } from './geo';

type RelativeDirection = 'head' | 'tail' | 'crossFromLeft' | 'crossFromRight' | 'calm';

/** The tee-to-green line of a hole, or a shot line. */
export type HoleLine = Pick<Hole, 'teeLat' | 'teeLon' | 'greenLat' | 'greenLon'>;

export type Wind = Pick<ForecastStep, 'windMs' | 'windFromDeg'>;

export interface HoleWind {
  relativeDirection: RelativeDirection;
  /** Negative in a tail wind. */
  headwindMs: number;
  /** Positive from the right, negative from the left. */
  crosswindMs: number;
}

const CALM_BELOW_MS = 0.3;

// Keeps floating-point error in the bearing from moving an exact 45° into the next sector.
const ANGLE_TOLERANCE_DEG = 1e-6;

export function isCalm(windMs: number): boolean {
  return windMs < CALM_BELOW_MS;
}

export function getTee(line: HoleLine): Coordinate {
  return { lat: line.teeLat, lon: line.teeLon };
}

export function getGreen(line: HoleLine): Coordinate {
  return { lat: line.greenLat, lon: line.greenLon };
}

export function getMidpoint(line: HoleLine): Coordinate {
  return { lat: (line.teeLat + line.greenLat) / 2, lon: (line.teeLon + line.greenLon) / 2 };
}

/** Returns the wind as a golfer who faces the green from the tee feels it. */
export function classifyHoleWind(hole: HoleLine, { windMs, windFromDeg }: Wind): HoleWind {
  const bearingDeg = calculateBearingDeg(getTee(hole), getGreen(hole));
  // In [-180, 180): 0 is from straight ahead, 90 from the right.
  const sourceAngleDeg = ((windFromDeg - bearingDeg + 540) % 360) - 180;
  return {
    relativeDirection: isCalm(windMs) ? 'calm' : classifySourceAngle(sourceAngleDeg),
    headwindMs: windMs * Math.cos(toRadians(sourceAngleDeg)),
    crosswindMs: windMs * Math.sin(toRadians(sourceAngleDeg)),
  };
}

function classifySourceAngle(sourceAngleDeg: number): RelativeDirection {
  if (Math.abs(sourceAngleDeg) <= 45 + ANGLE_TOLERANCE_DEG) return 'head';
  if (Math.abs(sourceAngleDeg) >= 135 - ANGLE_TOLERANCE_DEG) return 'tail';
  return sourceAngleDeg > 0 ? 'crossFromRight' : 'crossFromLeft';
}
