import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Target } from '@/domain/target';
import { colors } from '@/theme';

import { ColumnHeader } from './ColumnHeader';
import { DayRow } from './DayRow';
import { StepRow } from './StepRow';
import type { TableRow } from './tableRows';

interface TableRowViewProps {
  row: TableRow;
  target: Target;
}

export const TableRowView = memo(function TableRowView({
  row,
  target,
}: TableRowViewProps): ReactElement {
  if (row.kind === 'columns') return <ColumnHeader height={row.height} />;
  return (
    <View className="border-x border-outline bg-panel" style={{ height: row.height }}>
      {row.kind === 'day' && <DayRow time={row.time} target={target} />}
      {row.kind === 'fallbackModel' && <FallbackModelRow />}
      {row.kind === 'step' && <StepRow step={row.step} stepHours={row.stepHours} target={target} />}
    </View>
  );
});

function FallbackModelRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow flex-row items-center gap-1.5 bg-info/10 px-3">
      <Icon name="arrow-down" size={14} color={colors.info} />
      <AppText variant="caption" color={colors.info} className="flex-1">
        {t('forecast.fallbackModel')}
      </AppText>
    </View>
  );
}
