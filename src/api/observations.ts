import * as v from 'valibot';

import type { Coordinate } from '@/domain/geo';
import { OBSERVATION_RADIUS_KM } from '@/domain/observations';

import type { ApiRequest } from './client';
import { bearingSchema, isoTimeSchema, nonNegativeSchema } from './fieldSchemas';
import type { Observation } from './types';

const observationSchema = v.object({
  stationId: v.string(),
  name: v.string(),
  nameEn: v.string(),
  lat: v.number(),
  lon: v.number(),
  elevationM: v.number(),
  distanceKm: nonNegativeSchema,
  observedAt: isoTimeSchema,
  tempC: v.nullable(v.number()),
  windMs: v.nullable(nonNegativeSchema),
  windFromDeg: v.nullable(bearingSchema),
  precipMm1h: v.nullable(nonNegativeSchema),
});

export function createObservationsRequest({ lat, lon }: Coordinate): ApiRequest<Observation[]> {
  return {
    source: 'observations',
    path: '/observations',
    params: { lat, lon, radiusKm: OBSERVATION_RADIUS_KM },
    schema: v.array(observationSchema),
  };
}
