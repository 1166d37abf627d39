import { curveMonotoneX } from 'd3-shape';
import { memo, type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Defs, LinearGradient, Stop } from 'react-native-svg';
import { AreaChart } from 'react-native-svg-charts';

import type { ForecastStep } from '@/api/types';
import type { StepHours } from '@/domain/forecastSteps';
import type { Target } from '@/domain/target';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

import { CHART_LAYOUT } from './chartLayout';
import { NightBands, TemperatureLine, TimeAxis, WindBars } from './ChartMarks';

const { height, columnWidth, temperatureTop, temperatureBottom } = CHART_LAYOUT;
const CONTENT_INSET = {
  top: temperatureTop,
  bottom: height - temperatureBottom,
  left: columnWidth / 2,
  right: columnWidth / 2,
};
/** A steady temperature is drawn flat, not stretched over the chart's height. */
const MIN_TEMPERATURE_SPAN_C = 6;

interface ForecastChartProps {
  steps: ForecastStep[];
  stepHours: StepHours;
  target: Target;
}

/** The temperature as a curve over the wind as bars, one column for each step. */
export const ForecastChart = memo(function ForecastChart({
  steps,
  stepHours,
  target,
}: ForecastChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature, formatWindSpeedWithUnit } = useFormatters();
  const gradientId = useId();

  const temperatures = steps.map((step) => step.tempC);
  const minTempC = Math.min(...temperatures);
  const maxTempC = Math.max(...temperatures);
  const spanC = Math.max(maxTempC - minTempC, MIN_TEMPERATURE_SPAN_C);
  const label = t('forecast.chartLabel', {
    min: formatTemperature(minTempC),
    max: formatTemperature(maxTempC),
    wind: formatWindSpeedWithUnit(Math.max(...steps.map((step) => step.windMs))),
  });

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="px-3">
      <View accessible role="img" aria-label={label}>
        <AreaChart
          style={{ width: steps.length * columnWidth, height }}
          data={temperatures}
          curve={curveMonotoneX}
          contentInset={CONTENT_INSET}
          yMin={minTempC}
          yMax={minTempC + spanC}
          start={minTempC - spanC / 2}
          svg={{ fill: `url(#${gradientId})` }}
        >
          <FillGradient id={gradientId} />
          <NightBands belowChart steps={steps} stepHours={stepHours} target={target} />
          <TimeAxis steps={steps} />
          <WindBars steps={steps} />
          <TemperatureLine steps={steps} />
        </AreaChart>
      </View>
    </ScrollView>
  );
});

function FillGradient({ id }: { id: string }): ReactElement {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={colors.temperature} stopOpacity={0.35} />
        <Stop offset="1" stopColor={colors.temperature} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}
