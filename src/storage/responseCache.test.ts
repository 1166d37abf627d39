import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { readCachedResponse, writeCachedResponse } from './responseCache';

const FORECAST_SIZED_BODY = 'x'.repeat(25_000);

function writeEntry(key, body) {
  return writeCachedResponse(key, { body, receivedAt: 1 });
}

async function readBody(key) {
  return (await readCachedResponse(key, v.string()))?.body;
}

async function viewCourses(courseCount) {
  await Promise.all(
    Array.from({ length: courseCount }, (_, index) =>
      writeEntry(`course-${index}`, FORECAST_SIZED_BODY),
    ),
  );
}

async function getStoredByteCount() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.reduce((total, [, value]) => total + Buffer.byteLength(value), 0);
}

it('stays well under the 6 MB that Android allows after 300 courses', async () => {
  await viewCourses(300);

  expect(await getStoredByteCount()).toBeLessThan(4_100_000);
});

it('evicts the oldest entries first', async () => {
  await viewCourses(300);

  expect([await readBody('course-0'), await readBody('course-299')]).toEqual([
    undefined,
    FORECAST_SIZED_BODY,
  ]);
});

it('never evicts what the user created', async () => {
  await AsyncStorage.setItem('store/bookmarks', 'kept');

  await viewCourses(300);

  expect(await AsyncStorage.getItem('store/bookmarks')).toBe('kept');
});

it('refuses an entry whose bytes approach the 2 MB that Android can read', async () => {
  await writeEntry('large', '風'.repeat(600_000));

  expect(await readBody('large')).toBeUndefined();
});

it('treats an entry that does not match its schema as absent', async () => {
  await writeEntry('course', 42);

  expect(await readBody('course')).toBeUndefined();
});

it('drops the entries that a corrupt index no longer counts', async () => {
  await writeEntry('uncounted', 'body');
  await AsyncStorage.setItem('cache/v1/index', '[[');

  await writeEntry('next', 'body');

  expect([await readBody('uncounted'), await readBody('next')]).toEqual([undefined, 'body']);
});

it('keeps working after a failed write', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await writeEntry('first', 'body');

  await writeEntry('second', 'body');

  expect(await readBody('second')).toBe('body');
});
