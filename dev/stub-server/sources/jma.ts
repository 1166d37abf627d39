import {
  createJsonResponse,
  createTextResponse,
  type StubRequest,
  type StubResponse,
} from '../messages';
import { createWeatherModel } from '../weather/model';
import { findAmedasFile } from './amedas';
import { createFrameLists } from './jmaFrameLists';
import { findJmaTile } from './jmaTiles';

export const JMA_PATH_PREFIX = '/jma';

export function handleJmaRequest({ url, now, scenario }: StubRequest): StubResponse {
  const path = new URL(url).pathname.slice(JMA_PATH_PREFIX.length);
  const weather = createWeatherModel(scenario, now);
  return (
    findAmedasFile(path, weather, now) ??
    findJmaTile(path, weather, now) ??
    findFrameList(path, now) ??
    createTextResponse('Not Found', 404)
  );
}

function findFrameList(path: string, now: number): StubResponse | null {
  const rows = createFrameLists(now)[path.replace('/jmatile/data/', '')];
  return rows ? createJsonResponse(rows) : null;
}
