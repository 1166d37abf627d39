import type { Article } from '@/api/articles';

export function createArticle(fields: Partial<Article> = {}): Article {
  return {
    id: '1',
    title: '風を読む',
    category: 'column',
    publishedAt: '2027-01-08T07:00:00+09:00',
    imageUrl: null,
    bodyMarkdown: '本文',
    sourceCredit: 'Kazeyomi',
    sourceUrl: null,
    ...fields,
  };
}
