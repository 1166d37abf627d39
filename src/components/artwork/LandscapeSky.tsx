import { useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import type { WeatherSymbol } from '@/api/types';
import type { DayPhase } from '@/domain/sun';

import { SCENE_BOUNDS, type LandscapeLayout } from './landscapeLayouts';
import type { LandscapePalette } from './landscapePalette';
import { createScatterPath } from './scatterPath';

const HORIZON_Y = 246;
const SUN_COLORS = { day: '#FFF6CF', dusk: '#FFE3A3', night: '#F8F1CE' } as const;
const STARS_PATH = createScatterPath(70, 215, 'h.1');
const CLOUD_PATH =
  'M-38 0a7 7 0 0 1 2-13.7 12 12 0 0 1 17-8.5A17 17 0 0 1 13.5-19a11 11 0 0 1 15.5 7A6.2 6.2 0 0 1 33 0ZM-8 4h52a2.5 2.5 0 0 1 0 5H-8a2.5 2.5 0 0 1 0-5Z';
const CRESCENT_PATH = 'M-.1-.85A.86.86 0 1 0 .82.25.72.72 0 0 1-.1-.85Z';
const LOWER_OVERCAST_PATH =
  'M-140 0H390V160a30 30 0 0 1-40 6 42 42 0 0 1-66-8 30 30 0 0 1-46 2 48 48 0 0 1-76 4 30 30 0 0 1-46 4 46 46 0 0 1-74-4 34 34 0 0 1-52 4 46 46 0 0 1-72-2 38 38 0 0 1-58 0Z';
const UPPER_OVERCAST_PATH =
  'M-140 0H390V132a44 44 0 0 1-66 2 34 34 0 0 1-52-6 52 52 0 0 1-80 2 34 34 0 0 1-50 6 54 54 0 0 1-84-4 36 36 0 0 1-54 6 52 52 0 0 1-80 0 42 42 0 0 1-64 0Z';
const LIGHTNING_PATH = 'M2 182l-15 27h9l-10 27 26-35h-10l10-19Z';

interface LandscapeSkyProps {
  symbol: WeatherSymbol;
  dayPhase: DayPhase;
  palette: LandscapePalette;
  layout: LandscapeLayout;
}

export function LandscapeSky({ symbol, dayPhase, palette, layout }: LandscapeSkyProps) {
  const skyGradientId = useId();
  const glowGradientId = useId();
  const isSunVisible = symbol === 'clear' || symbol === 'partly_cloudy';
  const isOvercast = !isSunVisible && symbol !== 'fog';
  const hasLowClouds = symbol === 'partly_cloudy' || symbol === 'cloudy';
  const { x: sunX, radius } = layout.sun;
  const sunY = layout.sun.y + (dayPhase === 'dusk' ? radius : 0);
  const sunColor = SUN_COLORS[dayPhase];

  return (
    <>
      <Defs>
        <LinearGradient
          id={skyGradientId}
          x1={0}
          y1={0}
          x2={0}
          y2={HORIZON_Y}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor={palette.zenith} />
          <Stop offset={layout.skyMiddleY / HORIZON_Y} stopColor={palette.middle} />
          <Stop offset={1} stopColor={palette.horizon} />
        </LinearGradient>
        <RadialGradient id={glowGradientId}>
          <Stop
            offset={0.3}
            stopColor={sunColor}
            stopOpacity={dayPhase === 'night' ? 0.16 : 0.55 * (1 - layout.backgroundDimRatio)}
          />
          <Stop offset={1} stopColor={sunColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect {...SCENE_BOUNDS} fill={`url(#${skyGradientId})`} />
      {isSunVisible && dayPhase === 'night' && (
        <Path
          d={STARS_PATH}
          stroke="#FFFFFF"
          strokeOpacity={0.38}
          strokeWidth={1.7}
          strokeLinecap="round"
        />
      )}
      {!isOvercast && (
        <Circle cx={sunX} cy={sunY} r={radius * 2.2} fill={`url(#${glowGradientId})`} />
      )}
      {isSunVisible &&
        (dayPhase === 'night' ? (
          <Path
            d={CRESCENT_PATH}
            transform={`translate(${sunX} ${sunY}) scale(${radius})`}
            fill={sunColor}
          />
        ) : (
          <Circle cx={sunX} cy={sunY} r={radius} fill={sunColor} />
        ))}
      {symbol === 'thunderstorm' && (
        <Path d={LIGHTNING_PATH} transform={`translate(${layout.lightningX} 0)`} fill="#FDE968" />
      )}
      {isOvercast && (
        <>
          <Path d={LOWER_OVERCAST_PATH} fill={palette.middle} />
          <Path d={UPPER_OVERCAST_PATH} fill={palette.overcast} fillOpacity={0.7} />
        </>
      )}
      {hasLowClouds && (
        <G fill={palette.cloud} fillOpacity={0.92}>
          {layout.clouds.map(({ x, y, scale }) => (
            <Path key={x} d={CLOUD_PATH} transform={`translate(${x} ${y}) scale(${scale})`} />
          ))}
        </G>
      )}
    </>
  );
}
