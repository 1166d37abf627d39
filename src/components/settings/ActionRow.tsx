import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme';

interface ActionRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

export function ActionRow({
  icon,
  label,
  onPress,
  isDestructive = false,
}: ActionRowProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-2.5 border-t border-divider px-4 py-2"
    >
      <Icon name={icon} size={20} color={isDestructive ? colors.danger : colors.muted} />
      <AppText color={isDestructive ? colors.danger : colors.foreground} className="flex-1">
        {label}
      </AppText>
      {!isDestructive && <Icon name="chevron-right" size={20} color={colors.muted} />}
    </Touchable>
  );
}
