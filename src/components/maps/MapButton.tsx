import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme';

interface MapButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  isActive?: boolean;
}

/** A round button that is dark enough to lie directly on a map. */
export function MapButton({
  icon,
  label,
  onPress,
  isActive = false,
}: MapButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full border border-outline ${isActive ? 'bg-foreground' : 'bg-scrim'}`}
    >
      <Icon name={icon} color={isActive ? colors.canvas : colors.foreground} />
    </Touchable>
  );
}
