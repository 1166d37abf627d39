import { type ReactElement, useMemo } from 'react';
import { ScrollView } from 'react-native';

import type { Course } from '@/api/types';
import { ForecastFallback } from '@/components/forecast/ForecastFallback';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { selectUpcomingSteps } from '@/domain/forecastSteps';
import { HOUR_MS } from '@/domain/time';
import { useForecast } from '@/hooks/useForecast';
import { useNow } from '@/stores/clock';

import { CourseWindMap } from './CourseWindMap';
import { WindCredit } from './WindCredit';

export function WindMapTab({ course }: { course: Course }): ReactElement {
  const query = useForecast({ targetType: 'course', targetId: course.id }, 'short');
  const { data: forecast } = query;
  const now = useNow(HOUR_MS);
  const steps = useMemo(
    () => (forecast ? selectUpcomingSteps(forecast, now) : []),
    [forecast, now],
  );

  // While the forecast loads, the map shows the holes already, over a skeleton in its panel.
  if (steps.length === 0 && !query.isPending && !query.isFetching) {
    return (
      <ScrollView contentContainerClassName="grow">
        <ForecastFallback query={query} skeleton={null} />
      </ScrollView>
    );
  }
  return (
    <CourseWindMap
      course={course}
      steps={steps}
      now={now}
      notice={<ForecastStatusBar query={query} />}
      credit={forecast && <WindCredit forecast={forecast} />}
    />
  );
}
