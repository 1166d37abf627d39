import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { useRemoveBookmark } from '@/hooks/useRemoveBookmark';
import type { Bookmark } from '@/stores/bookmarks';
import { colors } from '@/theme';

/** A bookmark whose course a catalogue update has removed. */
export function UnlistedCourseCard({ bookmark }: { bookmark: Bookmark }): ReactElement {
  const { t } = useTranslation();
  const removeBookmarkWithUndo = useRemoveBookmark();

  return (
    <View className="gap-0.5 rounded-card border border-outline bg-panel px-4 py-3.5">
      <AppText variant="heading">{bookmark.name}</AppText>
      <AppText variant="caption" color={colors.muted}>
        {t('home.unlistedMessage')}
      </AppText>
      <View className="mt-1.5 flex-row items-center justify-between gap-3">
        <Pill label={t('home.unlisted')} color={colors.warning} />
        <Button
          variant="secondary"
          size="small"
          label={t('home.remove')}
          onPress={() => removeBookmarkWithUndo(bookmark.courseId)}
        />
      </View>
    </View>
  );
}
