import type { RadarFrame, RadarIntensity } from '@/api/types';
import { formatJapanIsoTime, MINUTE_MS } from '@/domain/time';

/** The latest observed frame at the default time of `renderApp`. */
const LATEST_FRAME_TIME = Date.parse('2027-01-16T08:10:00+09:00');

export function getTime(offsetMinutes: number): number {
  return LATEST_FRAME_TIME + offsetMinutes * MINUTE_MS;
}

/** Returns the path under which the stand-in serves a frame's tiles. */
export function getTilePath(offsetMinutes: number, layer = 'intensity'): string {
  return `/radar/tiles/${layer}/${getTime(offsetMinutes)}/`;
}

/** As on the real server, a frame beyond +60 minutes is an hourly total without lightning. */
export function createRadarFrame(offsetMinutes: number): RadarFrame {
  const isHourly = offsetMinutes > 60;
  const formatTemplate = (layer: string): string =>
    `http://api.test${getTilePath(offsetMinutes, layer)}{z}/{x}/{y}.png`;
  return {
    time: formatJapanIsoTime(getTime(offsetMinutes)),
    kind: offsetMinutes > 0 ? 'forecast' : 'observed',
    measure: isHourly ? 'hourly_total' : 'intensity',
    tileUrlTemplate: formatTemplate('intensity'),
    lightningTileUrlTemplate: isHourly ? null : formatTemplate('lightning'),
  };
}

/** Takes intensity classes by their offset in minutes. */
export function createIntensitySeries(classes: Record<number, number | null>): RadarIntensity[] {
  return Object.entries(classes).map(([offsetMinutes, intensityClass]) => {
    const { time, kind, measure } = createRadarFrame(Number(offsetMinutes));
    return { time, kind, measure, intensityClass };
  });
}
