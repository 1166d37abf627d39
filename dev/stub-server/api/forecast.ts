import type { ForecastSet, ForecastStep, TargetType } from '../../../src/api/types';
import { aggregateSteps } from '../../../src/domain/forecastSteps';
import {
  DAY_MS,
  floorJapanTime,
  formatJapanIsoTime,
  getDayStart,
  HOUR_MS,
} from '../../../src/domain/time';
import { catalogue } from '../catalogue';
import { listTimes } from '../times';
import { type Conditions, getConditions } from '../weather/conditions';
import type { Position } from '../weather/geography';
import { roundTo } from '../weather/interpolation';
import type { WeatherModel } from '../weather/model';
import { getLatestRun } from '../weather/modelRuns';
import { convertCodeToSymbol } from '../weather/weatherCodes';
import { ApiError, type ApiRequest, parseChoice } from './request';

export function getForecast({ query, now, weather }: ApiRequest): ForecastSet {
  const targetType = parseChoice(query, 'type', ['course', 'municipality']);
  const model = parseChoice(query, 'model', ['short', 'extended']);
  const targetId = query.get('id');
  if (!targetId) throw new ApiError('invalid_parameter', 'id is required');
  const position = findPosition(targetType, targetId);

  const createSteps = (lastTime: number): ForecastStep[] =>
    listTimes(getDayStart(now), lastTime, HOUR_MS).map((time) =>
      createStep(weather, position, time),
    );
  const run = getLatestRun(model === 'short' ? 'jma_msm' : 'ecmwf_ifs', now);
  const header = {
    targetType,
    targetId,
    model,
    issuedAt: formatJapanIsoTime(run.initialisationTime),
    fetchedAt: formatJapanIsoTime(now),
  };

  if (model === 'short') {
    const fallbackModelStartTime = formatJapanIsoTime(run.endTime);
    return {
      ...header,
      stepHours: 1,
      fallbackModelStartTime,
      steps: createSteps(now + 84 * HOUR_MS),
    };
  }
  const lastStepTime = floorJapanTime(now + 14 * DAY_MS, 3 * HOUR_MS);
  const steps = aggregateSteps(createSteps(lastStepTime + 2 * HOUR_MS));
  return { ...header, stepHours: 3, fallbackModelStartTime: null, steps };
}

function findPosition(targetType: TargetType, targetId: string): Position {
  if (targetType === 'course') {
    const course = catalogue.courses.find(({ id }) => id === targetId);
    if (course) return course;
  } else {
    const municipality = catalogue.municipalities.find(({ code }) => code === targetId);
    if (municipality) return { lat: municipality.officeLat, lon: municipality.officeLon };
  }
  throw new ApiError('not_found', `No ${targetType} has id ${targetId}`);
}

function createStep(weather: WeatherModel, position: Position, time: number): ForecastStep {
  const start = getConditions(weather, position, time);
  const end = getConditions(weather, position, time + HOUR_MS);
  return {
    time: formatJapanIsoTime(time),
    symbol: convertCodeToSymbol(end.weatherCode),
    tempC: start.tempC,
    precipMm: end.precipMm,
    precipProb: end.precipProb,
    windMs: start.windMs,
    windFromDeg: start.windFromDeg,
    gustMs: Math.max(end.gustMs, start.windMs),
    apparentTempC: start.apparentTempC,
    humidityPercent: start.humidityPercent,
    wbgtC: estimateWbgtC(start, end.radiationWm2 / 1000),
  };
}

/** Ono and Tonouchi (2014). */
function estimateWbgtC(
  { tempC, humidityPercent, windMs }: Conditions,
  radiationKwM2: number,
): number {
  const airTerm = 0.735 * tempC + 0.0374 * humidityPercent + 0.00292 * tempC * humidityPercent;
  const radiationTerm = 7.619 * radiationKwM2 - 4.557 * radiationKwM2 ** 2;
  return roundTo(airTerm + radiationTerm - 0.0572 * windMs - 4.064, 1);
}
