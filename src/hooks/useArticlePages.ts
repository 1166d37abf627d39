import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type Article,
  type CategoryFilter,
  createArticlePageRequest,
  getNextPageCursor,
  type PageCursor,
} from '@/api/articles';
import { MINUTE_MS } from '@/domain/time';
import { useServices } from '@/services/ServicesContext';
import { readArticlePages, writeArticlePages } from '@/storage/articlePages';

export const ARTICLES_MAX_AGE_MS = 30 * MINUTE_MS;

const PAGES_QUERY_KEY = ['articles', 'pages'];

export type ArticlePagesQuery = UseInfiniteQueryResult<InfiniteData<Article[]>>;

/**
 * Returns the loaded pages of one list. They are stored together, because each new article moves
 * the cursors, and pages stored by cursor would become unreachable offline.
 */
export function useArticlePages(filter: CategoryFilter): ArticlePagesQuery {
  const { api } = useServices();
  const { data: stored, isSuccess: isStorageRead } = useQuery({
    queryKey: ['articles', 'storedPages', filter],
    queryFn: () => readArticlePages(filter),
    staleTime: Infinity,
  });

  const query = useInfiniteQuery({
    queryKey: [...PAGES_QUERY_KEY, filter],
    queryFn: ({ pageParam, signal }) =>
      api.getJson(createArticlePageRequest(filter, pageParam), signal),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: getNextPageCursor,
    enabled: isStorageRead,
    // A refresh derives each cursor from the preceding page, so none needs storing.
    initialData: stored
      ? { pages: stored.body, pageParams: stored.body.map(() => null) }
      : undefined,
    initialDataUpdatedAt: stored?.receivedAt,
    // A time in the future means that the device clock was set back.
    staleTime: ({ state }) => (state.dataUpdatedAt > Date.now() ? 0 : ARTICLES_MAX_AGE_MS),
    refetchInterval: ARTICLES_MAX_AGE_MS,
    gcTime: Infinity,
  });

  const { data, dataUpdatedAt } = query;
  useEffect(() => {
    if (data && data.pages !== stored?.body) {
      void writeArticlePages(filter, data.pages, dataUpdatedAt);
    }
  }, [filter, data, dataUpdatedAt, stored]);

  return query;
}

interface LoadedList {
  pages: Article[][];
  updatedTime: number;
}

/** Returns the lists in memory, the most recently updated first. */
export function getLoadedLists(queryClient: QueryClient): LoadedList[] {
  return queryClient
    .getQueriesData<InfiniteData<Article[]>>({ queryKey: PAGES_QUERY_KEY })
    .map(([queryKey, data]) => ({
      pages: data?.pages ?? [],
      updatedTime: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .sort((first, second) => second.updatedTime - first.updatedTime);
}
