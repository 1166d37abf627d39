import { type AxiosAdapter, type AxiosResponse, create, isAxiosError } from 'axios';
import * as v from 'valibot';

import { SECOND_MS } from '@/domain/time';
import { synchronizeClock } from '@/stores/clock';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RATE_LIMIT_BACKOFF_MS = 60 * SECOND_MS;

/** A 429 suspends requests to one source and leaves the others alone. */
export type ApiSource = 'forecast' | 'observations' | 'radar' | 'articles' | 'ads' | 'catalogue';

export interface ApiRequest<Body> {
  source: ApiSource;
  path: string;
  params?: Record<string, string | number | undefined>;
  schema: v.GenericSchema<unknown, Body>;
  timeoutMs?: number;
}

export interface ApiClient {
  baseUrl: string;
  /** Resolves to the validated body, or rejects with an `ApiError`. */
  getJson<Body>(request: ApiRequest<Body>, signal?: AbortSignal): Promise<Body>;
}

export function createApiClient(baseUrl: string, adapter?: AxiosAdapter): ApiClient {
  const http = create({ baseURL: baseUrl, adapter, validateStatus: null });
  const retryTimes = new Map<ApiSource, number>();

  async function sendRequest(
    { path, params, timeoutMs = REQUEST_TIMEOUT_MS }: ApiRequest<unknown>,
    signal?: AbortSignal,
  ): Promise<AxiosResponse> {
    try {
      return await http.get(path, { params, signal, timeout: timeoutMs });
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      throw new ApiError('network', `GET ${path} failed: ${error.message}`);
    }
  }

  async function getJson<Body>(request: ApiRequest<Body>, signal?: AbortSignal): Promise<Body> {
    const { source, path } = request;
    const retryTime = retryTimes.get(source) ?? 0;
    if (Date.now() < retryTime) {
      throw new ApiError('rateLimited', `Source ${source} is in backoff`, retryTime);
    }

    const response = await sendRequest(request, signal);
    if (response.status === 429) {
      const nextRetryTime = Date.now() + getBackoffMs(response);
      retryTimes.set(source, nextRetryTime);
      throw new ApiError('rateLimited', `GET ${path} returned 429`, nextRetryTime);
    }

    const body = parseBody(request, response);
    synchronizeClock(getServerTime(response));
    return body;
  }

  return { baseUrl, getJson };
}

function parseBody<Body>({ path, schema }: ApiRequest<Body>, response: AxiosResponse): Body {
  if (response.status !== 200) {
    const kind = response.status === 404 ? 'notFound' : 'refused';
    throw new ApiError(kind, `GET ${path} returned ${response.status}`);
  }
  const result = v.safeParse(schema, response.data, { abortEarly: true });
  if (!result.success) {
    throw new ApiError('invalidResponse', `GET ${path} returned ${v.summarize(result.issues)}`);
  }
  return result.output;
}

function getBackoffMs(response: AxiosResponse): number {
  const retryAfterMs = Number(response.headers['retry-after']) * SECOND_MS;
  return retryAfterMs > RATE_LIMIT_BACKOFF_MS ? retryAfterMs : RATE_LIMIT_BACKOFF_MS;
}

/** NaN when the response has no Date header. */
function getServerTime(response: AxiosResponse): number {
  return Date.parse(String(response.headers.date));
}
