import type { Observation } from '../api/types';
import { calculateDistanceM, type Coordinate } from './geo';
import { HOUR_MS } from './time';

export const OBSERVATION_RADIUS_KM = 50;
export const OBSERVATION_LAYERS = ['wind', 'temperature', 'precipitation'] as const;

export type ObservationLayer = (typeof OBSERVATION_LAYERS)[number];

const STALE_AFTER_MS = 2 * HOUR_MS;
const LAYER_FIELDS = { wind: 'windMs', temperature: 'tempC', precipitation: 'precipMm1h' } as const;

export function getLayerValue(station: Observation, layer: ObservationLayer): number | null {
  return station[LAYER_FIELDS[layer]];
}

export function hasMeasurement(station: Observation): boolean {
  return OBSERVATION_LAYERS.some((layer) => getLayerValue(station, layer) !== null);
}

export function isObservationStale({ observedAt }: Observation, now: number): boolean {
  return now - Date.parse(observedAt) > STALE_AFTER_MS;
}

/** Prefers the nearest station that measures wind, since many have only a rain gauge. */
export function findDefaultStation(nearestFirst: Observation[]): Observation | undefined {
  return nearestFirst.find(({ windMs }) => windMs !== null) ?? nearestFirst[0];
}

export function findNearestStation(
  stations: Observation[],
  position: Coordinate,
): Observation | undefined {
  const distances = stations.map((station) => calculateDistanceM(position, station));
  return stations[distances.indexOf(Math.min(...distances))];
}
