import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/ApiError';
import { formatTimestamp, MINUTE_MS } from '@/domain/time';
import { useIsOnline } from '@/hooks/useDeviceEvents';
import { useRetryCountdown } from '@/hooks/useRetryCountdown';
import { useNow } from '@/stores/clock';

import { Notice } from './Notice';

const OUTDATED_AFTER_MS = 90 * MINUTE_MS;

interface LastUpdatedBarProps {
  /** When the data on screen was read from its source. */
  updatedTime: number;
  error: Error | null;
  onRetry: () => void;
  className?: string;
}

/** Appears over cached data when offline, after a failed refresh, or when the data is old. */
export function LastUpdatedBar({
  updatedTime,
  error,
  onRetry,
  className,
}: LastUpdatedBarProps): ReactElement | null {
  const { t } = useTranslation('translation', { keyPrefix: 'common' });
  const now = useNow();
  const isOnline = useIsOnline();
  const seconds = useRetryCountdown(error);
  const isOffline = !isOnline || (error !== null && getErrorKind(error) === 'network');

  function describeCause(): string | null {
    if (isOffline) return t('freshness.offline');
    if (seconds > 0) return t('freshness.rateLimited', { seconds });
    return error && t('freshness.failed');
  }

  const cause = describeCause();
  if (!cause && now - updatedTime <= OUTDATED_AFTER_MS) return null;

  const lastUpdated = t('freshness.lastUpdated', { time: formatTimestamp(updatedTime, now) });
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'clock-alert-outline'}
      message={cause ? cause + t('separator') + lastUpdated : lastUpdated}
      action={{ label: t('retry'), onPress: () => onRetry(), disabled: seconds > 0 }}
      className={className}
    />
  );
}
