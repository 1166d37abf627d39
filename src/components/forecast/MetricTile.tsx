import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

interface MetricTileProps {
  icon: IconName;
  color: string;
  label: string;
  value: string;
  unit?: string;
  note?: string;
}

/** Lays `MetricTile`s out in two columns, or in one at large text sizes. */
export function MetricGrid({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2.5">{children}</View>;
}

export function MetricTile({
  icon,
  color,
  label,
  value,
  unit,
  note,
}: MetricTileProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Panel
      accessible
      className="grow gap-1 p-3.5"
      style={{ flexBasis: isLargeText ? '100%' : '40%' }}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={16} color={color} />
        <AppText variant="caption" color={colors.muted} className="flex-1">
          {label}
        </AppText>
      </View>
      <View className="flex-row items-baseline gap-1">
        <AppText variant="headline">{value}</AppText>
        {unit && <AppText variant="label">{unit}</AppText>}
      </View>
      {Boolean(note) && (
        <AppText variant="caption" color={colors.muted}>
          {note}
        </AppText>
      )}
    </Panel>
  );
}
