import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';

import { TILE_SIZE } from '@/domain/mercator';

import type { MapTileLayer } from '../mapView';

interface GoogleTileLayerProps {
  layer: MapTileLayer;
  zIndex: number;
}

/** Sets no `tileCachePath`: that cache is keyed by z/x/y alone, so layers would share tiles. */
export function GoogleTileLayer({ layer, zIndex }: GoogleTileLayerProps): ReactElement | null {
  const { urlTemplate, isVisible } = layer;
  if (Platform.OS === 'ios') {
    // Google's iOS layer ignores `opacity` and any change of `urlTemplate`.
    return isVisible ? (
      <UrlTile key={urlTemplate} urlTemplate={urlTemplate} zIndex={zIndex} />
    ) : null;
  }
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileSize={TILE_SIZE}
      opacity={isVisible ? 1 : 0}
      zIndex={zIndex}
    />
  );
}
