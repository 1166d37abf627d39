import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import type { Region } from '@/domain/browse';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRegionName, useRegions } from '@/hooks/useRegions';
import { colors } from '@/theme';

import { AreaDotMap } from './AreaDotMap';

const MAP_GRID_SIZE = 15;

export const RegionGrid = memo(function RegionGrid(): ReactElement {
  const { t } = useTranslation();
  const widthClassName = useIsLargeText() ? 'w-full' : 'w-1/2';
  const navigation = useNavigation();
  const regions = useRegions();

  function openRegion({ name, prefectures }: Region): void {
    const onlyPrefecture = prefectures.length === 1 ? prefectures[0]?.prefecture : undefined;
    Keyboard.dismiss();
    if (onlyPrefecture) navigation.navigate('Prefecture', { prefectureCode: onlyPrefecture.code });
    else navigation.navigate('Region', { region: name });
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerClassName="px-4 pb-3 pt-2"
    >
      <AppText role="heading" variant="heading" className="pb-1.5">
        {t('search.browseTitle')}
      </AppText>
      <View className="-mx-[5px] flex-row flex-wrap">
        {regions.map((region) => (
          <Touchable
            key={region.name}
            onPress={() => openRegion(region)}
            className={`p-[5px] ${widthClassName}`}
          >
            <RegionCard region={region} />
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
});

function RegionCard({ region }: { region: Region }): ReactElement {
  const { t } = useTranslation();
  const name = useRegionName(region.name);
  // The maps follow in a second render, so that they do not delay the tab's first frame.
  const showsMap = useDeferredValue(true, false);
  return (
    <Panel className="grow gap-1.5 px-3.5 pb-2.5 pt-3">
      <View className="h-[68px]">
        {showsMap && <AreaDotMap area={region} gridSize={MAP_GRID_SIZE} />}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <AppText variant="label" weight="bold">
          {name}
        </AppText>
        <AppText variant="caption" color={colors.muted}>
          {t('search.courseCount', { count: region.courses.length })}
        </AppText>
      </View>
    </Panel>
  );
}
