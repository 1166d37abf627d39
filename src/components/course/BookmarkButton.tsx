import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Course } from '@/api/types';
import { RoundButton } from '@/components/ui/RoundButton';
import { useRemoveBookmark } from '@/hooks/useRemoveBookmark';
import { addBookmark, useIsBookmarked } from '@/stores/bookmarks';
import { showToast } from '@/stores/toast';
import { colors } from '@/theme';

export function BookmarkButton({ course }: { course: Course }): ReactElement {
  const { t } = useTranslation();
  const isBookmarked = useIsBookmarked(course.id);
  const removeBookmarkWithUndo = useRemoveBookmark();

  function toggleBookmark(): void {
    void impactAsync(ImpactFeedbackStyle.Light);
    if (isBookmarked) {
      removeBookmarkWithUndo(course.id);
    } else {
      addBookmark(course);
      showToast({ tone: 'success', message: t('forecast.bookmarkAdded') });
    }
  }

  return (
    <RoundButton
      icon={isBookmarked ? 'star' : 'star-outline'}
      iconColor={isBookmarked ? colors.warning : colors.foreground}
      label={t(isBookmarked ? 'forecast.removeBookmark' : 'forecast.addBookmark')}
      onPress={toggleBookmark}
    />
  );
}
