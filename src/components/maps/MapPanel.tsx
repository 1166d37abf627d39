import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** The dark translucent panel at the bottom of a map. It scrolls when large text overflows it. */
export function MapPanel({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="shrink overflow-hidden rounded-card border border-outline bg-scrim">
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-3.5 py-3">
        {children}
      </ScrollView>
    </View>
  );
}
