import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastStep } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { formatPercent } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, windColors } from '@/theme';

import { MetricGrid, MetricTile } from './MetricTile';

/** The values of the current hour that the table has no column for. */
export function ConditionTiles({ step }: { step: ForecastStep }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'forecast.metrics' });
  const { formatTemperature, formatWindSpeed, windUnitLabel } = useFormatters();
  return (
    <View className="mt-5 gap-2.5">
      <AppText role="heading" variant="heading">
        {t('title')}
      </AppText>
      <MetricGrid>
        <MetricTile
          icon="thermometer"
          color={colors.temperature}
          label={t('apparentTemperature')}
          value={formatTemperature(step.apparentTempC)}
        />
        <MetricTile
          icon="weather-windy"
          color={windColors.moderate}
          label={t('gust')}
          value={formatWindSpeed(step.gustMs)}
          unit={windUnitLabel}
        />
        <MetricTile
          icon="water-percent"
          color={colors.rain}
          label={t('humidity')}
          value={formatPercent(step.humidityPercent)}
          unit="%"
        />
        <MetricTile
          icon="umbrella-outline"
          color={colors.info}
          label={t('probability')}
          value={formatPercent(step.precipProb)}
          unit="%"
        />
      </MetricGrid>
    </View>
  );
}
