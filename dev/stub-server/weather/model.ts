import { DAY_MS, floorJapanTime, getDayStart, HOUR_MS } from '../../../src/domain/time';
import { getEastKm, type Position } from './geography';
import { interpolate, smoothStep } from './interpolation';
import { type DayPattern, type Scenario, type ScenarioName, SCENARIOS } from './scenarios';

/** A scenario placed on the calendar. Every role of the stand-in derives its data from one. */
export interface WeatherModel {
  scenario: Scenario;
  /** Start of the scenario's first day. */
  dayStartTime: number;
  /** The rain bands are timed from here. It advances in steps so that radar frames stay put. */
  bandStartTime: number;
}

const BAND_RESTART_INTERVAL_MS = 3 * HOUR_MS;
const WEATHER_SYSTEM_SPEED_KM_H = 70;

export function createWeatherModel(scenarioName: ScenarioName, now: number): WeatherModel {
  return {
    scenario: SCENARIOS[scenarioName],
    dayStartTime: getDayStart(now),
    bandStartTime: floorJapanTime(now, BAND_RESTART_INTERVAL_MS),
  };
}

/** Returns the hour in Japan, from 0 to 24, with its fraction. */
export function getHourOfDay(time: number): number {
  return (time - getDayStart(time)) / HOUR_MS;
}

/** Blends the patterns of the two nearest days. Weather systems travel from west to east. */
export function getPattern(model: WeatherModel, position: Position, time: number): DayPattern {
  const delayMs = (getEastKm(position) / WEATHER_SYSTEM_SPEED_KM_H) * HOUR_MS;
  const daysFromFirstNoon = Math.max(0, (time - delayMs - model.dayStartTime) / DAY_MS - 0.5);
  const dayIndex = Math.floor(daysFromFirstNoon);
  const earlier = getDayPattern(model, dayIndex);
  const later = getDayPattern(model, dayIndex + 1);
  const fraction = smoothStep(0.2, 0.8, daysFromFirstNoon - dayIndex);
  const shortestTurnDeg = ((later.windFromDeg - earlier.windFromDeg + 540) % 360) - 180;

  return {
    cloudCover: interpolate(earlier.cloudCover, later.cloudCover, fraction),
    windMs: interpolate(earlier.windMs, later.windMs, fraction),
    windFromDeg: earlier.windFromDeg + shortestTurnDeg * fraction,
    tempAnomalyC: interpolate(earlier.tempAnomalyC, later.tempAnomalyC, fraction),
    steadyRainMmH: interpolate(earlier.steadyRainMmH, later.steadyRainMmH, fraction),
    convection: interpolate(earlier.convection, later.convection, fraction),
  };
}

function getDayPattern({ scenario: { days } }: WeatherModel, dayIndex: number): DayPattern {
  const pattern = days[dayIndex % days.length];
  if (!pattern) throw new RangeError(`The scenario has no pattern for dayIndex ${dayIndex}`);
  return pattern;
}
