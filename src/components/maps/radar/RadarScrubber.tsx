import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RadarFrame } from '@/api/types';
import { getFrameTime } from '@/domain/radarFrames';
import { formatClockTime, HOUR_MS } from '@/domain/time';
import { colors } from '@/theme';

import { TimeSlider } from '../TimeSlider';
import type { TrackMark } from '../TimeTrack';
import type { RadarPlayback } from './useRadarPlayback';

interface RadarScrubberProps {
  frames: RadarFrame[];
  playback: RadarPlayback;
  frame: RadarFrame;
  latestTime: number;
  isOutdated: boolean;
}

/** An end of the track that is closer to "now" has no room for its label. */
const MIN_LABELLED_OFFSET_MS = HOUR_MS;

export function RadarScrubber({
  frames,
  playback,
  frame,
  latestTime,
  isOutdated,
}: RadarScrubberProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'radar' });
  const times = useMemo(() => frames.map(getFrameTime), [frames]);
  const [firstTime, lastTime] = [times[0] ?? latestTime, times.at(-1) ?? latestTime];

  const segments = useMemo(
    () => [
      { startTime: firstTime - 1, color: colors.rain },
      { startTime: latestTime, color: colors.warning },
    ],
    [firstTime, latestTime],
  );
  const marks = useMemo((): TrackMark[] => {
    function formatLabel(time: number): string {
      if (isOutdated) return formatClockTime(time);
      if (time === latestTime) return t('now');
      const hours = Math.trunc(Math.abs(time - latestTime) / HOUR_MS);
      return (time < latestTime ? '−' : '+') + t('hours', { hours });
    }
    const endMarks = [firstTime, lastTime]
      .filter((time) => Math.abs(time - latestTime) >= MIN_LABELLED_OFFSET_MS)
      .map((time) => ({ time, label: formatLabel(time) }));
    const label = formatLabel(latestTime);
    return [...endMarks, { time: latestTime, label, color: colors.foreground, hasTick: true }];
  }, [firstTime, lastTime, latestTime, isOutdated, t]);

  return (
    <TimeSlider
      label={t('scrubber')}
      valueText={`${formatClockTime(getFrameTime(frame))}, ${t(`kinds.${frame.kind}`)}`}
      times={times}
      index={times.findIndex((time) => time >= Math.min(playback.selectedTime, lastTime))}
      onSlidingStart={playback.pausePlayback}
      onChange={(index) => playback.seekToTime(times[index] ?? null)}
      segments={segments}
      marks={marks}
    />
  );
}
