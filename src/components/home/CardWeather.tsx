import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { RatingPill } from '@/components/forecast/RatingPill';
import { WindArrow } from '@/components/forecast/WindArrow';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import type { CurrentOutlook } from '@/domain/currentOutlook';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

interface CardWeatherProps {
  outlook: CurrentOutlook;
  isNight: boolean;
  showsRating: boolean;
}

export function CardWeather({
  outlook: { step, today, rating },
  isNight,
  showsRating,
}: CardWeatherProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatWindSpeedWithUnit } = useFormatters();
  const { windMs, windFromDeg } = today.windiestStep;

  return (
    <>
      <View className="mt-1 flex-row items-center gap-2">
        <WeatherIcon symbol={step.symbol} isNight={isNight} size={30} />
        <AppText className="shrink">{t(`weather.symbols.${step.symbol}`)}</AppText>
      </View>
      {/* A pill that wraps goes above, so the coloured numbers stay on the darkest background. */}
      <View className="mt-2 min-h-[26px] flex-row flex-wrap-reverse items-center gap-x-2.5 gap-y-1.5">
        <View className="shrink grow flex-row flex-wrap gap-x-2.5">
          <Reading
            label={t('weather.high')}
            value={formatTemperature(today.maxTempC)}
            color={colors.temperature}
          />
          <Reading
            label={t('weather.low')}
            value={formatTemperature(today.minTempC)}
            color={colors.info}
          />
          <Reading label={t('home.maxWind')} value={formatWindSpeedWithUnit(windMs)}>
            <WindArrow windMs={windMs} windFromDeg={windFromDeg} size={14} />
          </Reading>
        </View>
        {showsRating && rating && (
          // The pill's own tint is translucent, and the landscape would lower its contrast.
          <View className="shrink rounded-full bg-black/70">
            <RatingPill rating={rating} />
          </View>
        )}
      </View>
    </>
  );
}

interface ReadingProps {
  label: string;
  value: string;
  color?: string;
  /** Drawn between the label and the value. */
  children?: ReactNode;
}

function Reading({ label, value, color, children }: ReadingProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      <AppText variant="caption">{label}</AppText>
      {children}
      <AppText variant="label" weight="bold" color={color}>
        {value}
      </AppText>
    </View>
  );
}

/** As tall as `CardWeather`, so that the list does not move when a forecast arrives. */
export function CardWeatherSkeleton(): ReactElement {
  return (
    <>
      <View className="mt-1 flex-row items-center gap-2">
        <Skeleton className="h-[30px] w-[30px] rounded-full" />
        <Skeleton className="h-4 w-24 rounded-full" />
      </View>
      <View className="mt-2 flex-row items-center justify-between">
        <Skeleton className="h-3.5 w-3/5 rounded-full" />
        <Skeleton className="h-[26px] w-20 rounded-full" />
      </View>
    </>
  );
}
