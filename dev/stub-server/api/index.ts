import { createJsonResponse, type StubRequest, type StubResponse } from '../messages';
import { createWeatherModel } from '../weather/model';
import { getAds } from './ads';
import { getArticle, getArticles, getIllustration } from './articles';
import { getCatalogue, getCatalogueVersion } from './catalogue';
import { getForecast } from './forecast';
import { getObservations } from './observations';
import { getRadarFrames } from './radarFrames';
import { getRadarIntensitySeries } from './radarIntensitySeries';
import { getRadarTile } from './radarTiles';
import { ApiError, type ApiRequest } from './request';

export const API_PATH_PREFIX = '/api';

const JSON_ENDPOINTS: Record<string, (request: ApiRequest) => unknown> = {
  '/ads': getAds,
  '/articles': getArticles,
  '/catalogue': getCatalogue,
  '/catalogue/version': getCatalogueVersion,
  '/forecast': getForecast,
  '/observations': getObservations,
  '/radar/frames': getRadarFrames,
  '/radar/intensity-series': getRadarIntensitySeries,
};

/** Answers as the Kazeyomi API does. The path of `url` may start with `API_PATH_PREFIX`. */
export function handleApiRequest({ method, url, now, scenario }: StubRequest): StubResponse {
  const { origin, pathname, searchParams } = new URL(url);
  const prefix = pathname.startsWith(`${API_PATH_PREFIX}/`) ? API_PATH_PREFIX : '';
  const request = {
    baseUrl: origin + prefix,
    path: pathname.slice(prefix.length),
    query: searchParams,
    now,
    weather: createWeatherModel(scenario, now),
  };

  try {
    return routeRequest(method, request);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return createJsonResponse({ code: error.code, message: error.message }, error.status);
  }
}

function routeRequest(method: string, request: ApiRequest): StubResponse {
  if (method === 'GET' || method === 'HEAD') {
    const getValue = JSON_ENDPOINTS[request.path];
    if (getValue) return createJsonResponse(getValue(request));
    if (request.path.startsWith('/radar/tiles/')) return getRadarTile(request);
    if (request.path.startsWith('/articles/')) return createJsonResponse(getArticle(request));
    if (request.path.startsWith('/media/')) return getIllustration(request);
  }
  throw new ApiError('not_found', `No endpoint matches ${method} ${request.path}`);
}
