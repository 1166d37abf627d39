import { pressControl } from '@dev/testing/pressControl';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { createMemoryCatalogueFile } from '@dev/services/memoryCatalogueFile';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { addBookmark } from '@/stores/bookmarks';

const CARD_NAME = /^Kasumigaseki.*high/;

async function openSettingsWithUserData() {
  const app = await renderApp({ path: 'course/c00468' });
  await pressControl('Add to My Course');
  await pressControl('Back');
  await pressControl('Settings', 'tab');
  return app;
}

async function deleteLocalData() {
  await pressControl('Delete my local data');
  await pressControl('Delete everything');
}

describe('display settings', () => {
  it('applies the wind unit to Home at once', async () => {
    await openSettingsWithUserData();

    await pressControl('km/h', 'radio');
    await pressControl('Home', 'tab');

    expect(screen.getByRole('button', { name: CARD_NAME })).toHaveTextContent(/Max\d+ km\/h/);
  });

  it('keeps the temperature unit after a restart', async () => {
    await renderApp({ path: 'settings' });
    await pressControl('°F', 'radio');

    await restartApp({ path: 'settings' });

    expect(screen.getByRole('radio', { name: '°F' })).toBeChecked();
  });

  it('opens a forecast at the default step', async () => {
    await renderApp({ path: 'settings' });
    await pressControl('1h', 'radio');

    await restartApp({ path: 'course/c00468' });

    expect(screen.getByRole('radio', { name: '1h' })).toBeChecked();
  });

  it('switches the language at once', async () => {
    await renderApp({ path: 'settings' });

    await pressControl('日本語', 'radio');

    expect(screen.getByRole('tab', { name: 'ホーム' })).toBeVisible();
  });
});

describe('Delete my local data', () => {
  it('empties Home and History (acceptance check 12)', async () => {
    await openSettingsWithUserData();

    await deleteLocalData();

    await pressControl('Home', 'tab');
    expect(screen.getByText('Save your courses')).toBeVisible();
    expect(screen.queryByText('Recently viewed')).toBeNull();
    await pressControl('History', 'tab');
    expect(screen.getByText('No history yet')).toBeVisible();
  });

  it('leaves nothing in storage', async () => {
    await openSettingsWithUserData();
    await pressControl('km/h', 'radio');

    await deleteLocalData();
    await advanceTime(1000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('stops a request in flight from writing back', async () => {
    const { stub } = await renderApp();
    stub.faults = [{ pathPrefix: '/forecast', kind: 'delay', delayMs: 3000 }];
    await act(() => addBookmark({ id: 'c00468', name: '霞ヶ関カンツリー倶楽部' }));
    await pressControl('Settings', 'tab');
    expect(stub.requestCounts['/forecast']).toBe(1);

    await deleteLocalData();
    await advanceTime(5000);

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('clears the search', async () => {
    await renderApp({ path: 'search' });
    await fireEvent.changeText(screen.getByRole('searchbox'), 'kasumigaseki');
    await pressControl('Settings', 'tab');

    await deleteLocalData();
    await pressControl('Search', 'tab');

    expect(screen.getByText('Browse by area')).toBeVisible();
  });

  it('stays on Settings after an earlier navigation to another tab', async () => {
    await renderApp();
    await pressControl('Add a course');
    await pressControl('Settings', 'tab');

    await deleteLocalData();

    expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
  });

  it('deletes nothing when it is cancelled', async () => {
    await openSettingsWithUserData();

    await pressControl('Delete my local data');
    await pressControl('Cancel');
    await pressControl('Home', 'tab');

    expect(screen.getByRole('button', { name: CARD_NAME })).toBeVisible();
  });

  it('confirms in the device’s language, to which the setting returns', async () => {
    await renderApp({ path: 'settings', language: 'ja' });
    await pressControl('English', 'radio');

    await deleteLocalData();

    expect(screen.getByText('端末のデータを削除しました')).toBeVisible();
  });

  it('reports a deletion that fails', async () => {
    const catalogueFile = {
      ...createMemoryCatalogueFile(),
      remove: () => Promise.reject(new Error('EIO')),
    };
    await renderApp({ path: 'settings', services: { catalogueFile } });

    await deleteLocalData();

    expect(screen.getByText('Some data couldn’t be deleted. Please try again.')).toBeVisible();
  });
});

describe('Licences', () => {
  it.each([
    /© OpenStreetMap contributors/,
    /Weather data by Open-Meteo.com/,
    /出典：気象庁ホームページ/,
  ])('credits %s', async (credit) => {
    await renderApp({ path: 'settings' });

    await pressControl(/Licences/);

    expect(screen.getByText(credit)).toBeVisible();
  });

  it('expands a font to its copyright and licence text', async () => {
    await renderApp({ path: 'licences' });

    await pressControl(/poppins/i);

    expect(screen.getByText(/The Poppins Project Authors[^]*SIL OPEN FONT LICENSE/)).toBeVisible();
  });
});
