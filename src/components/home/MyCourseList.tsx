import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { ForecastCredit } from '@/components/forecast/ForecastCredit';
import { ComparisonLink } from '@/components/round/ComparisonLink';
import { HomeRoundsSection } from '@/components/round/HomeRoundsSection';
import { useRefetchForecasts } from '@/hooks/useForecast';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { Bookmark } from '@/stores/bookmarks';

import { BookmarkCard, INITIAL_CARD_COUNT } from './BookmarkCard';
import { RecentHistory } from './RecentHistory';

/** The screen and one screen's height on either side. Only mounted cards request a forecast. */
const MOUNTED_SCREEN_COUNT = 3;

function renderCard({ item }: ListRenderItemInfo<Bookmark>): ReactElement {
  return <BookmarkCard bookmark={item} />;
}

export function MyCourseList({ bookmarks }: { bookmarks: Bookmark[] }): ReactElement {
  const listRef = useRef<FlatList<Bookmark>>(null);
  useScrollToTop(listRef);
  const refreshControl = usePullToRefresh(useRefetchForecasts());

  return (
    <FlatList
      ref={listRef}
      testID="my-course-list"
      data={bookmarks}
      keyExtractor={(bookmark) => bookmark.courseId}
      renderItem={renderCard}
      initialNumToRender={INITIAL_CARD_COUNT}
      maxToRenderPerBatch={INITIAL_CARD_COUNT}
      windowSize={MOUNTED_SCREEN_COUNT}
      refreshControl={refreshControl}
      contentContainerClassName="px-4 pb-4 pt-1"
      ListHeaderComponent={<HomeRoundsSection />}
      ListFooterComponent={
        <>
          <ComparisonLink />
          <ForecastCredit />
          <RecentHistory />
        </>
      }
    />
  );
}
