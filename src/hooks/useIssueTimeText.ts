import { useTranslation } from 'react-i18next';

import type { ForecastSet } from '@/api/types';
import { DAY_MS, formatTimestamp } from '@/domain/time';
import { useNow } from '@/stores/clock';

/** Returns the time of the model run, or of the retrieval when the source gave none. */
export function useIssueTimeText({ issuedAt, fetchedAt }: ForecastSet): string {
  const { t } = useTranslation();
  const time = formatTimestamp(Date.parse(issuedAt ?? fetchedAt), useNow(DAY_MS));
  return t(issuedAt ? 'forecast.issuedAt' : 'forecast.fetchedAt', { time });
}
