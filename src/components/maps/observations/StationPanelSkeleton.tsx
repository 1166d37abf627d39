import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingRegion } from '@/components/ui/LoadingRegion';
import { Skeleton } from '@/components/ui/Skeleton';
import { OBSERVATION_LAYERS } from '@/domain/observations';

export function StationPanelSkeleton(): ReactElement {
  return (
    <LoadingRegion className="gap-2 py-1">
      <Skeleton className="h-5 w-24 rounded-full" />
      <Skeleton className="h-3 w-36 rounded-full" />
      <View className="flex-row gap-1.5">
        {OBSERVATION_LAYERS.map((layer) => (
          <Skeleton key={layer} className="h-[51px] flex-1 rounded-chip" />
        ))}
      </View>
      <Skeleton className="h-3.5 w-20 rounded-full" />
    </LoadingRegion>
  );
}
