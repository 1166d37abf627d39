import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

/** A short remark in a map's header. */
export function MapNote({ text }: { text: string }): ReactElement {
  return (
    <View className="self-start rounded-2xl bg-scrim px-2.5 py-1">
      <AppText
        variant="caption"
        color={colors.muted}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {text}
      </AppText>
    </View>
  );
}
