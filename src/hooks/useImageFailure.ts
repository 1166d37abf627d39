import { useState } from 'react';

import { useIsOnline } from './useDeviceEvents';

/** Tracks whether the image at `url` failed to load. A change of connection allows a retry. */
export function useImageFailure(url: string | null | undefined): {
  hasFailed: boolean;
  reportFailure: () => void;
} {
  const attemptKey = `${useIsOnline()} ${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) setFailedAttemptKey(null);

  return {
    hasFailed: failedAttemptKey === attemptKey,
    reportFailure: () => setFailedAttemptKey(attemptKey),
  };
}
