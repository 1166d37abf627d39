import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Circle, Polyline } from 'react-native-maps';

import type { MapOverlays } from '../mapView';
import { toLatLng } from './latLng';

/** Shapes share one z-order with the tile layers, which use the indexes below this. */
const SHAPE_BASE_Z_INDEX = 100;

export const GoogleShapes = memo(function GoogleShapes({
  polylines = [],
  circles = [],
}: Pick<MapOverlays, 'polylines' | 'circles'>) {
  // On Android, Circle alone takes its stroke width in pixels.
  const circleStrokeScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <>
      {polylines.map(({ id, coordinates, color, width, zIndex = 0 }) => (
        <Polyline
          key={id}
          coordinates={coordinates.map(toLatLng)}
          strokeColor={color}
          strokeWidth={width}
          zIndex={SHAPE_BASE_Z_INDEX + zIndex}
        />
      ))}
      {circles.map(({ id, center, radiusM, fillColor, strokeColor, strokeWidth, zIndex = 0 }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          fillColor={fillColor}
          strokeColor={strokeColor}
          strokeWidth={strokeWidth * circleStrokeScale}
          zIndex={SHAPE_BASE_Z_INDEX + zIndex}
        />
      ))}
    </>
  );
});
