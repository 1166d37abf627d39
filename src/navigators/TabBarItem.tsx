import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, colors, tabColors } from '@/theme';

import type { MainTabParams } from './routes';

const ICONS: Record<keyof MainTabParams, IconName> = {
  Home: 'golf',
  Search: 'magnify',
  History: 'history',
  Articles: 'newspaper-variant-outline',
  Settings: 'cog-outline',
};

const RESIZE_TRANSITION = LinearTransition.duration(180);

interface TabBarItemProps {
  name: keyof MainTabParams;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = tabColors[name];

  return (
    <Animated.View layout={RESIZE_TRANSITION} style={{ flexGrow: 1 }}>
      <Touchable
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={onPress}
        className="h-[46px] min-w-11 flex-row items-center justify-center gap-1 rounded-full border border-transparent px-2"
        style={
          isSelected && {
            backgroundColor: applyOpacity(color, 0.15),
            borderColor: applyOpacity(color, 0.45),
          }
        }
      >
        <Icon
          name={ICONS[name]}
          size={isSelected ? 19 : 24}
          color={isSelected ? color : colors.muted}
        />
        {isSelected && (
          <AppText variant="label" weight="bold" color={color} allowFontScaling={false}>
            {label}
          </AppText>
        )}
      </Touchable>
    </Animated.View>
  );
}
