import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Course } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LastUpdatedBar } from '@/components/ui/LastUpdatedBar';
import { selectUpcomingSteps } from '@/domain/forecastSteps';
import { HOUR_MS } from '@/domain/time';
import { useForecast } from '@/hooks/useForecast';
import { useNow } from '@/stores/clock';

import { CourseWindMap } from './CourseWindMap';

export function WindMapTab({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const {
    data: forecast,
    error,
    isFetching,
    refetch,
  } = useForecast({ targetType: 'course', targetId: course.id }, 'short');
  const now = useNow(HOUR_MS);
  const steps = useMemo(
    () => (forecast ? selectUpcomingSteps(forecast, now) : []),
    [forecast, now],
  );

  if (steps.length === 0 && !isFetching && (error || forecast)) {
    return (
      <ScrollView contentContainerClassName="grow">
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <EmptyState
            icon="clock-alert-outline"
            title={t('windMap.expiredTitle')}
            message={t('windMap.expiredMessage')}
          >
            <Button
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => refetch()}
            />
          </EmptyState>
        )}
      </ScrollView>
    );
  }
  return (
    <CourseWindMap
      key={course.id}
      course={course}
      steps={steps}
      now={now}
      notice={
        forecast && (
          <LastUpdatedBar
            updatedTime={Date.parse(forecast.fetchedAt)}
            error={error}
            onRetry={refetch}
          />
        )
      }
    />
  );
}
