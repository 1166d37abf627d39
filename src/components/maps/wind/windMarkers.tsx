import type { TFunction } from 'i18next';

import type { CourseHole } from '@/domain/courseHoles';
import type { Coordinate } from '@/domain/geo';
import { HOLE_ARROW_SIZE, type HoleLabelPlacement } from '@/domain/holeLabelLayout';
import { classifyHoleWind, getGreen, getMidpoint, type Wind } from '@/domain/holeWind';
import { createShotLine, measureLine, type ShotPoints } from '@/domain/shotLine';
import type { MapMarker } from '@/services/mapView';

import { MapTag } from '../MapTag';
import { MapWindArrow } from '../MapWindArrow';
import { ShotEndpoint, ShotLengthTag } from './ShotMarkerViews';
import { formatLineTitle } from './windText';

export interface PlacedHole {
  hole: CourseHole;
  placement: HoleLabelPlacement;
  isSelected: boolean;
  onPress: () => void;
}

const COURSE_ARROW_SIZE = 72;
const SHOT_ARROW_SIZE = 34;

/** `wind` is undefined while the forecast loads, when holes show their numbers alone. */
export function createHoleMarkers(
  { hole, placement, isSelected, onPress }: PlacedHole,
  wind: Wind | undefined,
  t: TFunction,
): MapMarker[] {
  const { variant, arrowCoordinate, labelCoordinate, labelAnchor } = placement;
  const holeWind = wind && classifyHoleWind(hole, wind);
  const number = String(hole.number);
  const labelMarker = {
    id: `label-${number}`,
    label: formatLineTitle(t('windMap.hole', { number }), holeWind, t),
    zIndex: isSelected ? 2 : 1,
    onPress,
  };
  if (!wind || !holeWind || variant === 'number') {
    const content = <MapTag prefix={number} isSelected={isSelected} />;
    return [{ ...labelMarker, coordinate: arrowCoordinate, content }];
  }

  const names = variant === 'full' ? 'directions' : 'shortDirections';
  const text = t(`windMap.${names}.${holeWind.relativeDirection}`);
  const content = <MapTag prefix={number} text={text} isSelected={isSelected} />;
  return [
    { ...createArrowMarker(`arrow-${number}`, arrowCoordinate, wind, HOLE_ARROW_SIZE), onPress },
    { ...labelMarker, coordinate: labelCoordinate, anchor: labelAnchor, content },
  ];
}

export function createCourseMarker(center: Coordinate, wind: Wind): MapMarker {
  return createArrowMarker('course-arrow', center, wind, COURSE_ARROW_SIZE);
}

export function createShotMarkers(
  points: ShotPoints,
  wind: Wind | undefined,
  t: TFunction,
): MapMarker[] {
  const markers: MapMarker[] = points.map((coordinate, index) => ({
    id: `shot-point-${index}`,
    coordinate,
    content: <ShotEndpoint isTarget={index === 1} />,
    label: t(index === 1 ? 'windMap.shot.endPoint' : 'windMap.shot.startPoint'),
  }));
  const line = createShotLine(points);
  if (!line) return markers;

  const length = t('windMap.shot.length', measureLine(line));
  markers.push({
    id: 'shot-length',
    coordinate: getGreen(line),
    // On the side of the target that the line does not come from.
    anchor: { x: 0.5, y: line.greenLat >= line.teeLat ? 1 : 0 },
    content: <ShotLengthTag text={length} />,
    label: length,
  });
  if (wind) markers.push(createArrowMarker('shot-arrow', getMidpoint(line), wind, SHOT_ARROW_SIZE));
  return markers;
}

function createArrowMarker(
  id: string,
  coordinate: Coordinate,
  { windMs, windFromDeg }: Wind,
  size: number,
): MapMarker {
  return {
    id,
    coordinate,
    content: <MapWindArrow windMs={windMs} windFromDeg={windFromDeg} size={size} />,
  };
}
