import type { ArticleCategory } from '@/api/articles';
import type { IconName } from '@/components/ui/Icon';
import { colors, tabColors } from '@/theme';

export const CATEGORY_STYLES: Record<ArticleCategory, { color: string; icon: IconName }> = {
  partner_review: { color: colors.warning, icon: 'golf' },
  column: { color: tabColors.Articles, icon: 'feather' },
  gear: { color: colors.accent, icon: 'golf-tee' },
  report: { color: colors.info, icon: 'weather-windy' },
};
