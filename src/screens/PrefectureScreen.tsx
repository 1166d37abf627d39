import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TargetType } from '@/api/types';
import { PrefectureTargetList } from '@/components/search/PrefectureTargetList';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useRegionName, useRegions } from '@/hooks/useRegions';
import type { RootScreenProps } from '@/navigators/routes';

import { NotFoundScreen } from './NotFoundScreen';

export function PrefectureScreen({ route }: RootScreenProps<'Prefecture'>): ReactElement {
  const { t } = useTranslation();
  const { formatName } = useFormatters();
  const [targetType, setTargetType] = useState<TargetType>('course');
  const contents = useRegions()
    .flatMap((region) => region.prefectures)
    .find(({ prefecture }) => prefecture.code === route.params.prefectureCode);
  const regionName = useRegionName(contents?.prefecture.region ?? '');
  if (!contents) return <NotFoundScreen />;

  const title = formatName(contents.prefecture);
  return (
    <StackScreen title={title} subtitle={regionName === title ? undefined : regionName}>
      <View className="px-4 pb-1 pt-1">
        <SegmentedControl<TargetType>
          label={t('search.listType')}
          value={targetType}
          onChange={setTargetType}
          options={[
            { value: 'course', label: t('search.courseTab', { total: contents.courses.length }) },
            {
              value: 'municipality',
              label: t('search.municipalityTab', { total: contents.municipalities.length }),
            },
          ]}
        />
      </View>
      <PrefectureTargetList key={targetType} contents={contents} targetType={targetType} />
    </StackScreen>
  );
}
