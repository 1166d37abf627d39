import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeleteLocalData } from '@/hooks/useDeleteLocalData';
import { showToast } from '@/stores/toast';

import { ActionRow } from './ActionRow';
import { SettingsSection } from './SettingsSection';

export function LocalDataSettings(): ReactElement {
  const { t, i18n } = useTranslation();
  const deleteLocalData = useDeleteLocalData();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    // Deleting resets the language, and this render's `t` keeps the previous one.
    try {
      await deleteLocalData();
      showToast({ tone: 'success', message: i18n.t('settings.deletion.succeeded') });
    } catch {
      showToast({ tone: 'error', message: i18n.t('settings.deletion.failed') });
    }
  }

  return (
    <SettingsSection title={t('settings.dataSection')} note={t('settings.dataNote')}>
      <ActionRow
        isDestructive
        icon="trash-can-outline"
        label={t('settings.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsSection>
  );
}
