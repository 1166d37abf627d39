import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Observation } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { isObservationStale } from '@/domain/observations';
import { formatTimestamp } from '@/domain/time';
import { useNow } from '@/stores/clock';
import { colors } from '@/theme';

import { MAX_PANEL_FONT_SCALE } from '../MapPanel';

export function ObservationTime({ station }: { station: Observation }): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'observations' });
  const now = useNow();
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <AppText variant="caption" weight="bold" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
        {t('observedAt', { time: formatTimestamp(Date.parse(station.observedAt), now) })}
      </AppText>
      {isObservationStale(station, now) && <Pill label={t('stale')} color={colors.warning} />}
    </View>
  );
}
