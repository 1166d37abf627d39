import type { ForecastSet, ForecastStep } from '../api/types';
import { type CourseHole, isSameHole } from './courseHoles';
import { coversPeriod, findStepAt, getStepTime, HORIZON_MS, isDry } from './forecastSteps';
import { classifyHoleWind, type HoleWind } from './holeWind';
import { type PeriodSummary, summarizePeriod } from './periodSummary';
import { ratePeriod, type Rating } from './rating';
import { getRoundEndTime, type RoundPlan, type ScheduledHole, scheduleHoles } from './roundPlan';
import { floorJapanTime, getDayStart, HOUR_MS } from './time';
import { getWindBand } from './wind';

type WindTrend = 'light' | 'rising' | 'falling' | 'steady';

export interface RoundForecast {
  period: PeriodSummary;
  rating: Rating;
  /** False when the forecast lacks some of the round's hours. */
  isComplete: boolean;
  /** When the first rain or snow of the round starts; null for a dry round. */
  precipitationStartTime: number | null;
  /** The rain from midnight to the tee time's hour; null unless every hour is known. */
  earlierPrecipMm: number | null;
  windTrend: WindTrend;
}

export interface HoleForecast extends ScheduledHole {
  step: ForecastStep | undefined;
  /** Undefined without a step or without the hole's geometry. */
  wind: HoleWind | undefined;
}

/** The difference between the halves' strongest winds that counts as a change. */
const WIND_TREND_MS = 1.5;

export function isWithinShortRange(plan: RoundPlan, now: number): boolean {
  return getRoundEndTime(plan) <= now + HORIZON_MS.short;
}

export function coversRound(forecast: ForecastSet, plan: RoundPlan): boolean {
  return coversPeriod(forecast, plan.teeTime, getRoundEndTime(plan));
}

/** Returns null when `forecast` has no step during the round. */
export function createRoundForecast(forecast: ForecastSet, plan: RoundPlan): RoundForecast | null {
  const period = summarizePeriod(forecast, plan.teeTime, getRoundEndTime(plan));
  if (!period) return null;
  const firstWetHour = period.hours.find((hour) => !isDry(hour));
  return {
    period,
    rating: ratePeriod(period),
    isComplete: coversRound(forecast, plan),
    precipitationStartTime: firstWetHour ? Math.max(plan.teeTime, getStepTime(firstWetHour)) : null,
    earlierPrecipMm: sumEarlierPrecipitation(forecast, plan.teeTime),
    windTrend: classifyWindTrend(period),
  };
}

/** Returns each hole with the weather and the wind of the time at which it is played. */
export function listHoleForecasts(
  forecast: ForecastSet,
  plan: RoundPlan,
  knownHoles: CourseHole[],
): HoleForecast[] {
  return scheduleHoles(plan).map((hole) => {
    const step = findStepAt(forecast, hole.time);
    const geometry = knownHoles.find((knownHole) => isSameHole(knownHole, hole));
    return { ...hole, step, wind: step && geometry && classifyHoleWind(geometry, step) };
  });
}

function sumEarlierPrecipitation(forecast: ForecastSet, teeTime: number): number | null {
  const startTime = getDayStart(teeTime);
  const endTime = floorJapanTime(teeTime, HOUR_MS);
  if (!coversPeriod(forecast, startTime, endTime)) return null;
  return summarizePeriod(forecast, startTime, endTime)?.totalPrecipMm ?? null;
}

function classifyWindTrend({ hours, windiestStep }: PeriodSummary): WindTrend {
  if (getWindBand(windiestStep.windMs) === 'light') return 'light';
  if (hours.length === 1) return 'steady';
  const speeds = hours.map((hour) => hour.windMs);
  const middleIndex = Math.floor(speeds.length / 2);
  const changeMs =
    Math.max(...speeds.slice(middleIndex)) - Math.max(...speeds.slice(0, middleIndex));
  if (Math.abs(changeMs) < WIND_TREND_MS) return 'steady';
  return changeMs > 0 ? 'rising' : 'falling';
}
