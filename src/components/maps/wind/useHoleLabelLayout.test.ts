import { act, renderHook } from '@testing-library/react-native';

import catalogue from '../../../../assets/catalogue.json';
import { useHoleLabelLayout } from './useHoleLabelLayout';

const { holes } = catalogue.courses.find(({ id }) => id === 'c01293');
const constraints = {};

function renderLayout() {
  return renderHook((zoom) => useHoleLabelLayout(holes, zoom, constraints), { initialProps: 15 });
}

async function finishLayout() {
  await act(() => jest.runAllTimersAsync());
}

beforeEach(() => {
  jest.useFakeTimers();
  // Each unit of work takes a millisecond.
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => time++);
});

it('lays the labels out after the first render', async () => {
  const { result } = await renderLayout();
  expect(result.current.size).toBe(0);

  await finishLayout();

  expect(result.current.size).toBe(holes.length);
});

it('keeps the previous layout while it computes the next', async () => {
  const { result, rerender } = await renderLayout();
  await finishLayout();
  const previousLayout = result.current;

  await rerender(16);
  expect(result.current).toBe(previousLayout);
  await finishLayout();

  expect(result.current).not.toEqual(previousLayout);
});
