import * as v from 'valibot';

import { type Article, articlePageSchema, type CategoryFilter } from '@/api/articles';

import { type CachedResponse, readCachedResponse, writeCachedResponse } from './responseCache';

// These limits keep the five lists from evicting the forecasts that share the response cache.
const MAX_PAGE_COUNT = 5;
const MAX_BODY_CHARACTER_COUNT = 150_000;

const pagesSchema = v.pipe(v.array(articlePageSchema), v.nonEmpty());

export function readArticlePages(
  filter: CategoryFilter,
): Promise<CachedResponse<Article[][]> | null> {
  return readCachedResponse(`articles/${filter}`, pagesSchema);
}

/** Stores the first page, and as many following pages as the limits allow. */
export function writeArticlePages(
  filter: CategoryFilter,
  pages: Article[][],
  receivedAt: number,
): Promise<void> {
  const body = pages.slice(0, MAX_PAGE_COUNT);
  while (body.length > 1 && countBodyCharacters(body) > MAX_BODY_CHARACTER_COUNT) body.pop();
  return writeCachedResponse(`articles/${filter}`, { body, receivedAt });
}

function countBodyCharacters(pages: Article[][]): number {
  return pages.flat().reduce((total, article) => total + article.bodyMarkdown.length, 0);
}
