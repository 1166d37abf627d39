import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getWindBand, getWindToDeg } from '@/domain/wind';
import { windColors } from '@/theme';

interface WindArrowProps {
  windMs: number;
  windFromDeg: number;
  size?: number;
  /** An outline keeps the arrow visible over a map. */
  outlineColor?: string;
}

/** Points where the wind blows to, with north up, in the colour of its speed band. */
export function WindArrow({
  windMs,
  windFromDeg,
  size = 18,
  outlineColor,
}: WindArrowProps): ReactElement {
  return (
    <View
      testID="wind-arrow"
      style={{ transform: [{ rotate: `${getWindToDeg(windFromDeg)}deg` }] }}
    >
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d="M12 1.5 19 21l-7-4.2L5 21Z"
          fill={windColors[getWindBand(windMs)]}
          stroke={outlineColor}
          strokeWidth={1.25}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
