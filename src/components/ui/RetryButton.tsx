import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface RetryButtonProps {
  /** Called without the press event, so it can be a query's `refetch`. */
  onRetry: () => void;
  disabled?: boolean;
}

export function RetryButton({ onRetry, disabled }: RetryButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      icon="refresh"
      label={t('common.retry')}
      disabled={disabled}
      onPress={() => onRetry()}
    />
  );
}
