import type { ForecastSet, ForecastStep } from '../api/types';
import { findStepAt } from './forecastSteps';
import { type PeriodSummary, summarizeDay } from './periodSummary';
import { rateDay, type Rating } from './rating';

export interface CurrentOutlook {
  step: ForecastStep;
  today: PeriodSummary;
  rating: Rating | null;
}

/** Returns null when `forecast` has no step for `now`, so that an old one never passes for current. */
export function getCurrentOutlook(forecast: ForecastSet, now: number): CurrentOutlook | null {
  const step = findStepAt(forecast, now);
  const today = summarizeDay(forecast, now);
  return step && today ? { step, today, rating: rateDay(forecast, now) } : null;
}
