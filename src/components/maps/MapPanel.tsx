import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Limits the system text size in a panel, so that the map above it keeps some room. */
export const MAX_PANEL_FONT_SCALE = 1.4;

/** The dark translucent panel at the bottom of a map. It scrolls when large text overflows it. */
export function MapPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="shrink overflow-hidden rounded-card border border-outline bg-scrim">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-4 pb-2.5 pt-3">
        {children}
      </ScrollView>
    </View>
  );
}
