import type { ReactElement } from 'react';

import type { ForecastSet } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { useIssueTimeText } from '@/hooks/useIssueTimeText';
import { colors } from '@/theme';

export function IssueTime({ forecast }: { forecast: ForecastSet }): ReactElement {
  return (
    <AppText variant="caption" color={colors.muted}>
      {useIssueTimeText(forecast)}
    </AppText>
  );
}
