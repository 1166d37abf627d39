import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findStepAt, STEP_HOURS_OPTIONS, type StepHours } from '@/domain/forecastSteps';
import type { Target } from '@/domain/target';
import { HOUR_MS } from '@/domain/time';
import type { CollapsingHeader } from '@/hooks/useCollapsingHeader';
import type { ForecastQuery } from '@/hooks/useForecast';
import { useForecastRows } from '@/hooks/useForecastRows';
import { useNow } from '@/stores/clock';

import { ChartPanel } from './chart/ChartPanel';
import { ConditionTiles } from './ConditionTiles';
import { ForecastTable } from './table/ForecastTable';

interface ShortForecastProps {
  query: ForecastQuery;
  target: Target;
  header: CollapsingHeader;
  initialStepHours: StepHours;
  /** Shown above the chart. */
  notices?: ReactNode;
}

/** The 84-hour chart and table, in 3-hour or 1-hour steps. */
export function ShortForecast({
  query,
  target,
  header,
  initialStepHours,
  notices,
}: ShortForecastProps): ReactElement {
  const { t } = useTranslation();
  const [stepHours, setStepHours] = useState(initialStepHours);
  // The toggle answers in the tap's frame; the chart and the rows follow without blocking it.
  const shownStepHours = useDeferredValue(stepHours);
  const { steps, rows } = useForecastRows(query.data, shownStepHours);
  const currentHour = useNow(HOUR_MS);
  const currentStep = query.data && findStepAt(query.data, currentHour);

  const stepToggle = (
    <SegmentedControl
      label={t('forecast.stepLabel')}
      options={STEP_HOURS_OPTIONS.map((value) => ({
        value,
        label: t('forecast.stepHours', { hours: value }),
      }))}
      value={stepHours}
      onChange={setStepHours}
    />
  );

  return (
    <ForecastTable
      query={query}
      target={target}
      rows={rows}
      topInset={header.listInset}
      onScroll={header.onScroll}
      header={
        <>
          {notices}
          {(query.isPending || steps.length > 0) && (
            <ChartPanel
              forecast={query.data}
              steps={steps}
              stepHours={shownStepHours}
              target={target}
              control={stepToggle}
            />
          )}
        </>
      }
      footer={currentStep && <ConditionTiles step={currentStep} />}
    />
  );
}
