import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { handleApiRequest } from './api';
import { respondWithFaults } from './faults';
import type { StubState } from './state';

/** Answers axios from the API role in process, at the time of `Date.now()`. */
export function createStubAdapter(state: StubState): AxiosAdapter {
  return async (config) => {
    const url = axios.getUri(config);
    const method = config.method?.toUpperCase() ?? 'GET';
    const stubResponse = await respondWithFaults(state, new URL(url).pathname, () =>
      handleApiRequest({ method, url, now: Date.now(), scenario: state.scenario }),
    );
    if (!stubResponse) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status, headers, body } = stubResponse;
    const response = { status, statusText: '', headers, data: body, config };
    if (config.validateStatus?.(status) ?? true) return response;
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, null, response);
  };
}
