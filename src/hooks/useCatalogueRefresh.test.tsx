import { createMemoryCatalogueFile } from '@dev/services/memoryCatalogueFile';
import { createStubAdapter } from '@dev/stub-server/axiosAdapter';
import { createStubState } from '@dev/stub-server/state';
import { setAppState, setNetworkConnected } from '@dev/testing/device';
import { pressControl } from '@dev/testing/pressControl';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiClient } from '@/api/client';
import { addBookmark } from '@/stores/bookmarks';
import { useCatalogueStore } from '@/stores/catalogue';

const bundledCatalogue = useCatalogueStore.getInitialState().catalogue;
const newCourse = { ...bundledCatalogue.courses[0], id: 'c09999', nameEn: 'Zenith Links' };
const newerCatalogue = {
  ...bundledCatalogue,
  version: '2100-01-01T00:00:00Z',
  courses: [...bundledCatalogue.courses, newCourse],
};
const olderCatalogue = { ...newerCatalogue, version: '2000-01-01T00:00:00Z' };
const invalidCatalogue = { ...newerCatalogue, courses: [{ ...newCourse, lat: null }] };
const OFFLINE_FAULTS = [{ pathPrefix: '/', kind: 'dropped_connection' }];

let catalogueFile;

/** Starts the app as a new process would, against a stand-in that serves `servedCatalogue`. */
async function startApp({
  servedCatalogue = bundledCatalogue,
  servedVersion = servedCatalogue.version,
  faults = [],
  path,
} = {}) {
  useCatalogueStore.setState({ catalogue: bundledCatalogue });
  const stub = { ...createStubState(), faults };
  const stubAdapter = createStubAdapter(stub);
  const bodiesByPath = {
    '/catalogue': servedCatalogue,
    '/catalogue/version': { version: servedVersion },
  };
  const api = createApiClient('http://api.test', async (config) => {
    const response = await stubAdapter(config);
    return { ...response, data: bodiesByPath[config.url] ?? response.data };
  });
  return renderApp({ path, stub, services: { api, catalogueFile } });
}

async function deleteLocalData() {
  await pressControl('Delete my local data');
  await pressControl('Delete everything');
}

function getCurrentVersion() {
  return useCatalogueStore.getState().catalogue.version;
}

function createFullCatalogue() {
  const [hole] = bundledCatalogue.courses.find(({ holes }) => holes.length > 0).holes;
  const holes = Array.from({ length: 18 }, (_, index) => ({ ...hole, number: index + 1 }));
  const courses = Array.from({ length: 2349 }, (_, index) => ({
    ...bundledCatalogue.courses[index % bundledCatalogue.courses.length],
    id: `c${index}`,
    holes,
  }));
  return { ...newerCatalogue, courses: [...courses, { ...newCourse, holes }] };
}

beforeEach(() => {
  catalogueFile = createMemoryCatalogueFile();
});

describe('downloading', () => {
  it('downloads nothing while the version is current', async () => {
    const { stub } = await startApp();

    expect(stub.requestCounts['/catalogue/version']).toBe(1);
    expect(stub.requestCounts['/catalogue']).toBeUndefined();
  });

  it('stores a newer catalogue', async () => {
    await startApp({ servedCatalogue: newerCatalogue });

    expect(JSON.parse(await catalogueFile.read())).toEqual(newerCatalogue);
  });

  it('checks again on reconnecting', async () => {
    const { stub } = await startApp({ servedCatalogue: newerCatalogue, faults: OFFLINE_FAULTS });
    await setNetworkConnected(false);

    stub.faults = [];
    await setNetworkConnected(true);
    await advanceTime(0);

    expect(getCurrentVersion()).toBe(newerCatalogue.version);
  });

  it('uses the download when storage is full', async () => {
    catalogueFile.write = () => Promise.reject(new Error('No space left on device'));

    await startApp({ servedCatalogue: newerCatalogue });

    expect(getCurrentVersion()).toBe(newerCatalogue.version);
  });

  it.each([
    ['has an invalid row', { ...invalidCatalogue, version: '2200-01-01T00:00:00Z' }],
    ['has no courses', { ...newerCatalogue, version: '2200-01-01T00:00:00Z', courses: [] }],
    ['is truncated', '{"version":"2200-01-01T00:00:00Z","cour'],
    ['is an older copy from a cache', olderCatalogue],
  ])('keeps the stored catalogue when the download %s', async (_problem, servedCatalogue) => {
    const storedText = JSON.stringify(newerCatalogue);
    await catalogueFile.write(storedText);

    const { stub } = await startApp({ servedCatalogue, servedVersion: '2200-01-01T00:00:00Z' });

    expect(stub.requestCounts['/catalogue']).toBe(1);
    expect(getCurrentVersion()).toBe(newerCatalogue.version);
    expect(await catalogueFile.read()).toBe(storedText);
  });

  it('stores nothing from a download in flight when local data is deleted', async () => {
    const faults = [{ pathPrefix: '/catalogue', kind: 'delay', delayMs: 5000 }];
    const { stub } = await startApp({ servedCatalogue: newerCatalogue, faults, path: 'settings' });
    await advanceTime(5000);
    expect(stub.requestCounts['/catalogue']).toBe(1);

    await deleteLocalData();
    await advanceTime(60_000);

    expect(await catalogueFile.read()).toBeNull();
    expect(getCurrentVersion()).toBe(bundledCatalogue.version);
  });

  it('checks again on foregrounding after local data is deleted', async () => {
    await startApp({ servedCatalogue: newerCatalogue, path: 'settings' });
    await deleteLocalData();
    expect(getCurrentVersion()).toBe(bundledCatalogue.version);

    await setAppState('background');
    await setAppState('active');
    await advanceTime(0);

    expect(getCurrentVersion()).toBe(newerCatalogue.version);
  });
});

describe('at start', () => {
  it('does not report a linked course as missing while the file is being read', async () => {
    catalogueFile.read = () =>
      new Promise((resolve) => setTimeout(resolve, 100, JSON.stringify(newerCatalogue)));

    await startApp({ faults: OFFLINE_FAULTS, path: `course/${newCourse.id}` });
    expect(screen.queryByText('We couldn’t find that')).not.toBeOnTheScreen();
    await advanceTime(100);

    expect(await screen.findByRole('heading', { name: 'Zenith Links' })).toBeOnTheScreen();
  });

  it.each([
    ['older', JSON.stringify(olderCatalogue)],
    ['truncated', JSON.stringify(newerCatalogue).slice(0, 1000)],
    ['invalid', JSON.stringify(invalidCatalogue)],
  ])('uses the bundled catalogue when the file is %s', async (_problem, storedText) => {
    await catalogueFile.write(storedText);

    await startApp({ faults: OFFLINE_FAULTS });

    expect(getCurrentVersion()).toBe(bundledCatalogue.version);
  });

  it('downloads again when the file is unreadable', async () => {
    catalogueFile.read = () => Promise.reject(new Error('Input/output error'));

    await startApp({ servedCatalogue: newerCatalogue });

    expect(getCurrentVersion()).toBe(newerCatalogue.version);
  });
});

describe('with 2,350 courses of 18 holes', () => {
  beforeEach(async () => {
    await startApp({ servedCatalogue: createFullCatalogue() });
    await act(() => addBookmark(newCourse));
    await advanceTime(0);
    await screen.unmount();
  });

  it('finds a new course offline after a restart', async () => {
    await startApp({ faults: OFFLINE_FAULTS, path: 'search' });

    await fireEvent.changeText(screen.getByRole('searchbox'), 'zenith');

    expect(await screen.findByText('Zenith Links')).toBeOnTheScreen();
  });

  it('keeps its bookmark after a restart', async () => {
    await startApp({ faults: OFFLINE_FAULTS });

    expect(await screen.findByText('Zenith Links')).toBeOnTheScreen();
  });

  it('puts none of the catalogue in AsyncStorage', async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

    expect(JSON.stringify(entries).length).toBeLessThan(100_000);
  });
});
