import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MetricGrid } from '@/components/forecast/MetricTile';
import { Skeleton } from '@/components/ui/Skeleton';

const TILE_COUNT = 4;

export function RoundSkeleton(): ReactElement {
  return (
    <View className="gap-2.5">
      <Skeleton className="h-44 rounded-panel" />
      <MetricGrid>
        {Array.from({ length: TILE_COUNT }, (_, index) => (
          <Skeleton key={index} className="h-28 grow basis-2/5 rounded-panel" />
        ))}
      </MetricGrid>
      <Skeleton className="h-64 rounded-panel" />
    </View>
  );
}
