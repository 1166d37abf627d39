import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyHome } from '@/components/home/EmptyHome';
import { MyCourseEditor } from '@/components/home/MyCourseEditor';
import { MyCourseList } from '@/components/home/MyCourseList';
import { RoundButton } from '@/components/ui/RoundButton';
import { TabScreen } from '@/components/ui/TabScreen';
import { DAY_MS } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useBookmarksStore } from '@/stores/bookmarks';
import { useNow } from '@/stores/clock';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const today = useNow(DAY_MS);
  const bookmarks = useBookmarksStore((state) => state.bookmarks);
  const [isEditing, setIsEditing] = useState(false);

  const stopEditing = useCallback(() => setIsEditing(false), []);
  // The effect's cleanup runs when Home loses focus.
  useFocusEffect(useCallback(() => stopEditing, [stopEditing]));

  function openSearch(): void {
    navigation.navigate('MainTabs', { screen: 'Search' });
  }

  if (bookmarks.length === 0) return <EmptyHome onAddCourse={openSearch} />;
  if (isEditing) return <MyCourseEditor bookmarks={bookmarks} onDone={stopEditing} />;
  return (
    <TabScreen
      overline={formatDate(today)}
      title={t('home.title')}
      actions={
        <>
          <RoundButton
            icon="pencil-outline"
            label={t('home.edit.start')}
            onPress={() => setIsEditing(true)}
          />
          <RoundButton icon="plus" label={t('home.addCourse')} onPress={openSearch} />
        </>
      }
    >
      <MyCourseList bookmarks={bookmarks} />
    </TabScreen>
  );
}
