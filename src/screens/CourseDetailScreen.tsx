import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Course } from '@/api/types';
import { BookmarkButton } from '@/components/course/BookmarkButton';
import { RouteButton } from '@/components/course/RouteButton';
import { CollapsingLayout } from '@/components/forecast/CollapsingLayout';
import { CurrentWeatherCard } from '@/components/forecast/CurrentWeatherCard';
import { ExtendedForecast } from '@/components/forecast/ExtendedForecast';
import { ForecastStatusBar } from '@/components/forecast/ForecastStatusBar';
import { HeaderLandscape } from '@/components/forecast/HeaderLandscape';
import { ShortForecast } from '@/components/forecast/ShortForecast';
import { ObservationsTab } from '@/components/maps/observations/ObservationsTab';
import { RadarTab } from '@/components/maps/radar/RadarTab';
import { WindMapTab } from '@/components/maps/wind/WindMapTab';
import { UpcomingHazards } from '@/components/round/HazardNotices';
import { Button } from '@/components/ui/Button';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { Notice } from '@/components/ui/Notice';
import { StackScreen } from '@/components/ui/StackScreen';
import { createCourseTarget } from '@/domain/target';
import { useCourse, usePrefecture } from '@/hooks/useCatalogue';
import { useCollapsingHeader } from '@/hooks/useCollapsingHeader';
import { isForecastUnavailable, useForecast } from '@/hooks/useForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecordView } from '@/hooks/useRecordView';
import { COURSE_TABS, type CourseTab, type RootScreenProps } from '@/navigators/routes';
import { useSettingsStore } from '@/stores/settings';

import { NotFoundScreen } from './NotFoundScreen';

export function CourseDetailScreen({
  route,
  navigation,
}: RootScreenProps<'CourseDetail'>): ReactElement {
  const { courseId, tab = 'short' } = route.params;
  const course = useCourse(courseId);
  if (!course) return <NotFoundScreen />;
  return (
    <CourseDetail
      key={courseId}
      course={course}
      tab={tab}
      onTabChange={(nextTab) => navigation.setParams({ tab: nextTab })}
    />
  );
}

interface CourseDetailProps {
  course: Course;
  tab: CourseTab;
  onTabChange: (tab: CourseTab) => void;
}

function CourseDetail({ course, tab, onTabChange }: CourseDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatName } = useFormatters();
  const prefecture = usePrefecture(course.prefectureCode);
  const target = useMemo(() => createCourseTarget(course), [course]);
  const query = useForecast(target, 'short');
  const defaultStep = useSettingsStore((settings) => settings.defaultStep);
  useRecordView(target);

  // The chip answers in the tap's frame; the tab's content follows without blocking it.
  const shownTab = useDeferredValue(tab);
  const header = useCollapsingHeader(shownTab !== 'short' || isForecastUnavailable(query));
  const showsMap = shownTab !== 'short' && shownTab !== 'extended';

  return (
    <StackScreen
      title={formatName(course)}
      subtitle={prefecture && formatName(prefecture)}
      actions={
        <>
          <BookmarkButton course={course} />
          <RouteButton course={course} />
        </>
      }
      background={<HeaderLandscape forecast={query.data} target={target} header={header} />}
      footer={showsMap ? 'none' : 'banner'}
    >
      <CollapsingLayout
        header={header}
        hero={<CurrentWeatherCard query={query} target={target} />}
        heroAction={
          <Button
            size="small"
            icon="clock-outline"
            label={t('round.entry')}
            onPress={() => navigation.navigate('RoundForecast', { courseId: course.id })}
          />
        }
        toolbar={
          <>
            <ChipTabs
              options={COURSE_TABS.map((value) => ({ value, label: t(`forecast.tabs.${value}`) }))}
              value={tab}
              onChange={onTabChange}
            />
            {shownTab === 'short' && <ForecastStatusBar query={query} className="mx-4" />}
          </>
        }
      >
        {shownTab === 'short' && (
          <ShortForecast
            query={query}
            target={target}
            header={header}
            initialStepHours={defaultStep}
            notices={
              <>
                {course.isClosed && (
                  <Notice tone="danger" message={t('forecast.closedNotice')} className="mb-2.5" />
                )}
                {query.data && <UpcomingHazards forecast={query.data} position={course} />}
              </>
            }
          />
        )}
        {shownTab === 'extended' && <ExtendedForecast target={target} />}
        {shownTab === 'windMap' && <WindMapTab course={course} />}
        {shownTab === 'observations' && <ObservationsTab target={target} />}
        {shownTab === 'radar' && <RadarTab target={target} />}
      </CollapsingLayout>
    </StackScreen>
  );
}
