import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  color?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  color = colors.muted,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-8">
      <IconBadge icon={icon} color={color} size={72} />
      <AppText role="heading" variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText color={colors.muted} className="text-center">
        {message}
      </AppText>
      {children && <View className="mt-3 min-w-48 gap-3">{children}</View>}
    </View>
  );
}
