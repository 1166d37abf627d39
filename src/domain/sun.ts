import { getPosition, getTimes } from 'suncalc';

import type { Coordinate } from './geo';
import { HOUR_MS, JAPAN_UTC_OFFSET_MS, MINUTE_MS } from './time';

export type DayPhase = 'day' | 'dusk' | 'night';

interface SunTimes {
  sunrise: number;
  sunset: number;
}

const TWILIGHT_ALTITUDE_DEG = 6;

/** Returns sunrise and sunset, to the nearest minute, on the day in Japan that contains `time`. */
export function getSunTimes(time: number, { lat, lon }: Coordinate): SunTimes {
  const { sunrise, sunset } = getTimes(
    new Date(time),
    lat,
    lon,
    0,
    JAPAN_UTC_OFFSET_MS / MINUTE_MS,
  );
  if (!sunrise || !sunset) throw new RangeError(`The sun does not rise and set at lat ${lat}`);
  return { sunrise: roundToMinute(sunrise), sunset: roundToMinute(sunset) };
}

export function isNightAt(time: number, position: Coordinate): boolean {
  const { sunrise, sunset } = getSunTimes(time, position);
  return time < sunrise || time >= sunset;
}

/** A step that starts before sunrise but is mostly daylight counts as day. */
export function isNightStep(time: number, stepHours: number, position: Coordinate): boolean {
  return isNightAt(time, position) && isNightAt(time + (stepHours * HOUR_MS) / 2, position);
}

/** `dusk` is the time around both sunrise and sunset. */
export function getDayPhase(time: number, { lat, lon }: Coordinate): DayPhase {
  const { altitude } = getPosition(new Date(time), lat, lon);
  if (altitude > TWILIGHT_ALTITUDE_DEG) return 'day';
  return altitude < -TWILIGHT_ALTITUDE_DEG ? 'night' : 'dusk';
}

function roundToMinute(date: Date): number {
  return Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS;
}
