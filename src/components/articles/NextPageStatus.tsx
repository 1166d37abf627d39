import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ArticlePagesQuery } from '@/hooks/useArticlePages';
import { useRetryCountdown } from '@/hooks/useRetryCountdown';

import { NextPageSkeleton } from './ArticleSkeletons';

export function NextPageStatus({ query }: { query: ArticlePagesQuery }): ReactElement | null {
  const { t } = useTranslation();
  const seconds = useRetryCountdown(query.error);

  if (!query.hasNextPage) return null;
  if (query.isFetching || !query.error) return <NextPageSkeleton />;
  return (
    <Notice
      tone="warning"
      icon="alert-circle-outline"
      message={
        seconds > 0
          ? t('common.errors.rateLimitedMessage', { seconds })
          : t('articles.nextPageFailed')
      }
      action={{
        label: t('common.retry'),
        onPress: () => query.fetchNextPage(),
        disabled: seconds > 0,
      }}
    />
  );
}
