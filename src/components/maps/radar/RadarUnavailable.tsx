import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { RetryButton } from '@/components/ui/RetryButton';
import { colors } from '@/theme';

import { isConnectionError } from './frameQueue';

interface RadarUnavailableProps {
  /** A rate limit or a lost connection gets its own explanation. */
  error?: Error;
  onRetry: () => void;
}

/** Replaces the map, because a map without radar tiles looks like dry weather. */
export function RadarUnavailable({ error, onRetry }: RadarUnavailableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerClassName="grow">
      {error && isConnectionError(error) ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <EmptyState
          icon="radar"
          color={colors.warning}
          title={t('radar.unavailableTitle')}
          message={t('radar.unavailableMessage')}
        >
          <RetryButton onRetry={onRetry} />
        </EmptyState>
      )}
    </ScrollView>
  );
}
