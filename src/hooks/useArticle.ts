import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { type Article, createArticleRequest } from '@/api/articles';
import { createCachedQuery } from '@/api/cachedQuery';
import { mergeArticlePages, selectNextArticles } from '@/domain/articles';
import { useServices } from '@/services/ServicesContext';

import { ARTICLES_MAX_AGE_MS, getLoadedLists } from './useArticlePages';

interface ArticleResult {
  article: Article | undefined;
  nextArticles: Article[];
  error: Error | null;
  refetch: () => void;
}

/** Takes the article from a loaded list, and requests it only when a link leads elsewhere. */
export function useArticle(articleId: string): ArticleResult {
  const { api } = useServices();
  const queryClient = useQueryClient();
  // A snapshot, so that a refresh of the list cannot change the text during reading.
  const loadedArticles = useMemo(
    () => mergeArticlePages(getLoadedLists(queryClient).flatMap(({ pages }) => pages)),
    [queryClient],
  );
  const loadedArticle = loadedArticles.find(({ id }) => id === articleId);
  const { data, error, refetch } = useQuery({
    ...createCachedQuery(api, createArticleRequest(articleId), ARTICLES_MAX_AGE_MS),
    enabled: !loadedArticle,
  });

  return {
    article: loadedArticle ?? data,
    nextArticles: selectNextArticles(loadedArticles, articleId),
    error: loadedArticle ? null : error,
    refetch,
  };
}
