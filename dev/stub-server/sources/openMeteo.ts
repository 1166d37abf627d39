import { SECOND_MS } from '../../../src/domain/time';
import { createJsonResponse, type StubRequest, type StubResponse } from '../messages';
import { createWeatherModel } from '../weather/model';
import { getLatestRun, isSourceModelName, type SourceModelName } from '../weather/modelRuns';
import { createLocationForecast } from './openMeteoForecast';
import { InvalidQueryError, parseForecastQuery } from './openMeteoQuery';

export const OPEN_METEO_PATH_PREFIX = '/open-meteo';

const META_PATH_PATTERN = /^\/data\/(\w+)\/static\/meta\.json$/;

export function handleOpenMeteoRequest(request: StubRequest): StubResponse {
  const { pathname, searchParams } = new URL(request.url);
  const path = pathname.slice(OPEN_METEO_PATH_PREFIX.length);
  if (path === '/v1/forecast') {
    const parameters = request.method === 'POST' ? new URLSearchParams(request.body) : searchParams;
    return getForecasts(parameters, request);
  }

  const modelName = META_PATH_PATTERN.exec(path)?.[1] ?? '';
  if (isSourceModelName(modelName)) return createJsonResponse(createMeta(modelName, request.now));
  return createJsonResponse({ error: true, reason: 'Not Found' }, 404);
}

function getForecasts(parameters: URLSearchParams, { scenario, now }: StubRequest): StubResponse {
  try {
    const query = parseForecastQuery(parameters);
    const weather = createWeatherModel(scenario, now);
    const forecasts = query.positions.map((position, index) => ({
      // Open-Meteo omits the index of the first location.
      location_id: index || undefined,
      ...createLocationForecast(weather, query, position, now),
    }));
    return createJsonResponse(forecasts.length === 1 ? forecasts[0] : forecasts);
  } catch (error) {
    if (!(error instanceof InvalidQueryError)) throw error;
    return createJsonResponse({ error: true, reason: error.message }, 400);
  }
}

function createMeta(modelName: SourceModelName, now: number): object {
  const run = getLatestRun(modelName, now);
  return {
    chunk_time_length: 114,
    crs_wkt: 'GEOGCRS["WGS 84"]',
    data_end_time: run.endTime / SECOND_MS,
    last_run_availability_time: run.availabilityTime / SECOND_MS,
    last_run_initialisation_time: run.initialisationTime / SECOND_MS,
    last_run_modification_time: run.availabilityTime / SECOND_MS,
    temporal_resolution_seconds: 3600,
    update_interval_seconds: run.intervalMs / SECOND_MS,
  };
}
