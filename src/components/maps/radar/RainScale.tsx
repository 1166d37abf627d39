import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme';

import { RAIN_BANDS } from '../rainBands';

const UNIT = 'mm/h';
const TEXT_PROPS = {
  color: colors.muted,
  maxFontSizeMultiplier: 1.4,
  style: { fontSize: 11, lineHeight: 16 },
};

export function RainScale(): ReactElement {
  const { t } = useTranslation();
  const limits = RAIN_BANDS.map(({ minimumMm }) => minimumMm);
  return (
    <View
      accessible
      role="img"
      aria-label={`${t('radar.legend')}: ${limits.join(', ')} ${UNIT}`}
      className="mt-1.5 flex-row items-end gap-1"
    >
      <View className="flex-1 gap-0.5">
        <View className="h-1.5 flex-row overflow-hidden rounded-full">
          {RAIN_BANDS.map(({ color }) => (
            <View key={color} className="flex-1" style={{ backgroundColor: color }} />
          ))}
        </View>
        <View className="flex-row">
          {limits.map((limit) => (
            <AppText key={limit} {...TEXT_PROPS} className="flex-1">
              {limit}
            </AppText>
          ))}
        </View>
      </View>
      <AppText {...TEXT_PROPS}>{UNIT}</AppText>
    </View>
  );
}
