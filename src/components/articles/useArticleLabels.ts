import { useTranslation } from 'react-i18next';

import type { Article } from '@/api/articles';
import { getJapanClock } from '@/domain/time';

export function useArticleLabels({ category, publishedAt }: Article): {
  categoryLabel: string;
  dateLabel: string;
} {
  const { t } = useTranslation();
  return {
    categoryLabel: t(`articles.filters.${category}`),
    dateLabel: getJapanClock(Date.parse(publishedAt)).format(t('articles.dateFormat')),
  };
}
