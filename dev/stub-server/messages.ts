import type { ScenarioName } from './weather/scenarios';

export interface StubRequest {
  method: string;
  /** Absolute. */
  url: string;
  now: number;
  scenario: ScenarioName;
  body?: string;
}

/** A 256 px square in RGBA. It is rendered only when a transport needs the bytes. */
export interface TileImage {
  renderPixels: () => Uint8Array;
}

export interface StubResponse {
  status: number;
  headers: Record<string, string>;
  /** JSON is a string, as on the wire. */
  body: string | Uint8Array | TileImage;
}

export function createJsonResponse(value: unknown, status = 200): StubResponse {
  return { status, headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) };
}

export function createTextResponse(text: string, status = 200): StubResponse {
  return { status, headers: { 'content-type': 'text/plain' }, body: text };
}

export function createTileResponse(tile: TileImage): StubResponse {
  return { status: 200, headers: { 'content-type': 'image/png' }, body: tile };
}
