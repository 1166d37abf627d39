import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Article, CategoryFilter } from '@/api/articles';
import { mergeArticlePages } from '@/domain/articles';

import { type ArticlePagesQuery, getLoadedLists, useArticlePages } from './useArticlePages';

export interface ArticleListResult {
  articles: Article[];
  updatedTime: number;
  query: ArticlePagesQuery;
}

/** Until a category's own list loads, as when offline, the other lists supply its articles. */
export function useArticleList(filter: CategoryFilter): ArticleListResult {
  const queryClient = useQueryClient();
  const query = useArticlePages(filter);
  const { data, dataUpdatedAt } = query;

  const list = useMemo(() => {
    if (data) return { articles: mergeArticlePages(data.pages), updatedTime: dataUpdatedAt };
    const lists = getLoadedLists(queryClient);
    const loadedArticles = mergeArticlePages(lists.flatMap(({ pages }) => pages));
    return {
      articles: loadedArticles.filter(({ category }) => category === filter),
      updatedTime: lists[0]?.updatedTime ?? 0,
    };
  }, [data, dataUpdatedAt, filter, queryClient]);

  return { ...list, query };
}
