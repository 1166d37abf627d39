import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useServices } from '@/services/ServicesContext';
import { applyOpacity, colors } from '@/theme';

import type { MainTabParams } from './routes';
import { TabBarItem } from './TabBarItem';

const FADE_HEIGHT = 12;
const MIN_BOTTOM_INSET = 16;

/** The banner and the pill of tabs. It takes its own space, so it covers no content. */
export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { AdBanner } = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View
      className="bg-canvas"
      style={{
        display: isKeyboardVisible ? 'none' : 'flex',
        paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_INSET),
      }}
    >
      <LinearGradient
        colors={[applyOpacity(colors.canvas, 0), colors.canvas]}
        style={{
          position: 'absolute',
          top: -FADE_HEIGHT,
          width: '100%',
          height: FADE_HEIGHT,
          pointerEvents: 'none',
        }}
      />
      {selectedName !== 'Settings' && <AdBanner />}
      <View
        role="tablist"
        className="mx-4 mt-1 h-[62px] flex-row items-center rounded-full border border-white/20 bg-scrim px-2"
      >
        {state.routes.map(({ key, name }) => (
          <TabBarItem
            key={key}
            name={name as keyof MainTabParams}
            isSelected={name === selectedName}
            onPress={() => {
              const event = navigation.emit({
                type: 'tabPress',
                target: key,
                canPreventDefault: true,
              });
              if (!event.defaultPrevented) navigation.navigate(name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
