import { HOUR_MS } from '../../../src/domain/time';
import { getEastKm, getNorthKm, type Position } from './geography';
import { getBellWeight, smoothStep } from './interpolation';
import { getHourOfDay, getPattern, type WeatherModel } from './model';
import { getFractalNoise, getNoise } from './noise';

/** Lighter rain counts as dry. */
export const MIN_RAIN_MM_H = 0.1;

const BAND_SPEED_KM_H = 36;
// One band passes every position in each period, so the radar's 9 hours always contain one.
const BAND_PERIOD_HOURS = 6;
const BAND_HALF_WIDTH_HOURS = 1.15;
const BAND_ARRIVAL_HOURS = 4.1;
const THUNDERSTORM_PEAK_HOUR = 16;
const THUNDERSTORM_RAIN_MM_H = 45;
const HOURLY_SAMPLE_OFFSETS_MS = [1 / 6, 3 / 6, 5 / 6].map((fraction) => fraction * HOUR_MS);

export function getRainIntensityMmH(model: WeatherModel, position: Position, time: number): number {
  const { steadyRainMmH, cloudCover, convection } = getPattern(model, position, time);
  const bandMmH = model.scenario.bandRainMmH * getBandWeight(model, position, time, 1) ** 2;
  const steadyMmH = steadyRainMmH * smoothStep(0.7, 1, cloudCover);
  const thunderstormMmH = THUNDERSTORM_RAIN_MM_H * getThunderstormWeight(convection, time);
  if (bandMmH + steadyMmH + thunderstormMmH === 0) return 0;

  const texture = getCellTexture(model, position, time);
  const intensityMmH =
    bandMmH * (0.08 + 14 * texture ** 5) +
    steadyMmH * 2.6 * smoothStep(0.28, 0.9, texture) ** 1.3 +
    thunderstormMmH * smoothStep(0.42, 0.95, texture) ** 2;
  return intensityMmH < MIN_RAIN_MM_H ? 0 : intensityMmH;
}

/** Returns the precipitation of the hour that ends at `endTime`. */
export function getHourlyRainMm(model: WeatherModel, position: Position, endTime: number): number {
  const total = HOURLY_SAMPLE_OFFSETS_MS.reduce(
    (sum, offsetMs) => sum + getRainIntensityMmH(model, position, endTime - offsetMs),
    0,
  );
  return total / HOURLY_SAMPLE_OFFSETS_MS.length;
}

/** Is 1 on a rain band's axis and 0 beyond `widthFactor` times the band's half width. */
export function getBandWeight(
  model: WeatherModel,
  position: Position,
  time: number,
  widthFactor: number,
): number {
  const elapsedHours = (time - model.bandStartTime) / HOUR_MS;
  const lifeWeight = smoothStep(-3.5, -1, elapsedHours) - smoothStep(6.5, 9, elapsedHours);
  if (lifeWeight === 0) return 0;

  const northKm = getNorthKm(position);
  const axisEastKm = 0.55 * northKm + 14 * Math.sin(northKm / 45);
  const delayHours = (getEastKm(position) - axisEastKm) / BAND_SPEED_KM_H;
  const raggedEdgeHours = 0.9 * (getCellTexture(model, position, time) - 0.5);
  const periods =
    (elapsedHours - BAND_ARRIVAL_HOURS - delayHours + raggedEdgeHours) / BAND_PERIOD_HOURS;
  const offsetHours = (periods - Math.round(periods)) * BAND_PERIOD_HOURS;
  return lifeWeight * getBellWeight(offsetHours, BAND_HALF_WIDTH_HOURS * widthFactor);
}

export function getThunderstormWeight(convection: number, time: number): number {
  return convection * getBellWeight(getHourOfDay(time) - THUNDERSTORM_PEAK_HOUR, 3);
}

/** Returns the pattern of rain cells, from 0 to 1, which drifts east-north-east and evolves. */
function getCellTexture(model: WeatherModel, position: Position, time: number): number {
  const elapsedHours = (time - model.bandStartTime) / HOUR_MS;
  const x = getEastKm(position) - 1.15 * BAND_SPEED_KM_H * elapsedHours;
  const y = getNorthKm(position) - 0.4 * BAND_SPEED_KM_H * elapsedHours;
  return 0.8 * getFractalNoise(x / 15, y / 19) + 0.2 * getNoise(x / 50 + elapsedHours / 2, y / 50);
}
