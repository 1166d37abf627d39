import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingRegion } from '@/components/ui/LoadingRegion';
import { Skeleton } from '@/components/ui/Skeleton';

const NAME_WIDTH_CLASS_NAMES = ['w-3/5', 'w-2/5', 'w-4/5', 'w-1/2'];

export function SearchResultsSkeleton(): ReactElement {
  return (
    <LoadingRegion className="px-4 pt-6">
      {NAME_WIDTH_CLASS_NAMES.map((widthClassName) => (
        <View key={widthClassName} className="h-16 flex-row items-center gap-3">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className={`h-3.5 rounded-full ${widthClassName}`} />
            <Skeleton className="h-2.5 w-1/3 rounded-full" />
          </View>
        </View>
      ))}
    </LoadingRegion>
  );
}
