import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Coordinate } from '@/domain/geo';
import type { MapMarker } from '@/services/mapView';

/** Marks the course or the municipality that a map is about. */
export function createTargetMarker({ lat, lon }: Coordinate, label: string): MapMarker {
  return { id: 'target', coordinate: { lat, lon }, content: <TargetDot />, label };
}

function TargetDot(): ReactElement {
  return (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-accent/30">
      <View className="rounded-full border border-canvas">
        <View className="h-4 w-4 rounded-full border-2 border-foreground bg-accent" />
      </View>
    </View>
  );
}
