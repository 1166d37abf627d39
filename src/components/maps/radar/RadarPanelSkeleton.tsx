import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

export function RadarPanelSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="h-[111px] gap-[30px]"
    >
      <View className="h-12 flex-row items-center gap-2.5">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="gap-2">
          <Skeleton className="h-5 w-32 rounded-full" />
          <Skeleton className="h-3 w-16 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-1.5 rounded-full" />
    </View>
  );
}
