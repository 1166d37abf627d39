import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/api/ApiError';
import { useRetryCountdown } from '@/hooks/useRetryCountdown';
import { colors } from '@/theme';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { RetryButton } from './RetryButton';

interface ErrorStateProps {
  error: Error;
  onRetry: () => void;
}

/** Explains a failed request when there is no cached data to show. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common' });
  const seconds = useRetryCountdown(error);

  function describeError(): { icon: IconName; title: string; message: string } {
    switch (getErrorKind(error)) {
      case 'network':
        return {
          icon: 'cloud-off-outline',
          title: t('errors.offlineTitle'),
          message: t('errors.offlineMessage'),
        };
      case 'rateLimited':
        return {
          icon: 'timer-sand',
          title: t('errors.rateLimitedTitle'),
          message:
            seconds > 0
              ? t('errors.rateLimitedMessage', { seconds })
              : t('errors.rateLimitEndedMessage'),
        };
      default:
        return {
          icon: 'alert-circle-outline',
          title: t('errors.failedTitle'),
          message: t('errors.failedMessage'),
        };
    }
  }

  return (
    <EmptyState {...describeError()} color={colors.warning}>
      <RetryButton onRetry={onRetry} disabled={seconds > 0} />
    </EmptyState>
  );
}
