import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { removeBookmark, restoreBookmark } from '@/stores/bookmarks';
import { showToast } from '@/stores/toast';

/** Returns a function that removes a bookmark and offers Undo in a toast. */
export function useRemoveBookmark(): (courseId: string) => void {
  const { t } = useTranslation();
  return useCallback(
    (courseId) => {
      const bookmark = removeBookmark(courseId);
      if (!bookmark) return;
      showToast({
        tone: 'info',
        message: t('forecast.bookmarkRemoved'),
        action: { label: t('common.undo'), onPress: () => restoreBookmark(bookmark) },
      });
    },
    [t],
  );
}
