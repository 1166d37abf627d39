import type { Municipality } from '../../../src/api/types';
import { floorJapanTime, MINUTE_MS } from '../../../src/domain/time';
import { catalogue } from '../catalogue';
import { getConditions } from './conditions';
import { estimateDistanceKm, estimateElevationM, type Position } from './geography';
import type { WeatherModel } from './model';

/** `sheltered` stations report calm; those under `maintenance` report no temperature. */
export type StationKind = 'complete' | 'rainOnly' | 'sheltered' | 'maintenance';

export interface Station extends Position {
  id: string;
  name: string;
  nameKana: string;
  nameEn: string;
  elevationM: number;
  kind: StationKind;
}

export interface StationReading {
  tempC: number | null;
  humidityPercent: number | null;
  windMs: number | null;
  /** One of 16 directions, or null when calm or not measured. */
  windFromDeg: number | null;
  precipMm1h: number;
}

export const DIRECTION_STEP_DEG = 22.5;

const MIN_STATION_SPACING_KM = 13;
const OBSERVATION_INTERVAL_MS = 10 * MINUTE_MS;
const PUBLICATION_DELAY_MS = 3 * MINUTE_MS;

let stations: Station[] | undefined;

/** Returns stations at municipal offices, thinned to about the spacing of AMeDAS. */
export function getStations(): Station[] {
  if (stations) return stations;
  stations = [];
  for (const municipality of catalogue.municipalities) {
    const position = { lat: municipality.officeLat, lon: municipality.officeLon };
    const hasNeighbour = stations.some(
      (station) => estimateDistanceKm(station, position) < MIN_STATION_SPACING_KM,
    );
    if (!hasNeighbour) stations.push(createStation(municipality, position, stations.length));
  }
  return stations;
}

export function getLatestObservationTime(now: number): number {
  return floorJapanTime(now - PUBLICATION_DELAY_MS, OBSERVATION_INTERVAL_MS);
}

export function readStation(model: WeatherModel, station: Station, time: number): StationReading {
  const conditions = getConditions(model, station, time);
  const directionIndex = Math.round(conditions.windFromDeg / DIRECTION_STEP_DEG);
  const reading = {
    tempC: conditions.tempC,
    humidityPercent: conditions.humidityPercent,
    windMs: conditions.windMs,
    windFromDeg: (directionIndex * DIRECTION_STEP_DEG) % 360,
    // The rain gauges count in steps of 0.5 mm.
    precipMm1h: Math.round(conditions.precipMm * 2) / 2,
  };

  switch (station.kind) {
    case 'complete':
      return reading;
    case 'sheltered':
      return { ...reading, windMs: 0.2, windFromDeg: null };
    case 'maintenance':
      return { ...reading, tempC: null, humidityPercent: null };
    case 'rainOnly':
      return { ...reading, tempC: null, humidityPercent: null, windMs: null, windFromDeg: null };
  }
}

function createStation(municipality: Municipality, position: Position, index: number): Station {
  return {
    ...position,
    id: municipality.code.slice(0, 5),
    name: municipality.name.replace(/^.+市(?=.+区$)|[市区町村]$/g, ''),
    nameKana: municipality.nameKana,
    nameEn: municipality.nameEn.replace(/^.+ City (?=.+ Ward$)| (City|Ward|Town|Village)$/g, ''),
    elevationM: Math.round(estimateElevationM(position)),
    kind: selectStationKind(index),
  };
}

function selectStationKind(index: number): StationKind {
  if (index % 5 === 4) return 'rainOnly';
  if (index % 17 === 9) return 'sheltered';
  return index % 29 === 7 ? 'maintenance' : 'complete';
}
