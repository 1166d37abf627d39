import type { Course } from '../api/types';
import type { Coordinate } from './geo';

export function getEntrance({ entranceLat, entranceLon }: Course): Coordinate | null {
  if (entranceLat === null || entranceLon === null) return null;
  return { lat: entranceLat, lon: entranceLon };
}

/** Returns a link to driving directions: Apple Maps when `platform` is `ios`, otherwise Google Maps. */
export function createRouteUrl(
  platform: string,
  destination: Coordinate,
  origin: Coordinate | null,
): string {
  const [baseUrl, destinationParameter, originParameter] =
    platform === 'ios'
      ? ['https://maps.apple.com/?dirflg=d', 'daddr', 'saddr']
      : ['https://www.google.com/maps/dir/?api=1&travelmode=driving', 'destination', 'origin'];
  const url = `${baseUrl}&${destinationParameter}=${formatCoordinate(destination)}`;
  return origin ? `${url}&${originParameter}=${formatCoordinate(origin)}` : url;
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return encodeURIComponent(`${lat.toFixed(6)},${lon.toFixed(6)}`);
}
