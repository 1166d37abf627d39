import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { StackScreen } from '@/components/ui/StackScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'common.notFound' });
  const navigation = useNavigation();
  return (
    <StackScreen footer="inset">
      <ScrollView contentContainerClassName="grow pb-16">
        <EmptyState icon="map-marker-question-outline" title={t('title')} message={t('message')}>
          <Button
            icon="magnify"
            label={t('action')}
            onPress={() =>
              navigation.dispatch(StackActions.popTo('MainTabs', { screen: 'Search' }))
            }
          />
        </EmptyState>
      </ScrollView>
    </StackScreen>
  );
}
