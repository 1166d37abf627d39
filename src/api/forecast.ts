import * as v from 'valibot';

import { WEATHER_SYMBOLS } from '@/domain/forecastSteps';
import type { TargetKey } from '@/domain/target';

import type { ApiRequest } from './client';
import { bearingSchema, isoTimeSchema, nonNegativeSchema, targetTypeSchema } from './fieldSchemas';
import type { ForecastModel, ForecastSet } from './types';

const forecastStepSchema = v.object({
  time: isoTimeSchema,
  symbol: v.picklist(WEATHER_SYMBOLS),
  tempC: v.number(),
  precipMm: nonNegativeSchema,
  precipProb: v.nullable(nonNegativeSchema),
  windMs: nonNegativeSchema,
  windFromDeg: bearingSchema,
  gustMs: v.nullable(nonNegativeSchema),
  apparentTempC: v.nullable(v.number()),
  humidityPercent: v.nullable(nonNegativeSchema),
  wbgtC: v.nullable(v.number()),
});

const forecastSetSchema = v.object({
  targetType: targetTypeSchema,
  targetId: v.string(),
  model: v.picklist(['short', 'extended']),
  stepHours: v.picklist([1, 3]),
  issuedAt: v.nullable(isoTimeSchema),
  fetchedAt: isoTimeSchema,
  fallbackModelStartTime: v.nullable(isoTimeSchema),
  steps: v.pipe(v.array(forecastStepSchema), v.nonEmpty()),
});

export function createForecastRequest(
  { targetType, targetId }: TargetKey,
  model: ForecastModel,
): ApiRequest<ForecastSet> {
  return {
    source: 'forecast',
    path: '/forecast',
    params: { type: targetType, id: targetId, model },
    schema: forecastSetSchema,
  };
}
