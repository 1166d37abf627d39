import { type ApiClient, createApiClient } from '@/api/client';
import type { ForecastSet } from '@/api/types';

import { createStubAdapter } from '../stub-server/axiosAdapter';
import { createStubState } from '../stub-server/state';

/** Returns a client that gets `forecasts` for their models, and the stand-in's other responses. */
export function createForecastApi(...forecasts: ForecastSet[]): ApiClient {
  const stubAdapter = createStubAdapter(createStubState());
  return createApiClient('http://api.test', async (config) => {
    const forecast =
      config.url === '/forecast' && forecasts.find(({ model }) => model === config.params.model);
    if (!forecast) return stubAdapter(config);
    return { status: 200, statusText: 'OK', headers: {}, data: forecast, config };
  });
}
