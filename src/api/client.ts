import {
  type AxiosAdapter,
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  isAxiosError,
} from 'axios';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { SECOND_MS } from '@/domain/time';
import { synchronizeClock } from '@/stores/clock';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const RATE_LIMIT_BACKOFF_MS = 60 * SECOND_MS;
// A phone's HTTP cache would record the viewed targets where deleting local data cannot reach them.
// In a browser, the header would need a CORS preflight.
const JSON_REQUEST_HEADERS = Platform.OS === 'web' ? {} : { 'Cache-Control': 'no-store' };

/** A 429 suspends requests to one source and leaves the others alone. */
type ApiSource = 'forecast' | 'observations' | 'radar' | 'articles' | 'ads' | 'catalogue';

export interface ApiRequest<Body> {
  source: ApiSource;
  path: string;
  params?: Record<string, string | number | undefined>;
  schema: v.GenericSchema<unknown, Body>;
  timeoutMs?: number;
}

export interface ApiClient {
  /** Resolves to the validated body, or rejects with an `ApiError`. */
  getJson<Body>(request: ApiRequest<Body>, signal?: AbortSignal): Promise<Body>;
  /** Resolves once the image at the absolute `url` has loaded, or rejects with an `ApiError`. */
  probeImage(source: ApiSource, url: string, signal?: AbortSignal): Promise<void>;
}

export function createApiClient(baseUrl: string, adapter?: AxiosAdapter): ApiClient {
  const http = create({ baseURL: baseUrl, adapter, validateStatus: null });
  const retryTimes = new Map<ApiSource, number>();

  async function sendRequest(path: string, config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await http.get(path, config);
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      throw new ApiError('network', `GET ${path} failed: ${error.message}`);
    }
  }

  /** Resolves only to a response with status 200, and applies the backoff of `source`. */
  async function getResponse(
    source: ApiSource,
    path: string,
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const retryTime = retryTimes.get(source) ?? 0;
    if (Date.now() < retryTime) {
      throw new ApiError('rateLimited', `Source ${source} is in backoff`, retryTime);
    }

    const response = await sendRequest(path, config);
    if (response.status === 429) {
      const nextRetryTime = Date.now() + getBackoffMs(response);
      retryTimes.set(source, nextRetryTime);
      throw new ApiError('rateLimited', `GET ${path} returned 429`, nextRetryTime);
    }
    if (response.status !== 200) {
      const kind = response.status === 404 ? 'notFound' : 'refused';
      throw new ApiError(kind, `GET ${path} returned ${response.status}`);
    }
    return response;
  }

  async function getJson<Body>(request: ApiRequest<Body>, signal?: AbortSignal): Promise<Body> {
    const { source, path, params, timeoutMs = REQUEST_TIMEOUT_MS } = request;
    const response = await getResponse(source, path, {
      params,
      signal,
      timeout: timeoutMs,
      headers: JSON_REQUEST_HEADERS,
    });
    const body = parseBody(request, response);
    synchronizeClock(getServerTime(response));
    return body;
  }

  async function probeImage(source: ApiSource, url: string, signal?: AbortSignal): Promise<void> {
    const { headers, data } = await getResponse(source, url, {
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    // A captive portal answers every request with status 200.
    if (!data || !String(headers['content-type']).startsWith('image/')) {
      throw new ApiError('invalidResponse', `GET ${url} returned no image`);
    }
  }

  return { getJson, probeImage };
}

function parseBody<Body>({ path, schema }: ApiRequest<Body>, response: AxiosResponse): Body {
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
