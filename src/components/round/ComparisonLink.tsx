import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/theme';

export function ComparisonLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('round.comparison.title')}
      onPress={() => navigation.navigate('Comparison')}
      className="flex-row items-center gap-3 rounded-panel border border-outline bg-panel p-3"
    >
      <IconBadge icon="calendar-star" color={colors.accent} />
      <View className="flex-1">
        <AppText weight="bold">{t('round.comparison.title')}</AppText>
        <AppText variant="caption" color={colors.muted}>
          {t('round.comparison.subtitle')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color={colors.muted} />
    </Touchable>
  );
}
