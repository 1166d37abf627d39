import type { RadarIntensity } from '../../../src/api/types';
import { classifyIntensity, getLatestFrameTime } from '../weather/radar';
import { getRainIntensityMmH } from '../weather/rain';
import { getRadarFrames } from './radarFrames';
import { type ApiRequest, parsePosition } from './request';

export function getRadarIntensitySeries(request: ApiRequest): RadarIntensity[] {
  const { query, now, weather } = request;
  const position = parsePosition(query);

  return getRadarFrames(request)
    .filter(({ time }) => Date.parse(time) >= getLatestFrameTime(now))
    .map(({ time, kind, measure }) => ({
      time,
      kind,
      measure,
      intensityClass: classifyIntensity(getRainIntensityMmH(weather, position, Date.parse(time))),
    }));
}
