import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

import type { LightningStatus } from './useRadarPlayback';

/** JMA's four activity levels, as they appear in the tiles. */
const LEVEL_COLORS = ['#FAF500', '#FFAA00', '#FF2800', '#C800FF'];
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE } as const;

/** One line in every status, so that the panel keeps its height during playback. */
export function LightningLegend({ status }: { status: LightningStatus }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'radar.lightning' });
  return (
    <View accessible className="flex-row items-center gap-1.5 py-0.5">
      <Icon name="lightning-bolt" size={14} color={colors.warning} />
      {status === 'loaded' ? (
        <>
          <AppText {...TEXT_PROPS}>{t('lowestLevel')}</AppText>
          <View className="h-1.5 flex-1 flex-row overflow-hidden rounded-full">
            {LEVEL_COLORS.map((color) => (
              <View key={color} className="flex-1" style={{ backgroundColor: color }} />
            ))}
          </View>
          <AppText {...TEXT_PROPS}>{t('highestLevel')}</AppText>
        </>
      ) : (
        <AppText {...TEXT_PROPS} color={colors.warning} className="shrink">
          {t(status === 'loading' ? 'loading' : 'missing')}
        </AppText>
      )}
    </View>
  );
}
