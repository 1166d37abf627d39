import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingRegion } from '@/components/ui/LoadingRegion';
import { RetryButton } from '@/components/ui/RetryButton';
import type { ForecastQuery } from '@/hooks/useForecast';

interface ForecastFallbackProps {
  query: ForecastQuery;
  skeleton: ReactNode;
}

/** Stands in for a forecast that has no step to show: loading, failed, or entirely in the past. */
export function ForecastFallback({ query, skeleton }: ForecastFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isPending || query.isFetching) {
    return <LoadingRegion>{skeleton}</LoadingRegion>;
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon="calendar-clock"
      title={t('forecast.expiredTitle')}
      message={t('forecast.expiredMessage')}
    >
      <RetryButton onRetry={query.refetch} />
    </EmptyState>
  );
}
