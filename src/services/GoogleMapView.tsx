import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';

import { MAX_ZOOM, MIN_ZOOM } from '@/domain/mercator';

import { DARK_MAP_COLORS, DARK_MAP_STYLE } from './googleMap/darkMapStyle';
import { GoogleMarker } from './googleMap/GoogleMarker';
import { GoogleShapes } from './googleMap/GoogleShapes';
import { GoogleTileLayer } from './googleMap/GoogleTileLayer';
import { toCoordinate } from './googleMap/latLng';
import { useGoogleCamera } from './googleMap/useGoogleCamera';
import type { MapViewProps } from './mapView';

export function GoogleMapView({
  mapType,
  label,
  camera,
  padding,
  tileLayers = [],
  polylines,
  circles,
  markers = [],
  onCameraChange,
  onPress,
}: MapViewProps): ReactElement {
  const cameraProps = useGoogleCamera(camera, padding, onCameraChange);
  return (
    <MapView
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      mapType={mapType}
      customMapStyle={mapType === 'standard' ? DARK_MAP_STYLE : undefined}
      loadingBackgroundColor={DARK_MAP_COLORS.water}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      mapPadding={padding}
      // `padding` includes the safe area already.
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      poiClickEnabled={false}
      onPress={({ nativeEvent }) => onPress?.(toCoordinate(nativeEvent.coordinate))}
    >
      {tileLayers.map((layer, index) => (
        <GoogleTileLayer key={layer.id} layer={layer} zIndex={index} />
      ))}
      <GoogleShapes polylines={polylines} circles={circles} />
      {markers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
