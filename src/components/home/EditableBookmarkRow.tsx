import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { useCourse, usePrefecture } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { useRemoveBookmark } from '@/hooks/useRemoveBookmark';
import { type Bookmark, moveBookmark } from '@/stores/bookmarks';
import { colors } from '@/theme';

const MOVE_ACTIONS = [
  { name: 'moveUp', offset: -1 },
  { name: 'moveDown', offset: 1 },
] as const;

interface EditableBookmarkRowProps {
  bookmark: Bookmark;
  bookmarkCount: number;
}

export const EditableBookmarkRow = memo(function EditableBookmarkRow({
  bookmark,
  bookmarkCount,
}: EditableBookmarkRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const startDrag = useReorderableDrag();
  const removeBookmarkWithUndo = useRemoveBookmark();
  const { courseId, position } = bookmark;
  const course = useCourse(courseId);
  const prefecture = usePrefecture(course?.prefectureCode);
  const name = course ? formatName(course) : bookmark.name;
  const moveActions = MOVE_ACTIONS.filter(
    ({ offset }) => position + offset >= 0 && position + offset < bookmarkCount,
  );

  function describePosition(index: number): string {
    return t('home.edit.position', { name, position: index + 1, total: bookmarkCount });
  }

  function performMoveAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = moveActions.find((candidate) => candidate.name === nativeEvent.actionName);
    if (!action) return;
    moveBookmark(position, position + action.offset);
    AccessibilityInfo.announceForAccessibility(describePosition(position + action.offset));
  }

  return (
    <View className="pb-2">
      <Panel className="min-h-16 flex-row">
        <Touchable
          aria-label={t('home.edit.remove', { name })}
          onPress={() => removeBookmarkWithUndo(courseId)}
          className="w-14 items-center justify-center"
        >
          <Icon name="minus-circle" size={24} color={colors.danger} />
        </Touchable>
        <View
          accessible
          aria-label={describePosition(position)}
          accessibilityActions={moveActions.map((action) => ({
            name: action.name,
            label: t(`home.edit.${action.name}`),
          }))}
          onAccessibilityAction={performMoveAction}
          className="flex-1 justify-center py-2.5"
        >
          <AppText weight="bold" maxFontSizeMultiplier={1.5}>
            {name}
          </AppText>
          <AppText variant="caption" color={colors.muted}>
            {prefecture ? formatName(prefecture) : t('home.unlisted')}
          </AppText>
        </View>
        <Pressable
          aria-hidden
          testID="drag-handle"
          onPressIn={startDrag}
          className="w-14 items-center justify-center"
        >
          <Icon name="drag-horizontal-variant" size={24} color={colors.muted} />
        </Pressable>
      </Panel>
    </View>
  );
});
