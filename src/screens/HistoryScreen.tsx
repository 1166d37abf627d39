import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { HistoryList } from '@/components/history/HistoryList';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabScreen } from '@/components/ui/TabScreen';
import { clearHistory, useHistoryStore } from '@/stores/history';
import { dismissToast } from '@/stores/toast';
import { tabColors } from '@/theme';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useHistoryStore((state) => state.entries);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasEntries = entries.length > 0;

  function confirmClear(): void {
    // An open toast's Undo could restore an entry.
    dismissToast();
    clearHistory();
    setIsConfirming(false);
  }

  return (
    <TabScreen
      title={t('common.tabs.History')}
      actions={
        hasEntries && (
          <Button
            variant="secondary"
            size="small"
            label={t('history.clear')}
            onPress={() => setIsConfirming(true)}
          />
        )
      }
    >
      {hasEntries ? (
        <HistoryList entries={entries} />
      ) : (
        <ScrollView contentContainerClassName="grow">
          <EmptyState
            icon="history"
            color={tabColors.History}
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          >
            <Button
              icon="magnify"
              label={t('history.emptyAction')}
              onPress={() => navigation.navigate('MainTabs', { screen: 'Search' })}
            />
          </EmptyState>
        </ScrollView>
      )}
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('history.clearTitle')}
        message={t('history.clearMessage')}
        confirmLabel={t('history.clearConfirm')}
        onConfirm={confirmClear}
        onCancel={() => setIsConfirming(false)}
      />
    </TabScreen>
  );
}
