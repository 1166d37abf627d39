import { type ReactElement, useEffect, useState } from 'react';
import { FlatList } from 'react-native';

import { LastUpdatedBar } from '@/components/ui/LastUpdatedBar';
import type { ArticleListResult } from '@/hooks/useArticleList';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { ArticleCard } from './ArticleCard';
import { NextPageStatus } from './NextPageStatus';

const FEATURED_CARD_INTERVAL = 5;

interface ArticleListProps {
  list: ArticleListResult;
  /** Shown when there is no article. */
  fallback: ReactElement;
  onOpen: (articleId: string) => void;
}

export function ArticleList({ list, fallback, onOpen }: ArticleListProps): ReactElement {
  const { articles, updatedTime, query } = list;
  const refreshControl = usePullToRefresh(query.refetch);

  // The list reports its end only once, which may be while a refresh is still running.
  const [countAtEnd, setCountAtEnd] = useState(0);
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsNextPage = countAtEnd === articles.length && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  return (
    <>
      {articles.length > 0 && (
        <LastUpdatedBar
          updatedTime={updatedTime}
          error={query.isFetchNextPageError ? null : query.error}
          onRetry={query.refetch}
          className="mx-4 mb-3"
        />
      )}
      <FlatList
        testID="article-list"
        data={articles}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ArticleCard
            article={item}
            isFeatured={index % FEATURED_CARD_INTERVAL === 0}
            onOpen={onOpen}
          />
        )}
        ListEmptyComponent={fallback}
        ListFooterComponent={<NextPageStatus query={query} />}
        onEndReached={() => setCountAtEnd(articles.length)}
        onEndReachedThreshold={0.5}
        refreshControl={refreshControl}
        contentContainerClassName="grow gap-3 px-4"
      />
    </>
  );
}
