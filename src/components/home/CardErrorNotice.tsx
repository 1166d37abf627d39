import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/ApiError';
import { Notice } from '@/components/ui/Notice';
import { useRetryCountdown } from '@/hooks/useRetryCountdown';

interface CardErrorNoticeProps {
  error: Error;
  onRetry: () => void;
}

/** Explains why a card has no forecast at all. */
export function CardErrorNotice({ error, onRetry }: CardErrorNoticeProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common' });
  const seconds = useRetryCountdown(error);
  const isOffline = getErrorKind(error) === 'network';
  const title = t(isOffline ? 'errors.offlineTitle' : 'errors.failedTitle');

  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={seconds > 0 ? t('freshness.rateLimited', { seconds }) : title}
      action={{ label: t('retry'), onPress: onRetry, disabled: seconds > 0 }}
      className="mx-2 mb-2"
    />
  );
}
