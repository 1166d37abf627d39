import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { ForecastQuery } from '@/hooks/useForecast';

interface ForecastFallbackProps {
  query: ForecastQuery;
  skeleton: ReactNode;
}

/** Stands in for a forecast that has no step to show: loading, failed, or entirely in the past. */
export function ForecastFallback({ query, skeleton }: ForecastFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (query.isPending || query.isFetching) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {skeleton}
      </View>
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon="calendar-clock"
      title={t('forecast.expiredTitle')}
      message={t('forecast.expiredMessage')}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => query.refetch()}
      />
    </EmptyState>
  );
}
