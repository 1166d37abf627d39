import { type RefObject, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import type { Camera as GoogleCamera, default as MapView, MapViewProps } from 'react-native-maps';

import type { Camera } from '@/domain/mercator';

import type { MapPadding } from '../mapView';
import { toCoordinate, toLatLng } from './latLng';

const CAMERA_ANIMATION_MS = 250;

type CameraProps = MapViewProps & { ref: RefObject<MapView | null> };

/** Returns the props that move Google's map to `camera` and report the user's moves. */
export function useGoogleCamera(
  camera: Camera,
  padding: MapPadding,
  onCameraChange: (camera: Camera) => void,
): CameraProps {
  const mapRef = useRef<MapView>(null);
  const reportedCamera = useRef<Camera>(null);
  const previousPadding = useRef(padding);
  const isCenteringMarker = useRef(false);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const hasPaddingChanged = padding !== previousPadding.current;
    previousPadding.current = padding;
    // The map drops commands until it is ready, and an echo would interrupt the next gesture.
    if (!isReady || camera === reportedCamera.current) return;
    const googleCamera = toGoogleCamera(camera);
    // Android applies the padding after the command, and that cancels a running animation.
    if (hasPaddingChanged) mapRef.current?.setCamera(googleCamera);
    else mapRef.current?.animateCamera(googleCamera, { duration: CAMERA_ANIMATION_MS });
  }, [camera, padding, isReady]);

  /** The region event has no zoom, so the camera is read from the map. */
  async function reportCamera(): Promise<void> {
    // The read rejects when the map unmounts first.
    const current = await mapRef.current?.getCamera().catch(() => undefined);
    if (current?.zoom === undefined) return;
    reportedCamera.current = { center: toCoordinate(current.center), zoom: current.zoom };
    onCameraChange(reportedCamera.current);
  }

  return {
    ref: mapRef,
    initialCamera,
    onMapReady: () => setIsReady(true),
    moveOnMarkerPress: false,
    // iOS ignores `moveOnMarkerPress`, and does not count that move as a gesture.
    onMarkerPress: () => {
      isCenteringMarker.current = Platform.OS === 'ios';
    },
    onRegionChangeComplete: (_region, { isGesture }) => {
      if (isGesture || isCenteringMarker.current) void reportCamera();
      isCenteringMarker.current = false;
    },
  };
}

function toGoogleCamera({ center, zoom }: Camera): GoogleCamera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}
