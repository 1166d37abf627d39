import { floorJapanTime, MINUTE_MS } from '../../../src/domain/time';
import type { TileImage } from '../messages';
import type { Position } from './geography';
import type { WeatherModel } from './model';
import { getHourlyRainMm, getRainIntensityMmH, MIN_RAIN_MM_H } from './rain';

export type RadarLayer = 'intensity' | 'hourlyTotal' | 'lightning';

export interface TileCoordinates {
  zoom: number;
  x: number;
  y: number;
}

/** Ascending classes; each starts at its `minimumMmH`. */
type Palette = { minimumMmH: number; rgb: number[] }[];

export const FRAME_INTERVAL_MS = 5 * MINUTE_MS;
export const TILE_SIZE_PX = 256;

const RAIN_PALETTE: Palette = [
  { minimumMmH: MIN_RAIN_MM_H, rgb: [242, 242, 255] },
  { minimumMmH: 1, rgb: [160, 210, 255] },
  { minimumMmH: 5, rgb: [33, 140, 255] },
  { minimumMmH: 10, rgb: [0, 65, 255] },
  { minimumMmH: 20, rgb: [250, 245, 0] },
  { minimumMmH: 30, rgb: [255, 153, 0] },
  { minimumMmH: 50, rgb: [255, 40, 0] },
  { minimumMmH: 80, rgb: [180, 0, 104] },
];

// Lightning activity follows the heaviest cells.
const LIGHTNING_PALETTE: Palette = [
  { minimumMmH: 8, rgb: [250, 245, 0] },
  { minimumMmH: 16, rgb: [255, 170, 0] },
  { minimumMmH: 30, rgb: [255, 40, 0] },
  { minimumMmH: 60, rgb: [200, 0, 255] },
];

export function getLatestFrameTime(now: number): number {
  return floorJapanTime(now, FRAME_INTERVAL_MS);
}

/** Returns 0 when dry, and otherwise JMA's class from 1 to 8. */
export function classifyIntensity(intensityMmH: number): number {
  return RAIN_PALETTE.filter(({ minimumMmH }) => intensityMmH >= minimumMmH).length;
}

export function createEmptyTile(): TileImage {
  return { renderPixels: () => new Uint8Array(TILE_SIZE_PX * TILE_SIZE_PX * 4) };
}

export function createRadarTile(
  model: WeatherModel,
  layer: RadarLayer,
  time: number,
  tile: TileCoordinates,
  alpha: number,
): TileImage {
  const palette = layer === 'lightning' ? LIGHTNING_PALETTE : RAIN_PALETTE;
  const getValue = layer === 'hourlyTotal' ? getHourlyRainMm : getRainIntensityMmH;

  function renderPixels(): Uint8Array {
    const pixels = createEmptyTile().renderPixels();
    for (let row = 0; row < TILE_SIZE_PX; row++) {
      for (let column = 0; column < TILE_SIZE_PX; column++) {
        const value = getValue(model, getPixelPosition(tile, column, row), time);
        const rgb = value > 0 && palette.findLast(({ minimumMmH }) => value >= minimumMmH)?.rgb;
        if (rgb) pixels.set([...rgb, alpha], (row * TILE_SIZE_PX + column) * 4);
      }
    }
    return pixels;
  }

  return { renderPixels };
}

/** Inverts the Web Mercator projection at the centre of a pixel. */
function getPixelPosition({ zoom, x, y }: TileCoordinates, column: number, row: number): Position {
  const tileCount = 1 << zoom;
  const worldX = (x + (column + 0.5) / TILE_SIZE_PX) / tileCount;
  const worldY = (y + (row + 0.5) / TILE_SIZE_PX) / tileCount;
  return {
    lat: (Math.atan(Math.sinh(Math.PI * (1 - 2 * worldY))) * 180) / Math.PI,
    lon: worldX * 360 - 180,
  };
}
