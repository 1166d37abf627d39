import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LastUpdatedBar } from '@/components/ui/LastUpdatedBar';
import { RetryButton } from '@/components/ui/RetryButton';
import { hasMeasurement, OBSERVATION_RADIUS_KM } from '@/domain/observations';
import type { Target } from '@/domain/target';
import { useObservations } from '@/hooks/useObservations';

import { StationMap } from './StationMap';

/** Offline, cached stations stay: markers and the circle are drawn even without Google's tiles. */
export function ObservationsTab({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const { data, error, isPending, isFetching, refetch } = useObservations(target);
  const stations = useMemo(() => data?.filter(hasMeasurement) ?? [], [data]);
  const [nearestStation] = stations;

  if (nearestStation || isPending || isFetching) {
    const notice = nearestStation && (
      <LastUpdatedBar
        updatedTime={Date.parse(nearestStation.observedAt)}
        error={error}
        onRetry={refetch}
      />
    );
    return <StationMap target={target} stations={stations} notice={notice} />;
  }
  return (
    <ScrollView contentContainerClassName="grow">
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <EmptyState
          icon="map-marker-radius-outline"
          title={t('observations.emptyTitle')}
          message={t('observations.emptyMessage', { radiusKm: OBSERVATION_RADIUS_KM })}
        >
          <RetryButton onRetry={refetch} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
