type WindBand = 'light' | 'moderate' | 'strong' | 'severe';

/** Ascending and half-open: a band starts at its `minimumMs`. */
export const WIND_BANDS: readonly { band: WindBand; minimumMs: number }[] = [
  { band: 'light', minimumMs: 0 },
  { band: 'moderate', minimumMs: 3 },
  { band: 'strong', minimumMs: 6 },
  { band: 'severe', minimumMs: 9 },
];

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getWindBand(windMs: number): WindBand {
  return WIND_BANDS.findLast(({ minimumMs }) => windMs >= minimumMs)?.band ?? 'light';
}

export function getCompassPoint(degrees: number): CompassPoint {
  const index = Math.round((degrees / 360) * COMPASS_POINTS.length) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'N';
}

/** Returns the bearing that the wind blows towards, which is where arrows point. */
export function getWindToDeg(windFromDeg: number): number {
  return (windFromDeg + 180) % 360;
}
