import type { ReactElement } from 'react';

import { classifyDay } from '@/domain/calendar';
import { listOutlookDayStarts } from '@/domain/dayOutlook';
import { DAY_MS, getDayStart } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/stores/clock';
import { dayColors } from '@/theme';

import { OptionGrid } from './OptionGrid';
import type { PlanEditorProps } from './planEditor';

export function DateEditor({ plan, onChange }: PlanEditorProps): ReactElement {
  const { formatDate } = useFormatters();
  const today = useNow(DAY_MS);
  const selectedDayStart = getDayStart(plan.teeTime);
  return (
    <OptionGrid
      columnCount={3}
      options={listOutlookDayStarts(today).map((dayStart) => ({
        label: formatDate(dayStart),
        color: dayColors[classifyDay(dayStart)],
        isSelected: dayStart === selectedDayStart,
        onSelect: () => onChange({ teeTime: plan.teeTime - selectedDayStart + dayStart }),
      }))}
    />
  );
}
