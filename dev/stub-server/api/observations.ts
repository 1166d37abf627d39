import type { Observation } from '../../../src/api/types';
import { formatJapanIsoTime } from '../../../src/domain/time';
import { estimateDistanceKm } from '../weather/geography';
import { roundTo } from '../weather/interpolation';
import { getLatestObservationTime, getStations, readStation } from '../weather/stations';
import { type ApiRequest, parseNumber, parsePosition } from './request';

const DEFAULT_RADIUS_KM = 50;

export function getObservations({ query, now, weather }: ApiRequest): Observation[] {
  const centre = parsePosition(query);
  const radiusKm = query.has('radiusKm')
    ? parseNumber(query, 'radiusKm', 1, 100)
    : DEFAULT_RADIUS_KM;
  const observationTime = getLatestObservationTime(now);

  return getStations()
    .map((station) => ({ station, distanceKm: estimateDistanceKm(centre, station) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ station, distanceKm }) => {
      const { id, name, nameEn, lat, lon, elevationM } = station;
      const { tempC, windMs, windFromDeg, precipMm1h } = readStation(
        weather,
        station,
        observationTime,
      );
      return {
        stationId: id,
        name,
        nameEn,
        lat,
        lon,
        elevationM,
        distanceKm: roundTo(distanceKm, 1),
        observedAt: formatJapanIsoTime(observationTime),
        tempC,
        windMs,
        windFromDeg,
        precipMm1h,
      };
    });
}
