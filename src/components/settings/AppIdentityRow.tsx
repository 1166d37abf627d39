import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme';

export function AppIdentityRow(): ReactElement {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;

  return (
    <View accessible className="flex-row items-center gap-3 border-t border-divider px-4 py-3">
      <Image
        source={require('../../../assets/icon.png')}
        style={{ width: 48, height: 48, borderRadius: 12 }}
      />
      <View className="flex-1">
        <AppText weight="bold">{t('common.appName')}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {t('settings.version', { version })}
        </AppText>
      </View>
    </View>
  );
}
