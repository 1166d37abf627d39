import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Course } from '@/api/types';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { listDayOutlooks } from '@/domain/dayOutlook';
import { createCourseTarget } from '@/domain/target';
import { DAY_MS } from '@/domain/time';
import { useForecast } from '@/hooks/useForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/stores/clock';

import { ComparisonCell } from './ComparisonCell';

interface ComparisonRowProps {
  course: Course;
  dayStarts: number[];
  columnWidth: number;
  /** Holds the name and the notices in view while the days scroll sideways. */
  pinnedStyle: ComponentProps<typeof Animated.View>['style'];
}

export function ComparisonRow({
  course,
  dayStarts,
  columnWidth,
  pinnedStyle,
}: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useFormatters().formatName(course);
  const today = useNow(DAY_MS);
  const query = useForecast(createCourseTarget(course), 'extended');
  const { data: forecast, error } = query;
  const days = useMemo(() => forecast && listDayOutlooks(forecast, today), [forecast, today]);

  return (
    <View className="gap-1.5 pb-4">
      <Animated.View style={pinnedStyle}>
        <View className="gap-1.5 px-0.5">
          <AppText role="heading" weight="bold">
            {course.isClosed ? name + t('common.separator') + t('common.closed') : name}
          </AppText>
          <ForecastStatusBar query={query} />
          {!forecast && error && <ErrorNotice error={error} onRetry={query.refetch} />}
        </View>
      </Animated.View>
      {(days || !error) && (
        <View className="flex-row">
          {dayStarts.map((dayStart) => (
            <View key={dayStart} className="px-0.5" style={{ width: columnWidth }}>
              {days ? (
                <ComparisonCell
                  courseName={name}
                  day={days.find((day) => day.dayStart === dayStart)}
                  onPress={() =>
                    navigation.navigate('RoundForecast', { courseId: course.id, dayStart })
                  }
                />
              ) : (
                <Skeleton className="h-[82px] rounded-chip" />
              )}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
