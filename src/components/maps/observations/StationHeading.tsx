import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIosAnnouncement } from '@/hooks/useIosAnnouncement';
import type { Observation } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { useFormatters } from '@/hooks/useFormatters';
import { colors } from '@/theme';

import { MAX_PANEL_FONT_SCALE } from '../MapPanel';

interface StationHeadingProps {
  station: Observation;
  /** Previous and next step through them, including those whose marker has no room. */
  stations: Observation[];
  onSelect: (station: Observation | undefined) => void;
}

export function StationHeading({ station, stations, onSelect }: StationHeadingProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'observations' });
  const { formatName } = useFormatters();
  const index = stations.indexOf(station);
  useIosAnnouncement(formatName(station));
  return (
    <View className="flex-row items-center gap-1.5">
      <View accessible aria-live="polite" className="flex-1">
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {formatName(station)}
        </AppText>
        <AppText
          variant="caption"
          color={colors.muted}
          maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
        >
          {t('stationPosition', {
            distanceKm: station.distanceKm.toFixed(1),
            elevationM: Math.round(station.elevationM),
          })}
        </AppText>
      </View>
      <RoundButton
        icon="chevron-left"
        label={t('previousStation')}
        disabled={index === 0}
        onPress={() => onSelect(stations[index - 1])}
      />
      <RoundButton
        icon="chevron-right"
        label={t('nextStation')}
        disabled={index === stations.length - 1}
        onPress={() => onSelect(stations[index + 1])}
      />
    </View>
  );
}
