import { getBellWeight } from './interpolation';

export interface Position {
  lat: number;
  lon: number;
}

/** Kasumigaseki Country Club. A scenario's times hold exactly here and shift elsewhere. */
export const ORIGIN: Position = { lat: 35.9, lon: 139.41 };

const KM_PER_DEGREE_LAT = 111;
const KM_PER_DEGREE_LON = 90;

const HIGHLANDS = [
  { lat: 36.1, lon: 138.1, radiusKm: 130, elevationM: 950 },
  { lat: 35.45, lon: 138.75, radiusKm: 45, elevationM: 700 },
  { lat: 36.9, lon: 139.5, radiusKm: 70, elevationM: 750 },
  { lat: 39.6, lon: 140.9, radiusKm: 90, elevationM: 300 },
  { lat: 43.5, lon: 142.8, radiusKm: 100, elevationM: 450 },
  { lat: 32.95, lon: 131.15, radiusKm: 55, elevationM: 600 },
];

export function getEastKm(position: Position): number {
  return (position.lon - ORIGIN.lon) * KM_PER_DEGREE_LON;
}

export function getNorthKm(position: Position): number {
  return (position.lat - ORIGIN.lat) * KM_PER_DEGREE_LAT;
}

/** Returns the distance on a local plane, which is accurate enough within 100 km. */
export function estimateDistanceKm(start: Position, end: Position): number {
  const lonScale = Math.cos(((start.lat + end.lat) / 2) * (Math.PI / 180));
  return Math.hypot(end.lat - start.lat, (end.lon - start.lon) * lonScale) * KM_PER_DEGREE_LAT;
}

/** Models the main highlands as smooth hills on a low plain. */
export function estimateElevationM(position: Position): number {
  return HIGHLANDS.reduce(
    (elevationM, highland) =>
      elevationM +
      highland.elevationM *
        getBellWeight(estimateDistanceKm(position, highland), highland.radiusKm),
    20,
  );
}
