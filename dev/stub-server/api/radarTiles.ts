import { createTileResponse, type StubResponse } from '../messages';
import { createRadarTile } from '../weather/radar';
import { ApiError, type ApiRequest } from './request';

const TILE_PATH_PATTERN =
  /^\/radar\/tiles\/(intensity|lightning)\/(\d+)\/(\d+)\/(\d+)\/(\d+)\.png$/;
const TILE_ALPHA = 180;

export function getRadarTile({ path, weather }: ApiRequest): StubResponse {
  const match = TILE_PATH_PATTERN.exec(path);
  if (!match) throw new ApiError('not_found', `No tile has path ${path}`);

  const [, layerName, time, zoom, x, y] = match;
  const layer = layerName === 'lightning' ? 'lightning' : 'intensity';
  const tile = { zoom: Number(zoom), x: Number(x), y: Number(y) };
  return createTileResponse(createRadarTile(weather, layer, Number(time), tile, TILE_ALPHA));
}
