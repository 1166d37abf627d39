import { createStubState } from '@dev/stub-server/state';
import { fireLayout, setNetworkConnected } from '@dev/testing/device';
import { createForecastApi } from '@dev/testing/forecastApi';
import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import { pressControl } from '@dev/testing/pressControl';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { addBookmark, useBookmarksStore } from '@/stores/bookmarks';
import { useCatalogueStore } from '@/stores/catalogue';
import { recordView } from '@/stores/history';

import catalogue from '../../assets/catalogue.json';

const KASUMIGASEKI = { id: 'c00468', name: '霞ヶ関カンツリー倶楽部' };
const CARD_WITH_WEATHER = /^Kasumigaseki.*high \d+°/;

async function addBookmarks(courses: { id: string; name: string }[]) {
  await act(() => courses.forEach(addBookmark));
  await advanceTime(0);
}

function createFailingStub(kind: 'dropped_connection' | 'server_error' | 'rate_limit') {
  return { ...createStubState(), faults: [{ pathPrefix: '/forecast', kind }] };
}

afterEach(() => act(() => useCatalogueStore.setState(useCatalogueStore.getInitialState())));

describe('with no bookmark', () => {
  it('prompts to add a course and shows no card (acceptance check 1)', async () => {
    await renderApp();

    expect(screen.getByRole('button', { name: 'Add a course' })).toBeVisible();
    expect(screen.queryByTestId('my-course-list')).toBeNull();
  });

  it('opens Search from the prompt', async () => {
    await renderApp();

    await pressControl('Add a course');

    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
  });

  it('lists the last five history entries', async () => {
    await renderApp();

    await act(() => {
      for (const number of [1, 2, 3, 4, 5, 6]) {
        recordView({ targetType: 'course', targetId: `x${number}`, name: `Entry ${number}` });
      }
    });

    const names = screen.getAllByText(/^Entry/).map((text) => text.props.children);
    expect(names).toEqual(['Entry 6', 'Entry 5', 'Entry 4', 'Entry 3', 'Entry 2']);
  });
});

describe('the star (acceptance check 2)', () => {
  async function starSearchedCourse() {
    await renderApp({ path: 'search' });
    await fireEvent.changeText(
      screen.getByLabelText('Search courses and municipalities'),
      'かすみがせき',
    );
    await advanceTime(2000);
    await pressControl(/Kasumigaseki Country/);
    await pressControl('Add to My Course');
    await pressControl('Back');
    await pressControl('Home', 'tab');
  }

  it('puts a searched course on Home', async () => {
    await starSearchedCourse();

    expect(screen.getByRole('button', { name: CARD_WITH_WEATHER })).toBeVisible();
  });

  it('removes the course when tapped again', async () => {
    await starSearchedCourse();

    await pressControl(CARD_WITH_WEATHER);
    await pressControl('Remove from My Course');
    await pressControl('Back');

    expect(screen.getByText('Save your courses')).toBeVisible();
  });
});

describe('a card', () => {
  it('keeps the whole day’s high, low and wind in the evening', async () => {
    const hours = Array(24).fill({ tempC: 6 });
    hours[6] = { tempC: 2 };
    hours[14] = { tempC: 12, windMs: 7, windFromDeg: 315 };
    const steps = createForecastSteps('2027-01-16T00:00:00+09:00', hours);
    const api = createForecastApi(createForecastSet({ steps }));
    await renderApp({ now: '2027-01-16T20:00:00+09:00', services: { api } });

    await addBookmarks([KASUMIGASEKI]);

    const card = screen.getByLabelText(
      /Clear, 6°, high 12°, low 2°, max wind NW 7.0 m\/s, Fair · Windy$/,
    );
    expect(card).toHaveTextContent(/6°ClearHigh12°Low2°Max7.0 m\/sFair · Windy$/);
  });

  it('is announced as loading until its forecast arrives', async () => {
    const { stub } = await renderApp();
    stub.faults = [{ pathPrefix: '/forecast', kind: 'delay', delayMs: 3000 }];

    await addBookmarks([KASUMIGASEKI]);

    expect(screen.getByRole('button', { name: /^Kasumigaseki.*Loading$/ })).toBeVisible();
  });

  it('draws from a fresh cache with no request', async () => {
    await renderApp();
    await addBookmarks([KASUMIGASEKI]);
    await advanceTime(29 * MINUTE_MS);

    const { stub } = await restartApp();

    expect(screen.getByRole('button', { name: CARD_WITH_WEATHER })).toBeVisible();
    expect(stub.requestCounts['/forecast']).toBeUndefined();
  });

  it('draws from an expired cache before the refresh answers', async () => {
    await renderApp();
    await addBookmarks([KASUMIGASEKI]);
    const stub = createStubState();
    stub.faults = [{ pathPrefix: '/forecast', kind: 'delay', delayMs: 3000 }];

    await restartApp({ now: '2027-01-16T09:00:00+09:00', stub });

    expect(screen.getByRole('button', { name: CARD_WITH_WEATHER })).toBeVisible();
  });

  it('says when it was last updated while offline', async () => {
    await renderApp();
    await addBookmarks([KASUMIGASEKI]);

    await setNetworkConnected(false);

    expect(screen.getByText(/^Offline · Last updated 8:\d\d$/)).toBeVisible();
  });

  it('shows no current weather from a five-day-old cache', async () => {
    await renderApp();
    await addBookmarks([KASUMIGASEKI]);

    await restartApp({
      now: '2027-01-21T08:12:00+09:00',
      stub: createFailingStub('dropped_connection'),
    });

    expect(screen.getByText('No forecast for now')).toBeVisible();
    expect(screen.getByText(/Last updated 1\/16 /)).toBeVisible();
  });

  it.each([
    ['dropped_connection', 'No connection'],
    ['server_error', 'Couldn’t load'],
    ['rate_limit', 'Busy, retry in 60 s'],
  ] as const)('explains a %s when nothing is cached', async (kind, expectedMessage) => {
    await renderApp({ stub: createFailingStub(kind) });

    await addBookmarks([KASUMIGASEKI]);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('recovers through Retry', async () => {
    const { stub } = await renderApp({ stub: createFailingStub('server_error') });
    await addBookmarks([KASUMIGASEKI]);
    stub.faults = [];

    await pressControl('Retry');

    expect(screen.getByRole('button', { name: CARD_WITH_WEATHER })).toBeVisible();
  });

  it('refreshes when the list is pulled', async () => {
    const { stub } = await renderApp();
    await addBookmarks([KASUMIGASEKI]);

    await act(() => screen.getByTestId('my-course-list').props.refreshControl.props.onRefresh());
    await advanceTime(0);

    expect(stub.requestCounts['/forecast']).toBe(2);
  });

  it('marks a course that has closed', async () => {
    await renderApp();
    await addBookmarks([KASUMIGASEKI]);
    const courses = catalogue.courses.map((course) => ({ ...course, isClosed: true }));

    await act(() => useCatalogueStore.setState({ catalogue: { ...catalogue, courses } }));

    expect(screen.getByText('Closed')).toBeVisible();
  });

  it('keeps a removed course under its saved name, without a request', async () => {
    const { stub } = await renderApp();

    await addBookmarks([{ id: 'removed', name: 'Old Links' }]);

    expect(screen.getByText('Old Links')).toBeVisible();
    expect(screen.getByText('No longer listed')).toBeVisible();
    expect(stub.requestCounts['/forecast']).toBeUndefined();
  });
});

describe('with 200 bookmarks', () => {
  const CARD_HEIGHT = 164;
  const VIEWPORT = { width: 390, height: 656 };
  const courses = catalogue.courses.slice(0, 200);

  async function renderLongList() {
    const app = await renderApp();
    await addBookmarks(courses);
    const list = screen.getByTestId('my-course-list');
    await fireLayout(list, VIEWPORT.width, VIEWPORT.height);
    await fireEvent(list, 'contentSizeChange', VIEWPORT.width, courses.length * CARD_HEIGHT);
    for (const [index, card] of screen.getAllByRole('button', { name: /high/ }).entries()) {
      const layout = { x: 0, y: index * CARD_HEIGHT, width: VIEWPORT.width, height: CARD_HEIGHT };
      await fireEvent(card, 'layout', { nativeEvent: { layout } });
    }
    await waitForBatches();
    return app;
  }

  async function scrollToCard(index: number) {
    await fireEvent.scroll(screen.getByTestId('my-course-list'), {
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y: index * CARD_HEIGHT },
        contentSize: { width: VIEWPORT.width, height: courses.length * CARD_HEIGHT },
        layoutMeasurement: VIEWPORT,
      },
    });
  }

  async function waitForBatches() {
    for (let batchIndex = 0; batchIndex < 8; batchIndex += 1) await advanceTime(100);
  }

  it('requests only the cards on the first screen and the next', async () => {
    const { stub } = await renderLongList();

    expect(stub.requestCounts['/forecast']).toBe(8);
  });

  it('requests the cards where a fast scroll stops, not those that it passes', async () => {
    const { stub } = await renderLongList();

    for (let index = 20; index <= 100; index += 20) {
      await scrollToCard(index);
      await advanceTime(60);
    }
    await waitForBatches();

    expect(
      screen.getByRole('button', { name: new RegExp(`^${courses[100]?.nameEn}.*high`) }),
    ).toBeVisible();
    expect(stub.requestCounts['/forecast']).toBeLessThanOrEqual(8 + 13);
  });
});

describe('edit mode', () => {
  async function renderEditor() {
    await renderApp();
    await addBookmarks(['A', 'B', 'C'].map((name) => ({ id: name, name })));
    await pressControl('Edit My Course');
  }

  function getRowLabels() {
    return screen
      .getAllByLabelText(/, \d of \d$/)
      .map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);
  }

  it('moves a course through a screen reader action', async () => {
    await renderEditor();

    await fireEvent(screen.getByLabelText('A, 1 of 3'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });

    expect(getRowLabels()).toEqual(['B, 1 of 3', 'A, 2 of 3', 'C, 3 of 3']);
  });

  it('does not offer to move the first course up', async () => {
    await renderEditor();

    expect(screen.getByLabelText('A, 1 of 3')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
  });

  it('keeps positions contiguous after a removal', async () => {
    await renderEditor();

    await pressControl('Remove B from My Course');

    expect(useBookmarksStore.getState().bookmarks).toMatchObject([
      { courseId: 'A', position: 0 },
      { courseId: 'C', position: 1 },
    ]);
  });

  it('restores a removed course to its position with Undo', async () => {
    await renderEditor();
    await pressControl('Remove B from My Course');

    await pressControl('Undo');

    expect(getRowLabels()).toEqual(['A, 1 of 3', 'B, 2 of 3', 'C, 3 of 3']);
  });

  it('ends when another tab is opened', async () => {
    await renderEditor();

    await pressControl('History', 'tab');
    await pressControl('Home', 'tab');

    expect(screen.getByRole('button', { name: 'Edit My Course' })).toBeVisible();
  });
});
