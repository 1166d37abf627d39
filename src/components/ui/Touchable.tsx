import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A button that dims while it is pressed or disabled. */
export function Touchable({ className = '', ...pressableProps }: PressableProps): ReactElement {
  const opacityClassName = pressableProps.disabled ? 'opacity-40' : 'opacity-100';
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={`${opacityClassName} active:opacity-60 ${className}`}
    />
  );
}
