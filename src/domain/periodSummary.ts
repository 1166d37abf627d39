import type { ForecastSet, ForecastStep, WeatherSymbol } from '../api/types';
import {
  findMaximum,
  findMostSevereSymbol,
  findWindiestStep,
  hasSteps,
  type NonEmptySteps,
  selectHours,
  sumPrecipitation,
} from './forecastSteps';
import { DAY_MS, getDayStart, HOUR_MS } from './time';

export interface PeriodSummary {
  hours: NonEmptySteps;
  symbol: WeatherSymbol;
  maxTempC: number;
  minTempC: number;
  windiestStep: ForecastStep;
  maxGustMs: number | null;
  totalPrecipMm: number;
  maxHourlyPrecipMm: number;
  maxPrecipProb: number | null;
  maxWbgtC: number | null;
}

export const PLAYING_HOURS = { start: 7, end: 16 } as const;

const CLOUD_COVER: Partial<Record<WeatherSymbol, number>> = {
  clear: 0,
  partly_cloudy: 0.5,
  cloudy: 1,
};

/** Summarizes the hours that overlap [`startTime`, `endTime`); null when there is none. */
export function summarizePeriod(
  forecast: ForecastSet,
  startTime: number,
  endTime: number,
): PeriodSummary | null {
  const hours = selectHours(forecast, startTime, endTime);
  if (!hasSteps(hours)) return null;
  const temperatures = hours.map((hour) => hour.tempC);
  return {
    hours,
    symbol: findRepresentativeSymbol(hours),
    maxTempC: Math.max(...temperatures),
    minTempC: Math.min(...temperatures),
    windiestStep: findWindiestStep(hours),
    maxGustMs: findMaximum(hours.map((hour) => hour.gustMs)),
    totalPrecipMm: sumPrecipitation(hours),
    maxHourlyPrecipMm: Math.max(...hours.map((hour) => hour.precipMm)),
    maxPrecipProb: findMaximum(hours.map((hour) => hour.precipProb)),
    maxWbgtC: findMaximum(hours.map((hour) => hour.wbgtC)),
  };
}

/** Summarizes the whole day that contains `time`, its past hours included. */
export function summarizeDay(forecast: ForecastSet, time: number): PeriodSummary | null {
  const dayStart = getDayStart(time);
  return summarizePeriod(forecast, dayStart, dayStart + DAY_MS);
}

export function summarizePlayingHours(forecast: ForecastSet, time: number): PeriodSummary | null {
  const dayStart = getDayStart(time);
  return summarizePeriod(
    forecast,
    dayStart + PLAYING_HOURS.start * HOUR_MS,
    dayStart + PLAYING_HOURS.end * HOUR_MS,
  );
}

/** Any fog or precipitation decides; otherwise the mean cloud cover does. */
function findRepresentativeSymbol(hours: NonEmptySteps): WeatherSymbol {
  const mostSevereSymbol = findMostSevereSymbol(hours);
  if (!(mostSevereSymbol in CLOUD_COVER)) return mostSevereSymbol;
  const totalCover = hours.reduce((total, hour) => total + (CLOUD_COVER[hour.symbol] ?? 0), 0);
  const meanCover = totalCover / hours.length;
  if (meanCover < 0.25) return 'clear';
  return meanCover < 0.75 ? 'partly_cloudy' : 'cloudy';
}
