import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Camera, Size } from '@/domain/mercator';
import type { MapViewProps } from '@/services/mapView';

import { LandBackdrop } from './svgMap/LandBackdrop';
import { createProjection, toCoordinate } from './svgMap/projection';
import { SvgMarker } from './svgMap/SvgMarker';
import { SvgShapes } from './svgMap/SvgShapes';
import { SvgTileLayer } from './svgMap/SvgTileLayer';
import { TurfBackdrop } from './svgMap/TurfBackdrop';
import { useMapGestures } from './svgMap/useMapGestures';

/** Stands for Google's map in the browser preview, in tests, and on a phone without map keys. */
export function SvgMapView({
  mapType,
  label,
  camera: requestedCamera,
  padding,
  tileLayers = [],
  polylines,
  circles,
  markers = [],
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);
  const [draggedCamera, setDraggedCamera] = useState<Camera | null>(null);
  const camera = draggedCamera ?? requestedCamera;
  const projection = useMemo(
    () => createProjection(camera, size, padding),
    [camera, size, padding],
  );
  const gestureProps = useMapGestures(camera, setDraggedCamera, (movedCamera) => {
    setDraggedCamera(null);
    onCameraChange(movedCamera);
  });

  return (
    <View
      {...gestureProps}
      style={[StyleSheet.absoluteFill, styles.map]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {mapType === 'satellite' ? (
        <TurfBackdrop projection={projection} />
      ) : (
        <LandBackdrop projection={projection} />
      )}
      {tileLayers.map(({ id, ...layer }) => (
        <SvgTileLayer key={id} {...layer} projection={projection} />
      ))}
      <SvgShapes polylines={polylines} circles={circles} projection={projection} />
      {/* Has no children, because a touch's location is relative to the innermost view. */}
      <View
        accessible
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
          onPress?.(toCoordinate({ x: locationX, y: locationY }, projection))
        }
      />
      {markers.map((marker) => (
        <SvgMarker key={marker.id} marker={marker} projection={projection} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ map: { overflow: 'hidden', userSelect: 'none' } });
