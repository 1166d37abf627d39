import { memo, type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';
import { shallow } from 'zustand/shallow';

import { CENTER_ANCHOR, type MapMarker } from '../mapView';
import { toLatLng } from './latLng';

interface MarkerSnapshotProps {
  content: ReactElement;
  markerRef: RefObject<MarkerHandle | null>;
}

function hasSameContent(previous: MarkerSnapshotProps, next: MarkerSnapshotProps): boolean {
  return (
    previous.content.type === next.content.type &&
    shallow(previous.content.props, next.content.props)
  );
}

const MarkerSnapshot = memo(function MarkerSnapshot({ content, markerRef }: MarkerSnapshotProps) {
  useEffect(() => {
    // The native views hold the new content only in the next frame.
    requestAnimationFrame(() => markerRef.current?.redraw());
  }, [content, markerRef]);

  // iOS crops a marker whose child is flattened away.
  return <View collapsable={false}>{content}</View>;
}, hasSameContent);

export function GoogleMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { id, coordinate, content, anchor = CENTER_ANCHOR, label, zIndex, onPress } = marker;
  const markerRef = useRef<MarkerHandle>(null);
  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={toLatLng(coordinate)}
      anchor={anchor}
      accessibilityLabel={label}
      zIndex={zIndex}
      // Tracking takes a new snapshot of every marker many times a second.
      tracksViewChanges={false}
      tappable={onPress !== undefined}
      // The event would otherwise bubble to the map's onPress.
      stopPropagation
      onPress={() => onPress?.()}
    >
      <MarkerSnapshot content={content} markerRef={markerRef} />
    </Marker>
  );
}
