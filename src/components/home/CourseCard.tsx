import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Course } from '@/api/types';
import { Landscape } from '@/components/artwork/Landscape';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Pill } from '@/components/ui/Pill';
import { Skeleton } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { getCurrentOutlook } from '@/domain/currentOutlook';
import { getDayPhase, isNightAt } from '@/domain/sun';
import { createCourseTarget } from '@/domain/target';
import { usePrefecture } from '@/hooks/useCatalogue';
import { useForecast } from '@/hooks/useForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasElapsed } from '@/hooks/useHasElapsed';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useNow } from '@/stores/clock';
import { colors } from '@/theme';

import { CardWeather, CardWeatherSkeleton } from './CardWeather';
import { useCourseCardLabel } from './useCourseCardLabel';

interface CourseCardProps {
  course: Course;
  loadDelayMs: number;
}

export function CourseCard({ course, loadDelayMs }: CourseCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatName, formatTemperature } = useFormatters();
  const openTarget = useOpenTarget();
  const isLargeText = useIsLargeText();
  const now = useNow();
  const target = createCourseTarget(course);
  const query = useForecast(target, 'short', { enabled: useHasElapsed(loadDelayMs) });
  const { data: forecast, error, isPending } = query;
  const outlook = useMemo(
    () => (forecast ? getCurrentOutlook(forecast, now) : null),
    [forecast, now],
  );

  const prefecture = usePrefecture(course.prefectureCode);
  const name = formatName(course);
  const prefectureName = prefecture ? formatName(prefecture) : '';
  const label = useCourseCardLabel({
    name,
    prefectureName,
    outlook,
    isPending,
    isClosed: course.isClosed,
  });

  return (
    <View className="overflow-hidden rounded-card border border-outline bg-panel">
      <Touchable aria-label={label} onPress={() => openTarget(target)} className="px-4 py-3.5">
        {/* Large text covers the whole card, the sun and the flag included. */}
        {outlook && !isLargeText && (
          <Landscape
            symbol={outlook.step.symbol}
            dayPhase={getDayPhase(now, course)}
            variant="card"
          />
        )}
        <View className={isLargeText ? 'flex-col gap-1' : 'flex-row gap-3'}>
          <View className="shrink grow">
            <AppText variant="heading">{name}</AppText>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="caption">{prefectureName}</AppText>
              {course.isClosed && (
                <View className="rounded-full bg-black/70">
                  <Pill label={t('common.closed')} color={colors.warning} />
                </View>
              )}
            </View>
          </View>
          {isPending && <Skeleton className="my-[3px] h-12 w-16 rounded-chip" />}
          {outlook && (
            <AppText variant="numeral" className="-my-1">
              {formatTemperature(outlook.step.tempC)}
            </AppText>
          )}
        </View>
        {isPending && <CardWeatherSkeleton />}
        {outlook && (
          <CardWeather
            outlook={outlook}
            isNight={isNightAt(now, course)}
            showsRating={!course.isClosed}
          />
        )}
        {forecast && !outlook && (
          <AppText variant="label" color={colors.muted}>
            {t('forecast.noCurrentWeather')}
          </AppText>
        )}
      </Touchable>
      <ForecastStatusBar query={query} className="mx-2 mb-2" />
      {error && !forecast && (
        <ErrorNotice error={error} onRetry={query.refetch} className="mx-2 mb-2" />
      )}
    </View>
  );
}
