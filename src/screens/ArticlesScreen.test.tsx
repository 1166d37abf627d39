import { setNetworkConnected } from '@dev/testing/device';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createApiClient } from '@/api/client';
import { HOUR_MS } from '@/domain/time';

const NEWEST_CARD = '風速5メートルは、どんな風か, Column, Jan 8, 2027';
const SECOND_PAGE_CARD = /^河川敷コース/;
const OFFLINE = [{ pathPrefix: '/', kind: 'dropped_connection' as const }];

/** The stored pages are read first, and the request follows. */
async function waitForRequests() {
  for (let step = 0; step < 3; step += 1) await advanceTime(100);
}

async function openArticles(options = {}) {
  const app = await renderApp({ path: 'articles', ...options });
  await waitForRequests();
  return app;
}

async function press(name: string | RegExp, role: 'button' | 'tab' = 'button') {
  await fireEvent.press(screen.getByRole(role, { name }));
  await waitForRequests();
}

async function scrollToEnd() {
  const list = screen.getByTestId('article-list');
  await fireEvent(list, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await fireEvent(list, 'contentSizeChange', 390, 2000);
  await fireEvent(list, 'endReached');
  await waitForRequests();
}

function getCardLabels(): string[] {
  return screen
    .getAllByRole('button', { name: /, 20\d\d$/ })
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
}

it('shows only Gear cards under the Gear filter (acceptance check 11)', async () => {
  await openArticles();

  await press('Gear', 'tab');

  expect(getCardLabels()).toEqual([
    'レインウェアは、二つの数字で選ぶ, Gear, Jan 5, 2027',
    '冬ゴルフは、厚い一枚より薄い三枚, Gear, Dec 24, 2026',
    'Laser or GPS? Ask the weather, Gear, Dec 12, 2026',
  ]);
});

it('opens an article with its body and source credit (acceptance check 11)', async () => {
  await openArticles();
  await press('Gear', 'tab');

  await press(/^Laser or GPS/);

  expect(screen.getByRole('heading', { name: 'Side by side' })).toBeOnTheScreen();
  expect(
    within(screen.getByTestId('article-source')).getByText('Kazeyomi sample article'),
  ).toBeOnTheScreen();
});

it('labels a card in Japanese', async () => {
  await openArticles({ language: 'ja' });

  expect(
    screen.getByRole('button', { name: '風速5メートルは、どんな風か, コラム, 2027年1月8日' }),
  ).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  await openArticles();
  expect(screen.queryByRole('button', { name: SECOND_PAGE_CARD })).toBeNull();

  await scrollToEnd();

  expect(getCardLabels()).toHaveLength(12);
});

it('keeps the cards and offers Retry when the next page fails', async () => {
  const { stub } = await openArticles();
  stub.faults = OFFLINE;
  await scrollToEnd();
  expect(getCardLabels()).toHaveLength(10);

  stub.faults = [];
  await press('Retry');

  expect(getCardLabels()).toHaveLength(12);
});

it('requests the list again on a pull', async () => {
  const { stub } = await openArticles();

  await act(() => screen.getByTestId('article-list').props.refreshControl.props.onRefresh());
  await waitForRequests();

  expect(stub.requestCounts['/articles']).toBe(2);
});

it('draws the fallback when a cover fails to load', async () => {
  await openArticles();
  const card = within(screen.getByRole('button', { name: NEWEST_CARD }));

  await fireEvent(card.getByTestId('cover-image', { includeHiddenElements: true }), 'error', {
    nativeEvent: { error: 'Not found' },
  });

  expect(card.getByTestId('cover-fallback', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('leads from an empty category back to all articles', async () => {
  const api = createApiClient('http://api.test', async (config) => ({
    status: 200,
    statusText: '',
    headers: {},
    data: [],
    config,
  }));
  await openArticles({ services: { api } });
  await press('Gear', 'tab');

  await press('See all articles');

  expect(screen.getByRole('tab', { name: 'All' })).toBeSelected();
});

describe('offline', () => {
  it('reads an article of the second page after a restart', async () => {
    const { stub } = await openArticles();
    await scrollToEnd();
    stub.faults = OFFLINE;
    await restartApp({ path: 'articles', stub, now: Date.now() + 5 * HOUR_MS });
    await waitForRequests();
    await scrollToEnd();

    await press(SECOND_PAGE_CARD);

    expect(screen.getByRole('heading', { name: '晴れていても、川を見る' })).toBeOnTheScreen();
  });

  it('says when the list was last updated', async () => {
    await openArticles();

    await setNetworkConnected(false);

    expect(screen.getByText(/Last updated 8:12/)).toBeOnTheScreen();
  });

  it('filters the loaded articles by a category that was never requested', async () => {
    const { stub } = await openArticles();
    stub.faults = OFFLINE;

    await press('Column', 'tab');

    expect(getCardLabels()).toEqual(Array(3).fill(expect.stringContaining(', Column, ')));
  });

  it('recovers through Retry when nothing is stored', async () => {
    const { stub } = await renderApp();
    stub.faults = OFFLINE;
    await press('Articles', 'tab');
    expect(screen.getByText('No connection')).toBeOnTheScreen();

    stub.faults = [];
    await press('Retry');

    expect(screen.getByRole('button', { name: NEWEST_CARD })).toBeOnTheScreen();
  });
});

it('makes no request after a restart while the stored list is fresh', async () => {
  await openArticles();

  const { stub } = await restartApp({ path: 'articles' });
  await waitForRequests();

  expect(screen.getByRole('button', { name: NEWEST_CARD })).toBeOnTheScreen();
  expect(stub.requestCounts['/articles']).toBeUndefined();
});

describe('reader', () => {
  it('continues to the next article', async () => {
    await openArticles();
    await press(NEWEST_CARD);

    await press(/^レインウェア/);

    expect(screen.getByRole('heading', { name: '二つの数字の意味' })).toBeOnTheScreen();
  });

  it('requests an article that a link leads to', async () => {
    await openArticles({ path: 'article/7' });

    expect(screen.getByRole('heading', { name: 'The year near Tokyo' })).toBeOnTheScreen();
  });

  it('leads from a withdrawn article to the list', async () => {
    await openArticles({ path: 'article/999' });

    await press('See all articles');

    expect(screen.getByRole('button', { name: NEWEST_CARD })).toBeOnTheScreen();
  });
});
