import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { classifyDay } from '@/domain/calendar';
import type { DayOutlook } from '@/domain/dayOutlook';
import { formatMonthDay } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useRatingText } from '@/hooks/useRatingText';
import { colors, dayColors, ratingColors } from '@/theme';

interface DayCardProps {
  day: DayOutlook;
  width: number;
  isSelected: boolean;
  onSelect: (dayStart: number) => void;
}

export const DayCard = memo(function DayCard({
  day,
  width,
  isSelected,
  onSelect,
}: DayCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTemperature, formatWeekday } = useFormatters();
  const getRatingText = useRatingText();
  const { dayStart, symbol, rating } = day;
  const ratingText = rating && getRatingText(rating);
  const high = formatTemperature(day.maxTempC);
  const low = formatTemperature(day.minTempC);

  return (
    <Touchable
      aria-label={t('forecast.dayLabel', {
        date: formatDate(dayStart),
        symbol: t(`weather.symbols.${symbol}`),
        high,
        low,
        rating: ratingText?.summary ?? '',
      })}
      aria-selected={isSelected}
      onPress={() => onSelect(dayStart)}
      className={`items-center rounded-2xl border pb-2 pt-2.5 ${isSelected ? 'border-foreground bg-raised' : 'border-outline bg-panel'}`}
      style={{ width }}
    >
      <AppText variant="label" weight="bold" color={dayColors[classifyDay(dayStart)]}>
        {formatWeekday(dayStart)}
      </AppText>
      <AppText variant="caption" color={colors.muted}>
        {formatMonthDay(dayStart)}
      </AppText>
      <WeatherIcon symbol={symbol} isNight={false} size={34} />
      <AppText weight="bold">{high}</AppText>
      <AppText variant="label" color={colors.muted} className="mb-1">
        {low}
      </AppText>
      {rating && ratingText && (
        <>
          <Pill label={ratingText.level} color={ratingColors[rating.level]} />
          <AppText variant="caption" color={colors.muted} className="mt-0.5 text-center">
            {ratingText.mainReason}
          </AppText>
        </>
      )}
    </Touchable>
  );
});
