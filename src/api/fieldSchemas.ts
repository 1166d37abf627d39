import * as v from 'valibot';

export const isoTimeSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text)), 'Expected an ISO 8601 time'),
);

export const nonNegativeSchema = v.pipe(v.number(), v.minValue(0));

export const latitudeSchema = v.pipe(v.number(), v.minValue(-90), v.maxValue(90));

export const longitudeSchema = v.pipe(v.number(), v.minValue(-180), v.maxValue(180));

export const bearingSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(360));

export const targetTypeSchema = v.picklist(['course', 'municipality']);
