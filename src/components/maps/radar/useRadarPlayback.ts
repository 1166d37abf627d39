import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { RadarFrame } from '@/api/types';
import type { Coordinate } from '@/domain/geo';
import { getFrameTime, getLatestObservedTime } from '@/domain/radarFrames';
import { MINUTE_MS } from '@/domain/time';
import { useIsForeground } from '@/hooks/useDeviceEvents';

import { createFrameQueue, type FrameQueue } from './frameQueue';
import { type ProbeResults, useTileProbes } from './useTileProbes';

export const FRAME_DURATIONS_MS = { intensity: 500, hourly_total: 1200 };
/** Playback from "now" starts this much earlier, to show where the rain has come from. */
const LEAD_IN_MS = 30 * MINUTE_MS;

export type LightningStatus = 'off' | 'loading' | 'loaded' | 'missing';

export interface RadarPlayback extends Omit<FrameQueue, 'framesToProbe'> {
  selectedTime: number;
  isPlaying: boolean;
  /** Of `shownFrame`. */
  lightningStatus: LightningStatus;
  /** Counts the frames played. */
  advanceCount: number;
  togglePlayback: () => void;
  pausePlayback: () => void;
  /** Pauses at `time`; null follows the latest observation. */
  seekToTime: (time: number | null) => void;
  retryFrames: () => void;
}

export function useRadarPlayback(
  frames: RadarFrame[],
  position: Coordinate,
  showsLightning: boolean,
): RadarPlayback {
  const [selectedTime, setSelectedTime] = useState<number | null>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [advanceCount, setAdvanceCount] = useState(0);
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const { results, probeTemplates, clearResults } = useTileProbes(position);

  const latestTime = getLatestObservedTime(frames);
  const { framesToProbe, ...queue } = createFrameQueue(frames, selectedTime ?? latestTime, results);
  const { shownFrame, nextFrame } = queue;

  useEffect(() => {
    if (!isActive) return;
    probeTemplates(framesToProbe.flatMap((frame) => listUrlTemplates(frame, showsLightning)));
  });

  const nextTime = nextFrame && getFrameTime(nextFrame);
  const durationMs = FRAME_DURATIONS_MS[shownFrame?.measure ?? 'intensity'];
  useEffect(() => {
    if (!isPlaying || !isActive || nextTime === undefined) return;
    const timer = setTimeout(() => {
      setSelectedTime(nextTime);
      setAdvanceCount((count) => count + 1);
    }, durationMs);
    return () => clearTimeout(timer);
  }, [isPlaying, isActive, nextTime, durationMs]);

  return {
    ...queue,
    selectedTime: selectedTime ?? latestTime,
    isPlaying,
    lightningStatus: showsLightning ? getLightningStatus(shownFrame, results) : 'off',
    advanceCount,
    togglePlayback: () => {
      setSelectedTime(selectedTime ?? latestTime - LEAD_IN_MS);
      setIsPlaying(!isPlaying);
    },
    pausePlayback: () => setIsPlaying(false),
    seekToTime: (time) => {
      setIsPlaying(false);
      setSelectedTime(time);
    },
    retryFrames: clearResults,
  };
}

function listUrlTemplates(frame: RadarFrame, showsLightning: boolean): string[] {
  const { tileUrlTemplate, lightningTileUrlTemplate } = frame;
  return showsLightning && lightningTileUrlTemplate
    ? [tileUrlTemplate, lightningTileUrlTemplate]
    : [tileUrlTemplate];
}

function getLightningStatus(frame: RadarFrame | undefined, results: ProbeResults): LightningStatus {
  if (!frame?.lightningTileUrlTemplate) return 'missing';
  const result = results.get(frame.lightningTileUrlTemplate);
  if (!result) return 'loading';
  return result.error ? 'missing' : 'loaded';
}
