import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { isCalm } from '@/domain/holeWind';
import type { ObservationLayer } from '@/domain/observations';
import { STATION_DOT_SIZE, STATION_PILL_SIZE } from '@/domain/stationLayout';
import { colors } from '@/theme';

import { MapWindArrow } from '../MapWindArrow';
import { DRY_COLOR, getPrecipitationColor, getTemperatureColor } from './layerColors';

interface StationMarkerProps {
  layer: ObservationLayer;
  value: number | null;
  windFromDeg: number | null;
  text: string;
  isDot: boolean;
  isSelected: boolean;
}

export function StationMarker({
  text,
  isDot,
  isSelected,
  ...symbolProps
}: StationMarkerProps): ReactElement {
  if (isDot) {
    return (
      <View
        className="rounded-full border-2 border-canvas"
        style={{ ...STATION_DOT_SIZE, backgroundColor: DRY_COLOR }}
      />
    );
  }
  return (
    <View
      className={`flex-row items-center justify-center gap-px rounded-full border px-0.5 ${isSelected ? 'border-canvas bg-foreground' : 'border-outline bg-scrim'}`}
      style={{ minWidth: STATION_PILL_SIZE.width, height: STATION_PILL_SIZE.height }}
    >
      <StationSymbol {...symbolProps} />
      <AppText
        weight="bold"
        color={isSelected ? colors.canvas : colors.foreground}
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize: 11, lineHeight: 18 }}
      >
        {text}
      </AppText>
    </View>
  );
}

function StationSymbol({
  layer,
  value,
  windFromDeg,
}: Pick<StationMarkerProps, 'layer' | 'value' | 'windFromDeg'>): ReactElement | null {
  if (value === null) return null;
  if (layer === 'wind') {
    if (windFromDeg === null && !isCalm(value)) return null;
    return <MapWindArrow windMs={value} windFromDeg={windFromDeg ?? 0} size={17} />;
  }
  const getColor = layer === 'temperature' ? getTemperatureColor : getPrecipitationColor;
  return (
    <View
      testID="station-dot"
      className="mr-0.5 h-3 w-3 rounded-full border border-canvas"
      style={{ backgroundColor: getColor(value) }}
    />
  );
}
