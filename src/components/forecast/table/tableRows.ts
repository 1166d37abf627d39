import type { ForecastStep } from '@/api/types';
import { getStepTime, groupSteps, type StepHours } from '@/domain/forecastSteps';
import { DAY_MS, HOUR_MS } from '@/domain/time';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';

type RowContent =
  | { kind: 'columns' }
  | { kind: 'day'; time: number }
  | { kind: 'fallbackModel'; time: number }
  | { kind: 'step'; time: number; step: ForecastStep; stepHours: StepHours };

/** Rows have known heights, so that the list can jump to a day that it has not rendered. */
export type TableRow = RowContent & { key: string; offset: number; height: number };

type RowHeights = Record<TableRow['kind'], number>;

const MAX_FONT_SCALE = 2;

export function getRowHeights(fontScale: number): RowHeights {
  if (fontScale <= MAX_COMPACT_FONT_SCALE)
    return { columns: 38, day: 36, fallbackModel: 30, step: 48 };
  // Stacked rows print their own units, so the column header shrinks to the panel's top edge.
  const scale = Math.min(fontScale, MAX_FONT_SCALE);
  return {
    columns: 20,
    day: 12 + 40 * scale,
    fallbackModel: 8 + 36 * scale,
    step: 16 + 66 * scale,
  };
}

interface TableContent {
  steps: ForecastStep[];
  stepHours: StepHours;
  fallbackModelStartTime: string | null;
}

export function createTableRows(
  { steps, stepHours, fallbackModelStartTime }: TableContent,
  heights: RowHeights,
): TableRow[] {
  const fallbackTime = fallbackModelStartTime ? Date.parse(fallbackModelStartTime) : Infinity;
  const firstFallbackStep = steps.find(
    (step) => getStepTime(step) + stepHours * HOUR_MS > fallbackTime,
  );

  const contents: RowContent[] = steps.length > 0 ? [{ kind: 'columns' }] : [];
  for (const [dayStart, daySteps] of groupSteps(steps, DAY_MS)) {
    contents.push({ kind: 'day', time: dayStart });
    for (const step of daySteps) {
      const time = getStepTime(step);
      if (step === firstFallbackStep) contents.push({ kind: 'fallbackModel', time });
      contents.push({ kind: 'step', time, step, stepHours });
    }
  }

  let nextOffset = 0;
  return contents.map((content) => {
    const key = 'time' in content ? `${content.kind}-${content.time}` : content.kind;
    const row = { ...content, key, offset: nextOffset, height: heights[content.kind] };
    nextOffset += row.height;
    return row;
  });
}
