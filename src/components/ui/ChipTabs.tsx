import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from './Chip';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface ChipTabsProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Leaves the end of the preceding chip in view, which shows that the row scrolls. */
const SELECTED_CHIP_INSET = 64;

/** A full-width row of chips, one selected, that scrolls when they do not fit. */
export function ChipTabs<Value extends string | number>({
  options,
  value,
  onChange,
}: ChipTabsProps<Value>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsets = useRef(new Map<Value, number>());

  function scrollToChip(chipValue: Value): void {
    const offset = chipOffsets.current.get(chipValue) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_CHIP_INSET) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      className="shrink-0 grow-0"
      contentContainerClassName="grow gap-1.5 px-4"
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="tab"
          label={option.label}
          isSelected={option.value === value}
          className="grow"
          onLayout={({ nativeEvent }) => {
            chipOffsets.current.set(option.value, nativeEvent.layout.x);
            if (option.value === value) scrollToChip(value);
          }}
          onPress={() => {
            onChange(option.value);
            scrollToChip(option.value);
          }}
        />
      ))}
    </ScrollView>
  );
}
