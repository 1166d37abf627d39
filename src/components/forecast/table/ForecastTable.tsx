import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type FlatList, type FlatListProps, View } from 'react-native';
import Animated, { type ScrollHandlerProcessed } from 'react-native-reanimated';

import type { Target } from '@/domain/target';
import type { ForecastQuery } from '@/hooks/useForecast';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ForecastCredit } from '../ForecastCredit';
import { ForecastFallback } from '../ForecastFallback';
import { IssueTime } from '../IssueTime';
import type { TableRow } from './tableRows';
import { TableRowView } from './TableRowView';
import { TableSkeleton } from './TableSkeleton';

// The list header has index 0, and the column header follows it.
const STICKY_INDEXES = [1];
// A row that the sticky column header partly covers does not count as visible.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 };

interface ForecastTableProps {
  ref?: Ref<FlatList<TableRow>>;
  query: ForecastQuery;
  target: Target;
  rows: TableRow[];
  /** Space above `header`, for what is drawn over the list. */
  topInset?: number;
  header?: ReactNode;
  footer?: ReactNode;
  onScroll?: ScrollHandlerProcessed;
  onViewableItemsChanged?: FlatListProps<TableRow>['onViewableItemsChanged'];
}

/** The scrolling body of a forecast screen, in its loading, failed and loaded states. */
export function ForecastTable({
  query,
  target,
  rows,
  topInset = 0,
  header,
  footer,
  ...listProps
}: ForecastTableProps): ReactElement {
  const [headerHeight, setHeaderHeight] = useState(0);
  const refreshControl = usePullToRefresh(query.refetch, topInset);
  const forecast = rows.length > 0 ? query.data : undefined;

  return (
    <Animated.FlatList
      {...listProps}
      testID="forecast-table"
      data={rows}
      renderItem={({ item }) => <TableRowView row={item} target={target} />}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index]?.height ?? 0,
        offset: headerHeight + (rows[index]?.offset ?? 0),
      })}
      stickyHeaderIndices={forecast && STICKY_INDEXES}
      // With sticky headers, clipping subviews crashes on Android.
      removeClippedSubviews={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      windowSize={7}
      showsVerticalScrollIndicator={false}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 8 }}
      ListHeaderComponent={
        <View
          style={{ paddingTop: topInset }}
          onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        >
          {header}
        </View>
      }
      ListEmptyComponent={<ForecastFallback query={query} skeleton={<TableSkeleton />} />}
      ListFooterComponent={
        forecast && (
          <>
            <View className="-mt-px rounded-b-panel border border-t-0 border-outline bg-panel px-3 pt-3">
              <IssueTime forecast={forecast} />
              <ForecastCredit />
            </View>
            {footer}
          </>
        )
      }
    />
  );
}
