import * as fc from 'fast-check';

import {
  addBookmark,
  moveBookmark,
  removeBookmark,
  restoreBookmark,
  useBookmarksStore,
} from './bookmarks';

function setCourses(courseIds) {
  useBookmarksStore.setState({ bookmarks: [] });
  for (const id of courseIds) addBookmark({ id, name: id });
}

function getCourseIds() {
  return useBookmarksStore.getState().bookmarks.map((bookmark) => bookmark.courseId);
}

it('keeps one bookmark for each course', () => {
  setCourses(['a', 'b', 'a']);

  expect(getCourseIds()).toEqual(['a', 'b']);
});

it('moves a bookmark to the given index', () => {
  setCourses(['a', 'b', 'c']);

  moveBookmark(0, 2);

  expect(getCourseIds()).toEqual(['b', 'c', 'a']);
});

it('restores a removed bookmark to its position', () => {
  setCourses(['a', 'b', 'c']);

  restoreBookmark(removeBookmark('b'));

  expect(getCourseIds()).toEqual(['a', 'b', 'c']);
});

it('keeps positions contiguous through any sequence of changes', () => {
  const courseId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
  const change = fc.oneof(
    courseId.map((id) => () => addBookmark({ id, name: id })),
    courseId.map((id) => () => removeBookmark(id)),
    fc.tuple(fc.nat(6), fc.nat(6)).map((indexes) => () => moveBookmark(...indexes)),
  );

  fc.assert(
    fc.property(fc.array(change), (changes) => {
      setCourses([]);
      for (const applyChange of changes) applyChange();

      const positions = useBookmarksStore.getState().bookmarks.map((bookmark) => bookmark.position);
      expect(positions).toEqual([...positions.keys()]);
    }),
    { seed: 1 },
  );
});
