import type { RadarIntensity } from '../api/types';
import { getFrameTime } from './radarFrames';
import { HOUR_MS, MINUTE_MS } from './time';

const FRAME_INTERVAL_MS = 5 * MINUTE_MS;
/** A shorter dry period between two rainy ones is not reported as the end of the rain. */
const MIN_PAUSE_MS = 20 * MINUTE_MS;

export interface RainPeriod {
  startTime: number;
  endTime: number;
  /** 0 is dry and null is unknown. */
  intensityClass: number | null;
}

export type RainOutlook =
  | { kind: 'unknown' }
  | {
      kind: 'dry' | 'dryThenUnknown' | 'starting' | 'startingAtLatest' | 'continuing' | 'ending';
      time: number;
    }
  | { kind: 'pausing'; time: number; resumeTime: number };

/**
 * Returns consecutive periods of equal intensity. An intensity holds for 5 minutes from its time,
 * an hourly total covers the hour before its time, and what no item covers is unknown.
 */
export function listRainPeriods(series: RadarIntensity[]): RainPeriod[] {
  const periods: RainPeriod[] = [];

  function extendPeriods(startTime: number, endTime: number, intensityClass: number | null): void {
    const previous = periods.at(-1);
    if (previous?.intensityClass === intensityClass) previous.endTime = endTime;
    else periods.push({ startTime, endTime, intensityClass });
  }

  for (const item of series) {
    const time = getFrameTime(item);
    const isTotal = item.measure === 'hourly_total';
    const startTime = isTotal ? time - HOUR_MS : time;
    const endTime = isTotal || item === series.at(-1) ? time : time + FRAME_INTERVAL_MS;
    const previousEndTime = periods.at(-1)?.endTime ?? startTime;
    if (previousEndTime < startTime) extendPeriods(previousEndTime, startTime, null);
    extendPeriods(Math.max(startTime, previousEndTime), endTime, item.intensityClass);
  }
  return periods;
}

/** Tells when rain starts or ends, given `periods` that start at the latest observation. */
export function summarizeRain(periods: RainPeriod[]): RainOutlook {
  const [current] = periods;
  if (!current) return { kind: 'unknown' };
  if (isRainy(current)) return summarizeCurrentRain(periods);

  const rainIndex = periods.findIndex(isRainy);
  const rain = periods[rainIndex];
  if (rain) {
    const followsGap = periods.slice(0, rainIndex).some((period) => period.intensityClass === null);
    return { kind: followsGap ? 'startingAtLatest' : 'starting', time: rain.startTime };
  }
  if (current.intensityClass === null) return { kind: 'unknown' };

  const isForecastComplete = periods.length === 1 && current.endTime > current.startTime;
  return { kind: isForecastComplete ? 'dry' : 'dryThenUnknown', time: current.endTime };
}

function summarizeCurrentRain(periods: RainPeriod[]): RainOutlook {
  const endIndex = periods.findIndex(
    (period, index) => !isRainy(period) && !isShortPause(period, periods[index + 1]),
  );
  const end = periods[endIndex];
  if (!end) return { kind: 'continuing', time: Math.max(...periods.map(({ endTime }) => endTime)) };
  if (end.intensityClass === null) return { kind: 'continuing', time: end.startTime };

  const nextRain = periods.slice(endIndex).find(isRainy);
  if (!nextRain) return { kind: 'ending', time: end.startTime };
  return { kind: 'pausing', time: end.startTime, resumeTime: nextRain.startTime };
}

function isShortPause(period: RainPeriod, nextPeriod: RainPeriod | undefined): boolean {
  const isShort = period.endTime - period.startTime < MIN_PAUSE_MS;
  return period.intensityClass === 0 && isShort && nextPeriod !== undefined && isRainy(nextPeriod);
}

function isRainy({ intensityClass }: RainPeriod): boolean {
  return intensityClass !== null && intensityClass > 0;
}
