import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import { colors } from '@/theme';

import { TimeTrack, type TrackMark, type TrackSegment } from './TimeTrack';

interface TimeSliderProps {
  /** Read by screen readers, followed by `valueText`. */
  label: string;
  valueText: string;
  /** Ascending. Their spacing on the track is proportional to time. */
  times: number[];
  index: number;
  onChange: (index: number) => void;
  onSlidingStart?: () => void;
  /** Memoise `segments` and `marks`, so that sliding does not render the track again. */
  segments: TrackSegment[];
  marks: TrackMark[];
}

const THUMB_SIZE = 22;
/** Where the thumb's centre stops; Android's SeekBar has a padding of its own. */
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function TimeSlider({
  label,
  valueText,
  times,
  index,
  onChange,
  onSlidingStart,
  segments,
  marks,
}: TimeSliderProps): ReactElement {
  const startTime = times[0] ?? 0;
  // The native value is a 32-bit float, too coarse for epoch milliseconds.
  const offsetsMinutes = times.map((time) => (time - startTime) / MINUTE_MS);

  function selectIndex(newIndex: number): void {
    if (newIndex !== index && newIndex >= 0 && newIndex < times.length) onChange(newIndex);
  }

  function selectNearestTime(minutes: number): void {
    const distances = offsetsMinutes.map((offset) => Math.abs(offset - minutes));
    selectIndex(distances.indexOf(Math.min(...distances)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      style={{ marginHorizontal: -TRACK_INSET, paddingHorizontal: TRACK_INSET }}
    >
      <TimeTrack
        startTime={startTime}
        endTime={times.at(-1) ?? 0}
        segments={segments}
        marks={marks}
      />
      {/* Hidden from screen readers, which would read the native value as a percentage. */}
      <View aria-hidden className="absolute inset-x-0 top-0">
        <Slider
          testID="time-slider"
          style={{ height: 44 }}
          tapToSeek
          step={1}
          maximumValue={Math.max(1, ...offsetsMinutes)}
          value={offsetsMinutes[index]}
          onSlidingStart={onSlidingStart}
          onValueChange={selectNearestTime}
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.foreground}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
        />
      </View>
    </View>
  );
}
