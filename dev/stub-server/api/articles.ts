import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Article, ArticleCategory } from '../../../src/api/articles';
import samples from '../../seed/articles.json';
import type { StubResponse } from '../messages';
import { ApiError, type ApiRequest, parseChoice, parseNumber } from './request';

const SEED_DIRECTORY = path.join(__dirname, '../../seed');
const CATEGORIES: ArticleCategory[] = ['partner_review', 'column', 'gear', 'report'];
// Fixed, so that a page cursor stays valid from one request to the next.
const NEWEST_PUBLISH_TIME = Date.parse('2027-01-08T07:00:00+09:00');
const PUBLISH_INTERVAL_MS = 3 * 24 * 60 * 60 * 1000;
const ILLUSTRATION_REFERENCE = /(?<=\]\()[\w-]+\.webp/g;

export function getArticles({ baseUrl, query }: ApiRequest): Article[] {
  const category = query.has('category') ? parseChoice(query, 'category', CATEGORIES) : null;
  const limit = query.has('limit') ? parseNumber(query, 'limit', 1, 20) : 10;
  const beforePublishedAt = query.get('beforePublishedAt');
  const beforeTime = beforePublishedAt ? Date.parse(beforePublishedAt) : Infinity;
  return readSampleArticles(baseUrl)
    .filter((article) => category === null || article.category === category)
    .filter((article) => Date.parse(article.publishedAt) < beforeTime)
    .slice(0, limit);
}

export function getArticle(request: ApiRequest): Article {
  const articleId = path.basename(request.path);
  const article = readSampleArticles(request.baseUrl).find(({ id }) => id === articleId);
  if (!article) throw new ApiError('not_found', `No published article has id ${articleId}`);
  return article;
}

export function getIllustration(request: ApiRequest): StubResponse {
  const file = path.join(SEED_DIRECTORY, 'illustrations', path.basename(request.path));
  if (!file.endsWith('.webp') || !existsSync(file)) {
    throw new ApiError('not_found', `No image matches ${request.path}`);
  }
  return { status: 200, headers: { 'content-type': 'image/webp' }, body: readFileSync(file) };
}

function readSampleArticles(baseUrl: string): Article[] {
  return samples.map(({ slug, title, category, sourceCredit }, index) => ({
    id: String(index + 1),
    title,
    category: category as ArticleCategory,
    publishedAt: new Date(NEWEST_PUBLISH_TIME - index * PUBLISH_INTERVAL_MS).toISOString(),
    imageUrl: `${baseUrl}/media/${slug}.webp`,
    bodyMarkdown: readFileSync(path.join(SEED_DIRECTORY, 'articles', `${slug}.md`), 'utf8').replace(
      ILLUSTRATION_REFERENCE,
      (fileName) => `${baseUrl}/media/${fileName}`,
    ),
    sourceCredit,
    sourceUrl: null,
  }));
}
