import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import {
  type Camera,
  clampZoom,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '@/domain/mercator';

const DRAG_THRESHOLD = 6;
const ZOOM_PER_WHEEL_DELTA = -1 / 300;

interface TouchState extends Point {
  count: number;
  /** The distance between two fingers; 1 with a single finger. */
  span: number;
}

/** `onWheel` exists only in the browser. */
type GestureProps = ViewProps & { onWheel: (event: { deltaY: number }) => void };

/** Returns the props that let a view pan by dragging, and zoom by pinching or with the wheel. */
export function useMapGestures(
  camera: Camera,
  onMove: (camera: Camera) => void,
  onMoveEnd: (camera: Camera) => void,
): GestureProps {
  const start = useRef<{ touch: TouchState; camera: Camera }>(null);

  function startGesture(event: GestureResponderEvent): void {
    start.current = { touch: readTouches(event), camera };
  }

  return {
    onStartShouldSetResponderCapture: (event) => {
      startGesture(event);
      return false;
    },
    onMoveShouldSetResponderCapture: (event) => {
      if (!start.current) return false;
      const { x, y } = readTouches(event);
      return Math.hypot(x - start.current.touch.x, y - start.current.touch.y) > DRAG_THRESHOLD;
    },
    onResponderMove: (event) => {
      const touch = readTouches(event);
      if (touch.count !== start.current?.touch.count) startGesture(event);
      else onMove(moveCamera(start.current.camera, start.current.touch, touch));
    },
    onResponderTerminationRequest: () => false,
    onResponderRelease: () => onMoveEnd(camera),
    onWheel: ({ deltaY }) =>
      onMoveEnd({ ...camera, zoom: clampZoom(camera.zoom + deltaY * ZOOM_PER_WHEEL_DELTA) }),
  };
}

function readTouches({ nativeEvent }: GestureResponderEvent): TouchState {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    count: nativeEvent.touches.length,
    span: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
}

function moveCamera(camera: Camera, from: TouchState, to: TouchState): Camera {
  const zoom = clampZoom(camera.zoom + Math.log2(to.span / from.span));
  const { x, y } = projectCoordinate(camera.center, zoom);
  return { center: unprojectPoint({ x: x + from.x - to.x, y: y + from.y - to.y }, zoom), zoom };
}
