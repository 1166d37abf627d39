import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ForecastSet, ForecastStep } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';
import type { StepHours } from '@/domain/forecastSteps';
import type { Target } from '@/domain/target';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { IssueTime } from '../IssueTime';
import { CHART_LAYOUT } from './chartLayout';
import { ForecastChart } from './ForecastChart';

const MIN_TITLE_WIDTH = 112;

interface ChartPanelProps {
  /** Undefined while loading. */
  forecast: ForecastSet | undefined;
  steps: ForecastStep[];
  stepHours: StepHours;
  target: Target;
  control?: ReactNode;
}

export function ChartPanel({
  forecast,
  steps,
  stepHours,
  target,
  control,
}: ChartPanelProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Panel className="mb-2.5 gap-2 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3">
        <View
          className="min-h-11 flex-1 justify-center pl-1"
          style={{ minWidth: isLargeText ? '90%' : MIN_TITLE_WIDTH }}
        >
          <AppText role="heading" weight="bold">
            {t('forecast.chartTitle')}
          </AppText>
          {forecast && <IssueTime forecast={forecast} />}
        </View>
        {/* Yoga stretches a row of growing items over the whole line unless a column wraps it. */}
        <View>{control}</View>
      </View>
      {forecast ? (
        <ForecastChart steps={steps} stepHours={stepHours} target={target} />
      ) : (
        <View className="px-3" style={{ height: CHART_LAYOUT.height }}>
          <Skeleton className="grow rounded-chip" />
        </View>
      )}
    </Panel>
  );
}
