import { getErrorKind } from '@/api/ApiError';
import type { RadarFrame } from '@/api/types';
import { findNearestFrame, getFrameTime, rotateFrames } from '@/domain/radarFrames';

import type { ProbeResults } from './useTileProbes';

const LOOKAHEAD_FRAME_COUNT = 3;
/** After this many frames in a row with no answer, the others are not tried: each could time out. */
const MAX_UNANSWERED_FRAME_COUNT = 6;

export interface FrameQueue {
  /** The first frame from the selected time that has not failed. */
  selectedFrame?: RadarFrame;
  /** Has loaded: `selectedFrame` or, while that loads, the nearest other. */
  shownFrame?: RadarFrame;
  /** Follows `selectedFrame`; set only once both have loaded. */
  nextFrame?: RadarFrame;
  framesToProbe: RadarFrame[];
  /** Set when no frame can be shown. */
  error?: Error;
}

/** Decides which frames to show and to probe, given the probes so far. */
export function createFrameQueue(
  frames: RadarFrame[],
  selectedTime: number,
  results: ProbeResults,
): FrameQueue {
  const getError = (frame: RadarFrame) => results.get(frame.tileUrlTemplate)?.error;
  const hasLoaded = (frame: RadarFrame): boolean => getError(frame) === null;

  const loop = rotateFrames(frames, selectedTime);
  const candidates = loop.filter((frame) => !getError(frame)).slice(0, LOOKAHEAD_FRAME_COUNT);
  const [selectedFrame, followingFrame] = candidates;

  const skippedFrames = selectedFrame ? loop.slice(0, loop.indexOf(selectedFrame)) : loop;
  const skippedErrors = skippedFrames.flatMap((frame) => getError(frame) ?? []);
  const connectionErrors = skippedErrors.filter(isConnectionError);
  if (!selectedFrame || connectionErrors.length >= MAX_UNANSWERED_FRAME_COUNT) {
    return { framesToProbe: loop.slice(0, 1), error: connectionErrors[0] ?? skippedErrors[0] };
  }

  const isReady = hasLoaded(selectedFrame) && followingFrame && hasLoaded(followingFrame);
  return {
    selectedFrame,
    shownFrame: findNearestFrame(frames.filter(hasLoaded), getFrameTime(selectedFrame)),
    nextFrame: isReady ? followingFrame : undefined,
    // Includes the failed frames on the way, which are retried once their result has expired.
    framesToProbe: loop.slice(0, loop.indexOf(candidates.at(-1) ?? selectedFrame) + 1),
  };
}

export function isConnectionError(error: Error): boolean {
  return ['network', 'rateLimited'].includes(getErrorKind(error));
}
