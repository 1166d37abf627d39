import * as v from 'valibot';

import { SECOND_MS } from '@/domain/time';
import { collectInSlices } from '@/services/collectInSlices';

import type { ApiRequest } from './client';
import { isoTimeSchema, latitudeSchema, longitudeSchema } from './fieldSchemas';
import type { Catalogue } from './types';

/** The catalogue is about a megabyte gzipped once every course has its holes. */
const DOWNLOAD_TIMEOUT_MS = 120 * SECOND_MS;

const requiredTextSchema = v.pipe(v.string(), v.nonEmpty());
const prefectureCodeSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(47));
const nameSchemas = { name: requiredTextSchema, nameKana: v.string(), nameEn: v.string() };

const holeSchema = v.object({
  section: v.nullable(v.string()),
  number: v.number(),
  par: v.nullable(v.number()),
  teeLat: latitudeSchema,
  teeLon: longitudeSchema,
  greenLat: latitudeSchema,
  greenLon: longitudeSchema,
});

const courseSchema = v.object({
  id: requiredTextSchema,
  ...nameSchemas,
  prefectureCode: prefectureCodeSchema,
  address: v.nullable(v.string()),
  lat: latitudeSchema,
  lon: longitudeSchema,
  entranceLat: v.nullable(latitudeSchema),
  entranceLon: v.nullable(longitudeSchema),
  bounds: v.nullable(v.pipe(v.array(v.number()), v.length(4))),
  osmRef: v.nullable(v.string()),
  isClosed: v.boolean(),
  holes: v.array(holeSchema),
});

const municipalitySchema = v.object({
  code: requiredTextSchema,
  ...nameSchemas,
  prefectureCode: prefectureCodeSchema,
  officeLat: latitudeSchema,
  officeLon: longitudeSchema,
});

const prefectureSchema = v.object({
  code: prefectureCodeSchema,
  ...nameSchemas,
  region: requiredTextSchema,
});

const unvalidatedRowsSchema = v.pipe(v.array(v.unknown()), v.nonEmpty());

/** Leaves the rows to `parseCatalogueRows`, as validating them at once would block input. */
export const catalogueEnvelopeSchema = v.object({
  version: isoTimeSchema,
  courses: unvalidatedRowsSchema,
  municipalities: unvalidatedRowsSchema,
  prefectures: unvalidatedRowsSchema,
});

type CatalogueEnvelope = v.InferOutput<typeof catalogueEnvelopeSchema>;

export const catalogueVersionRequest: ApiRequest<Pick<Catalogue, 'version'>> = {
  source: 'catalogue',
  path: '/catalogue/version',
  schema: v.object({ version: isoTimeSchema }),
};

export const catalogueRequest: ApiRequest<CatalogueEnvelope> = {
  source: 'catalogue',
  path: '/catalogue',
  schema: catalogueEnvelopeSchema,
  timeoutMs: DOWNLOAD_TIMEOUT_MS,
};

function* parseRows<Row>(schema: v.GenericSchema<unknown, Row>, rows: unknown[]): Generator<Row> {
  for (const row of rows) yield v.parse(schema, row);
}

/** Rejects with a `ValiError` at the first invalid row. */
export async function parseCatalogueRows(envelope: CatalogueEnvelope): Promise<Catalogue> {
  return {
    version: envelope.version,
    courses: await collectInSlices(parseRows(courseSchema, envelope.courses)),
    municipalities: await collectInSlices(parseRows(municipalitySchema, envelope.municipalities)),
    prefectures: await collectInSlices(parseRows(prefectureSchema, envelope.prefectures)),
  };
}
