import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TabScreen } from '@/components/ui/TabScreen';
import { type Bookmark, moveBookmark } from '@/stores/bookmarks';
import { colors } from '@/theme';

import { EditableBookmarkRow } from './EditableBookmarkRow';

interface MyCourseEditorProps {
  bookmarks: Bookmark[];
  onDone: () => void;
}

export function MyCourseEditor({ bookmarks, onDone }: MyCourseEditorProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDone();
      return true;
    });
    return () => subscription.remove();
  }, [onDone]);

  return (
    <TabScreen
      overline={t('home.title')}
      title={t('home.edit.title')}
      actions={<Button size="small" icon="check" label={t('common.done')} onPress={onDone} />}
    >
      <ReorderableList
        data={bookmarks}
        keyExtractor={(bookmark) => bookmark.courseId}
        renderItem={({ item }) => (
          <EditableBookmarkRow bookmark={item} bookmarkCount={bookmarks.length} />
        )}
        onReorder={({ from, to }) => moveBookmark(from, to)}
        style={{ flex: 1 }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        // The header also keeps the first row clear of the Undo toast.
        ListHeaderComponent={
          <AppText variant="label" color={colors.muted} className="min-h-10 pb-3 pt-1">
            {t('home.edit.hint')}
          </AppText>
        }
      />
    </TabScreen>
  );
}
