import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect, Text, type TextProps } from 'react-native-svg';

import type { ForecastStep } from '@/api/types';
import { classifyDay } from '@/domain/calendar';
import { getStepTime, groupSteps, type StepHours } from '@/domain/forecastSteps';
import { isNightStep } from '@/domain/sun';
import type { Target } from '@/domain/target';
import { DAY_MS, formatMonthDay, getJapanClock } from '@/domain/time';
import { getWindBand } from '@/domain/wind';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, dayColors, fontFamilies, windColors } from '@/theme';

import { CHART_LAYOUT, getColumnCenter } from './chartLayout';

const { columnWidth, windBottom } = CHART_LAYOUT;
const BAR_WIDTH = 12;
const MIN_BAR_HEIGHT = 4;
/** Bars keep this scale on calm days, so that a light wind never looks strong. */
const MIN_FULL_SCALE_MS = 10;

interface MarkProps {
  steps: ForecastStep[];
}

function ChartLabel(textProps: TextProps): ReactElement {
  return (
    <Text
      fill={colors.muted}
      fontFamily={fontFamilies.regular.latin}
      fontSize={11}
      textAnchor="middle"
      {...textProps}
    />
  );
}

export function NightBands({
  steps,
  stepHours,
  target,
}: MarkProps & { stepHours: StepHours; target: Target; belowChart: true }): ReactElement {
  const outlines = steps.map((step, index) =>
    isNightStep(getStepTime(step), stepHours, target)
      ? `M${index * columnWidth} 0h${columnWidth}v${windBottom}h${-columnWidth}Z`
      : '',
  );
  return <Path d={outlines.join('')} fill={colors.night} />;
}

export function TimeAxis({ steps }: MarkProps): ReactElement {
  return (
    <G>
      {[...groupSteps(steps, DAY_MS)].map(([dayStart, daySteps]) => {
        const x = steps.indexOf(daySteps[0]) * columnWidth;
        return (
          <G key={dayStart}>
            {x > 0 && <Line x1={x} x2={x} y1={0} y2={windBottom} stroke={colors.outline} />}
            {daySteps.length > 1 && (
              <ChartLabel
                x={x + 6}
                y={CHART_LAYOUT.dateBaseline}
                textAnchor="start"
                fill={dayColors[classifyDay(dayStart)]}
              >
                {formatMonthDay(dayStart)}
              </ChartLabel>
            )}
          </G>
        );
      })}
      {steps.map((step, index) => (
        <ChartLabel key={step.time} x={getColumnCenter(index)} y={CHART_LAYOUT.hourBaseline}>
          {getJapanClock(getStepTime(step)).hour()}
        </ChartLabel>
      ))}
    </G>
  );
}

export function WindBars({ steps }: MarkProps): ReactElement {
  const { formatWindSpeed } = useFormatters();
  const fullScaleMs = Math.max(MIN_FULL_SCALE_MS, ...steps.map((step) => step.windMs));
  return (
    <G>
      {steps.map(({ time, windMs }, index) => {
        const height = Math.max(MIN_BAR_HEIGHT, (windMs / fullScaleMs) * CHART_LAYOUT.maxBarHeight);
        const x = getColumnCenter(index);
        return (
          <G key={time}>
            <Rect
              x={x - BAR_WIDTH / 2}
              y={windBottom - height}
              width={BAR_WIDTH}
              height={height}
              rx={3}
              fill={windColors[getWindBand(windMs)]}
            />
            <ChartLabel x={x} y={windBottom - height - 4} fontSize={10}>
              {formatWindSpeed(windMs)}
            </ChartLabel>
          </G>
        );
      })}
    </G>
  );
}

/** The chart passes `line`, the curve's path, and `y`, its temperature scale, to its children. */
interface TemperatureLineProps extends MarkProps {
  line?: string;
  y?: (tempC: number) => number;
}

export function TemperatureLine({ steps, line, y }: TemperatureLineProps): ReactElement | null {
  const { formatTemperature } = useFormatters();
  if (!y) return null;
  return (
    <G>
      <Path
        d={line}
        fill="none"
        stroke={colors.temperature}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {findLabelledSteps(steps).map((step) => {
        const x = getColumnCenter(steps.indexOf(step));
        return (
          <G key={step.time}>
            <Circle cx={x} cy={y(step.tempC)} r={3.5} fill={colors.foreground} />
            <ChartLabel
              x={x}
              y={y(step.tempC) - 9}
              fill={colors.foreground}
              fontFamily={fontFamilies.bold.latin}
              fontSize={12}
            >
              {formatTemperature(step.tempC)}
            </ChartLabel>
          </G>
        );
      })}
    </G>
  );
}

/** Returns the first step and each day's warmest and coldest. */
function findLabelledSteps(steps: ForecastStep[]): ForecastStep[] {
  const extremes = [...groupSteps(steps, DAY_MS).values()].flatMap((daySteps) => [
    daySteps.reduce((warmest, step) => (step.tempC > warmest.tempC ? step : warmest)),
    daySteps.reduce((coldest, step) => (step.tempC < coldest.tempC ? step : coldest)),
  ]);
  return steps.filter((step, index) => index === 0 || extremes.includes(step));
}
