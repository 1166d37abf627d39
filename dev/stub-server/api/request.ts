import type { Position } from '../weather/geography';
import type { WeatherModel } from '../weather/model';

export interface ApiRequest {
  /** The API's address, for absolute URLs in responses. */
  baseUrl: string;
  /** Relative to `baseUrl`. */
  path: string;
  query: URLSearchParams;
  now: number;
  weather: WeatherModel;
}

const ERROR_STATUSES = { invalid_parameter: 400, not_found: 404 };

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: keyof typeof ERROR_STATUSES,
    message: string,
  ) {
    super(message);
    this.status = ERROR_STATUSES[code];
  }
}

export function parseChoice<Choice extends string>(
  query: URLSearchParams,
  name: string,
  choices: readonly Choice[],
): Choice {
  const choice = choices.find((candidate) => candidate === query.get(name));
  if (choice) return choice;
  throw new ApiError(
    'invalid_parameter',
    `${name} must be one of ${choices.join(', ')}, got ${query.get(name)}`,
  );
}

export function parseNumber(
  query: URLSearchParams,
  name: string,
  minimum: number,
  maximum: number,
): number {
  const value = Number(query.get(name) || NaN);
  if (value >= minimum && value <= maximum) return value;
  throw new ApiError(
    'invalid_parameter',
    `${name} must be between ${minimum} and ${maximum}, got ${query.get(name)}`,
  );
}

export function parsePosition(query: URLSearchParams): Position {
  return { lat: parseNumber(query, 'lat', -90, 90), lon: parseNumber(query, 'lon', -180, 180) };
}
