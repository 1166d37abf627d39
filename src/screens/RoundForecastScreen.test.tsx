import { createStubState } from '@dev/stub-server/state';
import { createForecastApi } from '@dev/testing/forecastApi';
import { createForecastSet, createForecastSteps } from '@dev/testing/forecastFactories';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { addBookmark } from '@/stores/bookmarks';
import { useSavedHolesStore } from '@/stores/savedHoles';

const path = 'course/c00468/round';

function createServices(stepOverrides, hourCount = 93) {
  const steps = createForecastSteps(
    '2027-01-16T00:00:00+09:00',
    Array(hourCount).fill(stepOverrides),
  );
  return { api: createForecastApi(createForecastSet({ steps })) };
}

async function press(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

async function pickDate(date) {
  await press('button', /^Date:/);
  await press('radio', date);
}

/** Saves tomorrow's round, 8:00 to 13:30, under a dry forecast. */
async function saveDryRound() {
  await renderApp({ path, services: createServices({}) });
  await screen.findByText('Great for golf');
  await press('button', 'Save');
}

describe('planning', () => {
  it('ends a round from 8:12 at 13:42', async () => {
    await renderApp({ path: 'course/c00468' });
    await press('button', 'Round');

    await press('button', /^Tee time:/);
    await press('radio', 'Minute 10');
    await press('button', 'One minute later');
    await press('button', 'One minute later');
    await press('button', 'Done');

    expect(await screen.findByText('8:12 – 13:42')).toBeOnTheScreen();
  });

  it('starts on the day selected in the 14-day tab', async () => {
    await renderApp({ path: 'course/c00468?tab=extended' });
    await press('button', /^Sat 1\/23/);

    await press('button', 'Plan a round on Sat 1/23');

    expect(screen.getByRole('button', { name: 'Date: Sat 1/23' })).toBeOnTheScreen();
  });

  it('lists nine holes from IN', async () => {
    await renderApp({ path: 'course/c01293/round' });

    await press('button', /^Holes:/);
    await press('radio', '9 holes');
    await press('radio', 'IN');
    await press('button', 'Done');

    const rows = await screen.findAllByTestId('hole-row');
    expect(rows).toHaveLength(9);
    expect(rows[0]).toHaveAccessibleName(/^Hole 10, 8:00, /);
  });

  it('labels a hole that the golfer saved', async () => {
    await renderApp({
      path: 'course/c00001/round',
      services: createServices({ windMs: 5, windFromDeg: 180 }),
    });
    const hole = {
      courseId: 'c00001',
      section: null,
      number: 1,
      teeLat: 43.114,
      teeLon: 144.151,
      greenLat: 43.117,
      greenLon: 144.151,
    };

    await act(() => useSavedHolesStore.setState({ holes: [hole] }));

    expect((await screen.findAllByTestId('hole-row'))[0]).toHaveAccessibleName(/Tail/);
  });

  it('cannot save a round that has ended', async () => {
    await renderApp({ path, now: '2027-01-16T15:00:00+09:00' });

    await pickDate('Sat 1/16');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('the model', () => {
  it('is the short one when that covers the whole round', async () => {
    await renderApp({ path, now: '2027-01-16T08:12:00+09:00' });

    await pickDate('Tue 1/19');

    expect(await screen.findByText('From the 84-hour forecast')).toBeOnTheScreen();
  });

  it('is the extended one for a round that crosses the end of the 84 hours', async () => {
    await renderApp({ path, now: '2027-01-15T23:00:00+09:00' });

    await pickDate('Tue 1/19');

    expect(await screen.findByText(/^From the 14-day forecast/)).toBeOnTheScreen();
  });

  it('is the extended one when the short one ends during the round', async () => {
    await renderApp({ path, services: createServices({}, 24 + 11) });

    expect(await screen.findByText(/^From the 14-day forecast/)).toBeOnTheScreen();
  });
});

it('never calls a round dry when rain comes with a probability of 0 %', async () => {
  await renderApp({
    path,
    services: createServices({ symbol: 'light_rain', precipMm: 0.5, precipProb: 0 }),
  });

  expect(await screen.findByText('Rain from the first tee.')).toBeOnTheScreen();
});

it.each(['course/c00468', path])('warns of thunder on %s', async (screenPath) => {
  await renderApp({ path: screenPath, services: createServices({ symbol: 'thunderstorm' }) });

  expect(await screen.findByText(/Thunder is forecast from about 8:00/)).toBeOnTheScreen();
});

it('explains the thresholds in a sheet', async () => {
  await renderApp({ path });

  await press('button', 'How ratings work');

  expect(screen.getByText(/4 mm in an hour or 10 mm in all; wind of 9.0 m\/s/)).toBeOnTheScreen();
});

it('shares the round as text', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await renderApp({ path, services: createServices({}) });

  await press('button', 'Share');

  expect(share.mock.calls[0][0].message).toMatch(
    /^Kasumigaseki Country Club\nSun 1\/17 8:00 – 13:30\nGreat · Mild\nNo rain is forecast/,
  );
});

describe('a saved round', () => {
  const oneHourLater = '2027-01-16T09:12:00+09:00';

  it('shows on Home what changed since it was viewed', async () => {
    await saveDryRound();

    await restartApp({ now: oneHourLater, services: createServices({ precipMm: 1 }) });

    expect(await screen.findByText('Rain 0 → 6 mm')).toBeOnTheScreen();
  });

  it('shows no change once it has been viewed again', async () => {
    await saveDryRound();
    await restartApp({ now: oneHourLater, services: createServices({ precipMm: 1 }) });
    await fireEvent.press(await screen.findByText('Rain 0 → 6 mm'));

    await press('button', 'Back');

    expect(await screen.findByText('Little change since you last looked')).toBeOnTheScreen();
  });

  it('is replaced, not repeated, by an update', async () => {
    await saveDryRound();
    await press('button', 'With lunch');

    await press('button', 'Update');

    await press('button', 'Back');
    expect(screen.getAllByText(/^8:00 – /).map((text) => text.children.join(''))).toEqual([
      '8:00 – 12:30',
    ]);
  });

  it('drops off Home when it has ended', async () => {
    await saveDryRound();

    await restartApp({ now: '2027-01-17T13:30:00+09:00' });

    expect(screen.queryByText('Upcoming rounds')).toBeNull();
  });

  it('comes back with Undo', async () => {
    await saveDryRound();
    await press('button', 'Remove round');

    await press('button', 'Undo');

    expect(screen.getByRole('button', { name: 'Remove round' })).toBeOnTheScreen();
  });

  it('goes with "Delete my local data"', async () => {
    await saveDryRound();
    await restartApp({ path: 'settings' });

    await press('button', /Delete my local data/);
    await press('button', 'Delete everything');

    await restartApp();
    expect(screen.queryByText('Upcoming rounds')).toBeNull();
  });
});

describe('the comparison', () => {
  async function openComparison(stub = createStubState()) {
    await renderApp({ stub });
    await act(() => {
      addBookmark({ id: 'c00468', name: '霞ヶ関カンツリー倶楽部' });
      addBookmark({ id: 'c01293', name: '廣野ゴルフ倶楽部' });
    });
    await press('button', /^Find the best day/);
    await advanceTime(100);
  }

  it('rates 14 days of each course', async () => {
    await openComparison();

    expect(
      screen.getAllByRole('button', { name: /^Hirono.*(Great|Good|Fair|Poor) · / }),
    ).toHaveLength(14);
  });

  it('can show weekends and holidays alone', async () => {
    await openComparison();

    await press('tab', 'Weekends and holidays');

    const cells = screen.getAllByRole('button', { name: /^Hirono/ });
    expect(cells.map((cell) => cell.props.accessibilityLabel.split(', ')[1])).toEqual([
      'Sat 1/16',
      'Sun 1/17',
      'Sat 1/23',
      'Sun 1/24',
    ]);
  });

  it('opens the round forecast of a pressed day', async () => {
    await openComparison();

    await press('button', /^Hirono.*Sun 1\/24/);

    expect(screen.getByRole('button', { name: 'Date: Sun 1/24' })).toBeOnTheScreen();
  });

  it('offers Retry for each course without a connection', async () => {
    await openComparison({
      ...createStubState(),
      faults: [{ pathPrefix: '/', kind: 'dropped_connection' }],
    });

    expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(2);
  });
});
