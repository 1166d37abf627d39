import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import type { Coordinate } from '@/domain/geo';
import type { HoleForecast } from '@/domain/roundForecast';
import { formatNine, HOLES_PER_NINE, type Nine, type RoundPlan } from '@/domain/roundPlan';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

import { HoleRow } from './HoleRow';

interface HoleListProps {
  plan: RoundPlan;
  nines: Nine[];
  holes: HoleForecast[];
  position: Coordinate;
}

export function HoleList({ plan, nines, holes, position }: HoleListProps): ReactElement {
  const { t } = useTranslation();
  const { formatSection, windUnitLabel } = useFormatters();
  const playedNines = [plan.firstNine, plan.secondNine].slice(0, plan.holeCount / HOLES_PER_NINE);
  const notes = [
    holes.some((hole) => hole.wind) && t('round.holes.arrowNote'),
    holes.some((hole) => hole.step && !hole.wind) && t('round.holes.hint'),
  ].filter(Boolean);

  return (
    <Panel>
      <View className="flex-row items-baseline justify-between gap-2 p-3.5">
        <AppText role="heading" weight="bold" className="shrink">
          {t('round.holes.title')}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          {windUnitLabel}
        </AppText>
      </View>
      {playedNines.map((nine, nineIndex) => (
        <Fragment key={nineIndex}>
          <View className="z-10 -mb-px flex-row flex-wrap items-center justify-between bg-raised px-3.5 py-2">
            <AppText variant="label" weight="bold">
              {formatNine(nine, nines, formatSection)}
            </AppText>
            {nineIndex > 0 && plan.hasLunch && (
              <AppText variant="caption" color={colors.muted}>
                {t('round.holes.afterLunch')}
              </AppText>
            )}
          </View>
          {holes.slice(nineIndex * HOLES_PER_NINE, (nineIndex + 1) * HOLES_PER_NINE).map((hole) => (
            <HoleRow key={hole.number} hole={hole} position={position} />
          ))}
        </Fragment>
      ))}
      <AppText
        variant="caption"
        color={colors.muted}
        className="mx-3.5 border-t border-divider py-3"
      >
        {notes.join('\n')}
      </AppText>
    </Panel>
  );
}
