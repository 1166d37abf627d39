import type { ForecastSet, WeatherSymbol } from '../api/types';
import { OUTLOOK_DAY_COUNT } from './forecastSteps';
import { summarizeDay, summarizePlayingHours } from './periodSummary';
import { ratePeriod, type Rating } from './rating';
import { DAY_MS, getDayStart } from './time';

export interface DayOutlook {
  dayStart: number;
  /** The weather of the playing hours, like `rating`. */
  symbol: WeatherSymbol;
  maxTempC: number;
  minTempC: number;
  rating: Rating | null;
}

/** Returns the start of today and of each of the next 13 days. */
export function listOutlookDayStarts(now: number): number[] {
  return Array.from({ length: OUTLOOK_DAY_COUNT }, (_, index) => getDayStart(now) + index * DAY_MS);
}

/** Returns the outlook of each of the 14 days from today for which `forecast` has steps. */
export function listDayOutlooks(forecast: ForecastSet, now: number): DayOutlook[] {
  return listOutlookDayStarts(now).flatMap((dayStart) => {
    const day = summarizeDay(forecast, dayStart);
    if (!day) return [];
    const playingHours = summarizePlayingHours(forecast, dayStart);
    return {
      dayStart,
      symbol: (playingHours ?? day).symbol,
      maxTempC: day.maxTempC,
      minTempC: day.minTempC,
      rating: playingHours && ratePeriod(playingHours),
    };
  });
}
