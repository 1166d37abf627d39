import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AreaDotMap } from '@/components/search/AreaDotMap';
import { PrefectureRow } from '@/components/search/PrefectureRow';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRegionName, useRegions } from '@/hooks/useRegions';
import type { RootScreenProps } from '@/navigators/routes';
import { colors } from '@/theme';

import { NotFoundScreen } from './NotFoundScreen';

const MAP_GRID_SIZE = 26;

export function RegionScreen({ route, navigation }: RootScreenProps<'Region'>): ReactElement {
  const { t } = useTranslation();
  const region = useRegions().find(({ name }) => name === route.params.region);
  const regionName = useRegionName(route.params.region);
  if (!region) return <NotFoundScreen />;

  return (
    <StackScreen
      title={regionName}
      subtitle={t('search.courseCount', { count: region.courses.length })}
    >
      <ScrollView contentContainerClassName="px-4 pb-4 pt-1">
        <Panel className="mb-1 gap-2 p-4">
          <View className="h-40">
            <AreaDotMap area={region} gridSize={MAP_GRID_SIZE} />
          </View>
          <View aria-hidden className="flex-row items-center gap-1.5">
            <View className="h-1.5 w-1.5 rounded-full bg-accent" />
            <AppText variant="caption" color={colors.muted}>
              {t('search.mapLegend')}
            </AppText>
          </View>
        </Panel>
        {region.prefectures.map((contents) => (
          <PrefectureRow
            key={contents.prefecture.code}
            contents={contents}
            onPress={() =>
              navigation.navigate('Prefecture', { prefectureCode: contents.prefecture.code })
            }
          />
        ))}
      </ScrollView>
    </StackScreen>
  );
}
