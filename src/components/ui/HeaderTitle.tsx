import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { estimateWidthEm } from '@/domain/textWidth';
import { textStyles } from '@/theme';

import { AppText } from './AppText';

const MAX_FONT_SIZE = textStyles.heading.fontSize;
const MAX_WRAPPED_FONT_SIZE = textStyles.body.fontSize;
const MIN_FONT_SIZE = 13;
/** Two lines hold less than twice one, as they break between words. */
const WRAPPED_CAPACITY = 1.6;
const MAX_FONT_SCALE = 1.3;

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  subtitleColor: string;
}

/** Shrinks a long name to keep it on one line, and only then wraps it onto a second. */
export function HeaderTitle({ title, subtitle, subtitleColor }: HeaderTitleProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fontSize = fitFontSize(title, width);

  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.35) }}
      >
        {title}
      </AppText>
      {subtitle && (
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          color={subtitleColor}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

function fitFontSize(title: string, width: number): number {
  const oneLineSize = Math.floor((width / estimateWidthEm(title)) * 2) / 2;
  if (oneLineSize >= MIN_FONT_SIZE) return Math.min(MAX_FONT_SIZE, oneLineSize);
  const twoLineSize = Math.floor(oneLineSize * WRAPPED_CAPACITY);
  return Math.max(MIN_FONT_SIZE, Math.min(MAX_WRAPPED_FONT_SIZE, twoLineSize));
}
