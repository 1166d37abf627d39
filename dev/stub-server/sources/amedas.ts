import { toKatakana } from 'wanakana';

import { formatJapanIsoTime, JAPAN_UTC_OFFSET_MS } from '../../../src/domain/time';
import { createJsonResponse, createTextResponse, type StubResponse } from '../messages';
import { roundTo } from '../weather/interpolation';
import type { WeatherModel } from '../weather/model';
import {
  DIRECTION_STEP_DEG,
  getLatestObservationTime,
  getStations,
  readStation,
  type Station,
} from '../weather/stations';
import { parseTimestamp } from './jmaTimestamps';

const MAP_PATH_PATTERN = /^\/amedas\/data\/map\/(\d{14})\.json$/;
const NORMAL_FLAG = 0;
const MAINTENANCE_FLAG = 5;
const CALM_DIRECTION_CODE = 0;
const NORTH_DIRECTION_CODE = 16;

export function findAmedasFile(
  path: string,
  weather: WeatherModel,
  now: number,
): StubResponse | null {
  const latestTime = getLatestObservationTime(now);
  if (path === '/amedas/data/latest_time.txt') {
    return createTextResponse(formatJapanIsoTime(latestTime));
  }
  if (path === '/amedas/const/amedastable.json') return createStationFile(describeStation);

  const japanTimestamp = MAP_PATH_PATTERN.exec(path)?.[1];
  if (!japanTimestamp) return null;
  const time = parseTimestamp(japanTimestamp) - JAPAN_UTC_OFFSET_MS;
  return time <= latestTime
    ? createStationFile((station) => createMeasurements(weather, station, time))
    : null;
}

function createStationFile(createEntry: (station: Station) => object): StubResponse {
  const entries = getStations().map((station) => [station.id, createEntry(station)]);
  return createJsonResponse(Object.fromEntries(entries));
}

function describeStation(station: Station): object {
  return {
    type: 'C',
    elems: station.kind === 'rainOnly' ? '01000000' : '11110010',
    lat: splitDegrees(station.lat),
    lon: splitDegrees(station.lon),
    alt: station.elevationM,
    kjName: station.name,
    knName: toKatakana(station.nameKana),
    enName: station.nameEn,
  };
}

/** Returns [degrees, decimal minutes]. */
function splitDegrees(degrees: number): number[] {
  const minutes = roundTo(degrees * 60, 1);
  return [Math.floor(minutes / 60), roundTo(minutes % 60, 1)];
}

function createMeasurements(weather: WeatherModel, station: Station, time: number): object {
  const reading = readStation(weather, station, time);
  const precipitation1h = addFlag(reading.precipMm1h);
  if (station.kind === 'rainOnly') return { precipitation1h };

  const directionCode =
    reading.windFromDeg === null
      ? CALM_DIRECTION_CODE
      : reading.windFromDeg / DIRECTION_STEP_DEG || NORTH_DIRECTION_CODE;
  return {
    temp: addFlag(reading.tempC),
    humidity: addFlag(reading.humidityPercent),
    precipitation1h,
    windDirection: addFlag(directionCode),
    wind: addFlag(reading.windMs),
  };
}

function addFlag(value: number | null): [number | null, number] {
  return [value, value === null ? MAINTENANCE_FLAG : NORMAL_FLAG];
}
