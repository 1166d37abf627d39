import { HOUR_MS } from '../../../src/domain/time';

export interface ModelRun {
  initialisationTime: number;
  availabilityTime: number;
  intervalMs: number;
  /** Time of the last value. */
  endTime: number;
}

const RUN_SCHEDULES = {
  // MSM ends before the app's 84 hours do, as the real model does.
  jma_msm: { intervalHours: 3, delayHours: 4, horizonHours: 72 },
  ecmwf_ifs: { intervalHours: 6, delayHours: 7, horizonHours: 360 },
};

export type SourceModelName = keyof typeof RUN_SCHEDULES;

export function isSourceModelName(name: string): name is SourceModelName {
  return Object.hasOwn(RUN_SCHEDULES, name);
}

export function getLatestRun(modelName: SourceModelName, now: number): ModelRun {
  const { intervalHours, delayHours, horizonHours } = RUN_SCHEDULES[modelName];
  const intervalMs = intervalHours * HOUR_MS;
  const initialisationTime = Math.floor((now - delayHours * HOUR_MS) / intervalMs) * intervalMs;
  return {
    initialisationTime,
    availabilityTime: initialisationTime + delayHours * HOUR_MS,
    intervalMs,
    endTime: initialisationTime + horizonHours * HOUR_MS,
  };
}
