import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { WeatherSymbol } from '@/api/types';
import type { DayPhase } from '@/domain/sun';

import { LANDSCAPE_LAYOUTS } from './landscapeLayouts';
import { createLandscapePalette } from './landscapePalette';
import { LandscapePrecipitation } from './LandscapePrecipitation';
import { LandscapeSky } from './LandscapeSky';
import { LandscapeTerrain } from './LandscapeTerrain';

interface LandscapeProps {
  symbol: WeatherSymbol;
  dayPhase: DayPhase;
  variant: keyof typeof LANDSCAPE_LAYOUTS;
}

/** A decorative golf landscape that fills its parent. */
export const Landscape = memo(function Landscape({ symbol, dayPhase, variant }: LandscapeProps) {
  const layout = LANDSCAPE_LAYOUTS[variant];
  const palette = createLandscapePalette(symbol, dayPhase, layout.backgroundDimRatio);

  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', pointerEvents: 'none' }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={layout.viewBox}
        preserveAspectRatio={layout.preserveAspectRatio}
      >
        <LandscapeSky symbol={symbol} dayPhase={dayPhase} palette={palette} layout={layout} />
        <LandscapeTerrain palette={palette} summitX={layout.summitX} />
        <LandscapePrecipitation symbol={symbol} palette={palette} />
      </Svg>
      <LinearGradient {...layout.scrim} style={StyleSheet.absoluteFill} />
    </View>
  );
});
