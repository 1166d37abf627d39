import type { ReactElement } from 'react';

import { LastUpdatedBar } from '@/components/ui/LastUpdatedBar';
import type { ForecastQuery } from '@/hooks/useForecast';

interface ForecastStatusBarProps {
  query: ForecastQuery;
  className?: string;
}

export function ForecastStatusBar({
  query,
  className,
}: ForecastStatusBarProps): ReactElement | null {
  const { data, error, refetch } = query;
  if (!data) return null;
  return (
    <LastUpdatedBar
      updatedTime={Date.parse(data.fetchedAt)}
      error={error}
      onRetry={refetch}
      className={className}
    />
  );
}
