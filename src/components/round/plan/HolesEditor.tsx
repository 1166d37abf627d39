import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findFollowingNine, formatNine, isSameNine, type Nine } from '@/domain/roundPlan';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

import { OptionGrid } from './OptionGrid';
import type { PlanEditorProps } from './planEditor';

const HOLE_COUNTS = [18, 9] as const;

export function HolesEditor({
  plan,
  nines,
  onChange,
}: PlanEditorProps & { nines: Nine[] }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'round.plan' });
  const { formatSection } = useFormatters();

  function renderNines(
    title: string,
    selected: Nine,
    onSelect: (nine: Nine) => void,
  ): ReactElement {
    const options = nines.map((nine) => ({
      label: formatNine(nine, nines, formatSection),
      isSelected: isSameNine(nine, selected),
      onSelect: () => onSelect(nine),
    }));
    return <OptionGrid title={title} options={options} columnCount={nines.length === 3 ? 3 : 2} />;
  }

  return (
    <>
      <SegmentedControl
        label={t('holes')}
        options={HOLE_COUNTS.map((value) => ({
          value,
          label: t('holeCount', { holeCount: value }),
        }))}
        value={plan.holeCount}
        onChange={(holeCount) => onChange({ holeCount })}
      />
      {renderNines(t('firstNine'), plan.firstNine, (firstNine) =>
        onChange({ firstNine, secondNine: findFollowingNine(nines, firstNine) }),
      )}
      {plan.holeCount === 18 &&
        renderNines(t('secondNine'), plan.secondNine, (secondNine) => onChange({ secondNine }))}
      <AppText variant="caption" color={colors.muted}>
        {t('pace')}
      </AppText>
    </>
  );
}
