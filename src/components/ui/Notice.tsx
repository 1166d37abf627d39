import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyOpacity, colors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  icon?: IconName;
  action?: { label: string; onPress: () => void; disabled?: boolean };
  className?: string;
}

/** A tinted bar with one sentence and at most one action. */
export function Notice({
  message,
  tone = 'info',
  icon = 'information-outline',
  action,
  className = '',
}: NoticeProps): ReactElement {
  const color = colors[tone];
  return (
    <View className={`overflow-hidden rounded-chip bg-canvas ${className}`}>
      <View
        className="min-h-11 flex-row items-center gap-2.5 px-3"
        style={{ backgroundColor: applyOpacity(color, 0.14) }}
      >
        <Icon name={icon} size={18} color={color} />
        <AppText
          variant="caption"
          color={color}
          maxFontSizeMultiplier={1.5}
          className="flex-1 py-2"
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            onPress={action.onPress}
            disabled={action.disabled}
            className="min-h-11 min-w-11 items-center justify-center"
          >
            <AppText variant="label" weight="bold" color={color} maxFontSizeMultiplier={1.5}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}
