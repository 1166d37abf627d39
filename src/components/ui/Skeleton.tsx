import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A grey block that stands for content being loaded; `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={`bg-white/10 ${className}`} />;
}
