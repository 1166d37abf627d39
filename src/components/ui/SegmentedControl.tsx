import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import type { Option } from './ChipTabs';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row rounded-full bg-white/10">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 min-w-14 shrink grow p-1"
          >
            <View
              className={`grow items-center justify-center rounded-full px-3 ${isSelected ? 'bg-foreground' : 'bg-transparent'}`}
            >
              <AppText
                variant="label"
                weight="bold"
                color={isSelected ? colors.canvas : colors.foreground}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
