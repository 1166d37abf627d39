import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { AppText } from '@/components/ui/AppText';
import { Skeleton } from '@/components/ui/Skeleton';
import { findStepAt } from '@/domain/forecastSteps';
import { summarizeDay } from '@/domain/periodSummary';
import { isNightAt } from '@/domain/sun';
import type { Target } from '@/domain/target';
import type { ForecastQuery } from '@/hooks/useForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/stores/clock';

import { WindArrow } from './WindArrow';

// The card does not scroll by itself, so its text grows only as far as a small screen allows.
const MAX_FONT_SCALE = 1.3;

interface CurrentWeatherCardProps {
  query: ForecastQuery;
  target: Target;
}

export function CurrentWeatherCard({ query, target }: CurrentWeatherCardProps): ReactElement {
  return (
    <View accessible className="min-h-[192px] overflow-hidden rounded-card border border-outline">
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View className="grow justify-center bg-black/40 px-4 py-3.5">
        {query.isPending ? <CardSkeleton /> : <CardContent query={query} target={target} />}
      </View>
    </View>
  );
}

function CardContent({ query: { data: forecast }, target }: CurrentWeatherCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatWindDirection, formatWindSpeedWithUnit } = useFormatters();
  const now = useNow();
  const step = forecast && findStepAt(forecast, now);
  const today = forecast && summarizeDay(forecast, now);

  if (!step || !today) {
    return (
      <>
        <AppText variant="display">{formatTemperature(null)}</AppText>
        <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('forecast.noCurrentWeather')}
        </AppText>
      </>
    );
  }
  return (
    <>
      <View className="flex-row items-center gap-2">
        <WeatherIcon symbol={step.symbol} isNight={isNightAt(now, target)} size={30} />
        <AppText maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t(`weather.symbols.${step.symbol}`)}
        </AppText>
      </View>
      <AppText variant="display">{formatTemperature(step.tempC)}</AppText>
      <View className="flex-row gap-3">
        <Reading label={t('weather.high')} value={formatTemperature(today.maxTempC)} />
        <Reading label={t('weather.low')} value={formatTemperature(today.minTempC)} />
      </View>
      <View className="mt-1 flex-row items-center gap-1.5">
        <WindArrow windMs={step.windMs} windFromDeg={step.windFromDeg} size={16} />
        <Reading
          label={formatWindDirection(step.windFromDeg)}
          value={formatWindSpeedWithUnit(step.windMs)}
        />
      </View>
    </>
  );
}

function Reading({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="flex-row items-baseline gap-1">
      <AppText variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
      <AppText variant="label" weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </AppText>
    </View>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <Skeleton className="h-5 w-28 rounded-full" />
      <Skeleton className="h-[72px] w-28 rounded-chip" />
      <Skeleton className="h-3.5 w-32 rounded-full" />
      <Skeleton className="h-3.5 w-24 rounded-full" />
    </View>
  );
}
