import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { PrefectureRow } from '@/components/search/PrefectureRow';
import { RegionSummary } from '@/components/search/RegionSummary';
import { StackScreen } from '@/components/ui/StackScreen';
import { useRegionName, useRegions } from '@/hooks/useRegions';
import type { RootScreenProps } from '@/navigators/routes';

import { NotFoundScreen } from './NotFoundScreen';

export function RegionScreen({ route, navigation }: RootScreenProps<'Region'>): ReactElement {
  const region = useRegions().find(({ name }) => name === route.params.region);
  const regionName = useRegionName(route.params.region);
  if (!region) return <NotFoundScreen />;

  return (
    <StackScreen title={regionName}>
      <ScrollView contentContainerClassName="px-4 pb-4 pt-1">
        <RegionSummary region={region} />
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
