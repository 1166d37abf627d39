import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { DayOutlook } from '@/domain/dayOutlook';
import { MISSING_VALUE } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useRatingText } from '@/hooks/useRatingText';
import { applyOpacity, colors, ratingColors } from '@/theme';

interface ComparisonCellProps {
  courseName: string;
  day: DayOutlook | undefined;
  onPress: () => void;
}

export function ComparisonCell({ courseName, day, onPress }: ComparisonCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTemperature } = useFormatters();
  const getRatingText = useRatingText();

  if (!day?.rating) {
    return (
      <View className="min-h-[82px] grow items-center justify-center rounded-chip bg-panel">
        <AppText color={colors.muted}>{MISSING_VALUE}</AppText>
      </View>
    );
  }

  const { level, mainReason, summary } = getRatingText(day.rating);
  const color = ratingColors[day.rating.level];
  const isGreat = day.rating.level === 'great';
  return (
    <Touchable
      aria-label={[
        courseName,
        formatDate(day.dayStart),
        t(`weather.symbols.${day.symbol}`),
        summary,
      ].join(', ')}
      onPress={onPress}
      className="min-h-[82px] grow items-center rounded-chip border py-2"
      style={{
        backgroundColor: applyOpacity(color, isGreat ? 0.2 : 0.1),
        borderColor: applyOpacity(color, isGreat ? 0.7 : 0),
      }}
    >
      <View className="flex-row items-center gap-0.5">
        <WeatherIcon symbol={day.symbol} isNight={false} size={26} />
        <AppText variant="caption">{formatTemperature(day.maxTempC)}</AppText>
      </View>
      <AppText variant="label" weight="bold" color={color}>
        {level}
      </AppText>
      <AppText variant="caption" color={colors.muted} className="text-center">
        {mainReason}
      </AppText>
    </Touchable>
  );
}
