import '@/locales/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { writeCachedResponse } from '@/storage/responseCache';

import { addBookmark, useBookmarksStore } from './bookmarks';
import { useHistoryStore } from './history';
import { loadPersistedStores } from './persistedStores';
import { useSettingsStore } from './settings';
import { useToastStore } from './toast';

const bookmark = {
  courseId: 'c00468',
  name: '霞ヶ関カンツリー倶楽部',
  position: 0,
  addedAt: '2027-01-10T00:00:00.000Z',
};
const storageFullError = new Error('database or disk is full');

function storeVersion1(name, state) {
  return AsyncStorage.setItem(`store/${name}`, JSON.stringify({ state, version: 1 }));
}

describe('format version 1', () => {
  const entry = {
    id: 'a',
    targetType: 'municipality',
    targetId: '131121',
    name: '世田谷区',
    viewedAt: '2027-01-10T00:00:00.000Z',
  };

  it.each([
    ['bookmarks', useBookmarksStore, { bookmarks: [bookmark] }],
    ['history', useHistoryStore, { entries: [entry] }],
    [
      'settings',
      useSettingsStore,
      { windUnit: 'kmh', tempUnit: 'fahrenheit', defaultStep: 1, language: 'en' },
    ],
  ])('opens %s whole', async (name, store, state) => {
    await storeVersion1(name, state);

    await loadPersistedStores();

    expect(store.getState()).toEqual(state);
  });
});

describe('a corrupt value', () => {
  it('costs no other store', async () => {
    await AsyncStorage.setItem('store/history', '{"state":{"entr');
    await storeVersion1('bookmarks', { bookmarks: [bookmark] });

    await loadPersistedStores();

    expect(useBookmarksStore.getState().bookmarks).toEqual([bookmark]);
  });

  it('costs no other item of its list', async () => {
    await storeVersion1('bookmarks', {
      bookmarks: [{ courseId: 7 }, { ...bookmark, position: 1 }],
    });

    await loadPersistedStores();

    expect(useBookmarksStore.getState().bookmarks).toEqual([bookmark]);
  });

  it('costs no other setting', async () => {
    await storeVersion1('settings', { windUnit: 'knots', tempUnit: 'fahrenheit' });

    await loadPersistedStores();

    expect(useSettingsStore.getState()).toMatchObject({ windUnit: 'ms', tempUnit: 'fahrenheit' });
  });
});

it('refuses to start when storage cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database is locked'));

  await expect(loadPersistedStores()).rejects.toThrow('could not be read');
});

describe('full storage', () => {
  beforeEach(loadPersistedStores);

  it('gives up the cache to save a bookmark', async () => {
    await writeCachedResponse('forecast', { body: 'cached', receivedAt: 1 });
    AsyncStorage.setItem.mockRejectedValueOnce(storageFullError);

    addBookmark({ id: 'c00468', name: '霞ヶ関カンツリー倶楽部' });

    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual(['store/bookmarks']));
  });

  it('tells the user when a bookmark still cannot be saved', async () => {
    AsyncStorage.setItem
      .mockRejectedValueOnce(storageFullError)
      .mockRejectedValueOnce(storageFullError);

    addBookmark({ id: 'c00468', name: '霞ヶ関カンツリー倶楽部' });

    await waitFor(() => expect(useToastStore.getState().toast?.message).toMatch('空き容量'));
  });
});
