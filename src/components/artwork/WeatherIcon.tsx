import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { WeatherSymbol } from '@/api/types';

const SUN_COLOR = '#FBBF24';
const MOON_COLOR = '#FDE68A';
const RAIN_COLOR = '#60A5FA';

// All geometry is in a 32 × 32 view box.
const CLOUD_PATH = 'M9 25a6 6 0 0 1-.7-11.96A8 8 0 0 1 23.9 14.02 5.5 5.5 0 0 1 23.5 25Z';
const RAISED_CLOUD_PATH =
  'M9 20a5.6 5.6 0 0 1-.6-11.17A7.8 7.8 0 0 1 23.5 9.8 5.1 5.1 0 0 1 23.3 20Z';
const FRONT_CLOUD_PATH = 'M13 27a5 5 0 0 1-.5-9.97A6.7 6.7 0 0 1 25.5 17.8 4.6 4.6 0 0 1 25.3 27Z';

function drawStrokes(path: string, color: string, width = 2.2): ReactElement {
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" />;
}

const DAY_SHAPES: Record<WeatherSymbol, ReactElement> = {
  clear: (
    <>
      <Circle cx={16} cy={16} r={6.8} fill={SUN_COLOR} />
      {drawStrokes(
        'M16 3v2.8M16 26.2V29M3 16h2.8M26.2 16H29M6.8 6.8l2 2M23.2 23.2l2 2M6.8 25.2l2-2M23.2 8.8l2-2',
        SUN_COLOR,
      )}
    </>
  ),
  partly_cloudy: (
    <>
      <Circle cx={12} cy={13} r={5.6} fill={SUN_COLOR} />
      {drawStrokes(
        'M12 2.7v1.9M1.7 13h1.9M4.7 5.7 6.1 7.1M19.3 5.7 17.9 7.1M4.7 20.3 6.1 18.9',
        SUN_COLOR,
        2,
      )}
      <Path d={FRONT_CLOUD_PATH} fill="#F1F5F9" />
    </>
  ),
  cloudy: (
    <>
      <Path d="M17 19V9a5.6 5.6 0 0 1 10.1 2.3A3.9 3.9 0 0 1 26.7 19Z" fill="#7F8B9D" />
      <Path d={CLOUD_PATH} transform="translate(-1.5 0.5)" fill="#D5DCE6" />
    </>
  ),
  fog: (
    <>
      <Path
        d="M4.5 15.5a5.6 5.6 0 0 1 4.4-6.2A7.6 7.6 0 0 1 23.5 10a5 5 0 0 1 4.3 5.5Z"
        fill="#9AA6B6"
      />
      {drawStrokes('M4 19.5h17M25 19.5h3M8 23.8h20M5 28h3M12 28h11', '#D5DCE6')}
    </>
  ),
  light_rain: (
    <>
      <Path d={RAISED_CLOUD_PATH} fill="#D5DCE6" />
      {drawStrokes('M13 24l-.8 2.2M20 24l-.8 2.2', '#93C5FD', 2.4)}
    </>
  ),
  rain: (
    <>
      <Path d={RAISED_CLOUD_PATH} fill="#A3B0C2" />
      {drawStrokes('M11 23.5l-1.8 5M17 23.5l-1.8 5M23 23.5l-1.8 5', RAIN_COLOR, 2.4)}
    </>
  ),
  heavy_rain: (
    <>
      <Path d={RAISED_CLOUD_PATH} fill="#718096" />
      {drawStrokes(
        'M8 22.8l-2.8 7.4M12.7 22.8l-2.8 7.4M17.4 22.8l-2.8 7.4M22.1 22.8l-2.8 7.4M26.8 22.8 24 30.2',
        '#4C94FF',
        2.5,
      )}
    </>
  ),
  snow: (
    <>
      <Path d={RAISED_CLOUD_PATH} fill="#A3B0C2" />
      {drawStrokes(
        'M10.5 22.5v7.6M7.2 24.4l6.6 3.8M7.2 28.2l6.6-3.8M21.5 22.5v7.6M18.2 24.4l6.6 3.8M18.2 28.2l6.6-3.8',
        '#FFFFFF',
        1.5,
      )}
    </>
  ),
  thunderstorm: (
    <>
      <Path d={RAISED_CLOUD_PATH} fill="#718096" />
      {drawStrokes('M8.5 23.5 7 27.5M25 23.5l-1.5 4', RAIN_COLOR)}
      <Path d="M16 12.5 11.3 23h4.2l-1.7 8.3 8-11.8h-4.4l2.9-7Z" fill="#FACC15" />
    </>
  ),
};

const NIGHT_SHAPES: Record<WeatherSymbol, ReactElement> = {
  ...DAY_SHAPES,
  clear: (
    <Path
      d="M14.5 5.5A10.7 10.7 0 1 0 26.3 19 9 9 0 0 1 14.5 5.5ZM23 5.5l1 2.7 2.7 1-2.7 1-1 2.7-1-2.7-2.7-1 2.7-1Z"
      fill={MOON_COLOR}
    />
  ),
  partly_cloudy: (
    <>
      <Path d="M10.5 4A8.2 8.2 0 1 0 19.5 14.3 6.9 6.9 0 0 1 10.5 4Z" fill={MOON_COLOR} />
      <Path d={FRONT_CLOUD_PATH} fill="#D5DCE6" />
    </>
  ),
};

interface WeatherIconProps {
  symbol: WeatherSymbol;
  isNight: boolean;
  size: number;
}

/** Hidden from screen readers: the enclosing row or card names the weather. */
export const WeatherIcon = memo(function WeatherIcon({ symbol, isNight, size }: WeatherIconProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      {(isNight ? NIGHT_SHAPES : DAY_SHAPES)[symbol]}
    </Svg>
  );
});
