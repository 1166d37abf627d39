import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { Course } from '@/api/types';
import { ForecastCredit } from '@/components/forecast/ForecastCredit';
import { AppText } from '@/components/ui/AppText';
import { classifyDay } from '@/domain/calendar';
import { formatMonthDay } from '@/domain/time';
import { useRefetchForecasts } from '@/hooks/useForecast';
import { useFormatters } from '@/hooks/useFormatters';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { applyOpacity, colors, dayColors } from '@/theme';

import { ComparisonRow } from './ComparisonRow';

const COLUMN_WIDTH = 72;
const SIDE_PADDING = 14;

interface ComparisonGridProps {
  courses: Course[];
  dayStarts: number[];
}

/** Courses down and days across. Only the rows on or near the screen request a forecast. */
export function ComparisonGrid({ courses, dayStarts }: ComparisonGridProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const visibleWidth = width - 2 * SIDE_PADDING;
  const columnWidth = Math.max(
    COLUMN_WIDTH * Math.min(fontScale, 2),
    COLUMN_WIDTH,
    visibleWidth / dayStarts.length,
  );
  const refreshControl = usePullToRefresh(useRefetchForecasts());

  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const followScrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: scrollX.get() }],
  }));
  const pinnedStyle = [{ width: visibleWidth }, followScrollStyle];

  return (
    <Animated.ScrollView horizontal onScroll={onScroll} showsHorizontalScrollIndicator={false}>
      <View style={{ paddingHorizontal: SIDE_PADDING }}>
        <View className="flex-row pb-3">
          {dayStarts.map((dayStart) => (
            <DayHeading key={dayStart} dayStart={dayStart} width={columnWidth} />
          ))}
        </View>
        <FlatList
          className="flex-1"
          data={courses}
          initialNumToRender={6}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          refreshControl={refreshControl}
          renderItem={({ item }) => (
            <ComparisonRow
              course={item}
              dayStarts={dayStarts}
              columnWidth={columnWidth}
              pinnedStyle={pinnedStyle}
            />
          )}
          ListFooterComponent={
            <Animated.View style={pinnedStyle}>
              <AppText variant="caption" color={colors.muted}>
                {t('round.comparison.note')}
              </AppText>
              <ForecastCredit />
            </Animated.View>
          }
        />
      </View>
    </Animated.ScrollView>
  );
}

function DayHeading({ dayStart, width }: { dayStart: number; width: number }): ReactElement {
  const { formatWeekday } = useFormatters();
  const dayKind = classifyDay(dayStart);
  const color = dayColors[dayKind];
  return (
    <View className="px-0.5" style={{ width }}>
      <View
        className="items-center rounded-chip py-1"
        style={{
          backgroundColor: dayKind === 'weekday' ? colors.panel : applyOpacity(color, 0.18),
        }}
      >
        <AppText variant="label" weight="bold" color={color}>
          {formatWeekday(dayStart)}
        </AppText>
        <AppText variant="caption" color={color}>
          {formatMonthDay(dayStart)}
        </AppText>
      </View>
    </View>
  );
}
