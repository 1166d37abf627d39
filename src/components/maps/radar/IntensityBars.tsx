import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import type { RadarFrame } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { getFrameTime } from '@/domain/radarFrames';
import type { RainPeriod } from '@/domain/rainOutlook';
import { colors } from '@/theme';

import { RAIN_BANDS } from '../rainBands';

interface IntensityBarsProps {
  periods: RainPeriod[];
  /** They span the track that the bars stand on. */
  frames: RadarFrame[];
}

const BASE_HEIGHT = 4;
const HEIGHT_PER_CLASS = 3;

/** The rain at the target. It overlaps the empty top of the TimeSlider that follows it. */
export function IntensityBars({ periods, frames }: IntensityBarsProps): ReactElement {
  const { t } = useTranslation();
  const times = frames.map(getFrameTime);
  const [firstTime, lastTime] = [Math.min(...times), Math.max(...times)];
  const getPercent = (time: number): number =>
    Math.min(100, Math.max(0, ((time - firstTime) / (lastTime - firstTime || 1)) * 100));

  function getExtent({ startTime, endTime }: RainPeriod): ViewStyle {
    const left = getPercent(startTime);
    return { left: `${left}%`, width: `${getPercent(endTime) - left}%`, minWidth: 2 };
  }

  return (
    <View aria-hidden pointerEvents="none" className="-mb-[17px] h-7 justify-end">
      {periods.some(({ intensityClass }) => intensityClass !== 0) && (
        <AppText color={colors.muted} allowFontScaling={false} style={{ fontSize: 10 }}>
          {t('radar.barsLabel')}
        </AppText>
      )}
      {periods.map((period, index) => (
        <IntensityBar
          key={index}
          intensityClass={period.intensityClass}
          extent={getExtent(period)}
        />
      ))}
    </View>
  );
}

interface IntensityBarProps {
  intensityClass: number | null;
  extent: ViewStyle;
}

function IntensityBar({ intensityClass, extent }: IntensityBarProps): ReactElement | null {
  if (intensityClass === 0) return null;
  if (intensityClass === null) {
    return (
      <View
        testID="unknown-intensity-bar"
        className="absolute bottom-0 h-4 items-center overflow-hidden rounded-sm border border-dashed border-muted"
        style={extent}
      >
        <AppText
          color={colors.muted}
          allowFontScaling={false}
          style={{ fontSize: 10, lineHeight: 14 }}
        >
          ?
        </AppText>
      </View>
    );
  }
  const height = BASE_HEIGHT + HEIGHT_PER_CLASS * intensityClass;
  const backgroundColor = RAIN_BANDS[intensityClass - 1]?.color;
  return (
    <View
      testID="intensity-bar"
      className="absolute bottom-0 rounded-t-sm"
      style={{ ...extent, height, backgroundColor }}
    />
  );
}
