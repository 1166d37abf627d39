import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { TILE_SIZE } from '@/domain/mercator';
import type { MapTileLayer } from '@/services/mapView';

import { listGridCells, type Projection } from './projection';

interface SvgTileLayerProps extends Omit<MapTileLayer, 'id'> {
  projection: Projection;
}

export const SvgTileLayer = memo(function SvgTileLayer({
  urlTemplate,
  isVisible,
  projection,
}: SvgTileLayerProps) {
  const tileZoom = Math.round(projection.zoom);
  const tileSize = TILE_SIZE * 2 ** (projection.zoom - tileZoom);
  return (
    <View
      testID={isVisible ? 'map-tile-layer' : 'map-hidden-tile-layer'}
      style={[StyleSheet.absoluteFill, { opacity: isVisible ? 1 : 0 }]}
    >
      {listGridCells(projection, tileSize).map(({ column, row, x, y }) => {
        const uri = urlTemplate
          .replace('{z}', String(tileZoom))
          .replace('{x}', String(column))
          .replace('{y}', String(row));
        // Whole points leave neither a gap nor an overlap between translucent tiles.
        const [left, top] = [Math.round(x), Math.round(y)];
        const [width, height] = [Math.round(x + tileSize) - left, Math.round(y + tileSize) - top];
        return (
          <Image
            key={uri}
            testID="map-tile"
            source={{ uri }}
            resizeMode="stretch"
            fadeDuration={0}
            style={{ position: 'absolute', left, top, width, height }}
          />
        );
      })}
    </View>
  );
});
