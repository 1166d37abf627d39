import { collectInSlices } from './collectInSlices';

function* generateSlowItems(onItem) {
  for (const item of [1, 2, 3, 4, 5]) {
    jest.advanceTimersByTime(5);
    onItem(item);
    yield item;
  }
}

beforeEach(() => jest.useFakeTimers());

it('returns to the event loop once a slice has used its time', () => {
  const onItem = jest.fn();

  void collectInSlices(generateSlowItems(onItem));

  expect(onItem).toHaveBeenCalledTimes(2);
});

it('resolves to every item in order', async () => {
  const items = collectInSlices(generateSlowItems(() => {}));
  await jest.runAllTimersAsync();

  expect(await items).toEqual([1, 2, 3, 4, 5]);
});

it('starts no further slice once it is aborted', async () => {
  const controller = new AbortController();
  const items = collectInSlices(
    generateSlowItems(() => {}),
    controller.signal,
  );

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await items).toEqual([1, 2]);
});
