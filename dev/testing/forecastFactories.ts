import type { ForecastSet, ForecastStep } from '@/api/types';
import { formatJapanIsoTime, HOUR_MS } from '@/domain/time';

/** A mild, dry, almost calm step, which rates `great`. */
export function createForecastStep(overrides: Partial<ForecastStep> = {}): ForecastStep {
  return {
    time: '2027-01-16T09:00:00+09:00',
    symbol: 'clear',
    tempC: 18,
    precipMm: 0,
    precipProb: 0,
    windMs: 2,
    windFromDeg: 0,
    gustMs: 4,
    apparentTempC: 17,
    humidityPercent: 50,
    wbgtC: 15,
    ...overrides,
  };
}

/** Returns consecutive steps from `startTime`, one for each item of `overrides`. */
export function createForecastSteps(
  startTime: string,
  overrides: Partial<ForecastStep>[],
  stepHours = 1,
): ForecastStep[] {
  return overrides.map((stepOverrides, index) => {
    const time = formatJapanIsoTime(Date.parse(startTime) + index * stepHours * HOUR_MS);
    return createForecastStep({ time, ...stepOverrides });
  });
}

export function createForecastSet(overrides: Partial<ForecastSet> = {}): ForecastSet {
  return {
    targetType: 'course',
    targetId: 'c00468',
    model: 'short',
    stepHours: 1,
    issuedAt: '2027-01-16T03:00:00+09:00',
    fetchedAt: '2027-01-16T08:00:00+09:00',
    fallbackModelStartTime: null,
    steps: createForecastSteps('2027-01-16T00:00:00+09:00', Array(93).fill({})),
    ...overrides,
  };
}
