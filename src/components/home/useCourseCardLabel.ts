import { useTranslation } from 'react-i18next';

import type { CurrentOutlook } from '@/domain/currentOutlook';
import { useFormatters } from '@/hooks/useFormatters';
import { useRatingText } from '@/hooks/useRatingText';

interface CourseCardContent {
  name: string;
  prefectureName: string;
  outlook: CurrentOutlook | null;
  isPending: boolean;
  isClosed: boolean;
}

/** Returns what a screen reader says for a My Course card. */
export function useCourseCardLabel({
  name,
  prefectureName,
  outlook,
  isPending,
  isClosed,
}: CourseCardContent): string {
  const { t } = useTranslation();
  const { formatTemperature, formatWindDirection, formatWindSpeedWithUnit } = useFormatters();
  const getRatingText = useRatingText();

  function describeWeather(): string[] {
    if (!outlook) return [t(isPending ? 'common.loading' : 'forecast.noCurrentWeather')];
    const { step, today, rating } = outlook;
    const weather = t('home.weatherLabel', {
      symbol: t(`weather.symbols.${step.symbol}`),
      temperature: formatTemperature(step.tempC),
      high: formatTemperature(today.maxTempC),
      low: formatTemperature(today.minTempC),
      direction: formatWindDirection(today.windiestStep.windFromDeg),
      wind: formatWindSpeedWithUnit(today.windiestStep.windMs),
    });
    return rating && !isClosed ? [weather, getRatingText(rating).summary] : [weather];
  }

  const status = isClosed ? [t('common.closed')] : [];
  return [name, prefectureName, ...status, ...describeWeather()].join(t('home.labelSeparator'));
}
