import * as fc from 'fast-check';

import {
  clearHistory,
  recordView,
  removeHistoryEntry,
  restoreHistoryEntry,
  useHistoryStore,
} from './history';

function viewCourses(courseIds) {
  clearHistory();
  for (const targetId of courseIds) recordView({ targetType: 'course', targetId, name: targetId });
}

function getTargetIds() {
  return useHistoryStore.getState().entries.map((entry) => entry.targetId);
}

it('holds the last 50 distinct targets, newest first, after any sequence of views', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(80).map(String), { maxLength: 200, size: 'max' }), (courseIds) => {
      viewCourses(courseIds);

      expect(getTargetIds()).toEqual([...new Set(courseIds.toReversed())].slice(0, 50));
    }),
    { seed: 1 },
  );
});

it('does not restore an entry whose target was viewed again', () => {
  viewCourses(['a']);
  const [entry] = useHistoryStore.getState().entries;
  removeHistoryEntry(entry.id);
  recordView(entry);

  restoreHistoryEntry(entry);

  expect(getTargetIds()).toEqual(['a']);
});
