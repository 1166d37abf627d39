import { colors } from '@/theme';

import { RAIN_BANDS } from '../rainBands';

/** Ascending; each starts at its `minimumC`. */
export const TEMPERATURE_BANDS = [
  { minimumC: -Infinity, color: '#C4B5FD' },
  { minimumC: 0, color: colors.info },
  { minimumC: 10, color: colors.accent },
  { minimumC: 20, color: colors.temperature },
  { minimumC: 30, color: colors.danger },
] as const;

/** The radar's bands up to 20 mm. Markers print the amount, so heavier rain needs no more. */
export const GAUGE_BANDS = RAIN_BANDS.slice(0, 5);
export const DRY_COLOR = '#6B7280';

export function getTemperatureColor(tempC: number): string {
  return TEMPERATURE_BANDS.findLast(({ minimumC }) => tempC >= minimumC)?.color ?? colors.muted;
}

export function getPrecipitationColor(precipMm: number): string {
  if (precipMm === 0) return DRY_COLOR;
  return GAUGE_BANDS.findLast(({ minimumMm }) => precipMm >= minimumMm)?.color ?? DRY_COLOR;
}
