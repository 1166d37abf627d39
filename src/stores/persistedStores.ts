import { useBookmarksStore } from './bookmarks';
import { useHistoryStore } from './history';
import { useRoundsStore } from './rounds';
import { useSavedHolesStore } from './savedHoles';
import { useSettingsStore } from './settings';

interface ResettableStore {
  getInitialState(): object;
  setState(state: object): unknown;
  persist: { rehydrate(): Promise<void> | void; hasHydrated(): boolean; clearStorage(): void };
}

const PERSISTED_STORES: ResettableStore[] = [
  useBookmarksStore,
  useHistoryStore,
  useRoundsStore,
  useSavedHolesStore,
  useSettingsStore,
];

/** Rejects when storage cannot be read, as a later write would replace the unread data. */
export async function loadPersistedStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
  if (!PERSISTED_STORES.every((store) => store.persist.hasHydrated())) {
    throw new Error('A persisted store could not be read from AsyncStorage');
  }
}

export async function resetPersistedStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map((store) => store.setState(store.getInitialState())));
  for (const store of PERSISTED_STORES) store.persist.clearStorage();
}
