import { useCallback, useSyncExternalStore } from 'react';

import { ApiError } from '@/api/ApiError';
import { SECOND_MS } from '@/domain/time';

/** Returns the seconds left in the backoff that `error` started, or 0. */
export function useRetryCountdown(error: Error | null): number {
  const retryTime = error instanceof ApiError ? error.retryTime : null;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = retryTime === null ? undefined : setInterval(onChange, SECOND_MS);
      return () => clearInterval(timer);
    },
    [retryTime],
  );

  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((retryTime ?? 0) - Date.now()) / SECOND_MS)),
  );
}
