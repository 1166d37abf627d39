import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, fontFamilies, type FontWeight, textStyles, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: string;
}

// Everything outside Latin text and general punctuation, which is what Poppins covers.
const JAPANESE_RUN = /([^\u0000-\u024F\u2010-\u2026\u2212]+)/;

export function AppText({
  variant = 'body',
  weight = textStyles[variant].weight,
  color = colors.foreground,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const { fontSize, lineHeight, maxScale } = textStyles[variant];
  const fontFamily = fontFamilies[weight].latin;
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[{ color, fontFamily, fontSize, lineHeight, includeFontPadding: false }, style]}
    >
      {applyJapaneseFont(children, weight)}
    </Text>
  );
}

/** React Native has no font fallback list, so each Japanese run gets a nested Text. */
export function applyJapaneseFont(children: ReactNode, weight: FontWeight): ReactNode {
  if (Array.isArray(children)) return children.map((child) => applyJapaneseFont(child, weight));
  if (typeof children !== 'string' || !JAPANESE_RUN.test(children)) return children;

  const style = { fontFamily: fontFamilies[weight].japanese };
  // `split` puts the captured runs at the odd indexes.
  return children.split(JAPANESE_RUN).map((run, index) =>
    index % 2 === 0 ? (
      run
    ) : (
      <Text key={index} style={style}>
        {run}
      </Text>
    ),
  );
}
