import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/theme';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common.crash' });
  return (
    <ScrollView className="bg-canvas" contentContainerClassName="grow py-12">
      <EmptyState
        icon="alert-circle-outline"
        color={colors.danger}
        title={t('title')}
        message={t('message')}
      >
        <Button label={t('action')} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}
