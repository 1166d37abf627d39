import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, useWindowDimensions, View, type ViewToken } from 'react-native';

import { RatingGuideButton } from '@/components/round/RatingGuideButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { listDayOutlooks } from '@/domain/dayOutlook';
import type { Target } from '@/domain/target';
import { DAY_MS, getDayStart } from '@/domain/time';
import { useForecast } from '@/hooks/useForecast';
import { useForecastRows } from '@/hooks/useForecastRows';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/stores/clock';

import { DayStrip, DayStripSkeleton } from './DayStrip';
import { ForecastStatusBar } from './ForecastStatusBar';
import { ForecastTable } from './table/ForecastTable';
import type { TableRow } from './table/tableRows';

/** On a shorter screen the notice and the day cards scroll away, to leave room for the rows. */
const MIN_HEIGHT_FOR_PINNED_SUMMARY = 760;

/** The 14-day tab: the model notice, and day cards that scroll the 3-hour rows. */
export function ExtendedForecast({ target }: { target: Target }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const query = useForecast(target, 'extended');
  const { data: forecast } = query;
  const { rows } = useForecastRows(forecast, 3);
  const today = useNow(DAY_MS);
  const days = useMemo(() => (forecast ? listDayOutlooks(forecast, today) : []), [forecast, today]);
  const [visibleDayStart, setVisibleDayStart] = useState(today);
  // The rows run into a 15th day, which has no card.
  const selectedDayStart =
    days.findLast((day) => day.dayStart <= visibleDayStart)?.dayStart ?? today;
  const listRef = useRef<FlatList<TableRow>>(null);

  const scrollToDay = useCallback(
    (dayStart: number) => {
      setVisibleDayStart(dayStart);
      const index = rows.findIndex((row) => row.kind === 'day' && row.time === dayStart);
      // The first row is the column header, which sticks above the day.
      if (index >= 0)
        listRef.current?.scrollToIndex({ index, viewOffset: rows[0]?.height, animated: false });
    },
    [rows],
  );

  const selectVisibleDay = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TableRow>[] }) => {
      const firstRow = viewableItems.map(({ item }) => item).find((row) => row.kind !== 'columns');
      if (firstRow) setVisibleDayStart(getDayStart(firstRow.time));
    },
    [],
  );

  const isSummaryPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_SUMMARY;
  const summary = (
    <View className={`gap-2 pb-2 ${isSummaryPinned ? 'mx-0' : '-mx-4'}`}>
      <ForecastStatusBar query={query} className="mx-4" />
      <Notice message={t('forecast.extendedNotice')} className="mx-4" />
      {query.isPending && <DayStripSkeleton />}
      {days.length > 0 && (
        <DayStrip days={days} selectedDayStart={selectedDayStart} onSelect={scrollToDay} />
      )}
      {days.length > 0 && (
        <View className="flex-row items-center gap-2 px-4">
          <Button
            variant="secondary"
            size="small"
            icon="clock-outline"
            className="flex-1"
            label={t('round.entryForDate', { date: formatDate(selectedDayStart) })}
            onPress={() =>
              navigation.navigate('RoundForecast', {
                courseId: target.targetId,
                dayStart: selectedDayStart,
              })
            }
          />
          <RatingGuideButton />
        </View>
      )}
    </View>
  );

  return (
    <>
      {isSummaryPinned && summary}
      <ForecastTable
        ref={listRef}
        query={query}
        target={target}
        rows={rows}
        header={!isSummaryPinned && summary}
        onViewableItemsChanged={selectVisibleDay}
      />
    </>
  );
}
