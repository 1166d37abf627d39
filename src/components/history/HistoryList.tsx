import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DAY_MS, getDayOffset, getDayStart } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/stores/clock';
import type { HistoryEntry } from '@/stores/history';
import { colors } from '@/theme';

import { SwipeableHistoryRow } from './SwipeableHistoryRow';

interface DaySection {
  key: string;
  dayStart: number;
  data: HistoryEntry[];
}

function groupEntriesByDay(entries: HistoryEntry[]): DaySection[] {
  const getEntryDay = (entry: HistoryEntry): number => getDayStart(Date.parse(entry.viewedAt));
  return [...new Set(entries.map(getEntryDay))].map((dayStart) => ({
    key: String(dayStart),
    dayStart,
    data: entries.filter((entry) => getEntryDay(entry) === dayStart),
  }));
}

export function HistoryList({ entries }: { entries: HistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useNow(DAY_MS);

  function formatDay(dayStart: number): string {
    const dayOffset = getDayOffset(dayStart, today);
    if (dayOffset === 0) return t('common.today');
    return dayOffset === -1 ? t('common.yesterday') : formatDate(dayStart);
  }

  return (
    <SectionList
      testID="history-list"
      sections={groupEntriesByDay(entries)}
      keyExtractor={(entry) => entry.id}
      initialNumToRender={14}
      stickySectionHeadersEnabled={false}
      renderItem={({ item }) => <SwipeableHistoryRow entry={item} />}
      renderSectionHeader={({ section }) => (
        <AppText
          role="heading"
          variant="label"
          weight="bold"
          color={colors.muted}
          className="px-4 pb-1 pt-4"
        >
          {formatDay(section.dayStart)}
        </AppText>
      )}
      ListFooterComponent={
        <AppText variant="caption" color={colors.muted} className="px-4 py-5 text-center">
          {t('history.hint')}
        </AppText>
      }
    />
  );
}
