import { renderAllRows } from '@dev/testing/device';
import { pressControl } from '@dev/testing/pressControl';
import { advanceTime, renderApp, restartApp } from '@dev/testing/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { recordView } from '@/stores/history';

async function viewCourses(...names: string[]) {
  for (const name of names) {
    await act(() => recordView({ targetType: 'course', targetId: name, name }));
    await advanceTime(1000);
  }
}

function getEntryNames() {
  return screen.queryAllByText(/^Links /).map((text) => text.props.children);
}

function deleteWithScreenReader(name: RegExp) {
  return fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

it('leads to Search when it is empty', async () => {
  await renderApp({ path: 'history' });

  await pressControl('Find a place');

  expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

it('lists a course viewed again once, at the top, with the new time (acceptance check 8)', async () => {
  await renderApp({ path: 'course/c00468' });
  await viewCourses('Links B');
  await pressControl('Back');
  await pressControl('History', 'tab');
  await advanceTime(10 * MINUTE_MS);

  await pressControl(/Kasumigaseki/);
  await pressControl('Back');

  const rows = screen.getAllByRole('button', { name: /(Kasumigaseki|Links)/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Kasumigaseki.*8:22/);
});

it('keeps the newest 50 entries after 55 more targets (acceptance check 8)', async () => {
  const names = Array.from({ length: 55 }, (_, index) => `Links ${index}`);
  await renderApp({ path: 'history' });

  await viewCourses('Links A', ...names);
  await renderAllRows(screen.getByTestId('history-list'));

  expect(getEntryNames()).toEqual(names.slice(5).reverse());
});

it('records a searched municipality after showing its hourly table (acceptance check 9)', async () => {
  await renderApp({ path: 'search' });
  await fireEvent.changeText(screen.getByLabelText('Search courses and municipalities'), '世田谷');
  await advanceTime(2000);

  await pressControl(/Setagaya/);
  expect(screen.getByLabelText(/\b10:00, /)).toBeOnTheScreen();
  await pressControl('Back');
  await pressControl('History', 'tab');

  expect(screen.getByRole('button', { name: /Setagaya/ })).toHaveTextContent(
    /Municipality · Tokyo/,
  );
});

it('groups entries by the day in Japan on which they were viewed', async () => {
  await renderApp({ now: '2027-01-12T10:00:00+09:00' });
  await viewCourses('Links A');
  await restartApp({ now: '2027-01-15T23:50:00+09:00' });
  await viewCourses('Links B');

  await restartApp({ now: '2027-01-16T00:10:00+09:00', path: 'history' });

  expect(screen.getByTestId('history-list')).toHaveTextContent(
    /Yesterday.*Links B.*23:50.*Tue 1\/12.*Links A.*10:00/,
  );
});

it('deletes one entry through a screen reader action', async () => {
  await renderApp({ path: 'history' });
  await viewCourses('Links A', 'Links B');

  await deleteWithScreenReader(/Links A/);

  expect(getEntryNames()).toEqual(['Links B']);
});

it('restores a deleted entry to its position with Undo', async () => {
  await renderApp({ path: 'history' });
  await viewCourses('Links A', 'Links B', 'Links C');
  await deleteWithScreenReader(/Links B/);

  await pressControl('Undo');

  expect(getEntryNames()).toEqual(['Links C', 'Links B', 'Links A']);
});

it('clears every entry after confirmation', async () => {
  await renderApp({ path: 'history' });
  await viewCourses('Links A', 'Links B');

  await pressControl('Clear all');
  await pressControl('Clear history');

  expect(screen.getByText('No history yet')).toBeVisible();
});

it('keeps every entry when clearing is cancelled', async () => {
  await renderApp({ path: 'history' });
  await viewCourses('Links A');

  await pressControl('Clear all');
  await pressControl('Cancel');

  expect(getEntryNames()).toEqual(['Links A']);
});
