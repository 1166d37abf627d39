import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { colors } from '@/theme';

interface SettingsSectionProps {
  title: string;
  note?: string;
  /** Rows, each with a top border. */
  children: ReactNode;
}

export function SettingsSection({ title, note, children }: SettingsSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <AppText role="heading" variant="label" weight="bold" color={colors.muted} className="px-1">
        {title}
      </AppText>
      <Panel>
        {/* The negative margin hides the first row's border. */}
        <View className="-mt-px">{children}</View>
      </Panel>
      {note && (
        <AppText variant="caption" color={colors.muted} className="px-1">
          {note}
        </AppText>
      )}
    </View>
  );
}
