import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionRow } from '@/components/settings/ActionRow';
import { AppIdentityRow } from '@/components/settings/AppIdentityRow';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { LocalDataSettings } from '@/components/settings/LocalDataSettings';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { TabScreen } from '@/components/ui/TabScreen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TabScreen title={t('common.tabs.Settings')}>
      <ScrollView contentContainerClassName="gap-5 px-4 pb-6">
        <DisplaySettings />
        <SettingsSection title={t('settings.aboutSection')}>
          <AppIdentityRow />
          <ActionRow
            icon="script-text-outline"
            label={t('settings.licences.title')}
            onPress={() => navigation.navigate('Licences')}
          />
        </SettingsSection>
        <LocalDataSettings />
      </ScrollView>
    </TabScreen>
  );
}
