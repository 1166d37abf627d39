import type { Position } from '../weather/geography';
import { isSourceModelName, type SourceModelName } from '../weather/modelRuns';
import { isVariableName, type VariableName } from './openMeteoVariables';

export interface ForecastQuery {
  modelName: SourceModelName;
  positions: Position[];
  variableNames: VariableName[];
  dayCount: number;
}

export class InvalidQueryError extends Error {}

const MAX_LOCATION_COUNT = 100;
const MAX_DAY_COUNT = 16;

// Open-Meteo has other defaults for these, so a client that omits one must not appear to work.
const REQUIRED_VALUES = { wind_speed_unit: 'ms', timeformat: 'unixtime', timezone: 'Asia/Tokyo' };

export function parseForecastQuery(parameters: URLSearchParams): ForecastQuery {
  for (const [name, value] of Object.entries(REQUIRED_VALUES)) {
    if (parameters.get(name) !== value) rejectParameter(parameters, name, value);
  }

  const modelName = parameters.get('models') ?? '';
  if (!isSourceModelName(modelName)) rejectParameter(parameters, 'models', 'jma_msm or ecmwf_ifs');

  const variableNames = splitList(parameters, 'hourly');
  if (!variableNames.every(isVariableName)) {
    rejectParameter(parameters, 'hourly', 'a list of supported variables');
  }

  const dayCount = Number(parameters.get('forecast_days') ?? 7);
  if (!Number.isInteger(dayCount) || dayCount < 0 || dayCount > MAX_DAY_COUNT) {
    rejectParameter(parameters, 'forecast_days', `an integer from 0 to ${MAX_DAY_COUNT}`);
  }

  return { modelName, positions: parsePositions(parameters), variableNames, dayCount };
}

function parsePositions(parameters: URLSearchParams): Position[] {
  const lats = splitList(parameters, 'latitude').map(parseFloat);
  const lons = splitList(parameters, 'longitude').map(parseFloat);
  if (lats.length === 0 || lats.length > MAX_LOCATION_COUNT || !lats.every(Number.isFinite)) {
    rejectParameter(parameters, 'latitude', `1 to ${MAX_LOCATION_COUNT} numbers`);
  }
  if (lons.length !== lats.length || !lons.every(Number.isFinite)) {
    rejectParameter(parameters, 'longitude', `${lats.length} numbers`);
  }
  return lats.map((lat, index) => ({ lat, lon: Number(lons[index]) }));
}

function splitList(parameters: URLSearchParams, name: string): string[] {
  return parameters.getAll(name).flatMap((value) => value.split(','));
}

function rejectParameter(parameters: URLSearchParams, name: string, expectation: string): never {
  throw new InvalidQueryError(`${name} must be ${expectation}, got ${parameters.get(name)}`);
}
