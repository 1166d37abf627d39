import type { Conditions } from '../weather/conditions';

interface Variable {
  field: keyof Conditions;
  unit: string;
  isMissingFromMsm?: true;
}

export const HOURLY_VARIABLES = {
  weather_code: { field: 'weatherCode', unit: 'wmo code' },
  temperature_2m: { field: 'tempC', unit: '°C' },
  apparent_temperature: { field: 'apparentTempC', unit: '°C' },
  relative_humidity_2m: { field: 'humidityPercent', unit: '%' },
  precipitation: { field: 'precipMm', unit: 'mm' },
  precipitation_probability: { field: 'precipProb', unit: '%', isMissingFromMsm: true },
  wind_speed_10m: { field: 'windMs', unit: 'm/s' },
  wind_direction_10m: { field: 'windFromDeg', unit: '°' },
  wind_gusts_10m: { field: 'gustMs', unit: 'm/s', isMissingFromMsm: true },
  shortwave_radiation: { field: 'radiationWm2', unit: 'W/m²' },
} satisfies Record<string, Variable>;

export type VariableName = keyof typeof HOURLY_VARIABLES;

export function isVariableName(name: string): name is VariableName {
  return Object.hasOwn(HOURLY_VARIABLES, name);
}
