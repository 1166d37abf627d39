import type { history as ja } from '../ja/history';

export const history: typeof ja = {
  emptyTitle: 'No history yet',
  emptyMessage: 'Courses and municipalities that you look at appear here, newest first.',
  emptyAction: 'Find a place',
  hint: 'Swipe left to delete an entry.',
  remove: 'Delete',
  removed: 'Deleted from History',
  clear: 'Clear all',
  clearTitle: 'Clear all history?',
  clearMessage: 'This can’t be undone. My Course stays as it is.',
  clearConfirm: 'Clear history',
};
