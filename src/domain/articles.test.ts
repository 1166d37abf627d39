import { createArticle } from '@dev/testing/articleFactories';

import {
  estimateReadingMinutes,
  isMostlyJapanese,
  mergeArticlePages,
  selectNextArticles,
} from './articles';

it('lists an article once when a changed publish time put it on two pages', () => {
  const pages = [[createArticle({ id: '1' })], [createArticle({ id: '1' })]];

  expect(mergeArticlePages(pages)).toHaveLength(1);
});

it('orders the articles of several lists newest first', () => {
  const older = createArticle({ id: '1', publishedAt: '2027-01-01T00:00:00+09:00' });
  const newer = createArticle({ id: '2', publishedAt: '2027-01-02T00:00:00+09:00' });

  expect(mergeArticlePages([[older], [newer]])).toEqual([newer, older]);
});

it.each([
  ['a', ['b', 'c']],
  ['c', ['a', 'b']],
  ['unlisted', ['a', 'b']],
])('follows article %s with %j', (articleId, expectedIds) => {
  const articles = ['a', 'b', 'c'].map((id) => createArticle({ id }));

  expect(selectNextArticles(articles, articleId).map(({ id }) => id)).toEqual(expectedIds);
});

it.each([
  ['1,500 Japanese characters', '風'.repeat(1500), 3],
  ['800 English words', 'wind '.repeat(800), 4],
  ['one word', 'wind', 1],
])('estimates the reading time of %s', (_name, markdown, expectedMinutes) => {
  expect(estimateReadingMinutes(markdown)).toBe(expectedMinutes);
});

it('treats English text that quotes a Japanese word as English', () => {
  expect(isMostlyJapanese('The rainy season is called 梅雨.')).toBe(false);
});
