import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/theme';

import { AppText } from './AppText';

interface PillProps {
  label: string;
  /** #RRGGBB; it tints the background too. */
  color: string;
}

export function Pill({ label, color }: PillProps): ReactElement {
  return (
    <View
      className="shrink rounded-full px-2.5 py-1"
      style={{ backgroundColor: applyOpacity(color, 0.16) }}
    >
      <AppText variant="caption" weight="bold" color={color} className="text-center">
        {label}
      </AppText>
    </View>
  );
}
