import { createArticle } from '@dev/testing/articleFactories';

import { readArticlePages, writeArticlePages } from './articlePages';

it.each([
  { pageCount: 7, bodyLength: 10, expectedPageCount: 5 },
  { pageCount: 4, bodyLength: 60_000, expectedPageCount: 2 },
  { pageCount: 2, bodyLength: 200_000, expectedPageCount: 1 },
])(
  'stores $expectedPageCount of $pageCount pages with $bodyLength characters each',
  async ({ pageCount, bodyLength, expectedPageCount }) => {
    const page = [createArticle({ bodyMarkdown: '風'.repeat(bodyLength) })];

    await writeArticlePages('all', Array(pageCount).fill(page), 0);

    expect((await readArticlePages('all'))?.body).toHaveLength(expectedPageCount);
  },
);
