import { floorJapanTime, HOUR_MS, MINUTE_MS } from '../../../src/domain/time';
import { listTimes } from '../times';
import { FRAME_INTERVAL_MS, getLatestFrameTime } from '../weather/radar';
import { formatTimestamp } from './jmaTimestamps';

export interface FrameRow {
  basetime: string;
  validtime: string;
  member?: string;
  elements: string[];
}

const RAIN_ELEMENTS = ['hrpns', 'hrpns_nd'];
const LIGHTNING_ELEMENTS = ['thns', 'thns_nd'];
const HOURLY_ELEMENTS = ['rasrf', 'rasrf_nd'];
const LIGHTNING_INTERVAL_MS = 10 * MINUTE_MS;

/** Returns the frame lists by their path under jmatile/data/, newest row first. */
export function createFrameLists(now: number): Record<string, FrameRow[]> {
  const radarTime = getLatestFrameTime(now);
  const lightningTime = floorJapanTime(now, LIGHTNING_INTERVAL_MS);
  return {
    'nowc/targetTimes_N1.json': listPastRows(radarTime, FRAME_INTERVAL_MS, RAIN_ELEMENTS),
    'nowc/targetTimes_N2.json': listForecastRows(radarTime, 1, FRAME_INTERVAL_MS, RAIN_ELEMENTS),
    'nowc/targetTimes_N3.json': [
      ...listForecastRows(lightningTime, 1, LIGHTNING_INTERVAL_MS, LIGHTNING_ELEMENTS),
      ...listPastRows(lightningTime, LIGHTNING_INTERVAL_MS, LIGHTNING_ELEMENTS),
      createRow(radarTime, radarTime, ['liden']),
    ],
    'rasrf/targetTimes.json': listHourlyRows(floorJapanTime(now, HOUR_MS)),
  };
}

/** The run that reaches +15 h is an hour older than the immediate one that reaches +6 h. */
function listHourlyRows(baseTime: number): FrameRow[] {
  const longRunRows = listForecastRows(baseTime - HOUR_MS, 15, HOUR_MS, HOURLY_ELEMENTS).slice(
    0,
    8,
  );
  const immediateRows = listForecastRows(baseTime, 6, HOUR_MS, HOURLY_ELEMENTS);
  const analysisRows = listPastRows(baseTime, HOUR_MS / 2, HOURLY_ELEMENTS);
  const rainlessRows = listForecastRows(baseTime, 6, HOUR_MS, ['sjfcstmap']);
  return [
    ...immediateRows.map((row) => ({ ...row, member: 'immed' })),
    ...[...longRunRows, ...analysisRows, ...rainlessRows].map((row) => ({
      ...row,
      member: 'none',
    })),
  ];
}

function listPastRows(latestTime: number, intervalMs: number, elements: string[]): FrameRow[] {
  return listTimes(latestTime - 3 * HOUR_MS, latestTime, intervalMs)
    .map((time) => createRow(time, time, elements))
    .reverse();
}

function listForecastRows(
  baseTime: number,
  horizonHours: number,
  intervalMs: number,
  elements: string[],
): FrameRow[] {
  return listTimes(baseTime + intervalMs, baseTime + horizonHours * HOUR_MS, intervalMs)
    .map((time) => createRow(baseTime, time, elements))
    .reverse();
}

function createRow(baseTime: number, validTime: number, elements: string[]): FrameRow {
  return { basetime: formatTimestamp(baseTime), validtime: formatTimestamp(validTime), elements };
}
