import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WindArrow } from '@/components/forecast/WindArrow';
import { isCalm, type Wind } from '@/domain/holeWind';
import { colors, windColors } from '@/theme';

/** An outlined arrow for a map, or a dot in a calm, when the direction means nothing. */
export function MapWindArrow({ windMs, windFromDeg, size }: Wind & { size: number }): ReactElement {
  if (!isCalm(windMs)) {
    return (
      <WindArrow
        windMs={windMs}
        windFromDeg={windFromDeg}
        size={size}
        outlineColor={colors.canvas}
      />
    );
  }
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View
        className="h-2/5 w-2/5 rounded-full border border-canvas"
        style={{ backgroundColor: windColors.light }}
      />
    </View>
  );
}
