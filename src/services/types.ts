import type { ComponentType } from 'react';

import type { ApiClient } from '@/api/client';

import type { MapViewProps } from './mapView';
import type { OpenUpdatesSocket } from './updatesSocket';

export interface LocationService {
  /** Asks for foreground permission; null when it is denied or no position arrives in time. */
  requestPosition(): Promise<{ lat: number; lon: number } | null>;
}

/** The downloaded catalogue, as JSON text. */
export interface CatalogueFile {
  read(): Promise<string | null>;
  /** Replaces the file whole or not at all. */
  write(text: string): Promise<void>;
  remove(): Promise<void>;
}

/** What an entry point hands to the app. */
export interface AppServices {
  api: ApiClient;
  openUpdatesSocket: OpenUpdatesSocket;
  MapView: ComponentType<MapViewProps>;
  AdBanner: ComponentType;
  location: LocationService;
  catalogueFile: CatalogueFile;
  /** Drawn above every screen. */
  Overlay?: ComponentType;
}
