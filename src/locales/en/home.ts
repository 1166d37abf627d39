import type { home as ja } from '../ja/home';

export const home: typeof ja = {
  title: 'My Course',
  addCourse: 'Add a course',
  emptyTitle: 'Save your courses',
  emptyMessage: 'See today’s weather and wind as soon as you open the app.',
  recentTitle: 'Recently viewed',
  maxWind: 'Max',
  weatherLabel:
    '{{symbol}}, {{temperature}}, high {{high}}, low {{low}}, max wind {{direction}} {{wind}}',
  labelSeparator: ', ',
  unlisted: 'No longer listed',
  unlistedMessage: 'There is no forecast for this course any more.',
  remove: 'Remove',
  edit: {
    start: 'Edit My Course',
    title: 'Edit',
    hint: 'Drag a handle to change the order.',
    remove: 'Remove {{name}} from My Course',
    position: '{{name}}, {{position}} of {{total}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
  },
};
