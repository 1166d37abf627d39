import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

interface MapLegendProps {
  /** Names the legend for screen readers. */
  label: string;
  items: { color: string; label: string }[];
  unit: string;
}

export function MapLegend({ label, items, unit }: MapLegendProps): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${items.map((item) => item.label).join(', ')} ${unit}`}
      className="flex-row flex-wrap items-center gap-x-2 self-start rounded-2xl border border-outline bg-scrim px-2.5 py-1.5"
    >
      {items.map((item) => (
        <View key={item.label} className="flex-row items-center gap-1">
          <View className="h-2 w-2 rounded-full" style={{ backgroundColor: item.color }} />
          <AppText variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {item.label}
          </AppText>
        </View>
      ))}
      <AppText
        variant="caption"
        color={colors.muted}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {unit}
      </AppText>
    </View>
  );
}
