import type { RadarFrame } from '../../../src/api/types';
import { formatJapanIsoTime, HOUR_MS } from '../../../src/domain/time';
import { listTimes } from '../times';
import { FRAME_INTERVAL_MS, getLatestFrameTime } from '../weather/radar';
import type { ApiRequest } from './request';

/** Lists 5-minute frames from -3 h to +6 h. JMA itself has only hourly frames after +1 h. */
export function getRadarFrames({ baseUrl, now }: ApiRequest): RadarFrame[] {
  const latestTime = getLatestFrameTime(now);
  const createTemplate = (layer: string, time: number): string =>
    `${baseUrl}/radar/tiles/${layer}/${time}/{z}/{x}/{y}.png`;

  return listTimes(latestTime - 3 * HOUR_MS, latestTime + 6 * HOUR_MS, FRAME_INTERVAL_MS).map(
    (time) => ({
      time: formatJapanIsoTime(time),
      kind: time <= latestTime ? 'observed' : 'forecast',
      measure: 'intensity',
      tileUrlTemplate: createTemplate('intensity', time),
      lightningTileUrlTemplate:
        time <= latestTime + HOUR_MS ? createTemplate('lightning', time) : null,
    }),
  );
}
