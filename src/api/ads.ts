import * as v from 'valibot';

import type { ApiRequest } from './client';
import { isoTimeSchema } from './fieldSchemas';
import type { components } from './schema';

export type Ad = components['schemas']['Ad'];

export const ADS_REQUEST: ApiRequest<Ad[]> = {
  source: 'ads',
  path: '/ads',
  schema: v.array(
    v.object({
      id: v.string(),
      imageUrl: v.string(),
      altText: v.string(),
      linkUrl: v.string(),
      endsAt: isoTimeSchema,
    }),
  ),
};
