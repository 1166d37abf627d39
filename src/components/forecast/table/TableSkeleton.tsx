import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Skeleton } from '@/components/ui/Skeleton';

const ROW_COUNT = 8;

export function TableSkeleton(): ReactElement {
  return (
    <Panel className="pt-[38px]">
      <View className="h-9 justify-center bg-raised px-3">
        <Skeleton className="h-3 w-28 rounded-full" />
      </View>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View
          key={index}
          className="mx-3 h-12 flex-row items-center justify-between border-b border-divider"
        >
          <Skeleton className="h-3.5 w-8 rounded-full" />
          <Skeleton className="h-7 w-7 rounded-full" />
          <Skeleton className="h-3.5 w-8 rounded-full" />
          <Skeleton className="h-3.5 w-7 rounded-full" />
          <Skeleton className="h-3.5 w-7 rounded-full" />
          <Skeleton className="h-3.5 w-12 rounded-full" />
        </View>
      ))}
    </Panel>
  );
}
