import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { getMetersPerPoint } from '@/domain/mercator';
import type { MapCircle, MapOverlays, MapPolyline } from '@/services/mapView';

import { type Projection, toViewPoint } from './projection';

interface SvgShapesProps extends Pick<MapOverlays, 'polylines' | 'circles'> {
  projection: Projection;
}

export const SvgShapes = memo(function SvgShapes({
  polylines = [],
  circles = [],
  projection,
}: SvgShapesProps) {
  const shapes = [...polylines, ...circles].sort(
    (first, second) => (first.zIndex ?? 0) - (second.zIndex ?? 0),
  );
  return (
    <Svg width={projection.width} height={projection.height} style={StyleSheet.absoluteFill}>
      {shapes.map((shape) =>
        'center' in shape ? renderCircle(shape, projection) : renderPolyline(shape, projection),
      )}
    </Svg>
  );
});

function renderPolyline(
  { id, coordinates, color, width }: MapPolyline,
  projection: Projection,
): ReactElement {
  const points = coordinates.map((coordinate) => toViewPoint(coordinate, projection));
  return (
    <Polyline
      key={`polyline-${id}`}
      testID={`map-polyline-${id}`}
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function renderCircle(circle: MapCircle, projection: Projection): ReactElement {
  const { x, y } = toViewPoint(circle.center, projection);
  return (
    <Circle
      key={`circle-${circle.id}`}
      testID={`map-circle-${circle.id}`}
      cx={x}
      cy={y}
      r={circle.radiusM / getMetersPerPoint(circle.center.lat, projection.zoom)}
      fill={circle.fillColor}
      stroke={circle.strokeColor}
      strokeWidth={circle.strokeWidth}
    />
  );
}
