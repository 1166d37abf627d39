import type { articles as ja } from '../ja/articles';

export const articles: typeof ja = {
  filters: {
    all: 'All',
    partner_review: 'Partner review',
    column: 'Column',
    gear: 'Gear',
    report: 'Report',
  },
  dateFormat: 'MMM D, YYYY',
  readingTime: '{{minutes}} min read',
  emptyTitle: 'No articles yet',
  emptyMessage: 'New articles will appear here as they are published.',
  emptyCategoryMessage: 'Nothing has been published in this category yet.',
  showAll: 'See all articles',
  reload: 'Refresh',
  nextPageFailed: 'Couldn’t load more articles.',
  source: 'Source',
  openSource: 'Read the original',
  readNext: 'Read next',
  imageUnavailable: 'Image unavailable',
  notFoundTitle: 'This article isn’t available',
  notFoundMessage: 'The link is out of date, or the article was taken down.',
};
