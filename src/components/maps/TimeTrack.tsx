import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

/** Colours the track from `startTime` to the next segment's, or to the end. */
export interface TrackSegment {
  startTime: number;
  color: string;
}

export interface TrackMark {
  time: number;
  label?: string;
  color?: string;
  hasTick?: boolean;
}

interface TimeTrackProps {
  startTime: number;
  endTime: number;
  segments: TrackSegment[];
  marks: TrackMark[];
}

const LABEL_WIDTH = 96;

/** The coloured bar behind a TimeSlider, and the labels under it. */
export const TimeTrack = memo(function TimeTrack({
  startTime,
  endTime,
  segments,
  marks,
}: TimeTrackProps) {
  const getOffset = (time: number): `${number}%` =>
    `${((time - startTime) / (endTime - startTime || 1)) * 100}%`;

  function getLabelAlignment(time: number): {
    textAlign: 'left' | 'center' | 'right';
    marginLeft: number;
  } {
    if (time <= startTime) return { textAlign: 'left', marginLeft: 0 };
    if (time >= endTime) return { textAlign: 'right', marginLeft: -LABEL_WIDTH };
    return { textAlign: 'center', marginLeft: -LABEL_WIDTH / 2 };
  }

  return (
    <View aria-hidden pointerEvents="none" className="h-[52px]">
      <View className="mt-[19px] h-1.5 overflow-hidden rounded-full bg-glass">
        {segments.map((segment) => (
          <View
            key={segment.startTime}
            testID="track-segment"
            className="absolute inset-y-0 right-0"
            style={{ left: getOffset(segment.startTime), backgroundColor: segment.color }}
          />
        ))}
      </View>
      {marks.map(({ time, label, color = colors.muted, hasTick }, index) => (
        <View key={index} className="absolute inset-y-0" style={{ left: getOffset(time) }}>
          {hasTick && (
            <View
              className="absolute -left-px top-3.5 h-4 w-0.5 rounded-full"
              style={{ backgroundColor: color }}
            />
          )}
          {label && (
            <AppText
              variant="caption"
              color={color}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="absolute bottom-0"
              style={{ width: LABEL_WIDTH, ...getLabelAlignment(time) }}
            >
              {label}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});
