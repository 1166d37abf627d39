import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastSet } from '@/api/types';
import { FORECAST_CREDIT_URL } from '@/components/forecast/ForecastCredit';
import { useIssueTimeText } from '@/hooks/useIssueTimeText';

import { MapCredit } from '../MapCredit';

export function WindCredit({ forecast }: { forecast: ForecastSet }): ReactElement {
  const { t } = useTranslation();
  const label = useIssueTimeText(forecast) + t('common.separator') + t('weather.credit');
  return <MapCredit label={label} url={FORECAST_CREDIT_URL} />;
}
