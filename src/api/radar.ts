import * as v from 'valibot';

import type { Coordinate } from '@/domain/geo';

import type { ApiRequest } from './client';
import { isoTimeSchema } from './fieldSchemas';
import type { RadarFrame, RadarIntensity } from './types';

const frameEntries = {
  time: isoTimeSchema,
  kind: v.picklist(['observed', 'forecast']),
  measure: v.picklist(['intensity', 'hourly_total']),
};

const frameSchema = v.object({
  ...frameEntries,
  tileUrlTemplate: v.string(),
  lightningTileUrlTemplate: v.nullable(v.string()),
});

const intensitySchema = v.object({
  ...frameEntries,
  intensityClass: v.nullable(v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(8))),
});

export const radarFramesRequest: ApiRequest<RadarFrame[]> = {
  source: 'radar',
  path: '/radar/frames',
  schema: v.pipe(
    v.array(frameSchema),
    v.someItem(({ kind }) => kind === 'observed', 'Expected an observed frame'),
  ),
};

export function createIntensitySeriesRequest({
  lat,
  lon,
}: Coordinate): ApiRequest<RadarIntensity[]> {
  return {
    source: 'radar',
    path: '/radar/intensity-series',
    params: { lat, lon },
    schema: v.array(intensitySchema),
  };
}
