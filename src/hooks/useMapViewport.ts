import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Bounds, Coordinate } from '@/domain/geo';
import type { LabelConstraints } from '@/domain/labelLayout';
import {
  type Camera,
  containsPoint,
  fitCamera,
  getVisibleRect,
  projectCoordinate,
  type Size,
} from '@/domain/mercator';
import type { MapPadding } from '@/services/mapView';

/** What MapFrame has measured. */
interface MapMetrics extends Size {
  headerHeight: number;
  panelHeight: number;
  controlsWidth: number;
  controlsHeight: number;
}

export interface MapViewport {
  camera: Camera;
  padding: MapPadding;
  /** False once the user has moved the map away from the bounds. */
  isFitted: boolean;
  /** The room for labels at `camera.zoom` while the map is fitted; unconstrained otherwise. */
  labelConstraints: LabelConstraints;
  fitToBounds: () => void;
  /** Pans to `coordinate` unless it is in view. */
  revealCoordinate: (coordinate: Coordinate) => void;
  setCamera: (camera: Camera) => void;
  updateMetrics: (metrics: Partial<MapMetrics>) => void;
}

const FIT_MARGIN = 22;
const UNCONSTRAINED: LabelConstraints = {};

/** Keeps a MapFrame fitted to `bounds`, between its header and panel, until the user moves it. */
export function useMapViewport({ south, west, north, east }: Bounds): MapViewport {
  const windowSize = useWindowDimensions();
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const [metrics, setMetrics] = useState<MapMetrics>({
    width: windowSize.width,
    height: windowSize.height,
    headerHeight: 0,
    panelHeight: 0,
    controlsWidth: 0,
    controlsHeight: 0,
  });
  const { width, headerHeight, panelHeight, controlsWidth, controlsHeight } = metrics;
  const height = metrics.height - headerHeight - panelHeight;

  const padding = useMemo(
    () => ({ top: headerHeight, right: 0, bottom: panelHeight, left: 0 }),
    [headerHeight, panelHeight],
  );
  const fittedCamera = useMemo(
    () =>
      fitCamera(
        { south, west, north, east },
        { width: width - 2 * FIT_MARGIN, height: height - 2 * FIT_MARGIN },
      ),
    [south, west, north, east, width, height],
  );
  const fittedConstraints = useMemo(() => {
    const area = getVisibleRect(fittedCamera, { width, height });
    const controlsRect = {
      x: area.x + width - controlsWidth,
      y: area.y - headerHeight,
      width: controlsWidth,
      height: controlsHeight,
    };
    return { area, obstacles: [controlsRect] };
  }, [fittedCamera, width, height, headerHeight, controlsWidth, controlsHeight]);

  const camera = movedCamera ?? fittedCamera;
  return {
    camera,
    padding,
    isFitted: movedCamera === null,
    labelConstraints: movedCamera ? UNCONSTRAINED : fittedConstraints,
    fitToBounds: () => setMovedCamera(null),
    revealCoordinate: (coordinate) => {
      const visibleRect = getVisibleRect(camera, { width, height });
      if (containsPoint(visibleRect, projectCoordinate(coordinate, camera.zoom))) return;
      setMovedCamera({ center: coordinate, zoom: camera.zoom });
    },
    setCamera: setMovedCamera,
    updateMetrics: (changes) => setMetrics((current) => ({ ...current, ...changes })),
  };
}
