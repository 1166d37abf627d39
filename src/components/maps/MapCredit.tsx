import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { openWebLink } from '@/services/openWebLink';
import { colors } from '@/theme';

/** The source's credit as the last line of a map panel, linked to the source. */
export function MapCredit({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <Touchable role="link" hitSlop={{ bottom: 10 }} onPress={() => openWebLink(url)}>
      <AppText
        color={colors.muted}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ fontSize: 10, lineHeight: 16 }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
