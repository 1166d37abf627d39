import type { ReactElement } from 'react';

import type { Coordinate } from '@/domain/geo';
import type { Camera, Point } from '@/domain/mercator';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapPolyline {
  id: string;
  coordinates: Coordinate[];
  color: string;
  /** In points. The ends are round, except on iOS. */
  width: number;
  /** Orders polylines and circles together. Default 0. */
  zIndex?: number;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
  /** In points. */
  strokeWidth: number;
  /** Orders polylines and circles together. Default 0. */
  zIndex?: number;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /**
   * Google's map shows a snapshot of this element, retaken when its type or a prop changes. It
   * must therefore render from its props alone, without animation or overflow.
   */
  content: ReactElement;
  /** The point of `content` that lies on `coordinate`, in fractions of its size. */
  anchor?: Point;
  /** Read by screen readers. */
  label?: string;
  zIndex?: number;
  /** On iOS, Google's map also centres a pressed marker. */
  onPress?: () => void;
}

export interface MapTileLayer {
  /**
   * Identifies a slot. Keep a few constant ids and change their `urlTemplate`, because
   * unmounting a tile layer can crash Android.
   */
  id: string;
  /** Holds {z}, {x} and {y}. The tiles carry their own translucency, as iOS ignores opacity. */
  urlTemplate: string;
  /** A hidden layer preloads its tiles, except on iOS, where it is not mounted. */
  isVisible: boolean;
}

/** From bottom to top: tile layers, polylines and circles, markers. */
export interface MapOverlays {
  tileLayers?: MapTileLayer[];
  polylines?: MapPolyline[];
  circles?: MapCircle[];
  markers?: MapMarker[];
}

/** A map that fills its parent. North is always up, so an arrow's angle is its bearing. */
export interface MapViewProps extends MapOverlays {
  /** `standard` is a dark road map. */
  mapType: 'satellite' | 'standard';
  /** Read by screen readers. */
  label: string;
  /** The map moves here whenever the object changes; in between, the user pans and zooms. */
  camera: Camera;
  /** The edges that panels cover. The camera's centre and Google's logo lie inside them. */
  padding: MapPadding;
  /**
   * Called when the map comes to rest after the user has moved it. Passing the same object back
   * as `camera` does not move the map.
   */
  onCameraChange: (camera: Camera) => void;
  onPress?: (coordinate: Coordinate) => void;
}

export const CENTER_ANCHOR: Point = { x: 0.5, y: 0.5 };
