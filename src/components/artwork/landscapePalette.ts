import type { WeatherSymbol } from '@/api/types';
import type { DayPhase } from '@/domain/sun';

type SkyCondition = 'clear' | 'cloudy' | 'rain' | 'snow' | 'fog' | 'thunder';

const SKY_CONDITIONS: Record<WeatherSymbol, SkyCondition> = {
  clear: 'clear',
  partly_cloudy: 'clear',
  cloudy: 'cloudy',
  fog: 'fog',
  light_rain: 'rain',
  rain: 'rain',
  heavy_rain: 'rain',
  snow: 'snow',
  thunderstorm: 'thunder',
};

type SkyColors = readonly [zenith: string, middle: string, horizon: string];

// The screen's header is drawn over zenith and middle, so both keep 4.5:1 against white.
const SKY_COLORS: Record<SkyCondition, Record<DayPhase, SkyColors>> = {
  clear: {
    day: ['#0F47A6', '#1F68C9', '#B5E3FA'],
    dusk: ['#1F2260', '#83487F', '#FFB266'],
    night: ['#040820', '#0F1C4A', '#2F4D8C'],
  },
  cloudy: {
    day: ['#394B66', '#566B87', '#C5D2DF'],
    dusk: ['#272845', '#63506F', '#DDA58A'],
    night: ['#080B16', '#181F34', '#3A4664'],
  },
  rain: {
    day: ['#222F43', '#3D526B', '#8CA3B6'],
    dusk: ['#1B1D33', '#413C58', '#9A8089'],
    night: ['#060911', '#111A2A', '#2B3B52'],
  },
  snow: {
    day: ['#3B4F73', '#556A90', '#C3D1E6'],
    dusk: ['#2A2C54', '#615585', '#D9B0B8'],
    night: ['#090E22', '#1A2546', '#42547F'],
  },
  fog: {
    day: ['#46555F', '#5C6C76', '#D3DCDE'],
    dusk: ['#343349', '#69596D', '#D8B7A6'],
    night: ['#0B0F17', '#1E2633', '#4A5666'],
  },
  thunder: {
    day: ['#191A30', '#37395A', '#8789A8'],
    dusk: ['#17122B', '#3D2B52', '#976C85'],
    night: ['#060512', '#17142F', '#3D3766'],
  },
};

/** The fraction of the horizon's colour that the most distant surface takes. */
const HAZE_RATIOS: Record<SkyCondition, number> = {
  clear: 0.3,
  cloudy: 0.45,
  rain: 0.6,
  snow: 0.4,
  fog: 0.9,
  thunder: 0.35,
};

/** The fraction of the zenith's colour that every surface takes for lack of light. */
const PHASE_SHADE_RATIOS: Record<DayPhase, number> = { day: 0, dusk: 0.3, night: 0.55 };
const OVERCAST_SHADE_RATIOS: Record<SkyCondition, number> = {
  clear: 0,
  cloudy: 0.2,
  rain: 0.36,
  snow: 0.04,
  fog: 0.2,
  thunder: 0.48,
};

function mixColors(baseColor: string, addedColor: string, addedRatio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const base = parseInt(baseColor.slice(offset, offset + 2), 16);
    const added = parseInt(addedColor.slice(offset, offset + 2), 16);
    return Math.round(base + (added - base) * addedRatio);
  });
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

/** `backgroundDimRatio` moves the sky and the distant terrain towards the zenith's colour. */
export function createLandscapePalette(
  symbol: WeatherSymbol,
  dayPhase: DayPhase,
  backgroundDimRatio: number,
) {
  const condition = SKY_CONDITIONS[symbol];
  const [zenith, middle, horizon] = SKY_COLORS[condition][dayPhase];
  const shadeRatio =
    1 - (1 - PHASE_SHADE_RATIOS[dayPhase]) * (1 - OVERCAST_SHADE_RATIOS[condition]);
  const isSnowCovered = condition === 'snow';

  /** `distance` runs from 0 (foreground) to 1 (horizon). */
  const shadeSurface = (distance: number, color: string, snowColor = color) =>
    mixColors(
      mixColors(isSnowCovered ? snowColor : color, zenith, shadeRatio),
      horizon,
      distance * HAZE_RATIOS[condition],
    );

  // The night palette is already dark enough for text.
  const dimBackground = (color: string) =>
    mixColors(color, zenith, dayPhase === 'night' ? 0 : backgroundDimRatio);

  return {
    zenith,
    middle: dimBackground(middle),
    horizon: dimBackground(horizon),
    cloud: dimBackground(
      mixColors(horizon, '#FFFFFF', condition === 'clear' && dayPhase === 'day' ? 0.9 : 0.22),
    ),
    overcast: mixColors(middle, zenith, 0.45),
    mountain: dimBackground(shadeSurface(0.8, '#3A5CA3', '#7288B4')),
    mountainShadow: dimBackground(shadeSurface(0.8, '#254282', '#566C9A')),
    snowCap: dimBackground(mixColors(shadeSurface(0.8, '#FFFFFF'), '#E6EEFF', 0.18)),
    snowCapShadow: dimBackground(shadeSurface(0.8, '#C9D8F2')),
    ridge: shadeSurface(0.75, '#2C7480', '#6C86A6'),
    forest: shadeSurface(0.4, '#14573F', '#35566A'),
    rough: shadeSurface(0.2, '#2B8447', '#C3D2E6'),
    fairway: shadeSurface(0.15, '#55B04F', '#DDE7F4'),
    fairwayStripe: shadeSurface(0.15, '#65BC57', '#E4ECF7'),
    green: shadeSurface(0.1, '#9BDB6B', '#FAFCFF'),
    sand: shadeSurface(0.1, '#F7E9BE', '#B4C4DC'),
    pond: mixColors(horizon, middle, 0.45),
    foreground: shadeSurface(0, '#1B6638', '#9FB3D0'),
    tree: shadeSurface(0.12, '#0D4631', '#24485A'),
    treeHighlight: shadeSurface(0.12, '#1A6542', '#DDE7F4'),
  };
}

export type LandscapePalette = ReturnType<typeof createLandscapePalette>;
