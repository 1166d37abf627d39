import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { createCachedQuery } from '@/api/cachedQuery';
import { createForecastRequest } from '@/api/forecast';
import type { ForecastModel, ForecastSet } from '@/api/types';
import type { TargetKey } from '@/domain/target';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';

const FORECAST_MAX_AGE_MS = 30 * MINUTE_MS;

export type ForecastQuery = UseQueryResult<ForecastSet>;

/** Stays true during a retry, until a forecast arrives. */
export function isForecastUnavailable(query: ForecastQuery): boolean {
  return !query.data && query.errorUpdateCount > 0;
}

export function useForecast(
  target: TargetKey,
  model: ForecastModel,
  { enabled = true }: { enabled?: boolean } = {},
): ForecastQuery {
  const { api } = useServices();
  const request = createForecastRequest(target, model);
  return useQuery({ ...createCachedQuery(api, request, FORECAST_MAX_AGE_MS), enabled });
}

/** Returns a function that refetches every forecast that a mounted component shows. */
export function useRefetchForecasts(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: ['forecast'], type: 'active' });
}
