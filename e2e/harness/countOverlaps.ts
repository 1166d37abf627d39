import type { Locator } from '@playwright/test';

/** Returns the number of `elements` whose box intersects that of a later one. */
export async function countOverlaps(elements: Locator): Promise<number> {
  const rects: DOMRect[] = await elements.evaluateAll((nodes) =>
    nodes.map((node) => node.getBoundingClientRect().toJSON()),
  );
  return rects.filter((rect, index) =>
    rects
      .slice(index + 1)
      .some(
        (other) =>
          rect.left < other.right &&
          other.left < rect.right &&
          rect.top < other.bottom &&
          other.top < rect.bottom,
      ),
  ).length;
}
