import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ComparisonGrid } from '@/components/round/comparison/ComparisonGrid';
import { RatingGuideButton } from '@/components/round/RatingGuideButton';
import { Button } from '@/components/ui/Button';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';
import { classifyDay } from '@/domain/calendar';
import { listOutlookDayStarts } from '@/domain/dayOutlook';
import { DAY_MS } from '@/domain/time';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useBookmarksStore } from '@/stores/bookmarks';
import { useNow } from '@/stores/clock';

const DAY_FILTERS = ['allDays', 'daysOff'] as const;

export function ComparisonScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'round.comparison' });
  const navigation = useNavigation();
  const { courses } = useCatalogue();
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const [dayFilter, setDayFilter] = useState<(typeof DAY_FILTERS)[number]>('allDays');

  const bookmarkedCourses = useMemo(() => {
    const coursesById = new Map(courses.map((course) => [course.id, course]));
    return bookmarks.flatMap(({ courseId }) => coursesById.get(courseId) ?? []);
  }, [bookmarks, courses]);
  const dayStarts = listOutlookDayStarts(useNow(DAY_MS)).filter(
    (dayStart) => dayFilter === 'allDays' || classifyDay(dayStart) !== 'weekday',
  );

  return (
    <StackScreen title={t('title')} subtitle={t('subtitle')} actions={<RatingGuideButton />}>
      {bookmarkedCourses.length === 0 ? (
        <ScrollView contentContainerClassName="grow">
          <EmptyState icon="calendar-star" title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button
              icon="magnify"
              label={t('emptyAction')}
              onPress={() =>
                navigation.dispatch(StackActions.popTo('MainTabs', { screen: 'Search' }))
              }
            />
          </EmptyState>
        </ScrollView>
      ) : (
        <View className="flex-1 gap-2.5">
          <ChipTabs
            options={DAY_FILTERS.map((value) => ({ value, label: t(value) }))}
            value={dayFilter}
            onChange={setDayFilter}
          />
          <ComparisonGrid key={dayFilter} courses={bookmarkedCourses} dayStarts={dayStarts} />
        </View>
      )}
    </StackScreen>
  );
}
