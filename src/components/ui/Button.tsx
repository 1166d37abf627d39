import type { ReactElement } from 'react';

import { colors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { surfaceClassName: 'bg-accent', color: colors.canvas },
  secondary: { surfaceClassName: 'border border-outline bg-glass', color: colors.foreground },
  destructive: { surfaceClassName: 'bg-danger', color: colors.canvas },
};

/** Small buttons share a row with a title. */
const MAX_SMALL_FONT_SCALE = 1.4;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  disabled,
  className = '',
}: ButtonProps): ReactElement {
  const { surfaceClassName, color } = VARIANTS[variant];
  const isSmall = size === 'small';
  const sizeClassName = isSmall ? 'min-h-11 gap-1.5 px-3.5' : 'min-h-[52px] gap-2 px-6 py-2';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={`flex-row items-center justify-center rounded-full ${sizeClassName} ${surfaceClassName} ${className}`}
    >
      {icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <AppText
        variant={isSmall ? 'label' : 'body'}
        weight="bold"
        color={color}
        maxFontSizeMultiplier={isSmall ? MAX_SMALL_FONT_SCALE : 2}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
