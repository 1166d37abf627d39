import { PNG } from 'pngjs';

import type { StubResponse } from './messages';
import { TILE_SIZE_PX } from './weather/radar';

export function encodeBody({ body }: StubResponse): Buffer {
  if (typeof body === 'string' || !('renderPixels' in body)) return Buffer.from(body);

  const image = new PNG({ width: TILE_SIZE_PX, height: TILE_SIZE_PX });
  image.data.set(body.renderPixels());
  // Flat colours compress well without PNG's filters, whose selection takes most of the time.
  return PNG.sync.write(image, { filterType: 0, deflateLevel: 3, deflateStrategy: 0 });
}
