import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, View } from 'react-native';

import type { TargetType } from '@/api/types';
import { colors } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

const BADGES: Record<TargetType, { icon: IconName; color: string }> = {
  course: { icon: 'golf', color: colors.accent },
  municipality: { icon: 'city-variant-outline', color: colors.rain },
};

interface TargetRowProps extends Omit<PressableProps, 'children'> {
  targetType: TargetType;
  name: string;
  /** Follows the type on the second line, such as the prefecture. */
  detail?: string;
  /** Precedes the chevron, such as a time or a pill. */
  trailing?: ReactNode;
}

/** A list row for a course or a municipality. */
export function TargetRow({
  targetType,
  name,
  detail,
  trailing,
  ...pressableProps
}: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const description = [t(`common.targetTypes.${targetType}`), detail]
    .filter(Boolean)
    .join(t('common.separator'));
  return (
    <Touchable
      {...pressableProps}
      className="min-h-16 flex-row items-center gap-3 border-b border-divider py-2.5"
    >
      <IconBadge {...BADGES[targetType]} />
      <View className="flex-1">
        <AppText>{name}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {description}
        </AppText>
      </View>
      {trailing}
      <Icon name="chevron-right" size={20} color={colors.muted} />
    </Touchable>
  );
}
