import { DAY_MS } from '../../../src/domain/time';
import { estimateElevationM, type Position } from './geography';
import { interpolate } from './interpolation';
import { getHourOfDay, type WeatherModel } from './model';

const DAYS_PER_YEAR = 365.2425;
const COLDEST_DAY_OF_YEAR = 28;
const SUMMER_SOLSTICE_DAY_OF_YEAR = 172;
const TOKYO_LAT = 35.7;
const LAPSE_RATE_C_PER_M = 0.0065;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Is 0 in late January and 1 in late July. */
export function getSummerWeight(model: WeatherModel, time: number): number {
  return (1 - getAnnualCosine(model, time, COLDEST_DAY_OF_YEAR)) / 2;
}

/** Fits the normal daily means of Naha, Tokyo and Sapporo to within about 2 °C. */
export function getNormalTempC(position: Position, summerWeight: number): number {
  const winterTempC = 5.6 - 1.17 * (position.lat - TOKYO_LAT);
  const summerTempC = 26.8 - 0.4 * (position.lat - TOKYO_LAT);
  const seaLevelTempC = interpolate(winterTempC, summerTempC, summerWeight);
  return seaLevelTempC - LAPSE_RATE_C_PER_M * estimateElevationM(position);
}

/** Is -1 at 5:00 and 1 at 14:00. */
export function getDiurnalPhase(time: number): number {
  const hoursFromMinimum = (getHourOfDay(time) + 19) % 24;
  return hoursFromMinimum < 9
    ? -Math.cos((Math.PI * hoursFromMinimum) / 9)
    : Math.cos(Math.PI * ((hoursFromMinimum - 9) / 15) ** 0.7);
}

export function getClearSkyRadiationWm2(
  model: WeatherModel,
  { lat, lon }: Position,
  time: number,
): number {
  const declination =
    23.44 * RADIANS_PER_DEGREE * getAnnualCosine(model, time, SUMMER_SOLSTICE_DAY_OF_YEAR);
  // Japan time is the solar time of 135° E.
  const hourAngle = ((getHourOfDay(time) - 12) * 15 + lon - 135) * RADIANS_PER_DEGREE;
  const latitude = lat * RADIANS_PER_DEGREE;
  const sunHeight =
    Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle);
  return 980 * Math.max(0, sunHeight);
}

function getAnnualCosine(model: WeatherModel, time: number, peakDayOfYear: number): number {
  const dayOfYear = model.scenario.dayOfYear ?? (time / DAY_MS) % DAYS_PER_YEAR;
  return Math.cos((2 * Math.PI * (dayOfYear - peakDayOfYear)) / DAYS_PER_YEAR);
}
