/** Half a frame at 60 Hz, which leaves the other half to input and rendering. */
const SLICE_DURATION_MS = 8;

/**
 * Collects `items` like `Array.from`, but returns to the event loop after each slice of work. Once
 * `signal` is aborted, it resolves to the items collected so far.
 */
export async function collectInSlices<Item>(
  items: Iterable<Item>,
  signal?: AbortSignal,
): Promise<Item[]> {
  const collectedItems: Item[] = [];
  let sliceEndTime = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    collectedItems.push(item);
    if (performance.now() >= sliceEndTime) {
      await new Promise((resolve) => setTimeout(resolve));
      if (signal?.aborted) break;
      sliceEndTime = performance.now() + SLICE_DURATION_MS;
    }
  }
  return collectedItems;
}
