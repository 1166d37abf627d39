import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import type { RoundChange } from '@/domain/roundChanges';
import { useRoundText } from '@/hooks/useRoundText';
import { colors } from '@/theme';

export function RoundChanges({ changes }: { changes: RoundChange[] }): ReactElement {
  const { t } = useTranslation();
  const { describeChange } = useRoundText();
  return (
    <View className="gap-1.5 border-t border-divider pt-2.5">
      <AppText variant="caption" color={colors.muted}>
        {t(changes.length > 0 ? 'round.changes.title' : 'round.changes.none')}
      </AppText>
      {changes.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {changes.map((change) => (
            <Pill key={change.field} label={describeChange(change)} color={colors.warning} />
          ))}
        </View>
      )}
    </View>
  );
}
