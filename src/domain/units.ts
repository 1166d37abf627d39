export const WIND_UNITS = ['ms', 'kmh'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;

type WindUnit = (typeof WIND_UNITS)[number];
type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];

export const WIND_UNIT_LABELS: Record<WindUnit, string> = { ms: 'm/s', kmh: 'km/h' };
export const TEMPERATURE_UNIT_LABELS: Record<TemperatureUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
};

export const MISSING_VALUE = '–';

const KMH_PER_MS = 3.6;

/** Formats as "18°" or "−3°", with a typographic minus sign and never as "−0°". */
export function formatTemperature(
  tempC: number | null,
  unit: TemperatureUnit,
  fractionDigits = 0,
): string {
  if (tempC === null) return MISSING_VALUE;
  const value = unit === 'celsius' ? tempC : tempC * 1.8 + 32;
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  return `${value < 0 && Number(magnitude) > 0 ? '−' : ''}${magnitude}°`;
}

/** Formats the number alone: "5.0" in m/s, "18" in km/h. */
export function formatWindSpeed(windMs: number | null, unit: WindUnit): string {
  if (windMs === null) return MISSING_VALUE;
  return unit === 'ms' ? windMs.toFixed(1) : (windMs * KMH_PER_MS).toFixed(0);
}

export function formatPrecipitation(precipMm: number | null): string {
  return precipMm === null ? MISSING_VALUE : precipMm.toFixed(1);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : percent.toFixed(0);
}
