import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TargetRow } from '@/components/ui/TargetRow';
import { usePrefecture, useTarget } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import type { HistoryEntry } from '@/stores/history';
import { colors } from '@/theme';

interface HistoryEntryRowProps extends Omit<PressableProps, 'children'> {
  entry: HistoryEntry;
  timeLabel: string;
}

export function HistoryEntryRow({
  entry,
  timeLabel,
  ...pressableProps
}: HistoryEntryRowProps): ReactElement {
  const { formatName } = useFormatters();
  const target = useTarget(entry);
  const prefecture = usePrefecture(target?.prefectureCode);

  return (
    <TargetRow
      {...pressableProps}
      targetType={entry.targetType}
      name={target ? formatName(target) : entry.name}
      detail={prefecture && formatName(prefecture)}
      trailing={
        <AppText variant="caption" color={colors.muted} maxFontSizeMultiplier={1.3}>
          {timeLabel}
        </AppText>
      }
    />
  );
}
