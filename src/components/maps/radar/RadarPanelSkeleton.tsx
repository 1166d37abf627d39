import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingRegion } from '@/components/ui/LoadingRegion';
import { Skeleton } from '@/components/ui/Skeleton';

export function RadarPanelSkeleton(): ReactElement {
  return (
    <LoadingRegion className="h-[111px] gap-[30px]">
      <View className="h-12 flex-row items-center gap-2.5">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="gap-2">
          <Skeleton className="h-5 w-32 rounded-full" />
          <Skeleton className="h-3 w-16 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-1.5 rounded-full" />
    </LoadingRegion>
  );
}
