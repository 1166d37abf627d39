import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/ApiError';
import { useRetryCountdown } from '@/hooks/useRetryCountdown';

import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error;
  onRetry: () => void;
  className?: string;
}

/** The one-line form of ErrorState, for a card or a row. */
export function ErrorNotice({ error, onRetry, className }: ErrorNoticeProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common' });
  const seconds = useRetryCountdown(error);
  const isOffline = getErrorKind(error) === 'network';
  const title = t(isOffline ? 'errors.offlineTitle' : 'errors.failedTitle');

  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      message={seconds > 0 ? t('freshness.rateLimited', { seconds }) : title}
      action={{ label: t('retry'), onPress: () => onRetry(), disabled: seconds > 0 }}
      className={className}
    />
  );
}
