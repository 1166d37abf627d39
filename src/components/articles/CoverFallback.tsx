import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import type { ArticleCategory } from '@/api/articles';
import { Icon } from '@/components/ui/Icon';

import { CATEGORY_STYLES } from './categoryStyles';

interface CoverFallbackProps {
  category: ArticleCategory;
  iconSize: number;
}

/** Hills in the category's colour, with its icon in place of the sun. */
export function CoverFallback({ category, iconSize }: CoverFallbackProps): ReactElement {
  const { color, icon } = CATEGORY_STYLES[category];
  return (
    <View testID="cover-fallback" className="flex-1 items-center justify-center">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 160 90"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect width={160} height={90} fill={color} opacity={0.1} />
        <Circle cx={80} cy={45} r={34} fill={color} opacity={0.07} />
        <Circle cx={80} cy={45} r={22} fill={color} opacity={0.12} />
        <Path d="M0 66Q30 50 70 68T160 60V90H0z" fill={color} opacity={0.16} />
        <Path d="M0 82Q50 68 100 78T160 74V90H0z" fill={color} opacity={0.22} />
      </Svg>
      <Icon name={icon} size={iconSize} color={color} />
    </View>
  );
}
