import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HistoryEntryRow } from '@/components/history/HistoryEntryRow';
import { AppText } from '@/components/ui/AppText';
import { DAY_MS, formatClockTime, formatMonthDay, getDayOffset } from '@/domain/time';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import { useNow } from '@/stores/clock';
import { useHistoryStore } from '@/stores/history';

const RECENT_ENTRY_COUNT = 5;

export function RecentHistory(): ReactElement | null {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const entries = useHistoryStore((state) => state.entries);
  const today = useNow(DAY_MS);
  if (entries.length === 0) return null;

  function formatViewTime(time: number): string {
    const dayOffset = getDayOffset(time, today);
    if (dayOffset === 0) return formatClockTime(time);
    return dayOffset === -1 ? t('common.yesterday') : formatMonthDay(time);
  }

  return (
    <View className="mt-3">
      <AppText role="heading" variant="heading" className="border-b border-divider pb-2.5">
        {t('home.recentTitle')}
      </AppText>
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <HistoryEntryRow
          key={entry.id}
          entry={entry}
          onPress={() => openTarget(entry)}
          timeLabel={formatViewTime(Date.parse(entry.viewedAt))}
        />
      ))}
    </View>
  );
}
