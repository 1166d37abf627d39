import {
  DAY_MS,
  getDayStart,
  HOUR_MS,
  JAPAN_UTC_OFFSET_MS,
  SECOND_MS,
} from '../../../src/domain/time';
import { listTimes } from '../times';
import { type Conditions, getConditions } from '../weather/conditions';
import { estimateElevationM, type Position } from '../weather/geography';
import { roundTo } from '../weather/interpolation';
import type { WeatherModel } from '../weather/model';
import { getLatestRun } from '../weather/modelRuns';
import { selectWeatherCode, THUNDERSTORM_CODE } from '../weather/weatherCodes';
import type { ForecastQuery } from './openMeteoQuery';
import { HOURLY_VARIABLES } from './openMeteoVariables';

export function createLocationForecast(
  weather: WeatherModel,
  { modelName, variableNames, dayCount }: ForecastQuery,
  position: Position,
  now: number,
): object {
  const isMsm = modelName === 'jma_msm';
  const { endTime } = getLatestRun(modelName, now);
  const firstTime = getDayStart(now);
  const times = listTimes(firstTime, firstTime + dayCount * DAY_MS - HOUR_MS, HOUR_MS);
  const hours = times.map((time) => {
    if (time > endTime) return null;
    const conditions = getConditions(weather, position, time);
    return isMsm ? removeThunder(conditions) : conditions;
  });

  const units: Record<string, string> = { time: 'unixtime' };
  const hourly: Record<string, (number | null)[]> = { time: times.map((time) => time / SECOND_MS) };
  for (const name of variableNames) {
    const variable = HOURLY_VARIABLES[name];
    const isMissing = isMsm && 'isMissingFromMsm' in variable;
    units[name] = isMissing ? 'undefined' : variable.unit;
    hourly[name] = hours.map((hour) => (hour && !isMissing ? hour[variable.field] : null));
  }

  return {
    // Open-Meteo returns the grid cell's coordinates, not the requested ones.
    latitude: roundTo(position.lat, 1),
    longitude: roundTo(position.lon, 1),
    generationtime_ms: 0.5,
    utc_offset_seconds: JAPAN_UTC_OFFSET_MS / SECOND_MS,
    timezone: 'Asia/Tokyo',
    timezone_abbreviation: 'GMT+9',
    elevation: Math.round(estimateElevationM(position)),
    hourly_units: units,
    hourly,
  };
}

/** MSM has no thunder code. */
function removeThunder(conditions: Conditions): Conditions {
  const { weatherCode, precipMm, tempC } = conditions;
  if (weatherCode !== THUNDERSTORM_CODE) return conditions;
  return { ...conditions, weatherCode: selectWeatherCode(1, precipMm, tempC, false) };
}
