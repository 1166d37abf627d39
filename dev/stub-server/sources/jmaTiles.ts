import { createTileResponse, type StubResponse } from '../messages';
import type { WeatherModel } from '../weather/model';
import { createEmptyTile, createRadarTile, type RadarLayer } from '../weather/radar';
import { parseTimestamp } from './jmaTimestamps';

const TILE_PATH_PATTERN =
  /^\/jmatile\/data\/(\w+)\/(\d{14})\/\w+\/(\d{14})\/surf\/(\w+)\/(\d+)\/(\d+)\/(\d+)\.png$/;
const OPAQUE_ALPHA = 255;

const PRODUCTS: Record<string, { layer: RadarLayer; nativeZooms: number[] }> = {
  'nowc/hrpns': { layer: 'intensity', nativeZooms: [4, 6, 8, 10] },
  'nowc/thns': { layer: 'lightning', nativeZooms: [4, 6, 8] },
  'rasrf/rasrf': { layer: 'hourlyTotal', nativeZooms: [4, 6, 8, 10] },
};

export function findJmaTile(path: string, weather: WeatherModel, now: number): StubResponse | null {
  const [, directory, basetime = '', validtime = '', element, zoom, x, y] =
    TILE_PATH_PATTERN.exec(path) ?? [];
  const product = PRODUCTS[`${directory}/${element}`];
  const isPublished = parseTimestamp(basetime) <= now;
  if (!product || !isPublished) return null;

  const tile = { zoom: Number(zoom), x: Number(x), y: Number(y) };
  return createTileResponse(
    product.nativeZooms.includes(tile.zoom)
      ? createRadarTile(weather, product.layer, parseTimestamp(validtime), tile, OPAQUE_ALPHA)
      : createEmptyTile(),
  );
}
