import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { RadarFrame } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { RoundButton } from '@/components/ui/RoundButton';
import { Touchable } from '@/components/ui/Touchable';
import { getFrameTime } from '@/domain/radarFrames';
import { formatClockTime } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import { formatFrameOffset } from './frameText';
import type { RadarPlayback } from './useRadarPlayback';

interface PlaybackControlsProps {
  playback: RadarPlayback;
  /** The frame on the map. */
  frame: RadarFrame;
  latestTime: number;
  isOutdated: boolean;
}

/** Play and pause, the time of the frame on the map, and the way back to the latest observation. */
export function PlaybackControls({
  playback,
  frame,
  latestTime,
  isOutdated,
}: PlaybackControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { isPlaying, selectedFrame, togglePlayback, seekToTime } = playback;
  const time = getFrameTime(frame);
  const details = [isOutdated ? formatDate(time) : formatFrameOffset(time - latestTime, t)];
  if (frame.measure === 'hourly_total') details.push(t('radar.hourlyTotal'));

  return (
    <View className="flex-row items-center gap-2.5">
      <Touchable
        aria-label={t(isPlaying ? 'radar.pause' : 'radar.play')}
        onPress={togglePlayback}
        className="h-11 w-11 items-center justify-center rounded-full bg-foreground"
      >
        <Icon name={isPlaying ? 'pause' : 'play'} size={26} color={colors.canvas} />
      </Touchable>
      <View accessible testID="radar-frame" className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="headline" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {formatClockTime(time)}
          </AppText>
          <Pill
            label={t(`radar.kinds.${frame.kind}`)}
            color={frame.kind === 'forecast' ? colors.warning : colors.rain}
          />
        </View>
        <AppText
          variant="caption"
          color={colors.muted}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {details.join(t('common.separator'))}
        </AppText>
      </View>
      {selectedFrame === frame ? (
        <RoundButton
          icon="restore"
          label={t('radar.showLatest')}
          disabled={time === latestTime && !isPlaying}
          onPress={() => seekToTime(null)}
        />
      ) : (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.muted}
          className="h-11 w-11"
        />
      )}
    </View>
  );
}
