import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingRegion } from '@/components/ui/LoadingRegion';
import { Skeleton } from '@/components/ui/Skeleton';

export function ListSkeleton(): ReactElement {
  return (
    <LoadingRegion className="shrink gap-3 overflow-hidden">
      <View className="overflow-hidden rounded-panel border border-outline bg-panel">
        <Skeleton className="aspect-video w-full" />
        <View className="p-4">
          <TitleSkeleton />
        </View>
      </View>
      <CardSkeleton />
      <CardSkeleton />
    </LoadingRegion>
  );
}

export function NextPageSkeleton(): ReactElement {
  return (
    <LoadingRegion className="shrink gap-3 overflow-hidden">
      <CardSkeleton />
    </LoadingRegion>
  );
}

export function ReaderSkeleton(): ReactElement {
  return (
    <LoadingRegion className="shrink gap-3 overflow-hidden">
      <Skeleton className="aspect-video w-full" />
      <View className="gap-10 px-5 pt-3">
        <TitleSkeleton />
        <View className="gap-4">
          <Skeleton className="h-4 rounded" />
          <Skeleton className="h-4 rounded" />
          <Skeleton className="h-4 w-2/3 rounded" />
        </View>
      </View>
    </LoadingRegion>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3.5 rounded-panel border border-outline bg-panel p-2.5">
      <Skeleton className="aspect-[5/4] w-[35%] rounded-xl" />
      <View className="flex-1">
        <TitleSkeleton />
      </View>
    </View>
  );
}

function TitleSkeleton(): ReactElement {
  return (
    <View className="gap-3">
      <Skeleton className="h-3 w-14 rounded" />
      <Skeleton className="h-5 w-11/12 rounded" />
      <Skeleton className="h-3 w-24 rounded" />
    </View>
  );
}
