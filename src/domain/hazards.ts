import type { ForecastSet } from '../api/types';
import { getStepTime, isDry, selectHours } from './forecastSteps';
import type { Coordinate } from './geo';
import { PLAYING_HOURS, summarizePeriod } from './periodSummary';
import { getSunTimes } from './sun';
import { DAY_MS, getDayStart, getJapanClock, HOUR_MS } from './time';

type HeatBand = 'caution' | 'high' | 'veryHigh' | 'extreme';

export type Hazard =
  | { kind: 'thunder'; time: number }
  | { kind: 'heat'; band: HeatBand; wbgtC: number }
  | { kind: 'frost'; tempC: number }
  | { kind: 'sunset'; time: number };

/** The Ministry of the Environment's bands for exercise, ascending. */
const HEAT_BANDS: { band: HeatBand; minimumWbgtC: number }[] = [
  { band: 'caution', minimumWbgtC: 21 },
  { band: 'high', minimumWbgtC: 25 },
  { band: 'veryHigh', minimumWbgtC: 28 },
  { band: 'extreme', minimumWbgtC: 31 },
];

const FROST = { maxTempC: 3, maxWindMs: 2, meltedByHour: 12 };

/** Returns the hazards of playing from `startTime` to `endTime`, most serious first. */
export function listHazards(
  forecast: ForecastSet,
  position: Coordinate,
  startTime: number,
  endTime: number,
): Hazard[] {
  const period = summarizePeriod(forecast, startTime, endTime);
  const { sunrise, sunset } = getSunTimes(startTime, position);
  const hazards: Hazard[] = [];

  const thunderHour = period?.hours.find((hour) => hour.symbol === 'thunderstorm');
  if (thunderHour) hazards.push({ kind: 'thunder', time: getStepTime(thunderHour) });

  const wbgtC = period?.maxWbgtC ?? -Infinity;
  const band = HEAT_BANDS.findLast(({ minimumWbgtC }) => wbgtC >= minimumWbgtC)?.band;
  if (band) hazards.push({ kind: 'heat', band, wbgtC });

  const frostTemperatures = selectHours(forecast, getDayStart(startTime), sunrise)
    .filter((hour) => hour.tempC <= FROST.maxTempC && hour.windMs <= FROST.maxWindMs && isDry(hour))
    .map((hour) => hour.tempC);
  if (frostTemperatures.length > 0 && getJapanClock(startTime).hour() < FROST.meltedByHour) {
    hazards.push({ kind: 'frost', tempC: Math.min(...frostTemperatures) });
  }

  if (endTime > sunset) hazards.push({ kind: 'sunset', time: sunset });
  return hazards;
}

/** Returns what is left of today's playing hours, or tomorrow's once they are over. */
export function getNextPlayingPeriod(now: number): { startTime: number; endTime: number } {
  const isOver = getJapanClock(now).hour() >= PLAYING_HOURS.end;
  const dayStart = getDayStart(isOver ? now + DAY_MS : now);
  return {
    startTime: Math.max(now, dayStart + PLAYING_HOURS.start * HOUR_MS),
    endTime: dayStart + PLAYING_HOURS.end * HOUR_MS,
  };
}
