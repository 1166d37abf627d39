import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { createStubState } from '@dev/stub-server/state';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as searchIndex from '@/domain/searchIndex';
import { useCatalogueStore } from '@/stores/catalogue';

const { catalogue } = useCatalogueStore.getInitialState();

async function typeQuery(text) {
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(0);
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function countCourses(prefectureCodes) {
  return catalogue.courses.filter((course) => prefectureCodes.includes(course.prefectureCode))
    .length;
}

beforeEach(() => {
  useCatalogueStore.setState({ catalogue });
});

describe('searching', () => {
  it('shows results with their type and prefecture from the first character', async () => {
    await renderApp({ path: 'search', language: 'ja' });

    await typeQuery('津');

    expect(screen.getByRole('button', { name: /\P{L}津市/u })).toHaveTextContent(
      /市区町村・三重県/,
    );
    expect(screen.getByRole('button', { name: /津CC/ })).toHaveTextContent(/ゴルフ場・三重県津市/);
  });

  it('leaves unconfirmed Japanese input untouched while the results update', async () => {
    await renderApp({ path: 'search', language: 'ja' });

    await typeQuery('カワナｈ');

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('カワナｈ');
    expect(screen.getByText('川奈ホテルゴルフコース 富士コース')).toBeOnTheScreen();
  });

  it('works without a connection', async () => {
    const stub = createStubState();
    stub.faults = [{ pathPrefix: '/', kind: 'dropped_connection' }];
    await renderApp({ path: 'search', stub });

    await typeQuery('naruo');

    expect(screen.getByText('Naruo Golf Club')).toBeOnTheScreen();
  });

  it('opens a course', async () => {
    await renderApp({ path: 'search' });
    await typeQuery('naruo');

    await pressButton(/Naruo Golf Club/);

    expect(await screen.findByRole('heading', { name: 'Naruo Golf Club' })).toBeOnTheScreen();
  });

  it('opens a municipality', async () => {
    await renderApp({ path: 'search' });
    await typeQuery('setagaya');

    await pressButton(/Setagaya/);

    expect(await screen.findByRole('heading', { name: /Setagaya/ })).toBeOnTheScreen();
  });

  it('marks a closed course', async () => {
    await renderApp({ path: 'search' });
    const courses = catalogue.courses.map((course) => ({ ...course, isClosed: true }));
    await act(() =>
      useCatalogueStore.setState({
        catalogue: { ...catalogue, courses, version: '2100-01-01T00:00:00Z' },
      }),
    );

    await typeQuery('naruo');

    expect(screen.getByRole('button', { name: /Naruo Golf Club/ })).toHaveTextContent(/Closed/);
  });

  it('returns to the regions when the text is cleared', async () => {
    await renderApp({ path: 'search' });
    await typeQuery('naruo');

    await pressButton('Clear search');

    expect(screen.getByRole('heading', { name: 'Browse by area' })).toBeOnTheScreen();
  });

  it('suggests the municipality of a course that is not listed', async () => {
    await renderApp({ path: 'search' });

    await typeQuery('天童国際カントリークラブ');

    expect(screen.getByRole('heading', { name: 'No results' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Tendo City/ })).toBeOnTheScreen();
  });

  it('does not build the index before Search is opened', async () => {
    const generateSearchEntries = jest.spyOn(searchIndex, 'generateSearchEntries');

    await renderApp();

    expect(generateSearchEntries).not.toHaveBeenCalled();
  });
});

describe('browsing', () => {
  it('shows the number of courses in a region', async () => {
    await renderApp({ path: 'search' });

    expect(screen.getByRole('button', { name: /Shikoku/ })).toHaveTextContent(
      `Shikoku${countCourses([36, 37, 38, 39])} courses`,
    );
  });

  it('leads from a region through a prefecture to a course', async () => {
    await renderApp({ path: 'search' });

    await pressButton(/Kanto/);
    await pressButton(/Chiba/);
    await pressButton(/Abiko Golf Club/);

    expect(await screen.findByRole('heading', { name: 'Abiko Golf Club' })).toBeOnTheScreen();
  });

  it('skips the list of prefectures for Hokkaido', async () => {
    await renderApp({ path: 'search' });

    await pressButton(/Hokkaido/);

    expect(
      await screen.findByRole('radio', { name: `Courses ${countCourses([1])}` }),
    ).toBeChecked();
  });

  it('lists the municipalities of a prefecture', async () => {
    await renderApp({ path: 'prefecture/12' });

    await fireEvent.press(screen.getByRole('radio', { name: 'Municipalities 60' }));

    expect(screen.getByRole('button', { name: /Abiko City/ })).toBeOnTheScreen();
  });

  it.each(['prefecture/48', 'region/unknown'])(
    'shows the not-found screen for %s',
    async (path) => {
      await renderApp({ path });

      expect(screen.getByRole('button', { name: 'Go to Search' })).toBeOnTheScreen();
    },
  );
});
