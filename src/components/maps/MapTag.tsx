import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme';

interface MapTagProps {
  text?: string;
  /** Precedes `text` in bold. */
  prefix?: string;
  isSelected?: boolean;
}

const TEXT_STYLE = { fontSize: 10.5, lineHeight: 19 };

/** A small pill for a marker. It ignores the system text size, as the map's own labels do. */
export function MapTag({ text, prefix, isSelected = false }: MapTagProps): ReactElement {
  const color = isSelected ? colors.canvas : colors.foreground;
  const textProps = { color, allowFontScaling: false, numberOfLines: 1, style: TEXT_STYLE };
  return (
    <View
      className={`h-[19px] min-w-[19px] flex-row items-center justify-center gap-[3px] rounded-full px-[5px] ${isSelected ? 'bg-foreground' : 'bg-scrim'}`}
    >
      {prefix && (
        <AppText {...textProps} weight="bold">
          {prefix}
        </AppText>
      )}
      {text && <AppText {...textProps}>{text}</AppText>}
    </View>
  );
}
