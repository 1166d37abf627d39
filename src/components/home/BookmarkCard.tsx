import { memo, type ReactElement } from 'react';

import { Entrance } from '@/components/ui/Entrance';
import { useCourse } from '@/hooks/useCatalogue';
import type { Bookmark } from '@/stores/bookmarks';

import { CourseCard } from './CourseCard';
import { UnlistedCourseCard } from './UnlistedCourseCard';

/** Enough cards to fill a phone's screen. */
export const INITIAL_CARD_COUNT = 4;

/** A card that a fast scroll only passes is unmounted before it requests anything. */
const SCROLLED_CARD_LOAD_DELAY_MS = 200;

export const BookmarkCard = memo(function BookmarkCard({
  bookmark,
}: {
  bookmark: Bookmark;
}): ReactElement {
  const course = useCourse(bookmark.courseId);
  const loadDelayMs = bookmark.position < INITIAL_CARD_COUNT ? 0 : SCROLLED_CARD_LOAD_DELAY_MS;

  return (
    <Entrance index={bookmark.position} style={{ marginBottom: 12 }}>
      {course ? (
        <CourseCard course={course} loadDelayMs={loadDelayMs} />
      ) : (
        <UnlistedCourseCard bookmark={bookmark} />
      )}
    </Entrance>
  );
});
