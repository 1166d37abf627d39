import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExternalLink } from '@/components/ui/ExternalLink';

export const FORECAST_CREDIT_URL = 'https://open-meteo.com/';

/** The credit and licence link that must stand beside every display of forecast data. */
export function ForecastCredit(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center justify-between gap-3">
      <ExternalLink label={t('weather.credit')} url={FORECAST_CREDIT_URL} />
      <View className="shrink-0">
        <ExternalLink label="CC BY 4.0" url="https://creativecommons.org/licenses/by/4.0/" />
      </View>
    </View>
  );
}
