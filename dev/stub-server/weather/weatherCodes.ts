import type { WeatherSymbol } from '../../../src/api/types';

export const THUNDERSTORM_CODE = 95;

const MAX_SNOW_TEMP_C = 1;

/** Returns the WMO code by Open-Meteo's thresholds. */
export function selectWeatherCode(
  cloudCover: number,
  precipMm: number,
  tempC: number,
  hasThunder: boolean,
): number {
  if (hasThunder) return THUNDERSTORM_CODE;
  return precipMm > 0 ? selectPrecipitationCode(precipMm, tempC) : selectCloudCode(cloudCover);
}

export function convertCodeToSymbol(weatherCode: number): WeatherSymbol {
  if (weatherCode === THUNDERSTORM_CODE) return 'thunderstorm';
  if (weatherCode >= 71) return 'snow';
  if (weatherCode === 65) return 'heavy_rain';
  if (weatherCode >= 61) return 'rain';
  if (weatherCode >= 51) return 'light_rain';
  if (weatherCode === 3) return 'cloudy';
  return weatherCode === 2 ? 'partly_cloudy' : 'clear';
}

function selectPrecipitationCode(precipMm: number, tempC: number): number {
  if (tempC <= MAX_SNOW_TEMP_C) return precipMm >= 1.2 ? 75 : 73;
  if (precipMm >= 7.6) return 65;
  if (precipMm >= 2.5) return 63;
  if (precipMm >= 1.3) return 61;
  return precipMm >= 0.5 ? 53 : 51;
}

function selectCloudCode(cloudCover: number): number {
  return [0.2, 0.5, 0.8].filter((threshold) => cloudCover >= threshold).length;
}
