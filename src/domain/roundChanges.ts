import type { RatingLevel } from './rating';
import type { RoundForecast } from './roundForecast';

/** What the golfer saw when they last viewed a saved round. */
export interface RoundSnapshot {
  level: RatingLevel;
  precipMm: number;
  windMs: number;
  maxTempC: number;
}

export type RoundChange =
  | { field: 'level'; from: RatingLevel; to: RatingLevel }
  | { field: keyof typeof MIN_CHANGES; from: number; to: number };

/** Smaller differences are ordinary noise between model runs. */
const MIN_CHANGES = { precipMm: 0.5, windMs: 1, maxTempC: 2 };

export function createRoundSnapshot({ rating, period }: RoundForecast): RoundSnapshot {
  return {
    level: rating.level,
    precipMm: period.totalPrecipMm,
    windMs: period.windiestStep.windMs,
    maxTempC: period.maxTempC,
  };
}

export function listRoundChanges(previous: RoundSnapshot, current: RoundSnapshot): RoundChange[] {
  const changes: RoundChange[] = [];
  if (previous.level !== current.level)
    changes.push({ field: 'level', from: previous.level, to: current.level });
  for (const field of ['precipMm', 'windMs', 'maxTempC'] as const) {
    const difference = Math.round(Math.abs(current[field] - previous[field]) * 10) / 10;
    if (difference >= MIN_CHANGES[field])
      changes.push({ field, from: previous[field], to: current[field] });
  }
  return changes;
}
