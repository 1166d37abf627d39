import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import {
  type CachedResponse,
  readCachedResponse,
  writeCachedResponse,
} from '@/storage/responseCache';

import type { ApiClient, ApiRequest } from './client';

type CachedQueryOptions<Body> = UseQueryOptions<CachedResponse<Body>, Error, Body>;

/**
 * Returns the options of a query whose last response survives a restart. A response younger than
 * `maxAgeMs` is reused without a request; an older one is shown during the request and stays when
 * the request fails. The query key starts with the request's `source`.
 */
export function createCachedQuery<Body>(
  api: ApiClient,
  request: ApiRequest<Body>,
  maxAgeMs: number,
): CachedQueryOptions<Body> {
  const queryKey: readonly unknown[] = [request.source, request.path, request.params];
  const cacheKey = JSON.stringify([request.path, request.params]);

  return queryOptions<CachedResponse<Body>, Error, Body>({
    queryKey,
    queryFn: async ({ client, signal }) => {
      if (client.getQueryData(queryKey) === undefined) {
        const stored = await readCachedResponse(cacheKey, request.schema);
        if (stored && isFresh(stored, maxAgeMs)) return stored;
        if (stored && !signal.aborted) client.setQueryData(queryKey, stored);
      }
      const response = { body: await api.getJson(request, signal), receivedAt: Date.now() };
      // Deleting local data aborts every query, and none may write afterwards.
      if (!signal.aborted) void writeCachedResponse(cacheKey, response);
      return response;
    },
    staleTime: ({ state }) => (state.data && isFresh(state.data, maxAgeMs) ? Infinity : 0),
    refetchInterval: ({ state }) => getRefetchDelayMs(state.data, maxAgeMs),
    select: selectBody,
  });
}

function selectBody<Body>(response: CachedResponse<Body>): Body {
  return response.body;
}

/** A response from the future, after the device clock was set back, counts as expired. */
function isFresh({ receivedAt }: CachedResponse<unknown>, maxAgeMs: number): boolean {
  const ageMs = Date.now() - receivedAt;
  return ageMs >= 0 && ageMs < maxAgeMs;
}

function getRefetchDelayMs(
  response: CachedResponse<unknown> | undefined,
  maxAgeMs: number,
): number {
  if (!response || !isFresh(response, maxAgeMs)) return maxAgeMs;
  return response.receivedAt + maxAgeMs - Date.now();
}
