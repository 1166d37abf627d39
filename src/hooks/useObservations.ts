import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { createCachedQuery } from '@/api/cachedQuery';
import { createObservationsRequest } from '@/api/observations';
import type { Observation } from '@/api/types';
import type { Coordinate } from '@/domain/geo';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';

const OBSERVATIONS_MAX_AGE_MS = 5 * MINUTE_MS;

/** Returns the stations around `position`, nearest first. */
export function useObservations(position: Coordinate): UseQueryResult<Observation[]> {
  const { api } = useServices();
  const request = createObservationsRequest(position);
  return useQuery(createCachedQuery(api, request, OBSERVATIONS_MAX_AGE_MS));
}
