import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { MAX_COMPACT_FONT_SCALE } from '@/hooks/useIsLargeText';
import { colors } from '@/theme';

/** The credit that JMA's terms require beside observations and radar images. */
export function JmaCredit(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      color={colors.muted}
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      style={{ fontSize: 10, lineHeight: 16 }}
    >
      {t('observations.credit')}
    </AppText>
  );
}
