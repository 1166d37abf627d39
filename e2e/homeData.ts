import catalogue from '../assets/catalogue.json';

export const SATURDAY_MORNING = '2027-05-15T08:12:00+09:00';

/** The bookmarks store's state. An id that the catalogue lacks is a removed course. */
export function createBookmarksState(courseIds: string[]): object {
  const bookmarks = courseIds.map((courseId, position) => ({
    courseId,
    name: catalogue.courses.find(({ id }) => id === courseId)?.name ?? '旧みどりが丘ゴルフ場',
    position,
    addedAt: '2027-01-10T00:00:00Z',
  }));
  return { bookmarks };
}

export const HISTORY_STATE = {
  entries: [
    ['course', 'c00468', '霞ヶ関カンツリー倶楽部', '2027-05-15T08:10:00+09:00'],
    ['municipality', '131121', '世田谷区', '2027-05-14T21:40:00+09:00'],
    ['course', 'c00019', '小樽カントリー倶楽部', '2027-05-14T12:05:00+09:00'],
    ['course', 'c00904', '川奈ホテルゴルフコース 富士コース', '2027-05-11T19:22:00+09:00'],
    ['course', 'c01293', '廣野ゴルフ倶楽部', '2027-05-11T07:45:00+09:00'],
    ['course', 'c01677', '沖縄カントリークラブ', '2027-05-09T10:30:00+09:00'],
  ].map(([targetType, targetId, name, viewedAt]) => ({
    id: targetId,
    targetType,
    targetId,
    name,
    viewedAt,
  })),
};
