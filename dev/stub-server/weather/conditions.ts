import { HOUR_MS } from '../../../src/domain/time';
import {
  getClearSkyRadiationWm2,
  getDiurnalPhase,
  getNormalTempC,
  getSummerWeight,
} from './climate';
import { getEastKm, getNorthKm, type Position } from './geography';
import { clamp, interpolate, roundTo, smoothStep } from './interpolation';
import { getPattern, type WeatherModel } from './model';
import { getNoise } from './noise';
import { getBandWeight, getHourlyRainMm, getThunderstormWeight } from './rain';
import { selectWeatherCode } from './weatherCodes';

/** As in Open-Meteo, the fields from `precipMm` on describe the preceding hour. */
export interface Conditions {
  tempC: number;
  apparentTempC: number;
  humidityPercent: number;
  windMs: number;
  windFromDeg: number;
  precipMm: number;
  precipProb: number;
  gustMs: number;
  radiationWm2: number;
  weatherCode: number;
}

export function getConditions(model: WeatherModel, position: Position, time: number): Conditions {
  const pattern = getPattern(model, position, time);
  const midHourTime = time - HOUR_MS / 2;
  const precipMm = roundTo(getHourlyRainMm(model, position, time), 1);
  const thunderstormWeight = getThunderstormWeight(pattern.convection, midHourTime);
  const showerWeight = Math.max(
    getBandWeight(model, position, midHourTime, 2.6),
    thunderstormWeight,
  );

  /** Returns a local, slowly changing deviation from -1 to 1, independent for each `seed`. */
  const getDeviation = (seed: number): number => {
    const x = getEastKm(position) / 35 + time / (4 * HOUR_MS);
    return 2 * getNoise(x, getNorthKm(position) / 35 + 1000 * seed) - 1;
  };

  const cloudCover = clamp(pattern.cloudCover + showerWeight + 0.14 * getDeviation(1), 0, 1);
  const summerWeight = getSummerWeight(model, time);
  const diurnalPhase = getDiurnalPhase(time);
  const meanTempC =
    getNormalTempC(position, summerWeight) + model.scenario.tempOffsetC + pattern.tempAnomalyC;
  const amplitudeC = interpolate(5.4, 4.4, summerWeight) * (1 - 0.65 * pattern.cloudCover);
  const showerCoolingC = interpolate(1, 4, summerWeight) * showerWeight;
  const tempC = meanTempC + amplitudeC * diurnalPhase - showerCoolingC + 0.7 * getDeviation(2);

  const dewPointC = meanTempC - interpolate(9.5, 7, summerWeight) * (1 - 0.6 * pattern.cloudCover);
  const dryHumidity = Math.min(0.96, getVapourPressureHpa(dewPointC) / getVapourPressureHpa(tempC));
  const humidity = interpolate(dryHumidity, 0.96, 0.8 * smoothStep(0, 1.5, precipMm));

  const windMs =
    pattern.windMs * (0.88 + 0.3 * diurnalPhase + 0.22 * getDeviation(3)) + 1.4 * showerWeight;
  const windFromDeg = pattern.windFromDeg + 14 * diurnalPhase + 28 * getDeviation(4);
  const rainChance = Math.max(
    0.75 * showerWeight,
    smoothStep(0, 1.5, precipMm) * 0.5 + 0.45 * cloudCover ** 3,
  );
  const vapourPressureHpa = humidity * getVapourPressureHpa(tempC);

  return {
    tempC: roundTo(tempC, 1),
    // Steadman's formula for shade.
    apparentTempC: roundTo(tempC + 0.33 * vapourPressureHpa - 0.7 * windMs - 4, 1),
    humidityPercent: Math.round(100 * humidity),
    windMs: roundTo(windMs, 1),
    windFromDeg: Math.round(windFromDeg + 720) % 360,
    precipMm,
    precipProb: Math.round(100 * rainChance),
    gustMs: roundTo(1.6 * windMs + 1, 1),
    radiationWm2: Math.round(
      getClearSkyRadiationWm2(model, position, midHourTime) * (1 - 0.78 * cloudCover ** 2),
    ),
    weatherCode: selectWeatherCode(cloudCover, precipMm, tempC, thunderstormWeight > 0.5),
  };
}

/** Tetens' formula for the saturation vapour pressure. */
function getVapourPressureHpa(tempC: number): number {
  return 6.1078 * Math.exp((17.27 * tempC) / (tempC + 237.3));
}
