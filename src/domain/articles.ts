import type { Article } from '@/api/articles';

const JAPANESE_CHARACTERS = /[\u3040-\u30FF\u4E00-\u9FFF]/g;
const LATIN_WORDS = /[A-Za-z0-9’']+/g;
const LINK_DESTINATIONS = /\]\([^)\s]*\)/g;
const JAPANESE_CHARACTERS_PER_MINUTE = 500;
const LATIN_WORDS_PER_MINUTE = 200;
const NEXT_ARTICLE_COUNT = 2;

/** Returns each article once, newest first. Of two copies, the one in the earlier page stays. */
export function mergeArticlePages(pages: Article[][]): Article[] {
  const articlesById = new Map<string, Article>();
  for (const article of pages.flat()) {
    if (!articlesById.has(article.id)) articlesById.set(article.id, article);
  }
  return [...articlesById.values()].sort(
    (first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
  );
}

/** Returns the articles that follow `articleId`, continuing from the newest after the oldest. */
export function selectNextArticles(articles: Article[], articleId: string): Article[] {
  const index = articles.findIndex(({ id }) => id === articleId);
  const otherArticles = [...articles.slice(index + 1), ...articles.slice(0, Math.max(index, 0))];
  return otherArticles.slice(0, NEXT_ARTICLE_COUNT);
}

export function estimateReadingMinutes(markdown: string): number {
  const { japaneseCharacterCount, latinWordCount } = countText(markdown);
  const minutes =
    japaneseCharacterCount / JAPANESE_CHARACTERS_PER_MINUTE +
    latinWordCount / LATIN_WORDS_PER_MINUTE;
  return Math.max(1, Math.round(minutes));
}

/** An article's language is independent of the app's. */
export function isMostlyJapanese(markdown: string): boolean {
  const { japaneseCharacterCount, latinWordCount } = countText(markdown);
  return japaneseCharacterCount > latinWordCount;
}

function countText(markdown: string): { japaneseCharacterCount: number; latinWordCount: number } {
  const text = markdown.replace(LINK_DESTINATIONS, '');
  return {
    japaneseCharacterCount: text.match(JAPANESE_CHARACTERS)?.length ?? 0,
    latinWordCount: text.match(LATIN_WORDS)?.length ?? 0,
  };
}
