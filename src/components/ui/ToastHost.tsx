import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SECOND_MS } from '@/domain/time';
import { dismissToast, type Toast, useToastStore } from '@/stores/toast';
import { colors } from '@/theme';

import { AppText } from './AppText';
import { Entrance } from './Entrance';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DURATION_MS = 3 * SECOND_MS;
const DURATION_WITH_ACTION_MS = 6 * SECOND_MS;

/** Keeps the toast below a header's buttons. */
const TOP_OFFSET = 76;

const TONES: Record<Toast['tone'], { icon: IconName; backgroundColor: string }> = {
  success: { icon: 'check-circle', backgroundColor: colors.accent },
  info: { icon: 'information', backgroundColor: colors.info },
  error: { icon: 'alert-circle', backgroundColor: colors.danger },
};

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action, tone } = toast;
  const { icon, backgroundColor } = TONES[tone];

  return (
    <View
      className="absolute inset-x-4"
      style={{ top: insets.top + TOP_OFFSET, pointerEvents: action ? 'auto' : 'none' }}
    >
      <Entrance key={message} offsetY={-16}>
        <View
          role="alert"
          className="min-h-12 flex-row items-center gap-2.5 rounded-chip px-4"
          style={{ backgroundColor }}
        >
          <Icon name={icon} size={20} color={colors.canvas} />
          <AppText variant="label" weight="bold" color={colors.canvas} className="flex-1 py-3">
            {message}
          </AppText>
          {action && (
            <Touchable
              className="min-h-11 min-w-11 justify-center"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            >
              <AppText variant="label" weight="bold" color={colors.canvas} className="underline">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </Entrance>
    </View>
  );
}
