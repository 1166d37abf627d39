import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { colors } from '@/theme';

interface GridOption {
  label: string;
  /** Replaces `label` for screen readers. */
  description?: string;
  color?: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface OptionGridProps {
  title?: string;
  options: GridOption[];
  /** Large text can widen chips and so reduce the count. */
  columnCount: number;
}

export function OptionGrid({ title, options, columnCount }: OptionGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={title} className="gap-1.5">
      {title && (
        <AppText variant="label" color={colors.muted}>
          {title}
        </AppText>
      )}
      <View className="-mx-1 flex-row flex-wrap">
        {options.map(({ label, description = label, color, isSelected, onSelect }) => (
          <View key={label} className="p-[1.5px]" style={{ minWidth: `${99.9 / columnCount}%` }}>
            <Chip
              role="radio"
              aria-label={description}
              aria-checked={isSelected}
              label={label}
              color={color}
              isSelected={isSelected}
              onPress={onSelect}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
