import { Path } from 'react-native-svg';

import type { WeatherSymbol } from '@/api/types';

import { SCENE_BOUNDS } from './landscapeLayouts';
import type { LandscapePalette } from './landscapePalette';
import { createScatterPath } from './scatterPath';

const { height } = SCENE_BOUNDS;
const HEAVY_RAIN_PATH = createScatterPath(300, height, 'l-7 18');
const RAIN_PATHS: Partial<Record<WeatherSymbol, string>> = {
  light_rain: createScatterPath(130, height, 'l-1.5 7'),
  rain: createScatterPath(210, height, 'l-4 13'),
  heavy_rain: HEAVY_RAIN_PATH,
  thunderstorm: HEAVY_RAIN_PATH,
};
const SNOW_PATH = createScatterPath(120, 210, 'h.1');
const LARGE_SNOW_PATH = createScatterPath(47, 210, 'm23 0h.1');
const FOG_PATH =
  'M-140 226H40M150 214H268M300 230H390M-60 248H120M190 244H330M20 270H250M-140 282H-30M350 286H390';

interface LandscapePrecipitationProps {
  symbol: WeatherSymbol;
  palette: LandscapePalette;
}

/** Rain, snow or fog in front of the terrain. */
export function LandscapePrecipitation({ symbol, palette }: LandscapePrecipitationProps) {
  if (symbol === 'fog') {
    return (
      <Path
        d={FOG_PATH}
        stroke={palette.horizon}
        strokeOpacity={0.6}
        strokeWidth={13}
        strokeLinecap="round"
      />
    );
  }
  if (symbol === 'snow') {
    // Flakes start below the header's text, which white dots would make harder to read.
    const flakeProps = {
      transform: 'translate(0 146)',
      stroke: '#FFFFFF',
      strokeLinecap: 'round',
    } as const;
    return (
      <>
        <Path d={SNOW_PATH} {...flakeProps} strokeOpacity={0.6} strokeWidth={2.2} />
        <Path d={LARGE_SNOW_PATH} {...flakeProps} strokeOpacity={0.85} strokeWidth={3.8} />
      </>
    );
  }
  const rainPath = RAIN_PATHS[symbol];
  return rainPath ? (
    <Path
      d={rainPath}
      stroke="#CFE3FA"
      strokeOpacity={0.24}
      strokeWidth={1.1}
      strokeLinecap="round"
    />
  ) : null;
}
