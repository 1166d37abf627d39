import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '@/components/artwork/Landscape';
import { createLandscapePalette } from '@/components/artwork/landscapePalette';
import { ForecastCredit } from '@/components/forecast/ForecastCredit';
import { HomeRoundsSection } from '@/components/round/HomeRoundsSection';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors } from '@/theme';

import { RecentHistory } from './RecentHistory';

const SCENE = { symbol: 'partly_cloudy', dayPhase: 'dusk' } as const;
/** Continues the sky behind the status bar, which the content does not scroll under. */
const STATUS_BAR_COLOR = createLandscapePalette(SCENE.symbol, SCENE.dayPhase, 0).zenith;
const LANDSCAPE_HEIGHT_RATIO = 0.51;

/** Home while My Course is empty. */
export function EmptyHome({ onAddCourse }: { onAddCourse: () => void }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  return (
    <View className="flex-1 bg-canvas">
      <View style={{ height: insets.top, backgroundColor: STATUS_BAR_COLOR }} />
      <ScrollView bounces={false}>
        <View className="px-5 pt-5" style={{ height: Math.round(height * LANDSCAPE_HEIGHT_RATIO) }}>
          <Landscape {...SCENE} variant="header" />
          <AppText role="heading" variant="title">
            {t('common.appName')}
          </AppText>
        </View>
        <View className="-mt-7 px-4 pb-4">
          <HomeRoundsSection footer={<ForecastCredit />} />
          <View className="gap-1.5 pb-5">
            <AppText role="heading" variant="headline" className="text-center">
              {t('home.emptyTitle')}
            </AppText>
            <AppText color={colors.muted} className="text-center">
              {t('home.emptyMessage')}
            </AppText>
            <Button
              icon="plus"
              label={t('home.addCourse')}
              onPress={onAddCourse}
              className="mx-4 mt-3"
            />
          </View>
          <RecentHistory />
        </View>
      </ScrollView>
    </View>
  );
}
