import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/theme';

/** Returns a list's `refreshControl`, which spins only for a refresh that the user pulled. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
  progressViewOffset?: number,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refresh().finally(() => setIsRefreshing(false));
      }}
      progressViewOffset={progressViewOffset}
      tintColor={colors.foreground}
      colors={[colors.accent]}
      progressBackgroundColor={colors.raised}
    />
  );
}
