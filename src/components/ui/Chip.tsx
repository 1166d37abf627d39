import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  isSelected?: boolean;
  /** The label's colour while the chip is not selected. */
  color?: string;
}

export function Chip({
  label,
  isSelected = false,
  color = colors.foreground,
  className = '',
  ...pressableProps
}: ChipProps): ReactElement {
  const surfaceClassName = isSelected
    ? 'border-foreground bg-foreground'
    : 'border-white/25 bg-black/70';
  return (
    <Touchable
      aria-selected={isSelected}
      {...pressableProps}
      className={`min-h-11 min-w-11 items-center justify-center rounded-chip border px-2.5 ${surfaceClassName} ${className}`}
    >
      <AppText
        variant="label"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? colors.canvas : color}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
