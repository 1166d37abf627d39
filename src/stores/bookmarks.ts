import * as v from 'valibot';

import { isoTimeSchema } from '@/api/fieldSchemas';
import type { Course } from '@/api/types';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { createListSchema } from '@/storage/storedJson';

import { getCurrentTime } from './clock';

const bookmarkSchema = v.object({
  courseId: v.string(),
  /** Shown when a catalogue update has removed the course. */
  name: v.string(),
  position: v.number(),
  addedAt: isoTimeSchema,
});

export type Bookmark = v.InferOutput<typeof bookmarkSchema>;

/** `bookmarks` is in display order, and each `position` equals its index. */
export const useBookmarksStore = createPersistedStore<{ bookmarks: Bookmark[] }>({
  name: 'bookmarks',
  version: 1,
  schema: v.object({
    bookmarks: v.pipe(createListSchema(bookmarkSchema), v.transform(normalizeBookmarks)),
  }),
  initialState: { bookmarks: [] },
});

export function useIsBookmarked(courseId: string): boolean {
  return useBookmarksStore(({ bookmarks }) => bookmarks.some((item) => item.courseId === courseId));
}

export function addBookmark({ id, name }: Pick<Course, 'id' | 'name'>): void {
  const addedAt = new Date(getCurrentTime()).toISOString();
  updateBookmarks((bookmarks) => [
    ...bookmarks,
    { courseId: id, name, position: bookmarks.length, addedAt },
  ]);
}

/** Returns the removed bookmark, for `restoreBookmark`. */
export function removeBookmark(courseId: string): Bookmark | undefined {
  const removed = useBookmarksStore.getState().bookmarks.find((item) => item.courseId === courseId);
  updateBookmarks((bookmarks) => bookmarks.filter((item) => item !== removed));
  return removed;
}

export function restoreBookmark(bookmark: Bookmark): void {
  updateBookmarks((bookmarks) => insertAt(bookmarks, bookmark.position, bookmark));
}

export function moveBookmark(fromIndex: number, toIndex: number): void {
  updateBookmarks((bookmarks) => {
    const moved = bookmarks[fromIndex];
    const others = bookmarks.filter((item) => item !== moved);
    return moved ? insertAt(others, Math.max(toIndex, 0), moved) : bookmarks;
  });
}

function updateBookmarks(update: (bookmarks: Bookmark[]) => Bookmark[]): void {
  useBookmarksStore.setState(({ bookmarks }) => ({
    bookmarks: normalizeBookmarks(update(bookmarks)),
  }));
}

/** Keeps one bookmark for each course and makes the positions contiguous. */
function normalizeBookmarks(bookmarks: Bookmark[]): Bookmark[] {
  const bookmarksByCourse = new Map<string, Bookmark>();
  for (const bookmark of bookmarks) {
    if (bookmarksByCourse.has(bookmark.courseId)) continue;
    bookmarksByCourse.set(bookmark.courseId, { ...bookmark, position: bookmarksByCourse.size });
  }
  return [...bookmarksByCourse.values()];
}

function insertAt(bookmarks: Bookmark[], index: number, bookmark: Bookmark): Bookmark[] {
  return [...bookmarks.slice(0, index), bookmark, ...bookmarks.slice(index)];
}
