import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import type { ArticlePagesQuery } from '@/hooks/useArticlePages';
import { tabColors } from '@/theme';

import { ListSkeleton } from './ArticleSkeletons';

interface ArticleListFallbackProps {
  query: ArticlePagesQuery;
  isFiltered: boolean;
  onShowAll: () => void;
}

/** Stands in for a list without articles: loading, failed or empty. */
export function ArticleListFallback({
  query,
  isFiltered,
  onShowAll,
}: ArticleListFallbackProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'articles' });

  if (query.isPending || query.isFetching) return <ListSkeleton />;
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <EmptyState
      icon="newspaper-variant-outline"
      color={tabColors.Articles}
      title={t('emptyTitle')}
      message={t(isFiltered ? 'emptyCategoryMessage' : 'emptyMessage')}
    >
      {isFiltered ? (
        <Button variant="secondary" label={t('showAll')} onPress={onShowAll} />
      ) : (
        <Button
          variant="secondary"
          icon="refresh"
          label={t('reload')}
          onPress={() => query.refetch()}
        />
      )}
    </EmptyState>
  );
}
