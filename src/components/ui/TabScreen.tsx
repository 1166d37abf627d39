import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/theme';

import { AppText } from './AppText';

interface TabScreenProps {
  title: string;
  /** A small line above the title. */
  overline?: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab's screen. The tab bar and the banner lie below it, never over it. */
export function TabScreen({ title, overline, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      <View className="min-h-[76px] flex-row items-center gap-2 px-4 py-2.5">
        <View className="flex-1">
          {overline && (
            <AppText variant="label" color={colors.muted}>
              {overline}
            </AppText>
          )}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}
