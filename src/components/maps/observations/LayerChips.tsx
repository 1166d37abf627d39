import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Observation } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { OBSERVATION_LAYERS, type ObservationLayer } from '@/domain/observations';
import { colors } from '@/theme';

import { MAX_PANEL_FONT_SCALE } from '../MapPanel';
import { useStationText } from './useStationText';

interface LayerChipsProps {
  station: Observation;
  layer: ObservationLayer;
  onChange: (layer: ObservationLayer) => void;
}

/** One chip for each layer, which also shows what `station` measures. */
export function LayerChips({ station, layer, onChange }: LayerChipsProps): ReactElement {
  const { t } = useTranslation();
  const describeMeasurement = useStationText();
  return (
    <View
      role="radiogroup"
      aria-label={t('observations.layersLabel')}
      className="my-2 flex-row flex-wrap gap-1.5"
    >
      {OBSERVATION_LAYERS.map((option) => {
        const { title, value } = describeMeasurement(station, option);
        const isSelected = option === layer;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${title}, ${value}`}
            onPress={() => onChange(option)}
            className={`min-w-[31%] grow items-center rounded-chip border px-1 py-1 ${isSelected ? 'border-foreground bg-foreground' : 'border-white/25 bg-transparent'}`}
          >
            <AppText
              variant="caption"
              color={isSelected ? colors.canvas : colors.muted}
              maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
            >
              {title}
            </AppText>
            <AppText
              weight="bold"
              color={isSelected ? colors.canvas : colors.foreground}
              maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}
            >
              {value}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
