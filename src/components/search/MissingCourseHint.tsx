import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/theme';

export function MissingCourseHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color={colors.muted} className="px-6 py-5 text-center">
      {t('search.missingCourseHint')}
    </AppText>
  );
}
