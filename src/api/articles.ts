import * as v from 'valibot';

import type { ApiRequest } from './client';
import { isoTimeSchema } from './fieldSchemas';
import type { components } from './schema';

export type Article = components['schemas']['Article'];
export type ArticleCategory = Article['category'];
export type CategoryFilter = ArticleCategory | 'all';
/** The last article of the preceding page. */
export type PageCursor = Pick<Article, 'id' | 'publishedAt'>;

export const ARTICLE_CATEGORIES = ['partner_review', 'column', 'gear', 'report'] as const;

const PAGE_SIZE = 10;

const articleSchema = v.object({
  id: v.string(),
  title: v.string(),
  category: v.picklist(ARTICLE_CATEGORIES),
  publishedAt: isoTimeSchema,
  imageUrl: v.nullable(v.string()),
  bodyMarkdown: v.string(),
  sourceCredit: v.string(),
  sourceUrl: v.nullable(v.string()),
});

export const articlePageSchema = v.array(articleSchema);

export function createArticlePageRequest(
  filter: CategoryFilter,
  cursor: PageCursor | null,
): ApiRequest<Article[]> {
  return {
    source: 'articles',
    path: '/articles',
    params: {
      category: filter === 'all' ? undefined : filter,
      limit: PAGE_SIZE,
      beforePublishedAt: cursor?.publishedAt,
      beforeId: cursor?.id,
    },
    schema: articlePageSchema,
  };
}

/** Null after the last page. */
export function getNextPageCursor(page: Article[]): PageCursor | null {
  const lastArticle = page.at(-1);
  if (!lastArticle || page.length < PAGE_SIZE) return null;
  return { id: lastArticle.id, publishedAt: lastArticle.publishedAt };
}

export function createArticleRequest(articleId: string): ApiRequest<Article> {
  return {
    source: 'articles',
    path: `/articles/${encodeURIComponent(articleId)}`,
    schema: articleSchema,
  };
}
