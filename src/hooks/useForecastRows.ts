import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ForecastSet, ForecastStep } from '@/api/types';
import {
  createTableRows,
  getRowHeights,
  type TableRow,
} from '@/components/forecast/table/tableRows';
import { selectUpcomingSteps, type StepHours } from '@/domain/forecastSteps';
import { HOUR_MS } from '@/domain/time';
import { useNow } from '@/stores/clock';

/** Returns the steps from the one in progress, and the table rows that show them. */
export function useForecastRows(
  forecast: ForecastSet | undefined,
  stepHours: StepHours,
): { steps: ForecastStep[]; rows: TableRow[] } {
  const currentHour = useNow(HOUR_MS);
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    if (!forecast) return { steps: [], rows: [] };
    const steps = selectUpcomingSteps(forecast, currentHour, stepHours);
    return {
      steps,
      rows: createTableRows({ ...forecast, steps, stepHours }, getRowHeights(fontScale)),
    };
  }, [forecast, currentHour, stepHours, fontScale]);
}
