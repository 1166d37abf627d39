import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastStep } from '@/api/types';
import { WeatherIcon } from '@/components/artwork/WeatherIcon';
import { AppText } from '@/components/ui/AppText';
import { getStepTime, type StepHours } from '@/domain/forecastSteps';
import { RATING_THRESHOLDS } from '@/domain/rating';
import { isNightStep } from '@/domain/sun';
import type { Target } from '@/domain/target';
import { formatClockTime, getJapanClock } from '@/domain/time';
import { formatPercent, formatPrecipitation } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import { WindArrow } from '../WindArrow';
import { columnStyles } from './columns';

interface StepRowProps {
  step: ForecastStep;
  stepHours: StepHours;
  target: Target;
}

export function StepRow({ step, stepHours, target }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const isStacked = useIsLargeText();

  const time = getStepTime(step);
  const temperature = formatters.formatTemperature(step.tempC);
  const precipitation = formatPrecipitation(step.precipMm);
  const probability = formatPercent(step.precipProb);
  const wind = formatters.formatWindSpeedWithUnit(step.windMs);
  const label = t('forecast.rowLabel', {
    time: formatClockTime(time),
    symbol: t(`weather.symbols.${step.symbol}`),
    temperature,
    precipitation,
    probability,
    direction: formatters.formatWindDirection(step.windFromDeg),
    wind,
  });

  const isWet = step.precipMm > 0;
  const isRainLikely = (step.precipProb ?? 0) >= RATING_THRESHOLDS.good.precipProb;
  const hourCell = (
    <>
      <AppText>{getJapanClock(time).hour()}</AppText>
      <AppText variant="caption" color={colors.muted}>
        {t('forecast.hourSuffix')}
      </AppText>
    </>
  );
  const weatherCell = (
    <WeatherIcon symbol={step.symbol} isNight={isNightStep(time, stepHours, target)} size={30} />
  );
  const temperatureCell = <AppText weight="bold">{temperature}</AppText>;
  const precipitationCell = (
    <AppText
      variant="label"
      weight={isWet ? 'bold' : 'regular'}
      color={isWet ? colors.rain : colors.muted}
    >
      {isStacked ? `${precipitation} mm` : precipitation}
    </AppText>
  );
  const probabilityCell = (
    <AppText variant="label" color={isRainLikely ? colors.rain : colors.muted}>
      {isStacked ? `${probability} %` : probability}
    </AppText>
  );
  const windCell = (
    <>
      <WindArrow windMs={step.windMs} windFromDeg={step.windFromDeg} />
      <AppText variant="label" weight="bold" className="min-w-8 text-right">
        {isStacked ? wind : formatters.formatWindSpeed(step.windMs)}
      </AppText>
    </>
  );

  if (isStacked) {
    return (
      <View
        accessible
        aria-label={label}
        testID="forecast-row"
        className="mx-3 grow justify-center border-b border-divider"
      >
        <View className="flex-row items-center gap-3">
          <View className="grow flex-row items-baseline">{hourCell}</View>
          {weatherCell}
          {temperatureCell}
        </View>
        <View className="flex-row justify-end gap-4">
          {precipitationCell}
          {probabilityCell}
        </View>
        <View className="flex-row items-center justify-end gap-2">{windCell}</View>
      </View>
    );
  }
  return (
    <View
      accessible
      aria-label={label}
      testID="forecast-row"
      className="mx-3 grow flex-row items-center border-b border-divider"
    >
      <View style={columnStyles.time}>{hourCell}</View>
      <View style={columnStyles.weather}>{weatherCell}</View>
      <View style={columnStyles.temperature}>{temperatureCell}</View>
      <View style={columnStyles.precipitation}>{precipitationCell}</View>
      <View style={columnStyles.probability}>{probabilityCell}</View>
      <View style={columnStyles.wind}>{windCell}</View>
    </View>
  );
}
