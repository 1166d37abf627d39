import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { createOperationQueue } from './operationQueue';
import { parseStoredJson } from './storedJson';

export interface CachedResponse<Body> {
  body: Body;
  /** Device time. */
  receivedAt: number;
}

// AsyncStorage on Android holds 6 MB in all and cannot read a value near 2 MB. The rest of the
// 6 MB is reserved for what users create.
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_ENTRY_BYTES = 1_000_000;

const KEY_PREFIX = 'cache/v1/';
const INDEX_KEY = `${KEY_PREFIX}index`;

/** Each entry's storage key and size in bytes, oldest write first. */
const indexSchema = v.array(v.tuple([v.string(), v.number()]));

// Each write reads and rewrites the index.
const enqueueOperation = createOperationQueue();

export async function readCachedResponse<Body>(
  key: string,
  bodySchema: v.GenericSchema<unknown, Body>,
): Promise<CachedResponse<Body> | null> {
  const text = await AsyncStorage.getItem(KEY_PREFIX + key).catch(() => null);
  return parseStoredJson(text, v.object({ body: bodySchema, receivedAt: v.number() }));
}

/** Stores `response`, evicting the oldest entries that no longer fit. */
export function writeCachedResponse(key: string, response: CachedResponse<unknown>): Promise<void> {
  // A failed write, as on a full device, only costs a request later.
  return enqueueOperation(() => writeEntry(KEY_PREFIX + key, JSON.stringify(response))).catch(
    () => {},
  );
}

export function clearResponseCache(): Promise<void> {
  return enqueueOperation(removeAllEntries);
}

async function writeEntry(storageKey: string, text: string): Promise<void> {
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_ENTRY_BYTES) return;

  const sizes = await readIndex();
  sizes.delete(storageKey);
  sizes.set(storageKey, byteCount);

  let totalBytes = [...sizes.values()].reduce((total, size) => total + size, 0);
  for (const [oldestKey, size] of sizes) {
    if (totalBytes <= MAX_TOTAL_BYTES) break;
    await AsyncStorage.removeItem(oldestKey);
    sizes.delete(oldestKey);
    totalBytes -= size;
  }

  // The index goes first, so that an interrupted write leaves no uncounted entry.
  await AsyncStorage.setItem(INDEX_KEY, JSON.stringify([...sizes]));
  await AsyncStorage.setItem(storageKey, text);
}

async function readIndex(): Promise<Map<string, number>> {
  const entries = parseStoredJson(await AsyncStorage.getItem(INDEX_KEY), indexSchema);
  // Without an index, existing entries would never be evicted.
  if (!entries) await removeAllEntries();
  return new Map(entries);
}

async function removeAllEntries(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
