import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastSet } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { DAY_MS, formatTimestamp } from '@/domain/time';
import { useNow } from '@/stores/clock';
import { colors } from '@/theme';

export function IssueTime({ forecast }: { forecast: ForecastSet }): ReactElement {
  const { t } = useTranslation();
  const today = useNow(DAY_MS);
  const { issuedAt, fetchedAt } = forecast;
  const time = formatTimestamp(Date.parse(issuedAt ?? fetchedAt), today);
  return (
    <AppText variant="caption" color={colors.muted}>
      {t(issuedAt ? 'forecast.issuedAt' : 'forecast.fetchedAt', { time })}
    </AppText>
  );
}
