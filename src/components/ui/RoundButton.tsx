import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  iconColor?: string;
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  iconColor,
  disabled,
}: RoundButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className="h-11 w-11 items-center justify-center rounded-full border border-outline bg-glass"
    >
      <Icon name={icon} color={iconColor} />
    </Touchable>
  );
}
