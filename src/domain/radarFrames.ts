import type { RadarFrame } from '../api/types';
import type { Coordinate } from './geo';
import { projectCoordinate, TILE_SIZE } from './mercator';
import { MINUTE_MS } from './time';

/** The latest observation is normally 5 to 10 minutes old. */
const OUTDATED_AFTER_MS = 20 * MINUTE_MS;

/** A frame, or an item of an intensity series. */
type TimedFrame = Pick<RadarFrame, 'time' | 'kind'>;

export function getFrameTime({ time }: TimedFrame): number {
  return Date.parse(time);
}

/** Returns the radar's "now", or 0 when no frame is observed. */
export function getLatestObservedTime(frames: TimedFrame[]): number {
  const frame = frames.findLast(({ kind }) => kind === 'observed');
  return frame ? getFrameTime(frame) : 0;
}

export function isRadarOutdated(frames: TimedFrame[], now: number): boolean {
  return now - getLatestObservedTime(frames) > OUTDATED_AFTER_MS;
}

/** Returns one loop of `frames` that starts at the first frame at or after `time`. */
export function rotateFrames(frames: RadarFrame[], time: number): RadarFrame[] {
  const index = frames.findIndex((frame) => getFrameTime(frame) >= time);
  return [...frames.slice(index), ...frames.slice(0, index)];
}

export function findNearestFrame(frames: RadarFrame[], time: number): RadarFrame | undefined {
  const distances = frames.map((frame) => Math.abs(getFrameTime(frame) - time));
  return frames[distances.indexOf(Math.min(...distances))];
}

/** Returns the URL of the tile that contains `position` at the integer `zoom`. */
export function formatTileUrl(urlTemplate: string, position: Coordinate, zoom: number): string {
  const { x, y } = projectCoordinate(position, zoom);
  return urlTemplate
    .replace('{z}', String(zoom))
    .replace('{x}', String(Math.floor(x / TILE_SIZE)))
    .replace('{y}', String(Math.floor(y / TILE_SIZE)));
}
