import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { classifyDay } from '@/domain/calendar';
import { formatNine, type Nine, type RoundPlan } from '@/domain/roundPlan';
import { formatClockTime } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { dayColors } from '@/theme';

import { DateEditor } from './DateEditor';
import { HolesEditor } from './HolesEditor';
import type { PlanEditorProps } from './planEditor';
import { TeeTimeEditor } from './TeeTimeEditor';

type EditorName = 'date' | 'teeTime' | 'holes';

/** Shows the plan as chips, each of which opens its editor. */
export function PlanChips({
  plan,
  nines,
  onChange,
}: PlanEditorProps & { nines: Nine[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatSection } = useFormatters();
  // The name outlives `isOpen`, so that the sheet keeps its content while it fades out.
  const [editor, setEditor] = useState({ name: 'date' as EditorName, isOpen: false });
  const closeEditor = (): void => setEditor({ ...editor, isOpen: false });

  function renderChip(name: EditorName, label: string, color?: string): ReactElement {
    return (
      <Chip
        label={label}
        color={color}
        aria-label={`${t(`round.plan.${name}`)}: ${label}`}
        className="grow basis-2/5"
        onPress={() => setEditor({ name, isOpen: true })}
      />
    );
  }

  function changeDate(changes: Partial<RoundPlan>): void {
    onChange(changes);
    closeEditor();
  }

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {renderChip('date', formatDate(plan.teeTime), dayColors[classifyDay(plan.teeTime)])}
      {renderChip('teeTime', t('round.plan.teeTimeChip', { time: formatClockTime(plan.teeTime) }))}
      {renderChip(
        'holes',
        t('round.plan.holesChip', {
          nine: formatNine(plan.firstNine, nines, formatSection),
          holeCount: plan.holeCount,
        }),
      )}
      {plan.holeCount === 18 && (
        <Chip
          label={t(plan.hasLunch ? 'round.plan.withLunch' : 'round.plan.withoutLunch')}
          className="grow basis-2/5"
          onPress={() => onChange({ hasLunch: !plan.hasLunch })}
        />
      )}
      <Sheet isVisible={editor.isOpen} title={t(`round.plan.${editor.name}`)} onClose={closeEditor}>
        {editor.name === 'date' && <DateEditor plan={plan} onChange={changeDate} />}
        {editor.name === 'teeTime' && <TeeTimeEditor plan={plan} onChange={onChange} />}
        {editor.name === 'holes' && <HolesEditor plan={plan} nines={nines} onChange={onChange} />}
        {editor.name !== 'date' && <Button label={t('common.done')} onPress={closeEditor} />}
      </Sheet>
    </View>
  );
}
