import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { CollapsingHeader } from '@/hooks/useCollapsingHeader';

const ESTIMATED_TOOLBAR_HEIGHT = 56;

interface CollapsingLayoutProps {
  header: CollapsingHeader;
  /** Scrolls away. Touches pass through it to the list. */
  hero: ReactNode;
  /** A button over the hero's top right corner. */
  heroAction?: ReactNode;
  /** Follows the hero up and then stays. */
  toolbar: ReactNode;
  /** A list that starts with `header.listInset` of empty space, or any content once collapsed. */
  children: ReactNode;
}

export function CollapsingLayout({
  header,
  hero,
  heroAction,
  toolbar,
  children,
}: CollapsingLayoutProps): ReactElement {
  const { height, setHeight, progress } = header;
  const [toolbarHeight, setToolbarHeight] = useState(ESTIMATED_TOOLBAR_HEIGHT);
  const collapseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -progress.get() * height }],
  }));

  return (
    <View className="flex-1 overflow-hidden">
      <Animated.View style={[styles.header, collapseStyle]}>
        {/* The padding has its own view: Yoga resolves a percentage minimum against the grandparent. */}
        <View
          pointerEvents="box-none"
          className="px-4 pb-6 pt-3"
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <View pointerEvents="box-none" className="flex-row flex-wrap items-start gap-1.5">
            <View pointerEvents="none" className="min-w-[56%]">
              {hero}
            </View>
            {heroAction && <View className="ml-auto">{heroAction}</View>}
          </View>
        </View>
        <View
          className="gap-2 pb-2.5 pt-0.5"
          onLayout={({ nativeEvent }) => setToolbarHeight(nativeEvent.layout.height)}
        >
          {toolbar}
        </View>
      </Animated.View>
      <View className="flex-1" style={{ marginTop: toolbarHeight }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, width: '100%', zIndex: 1, pointerEvents: 'box-none' },
});
