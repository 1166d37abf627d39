import { useMemo } from 'react';

import {
  coversRound,
  createRoundForecast,
  isWithinShortRange,
  type RoundForecast,
} from '@/domain/roundForecast';
import type { RoundPlan } from '@/domain/roundPlan';
import { HOUR_MS } from '@/domain/time';
import { useNow } from '@/stores/clock';

import { type ForecastQuery, isForecastUnavailable, useForecast } from './useForecast';

/** Uses the short model when it covers the whole round, and otherwise the extended one. */
export function useRoundForecast(
  courseId: string,
  plan: RoundPlan,
): { query: ForecastQuery; round: RoundForecast | null } {
  const target = { targetType: 'course', targetId: courseId } as const;
  const isNear = isWithinShortRange(plan, useNow(HOUR_MS));
  const shortQuery = useForecast(target, 'short', { enabled: isNear });
  const usesShort =
    isNear &&
    (shortQuery.data ? coversRound(shortQuery.data, plan) : !isForecastUnavailable(shortQuery));
  const extendedQuery = useForecast(target, 'extended', { enabled: !usesShort });

  const query = usesShort ? shortQuery : extendedQuery;
  const forecast = query.data;
  const round = useMemo(
    () => (forecast ? createRoundForecast(forecast, plan) : null),
    [forecast, plan],
  );
  return { query, round };
}
