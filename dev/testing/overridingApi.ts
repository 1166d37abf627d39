import { type ApiClient, createApiClient } from '@/api/client';

import { createStubAdapter } from '../stub-server/axiosAdapter';
import type { StubState } from '../stub-server/state';

/** Returns a client that gets the current value of `bodiesByPath`, and otherwise the stand-in. */
export function createOverridingApi(
  stub: StubState,
  bodiesByPath: Record<string, unknown>,
): ApiClient {
  const stubAdapter = createStubAdapter(stub);
  return createApiClient('http://api.test', async (config) => {
    const response = await stubAdapter(config);
    const data = bodiesByPath[config.url ?? ''];
    return data === undefined ? response : { ...response, data };
  });
}
