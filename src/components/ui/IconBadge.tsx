import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  /** #RRGGBB; it tints the circle too. */
  color: string;
  size?: number;
}

export function IconBadge({ icon, color, size = 40 }: IconBadgeProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: applyOpacity(color, 0.15) }}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
