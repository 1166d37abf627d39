import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { CENTER_ANCHOR, type MapMarker } from '@/services/mapView';

import { type Projection, toViewPoint } from './projection';

interface SvgMarkerProps {
  marker: MapMarker;
  projection: Projection;
}

export function SvgMarker({ marker, projection }: SvgMarkerProps): ReactElement {
  const { id, coordinate, content, anchor = CENTER_ANCHOR, label, zIndex, onPress } = marker;
  const { x, y } = toViewPoint(coordinate, projection);
  // Translating instead of setting `left` keeps the content from wrapping near the right edge.
  const style: ViewStyle = {
    position: 'absolute',
    left: 0,
    top: 0,
    zIndex,
    transform: [
      { translateX: x },
      { translateY: y },
      { translateX: `${-anchor.x * 100}%` },
      { translateY: `${-anchor.y * 100}%` },
    ],
  };
  const commonProps = { testID: `map-marker-${id}`, 'aria-label': label, 'aria-hidden': !label };
  return onPress ? (
    <Pressable {...commonProps} role="button" onPress={onPress} style={style}>
      {content}
    </Pressable>
  ) : (
    <View {...commonProps} accessible role="img" style={[style, { pointerEvents: 'none' }]}>
      {content}
    </View>
  );
}
