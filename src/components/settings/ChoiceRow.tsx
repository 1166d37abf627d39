import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Option } from '@/components/ui/ChipTabs';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';

interface ChoiceRowProps<Value> {
  icon: IconName;
  iconColor: string;
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The control wraps below its label when both do not fit. */
export function ChoiceRow<Value extends string | number>({
  icon,
  iconColor,
  ...controlProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-divider py-2 pl-4 pr-2.5">
      <View className="min-h-8 shrink flex-row items-center gap-2.5">
        <Icon name={icon} size={20} color={iconColor} />
        <AppText className="shrink">{controlProps.label}</AppText>
      </View>
      <View className="min-w-[45%] shrink">
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}
