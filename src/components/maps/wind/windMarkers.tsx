import type { TFunction } from 'i18next';

import type { CourseHole } from '@/domain/courseHoles';
import type { Coordinate } from '@/domain/geo';
import { HOLE_ARROW_SIZE, type HoleLabelPlacement } from '@/domain/holeLabelLayout';
import { classifyHoleWind, getMidpoint, type Wind } from '@/domain/holeWind';
import { createShotLine, type ShotPoints } from '@/domain/shotLine';
import type { MapMarker } from '@/services/mapView';

import { MapTag } from '../MapTag';
import { MapWindArrow } from '../MapWindArrow';
import { ShotEndpoint } from './ShotEndpoint';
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
  const holeWind = wind && classifyHoleWind(hole, wind);
  const hasDirection = holeWind && placement.variant === 'full';
  const labelMarker: MapMarker = {
    id: `label-${hole.number}`,
    coordinate: wind ? placement.labelCoordinate : placement.arrowCoordinate,
    content: (
      <MapTag
        prefix={String(hole.number)}
        text={hasDirection ? t(`windMap.directions.${holeWind.relativeDirection}`) : undefined}
        isSelected={isSelected}
      />
    ),
    label: formatLineTitle(t('windMap.hole', { number: hole.number }), holeWind, t),
    zIndex: 1,
    onPress,
  };
  if (!wind) return [labelMarker];
  const arrowMarker = createArrowMarker(
    `arrow-${hole.number}`,
    placement.arrowCoordinate,
    wind,
    HOLE_ARROW_SIZE,
  );
  return [{ ...arrowMarker, onPress }, labelMarker];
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
  if (!line || !wind) return markers;
  return [...markers, createArrowMarker('shot-arrow', getMidpoint(line), wind, SHOT_ARROW_SIZE)];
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
