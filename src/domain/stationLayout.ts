import type { Observation } from '../api/types';
import type { Coordinate } from './geo';
import { layOutLabels, sumOverlap } from './labelLayout';
import { createCenteredRect, type Point, projectCoordinate, type Size } from './mercator';
import { getLayerValue, type ObservationLayer } from './observations';

export const STATION_PILL_SIZE: Size = { width: 46, height: 22 };
export const STATION_DOT_SIZE: Size = { width: 12, height: 12 };

const MARKER_GAP = 4;

interface PlacedStation {
  station: Observation;
  /** A dry station is a plain dot unless it is selected. */
  isDot: boolean;
  anchor: Point;
}

interface StationLayoutOptions {
  layer: ObservationLayer;
  selectedStation: Observation;
  target: Coordinate;
  zoom: number;
}

/**
 * Returns the stations of `layer` whose markers fit without overlapping. The selected station has
 * priority, then the wettest ones on the precipitation layer, then the nearest.
 */
export function layOutStations(
  nearestFirst: Observation[],
  { layer, selectedStation, target, zoom }: StationLayoutOptions,
): PlacedStation[] {
  const others = nearestFirst.filter(
    (station) => station !== selectedStation && getLayerValue(station, layer) !== null,
  );
  if (layer === 'precipitation') {
    others.sort((first, second) => (second.precipMm1h ?? 0) - (first.precipMm1h ?? 0));
  }

  const targetPoint = projectCoordinate(target, zoom);
  const labels = [selectedStation, ...others].map((station) => {
    const isDot = layer === 'precipitation' && !station.precipMm1h && station !== selectedStation;
    const { width, height } = isDot ? STATION_DOT_SIZE : STATION_PILL_SIZE;
    const point = projectCoordinate(station, zoom);
    const anchor = { x: 0.5, y: isDot ? 0.5 : getPillAnchorY(point, targetPoint) };
    const rect = createCenteredRect(
      { x: point.x, y: point.y + (0.5 - anchor.y) * height },
      { width: width + MARKER_GAP, height: height + MARKER_GAP },
    );
    return [{ station, isDot, anchor, rects: [rect], cost: 0 }];
  });
  return layOutLabels(labels).filter((label) => label !== undefined);
}

/** A pill that would cover the target's marker extends away from it instead. */
function getPillAnchorY(point: Point, targetPoint: Point): number {
  const pillRect = createCenteredRect(point, STATION_PILL_SIZE);
  const targetRect = createCenteredRect(targetPoint, STATION_DOT_SIZE);
  if (sumOverlap([pillRect], [targetRect]) === 0) return 0.5;
  return point.y < targetPoint.y ? 1 : 0;
}
