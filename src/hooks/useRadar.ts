import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ApiRequest } from '@/api/client';
import { createIntensitySeriesRequest, radarFramesRequest } from '@/api/radar';
import type { RadarFrame, RadarIntensity } from '@/api/types';
import type { Coordinate } from '@/domain/geo';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';

const RADAR_MAX_AGE_MS = 2 * MINUTE_MS;

export function useRadarFrames(): UseQueryResult<RadarFrame[]> {
  return useRadarQuery(radarFramesRequest);
}

export function useIntensitySeries(position: Coordinate): UseQueryResult<RadarIntensity[]> {
  return useRadarQuery(createIntensitySeriesRequest(position));
}

/** Radar responses are not persisted: they expire within minutes and the tiles need a connection. */
function useRadarQuery<Body>(request: ApiRequest<Body>): UseQueryResult<Body> {
  const { api } = useServices();
  return useQuery({
    queryKey: [request.source, request.path, request.params],
    queryFn: ({ signal }) => api.getJson(request, signal),
    staleTime: RADAR_MAX_AGE_MS,
    refetchInterval: RADAR_MAX_AGE_MS,
  });
}
