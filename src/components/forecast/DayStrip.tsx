import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import type { DayOutlook } from '@/domain/dayOutlook';

import { DayCard } from './DayCard';

const CARD_WIDTH = 76;
const CARD_GAP = 6;
const SIDE_PADDING = 16;
const SKELETON_CARD_COUNT = 5;

interface DayStripProps {
  days: DayOutlook[];
  selectedDayStart: number;
  onSelect: (dayStart: number) => void;
}

/** A row of day cards that keeps the selected one centred. */
export function DayStrip({ days, selectedDayStart, onSelect }: DayStripProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const { width, fontScale } = useWindowDimensions();
  const cardWidth = CARD_WIDTH * Math.max(1, Math.min(fontScale, 2));
  const selectedIndex = days.findIndex((day) => day.dayStart === selectedDayStart);
  const selectedCenter = SIDE_PADDING + selectedIndex * (cardWidth + CARD_GAP) + cardWidth / 2;

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: Math.max(0, selectedCenter - width / 2) });
  }, [selectedCenter, width]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: SIDE_PADDING }}
    >
      {days.map((day) => (
        <DayCard
          key={day.dayStart}
          day={day}
          width={cardWidth}
          isSelected={day.dayStart === selectedDayStart}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
}

export function DayStripSkeleton(): ReactElement {
  return (
    <View className="flex-row gap-1.5 overflow-hidden px-4">
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <Skeleton key={index} className="h-[185px] w-[76px] rounded-2xl" />
      ))}
    </View>
  );
}
