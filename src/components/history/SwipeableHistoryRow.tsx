import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { formatClockTime } from '@/domain/time';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { type HistoryEntry, removeHistoryEntry, restoreHistoryEntry } from '@/stores/history';
import { showToast } from '@/stores/toast';
import { colors } from '@/theme';

import { HistoryEntryRow } from './HistoryEntryRow';

const DELETE_THRESHOLD = 96;

export const SwipeableHistoryRow = memo(function SwipeableHistoryRow({
  entry,
}: {
  entry: HistoryEntry;
}): ReactElement {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const [isSwiping, setIsSwiping] = useState(false);

  function removeWithUndo(): void {
    removeHistoryEntry(entry.id);
    showToast({
      tone: 'info',
      message: t('history.removed'),
      action: { label: t('common.undo'), onPress: () => restoreHistoryEntry(entry) },
    });
  }

  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={removeWithUndo}
      renderRightActions={() => (
        <View
          aria-hidden
          className="flex-1 flex-row items-center justify-end gap-1.5 bg-danger px-5"
        >
          <Icon name="trash-can-outline" color={colors.canvas} />
          <AppText variant="label" weight="bold" color={colors.canvas}>
            {t('history.remove')}
          </AppText>
        </View>
      )}
    >
      <View className="bg-canvas px-4">
        <HistoryEntryRow
          entry={entry}
          timeLabel={formatClockTime(Date.parse(entry.viewedAt))}
          // The release that ends a swipe must not count as a tap.
          onPress={isSwiping ? undefined : () => openTarget(entry)}
          accessibilityActions={[{ name: 'delete', label: t('history.remove') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') removeWithUndo();
          }}
        />
      </View>
    </ReanimatedSwipeable>
  );
});
