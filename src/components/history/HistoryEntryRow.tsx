import type { ReactElement } from 'react';
import type { AccessibilityProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TargetRow } from '@/components/ui/TargetRow';
import { usePrefecture, useTarget } from '@/hooks/useCatalogue';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenTarget } from '@/hooks/useOpenTarget';
import type { HistoryEntry } from '@/stores/history';
import { colors } from '@/theme';

interface HistoryEntryRowProps extends AccessibilityProps {
  entry: HistoryEntry;
  timeLabel: string;
}

export function HistoryEntryRow({
  entry,
  timeLabel,
  ...accessibilityProps
}: HistoryEntryRowProps): ReactElement {
  const { formatName } = useFormatters();
  const openTarget = useOpenTarget();
  const target = useTarget(entry);
  const prefecture = usePrefecture(target?.prefectureCode);

  return (
    <TargetRow
      {...accessibilityProps}
      targetType={entry.targetType}
      name={target ? formatName(target) : entry.name}
      detail={prefecture && formatName(prefecture)}
      trailing={
        <AppText variant="caption" color={colors.muted} maxFontSizeMultiplier={1.3}>
          {timeLabel}
        </AppText>
      }
      onPress={() => openTarget(entry)}
    />
  );
}
