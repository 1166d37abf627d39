import type { ForecastSet, WeatherSymbol } from '../api/types';
import { isDry } from './forecastSteps';
import { type PeriodSummary, summarizePlayingHours } from './periodSummary';

export const RATING_LEVELS = ['great', 'good', 'fair', 'poor'] as const;

export type RatingLevel = (typeof RATING_LEVELS)[number];

type RatingReason =
  | 'thunder'
  | 'snow'
  | 'heavyRain'
  | 'rain'
  | 'lightRain'
  | 'rainChance'
  | 'strongWind'
  | 'wind'
  | 'extremeHeat'
  | 'heat'
  | 'warmth'
  | 'cold'
  | 'chill'
  | 'fog';

export interface Rating {
  level: RatingLevel;
  /** Every rule of `level` that applies, most important first; empty for `great`. */
  reasons: RatingReason[];
}

/** Inclusive, except that the maximum temperature must be below `maxTempC`. */
export const RATING_THRESHOLDS = {
  poor: { hourlyPrecipMm: 4, totalPrecipMm: 10, windMs: 9, wbgtC: 31 },
  fair: { hourlyPrecipMm: 1, totalPrecipMm: 3, windMs: 6, wbgtC: 28, maxTempC: 5 },
  good: { precipProb: 40, wbgtC: 25, maxTempC: 12 },
} as const;

interface RatingRule {
  level: RatingLevel;
  reason: RatingReason;
  applies: (period: PeriodSummary) => boolean;
}

const { poor, fair, good } = RATING_THRESHOLDS;

/** Worst level first. */
const RULES: RatingRule[] = [
  { level: 'poor', reason: 'thunder', applies: (period) => hasSymbol(period, 'thunderstorm') },
  { level: 'poor', reason: 'snow', applies: (period) => hasSymbol(period, 'snow') },
  { level: 'poor', reason: 'heavyRain', applies: (period) => reachesRain(period, poor) },
  { level: 'poor', reason: 'strongWind', applies: (period) => reachesWind(period, poor) },
  { level: 'poor', reason: 'extremeHeat', applies: (period) => reachesWbgt(period, poor) },
  { level: 'fair', reason: 'rain', applies: (period) => reachesRain(period, fair) },
  { level: 'fair', reason: 'wind', applies: (period) => reachesWind(period, fair) },
  { level: 'fair', reason: 'heat', applies: (period) => reachesWbgt(period, fair) },
  { level: 'fair', reason: 'cold', applies: (period) => period.maxTempC < fair.maxTempC },
  { level: 'fair', reason: 'fog', applies: (period) => hasSymbol(period, 'fog') },
  { level: 'good', reason: 'lightRain', applies: hasRain },
  { level: 'good', reason: 'rainChance', applies: hasRainChanceOnly },
  { level: 'good', reason: 'warmth', applies: (period) => reachesWbgt(period, good) },
  { level: 'good', reason: 'chill', applies: (period) => period.maxTempC < good.maxTempC },
];

/** Rates a day's playing hours or a round: the worst level with an applicable rule decides. */
export function ratePeriod(period: PeriodSummary): Rating {
  const applicableRules = RULES.filter((rule) => rule.applies(period));
  const level = applicableRules[0]?.level ?? 'great';
  const reasons = applicableRules.filter((rule) => rule.level === level).map((rule) => rule.reason);
  return { level, reasons };
}

/** Rates the playing hours of the day that contains `time`; null when they have no step. */
export function rateDay(forecast: ForecastSet, time: number): Rating | null {
  const period = summarizePlayingHours(forecast, time);
  return period && ratePeriod(period);
}

function hasRain(period: PeriodSummary): boolean {
  return !period.hours.every(isDry);
}

function hasSymbol(period: PeriodSummary, symbol: WeatherSymbol): boolean {
  return period.hours.some((hour) => hour.symbol === symbol);
}

function hasRainChanceOnly(period: PeriodSummary): boolean {
  const { maxPrecipProb } = period;
  return !hasRain(period) && maxPrecipProb !== null && maxPrecipProb >= good.precipProb;
}

function reachesRain(
  period: PeriodSummary,
  { hourlyPrecipMm, totalPrecipMm }: { hourlyPrecipMm: number; totalPrecipMm: number },
): boolean {
  return period.maxHourlyPrecipMm >= hourlyPrecipMm || period.totalPrecipMm >= totalPrecipMm;
}

function reachesWind(period: PeriodSummary, { windMs }: { windMs: number }): boolean {
  return period.windiestStep.windMs >= windMs;
}

function reachesWbgt(period: PeriodSummary, { wbgtC }: { wbgtC: number }): boolean {
  return period.maxWbgtC !== null && period.maxWbgtC >= wbgtC;
}
