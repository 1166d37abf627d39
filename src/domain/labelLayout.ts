import type { Rect } from './mercator';

/** One way to draw a label. */
export interface LabelCandidate {
  rects: Rect[];
  /** From 0 for the preferred way up to, but excluding, `OMISSION_COST`. */
  cost: number;
}

export interface LabelConstraints {
  /** Labels stay inside it. */
  area?: Rect;
  /** Labels stay clear of them. */
  obstacles?: Rect[];
}

export const OMISSION_COST = 100;

// The cost per square point of overlap in each pass. Cheap overlap lets labels displace each
// other at first; the last passes allow none.
const OVERLAP_WEIGHTS = [0.01, 0.02, 0.03, 0.05, 0.08, 0.15, 0.4, Infinity, Infinity];

/**
 * Chooses one candidate for each label so that no two labels overlap, or undefined for a label
 * that has no room. Where two labels compete, the earlier one wins.
 */
export function layOutLabels<Candidate extends LabelCandidate>(
  labels: Candidate[][],
  { area, obstacles = [] }: LabelConstraints = {},
): (Candidate | undefined)[] {
  const isAllowed = ({ rects }: Candidate): boolean =>
    sumOverlap(rects, obstacles) === 0 && rects.every((rect) => !area || containsRect(area, rect));
  const allowedLabels = labels.map((candidates) => candidates.filter(isAllowed));
  const choices = allowedLabels.map((candidates) => candidates[0]);
  const reversedEntries = [...allowedLabels.entries()].reverse();

  for (const overlapWeight of OVERLAP_WEIGHTS) {
    for (const [index, candidates] of reversedEntries) {
      choices[index] = undefined;
      const occupiedRects = choices.flatMap((choice) => choice?.rects ?? []);
      choices[index] = findCheapestCandidate(candidates, occupiedRects, overlapWeight);
    }
  }
  return choices;
}

function findCheapestCandidate<Candidate extends LabelCandidate>(
  candidates: Candidate[],
  occupiedRects: Rect[],
  overlapWeight: number,
): Candidate | undefined {
  let cheapest: Candidate | undefined;
  let lowestCost = OMISSION_COST;
  for (const candidate of candidates) {
    if (candidate.cost >= lowestCost) continue;
    const overlap = sumOverlap(candidate.rects, occupiedRects);
    const cost = candidate.cost + (overlap > 0 ? overlap * overlapWeight : 0);
    if (cost < lowestCost) [cheapest, lowestCost] = [candidate, cost];
  }
  return cheapest;
}

/** Returns the area that `rects` share with `otherRects`, in square points. */
export function sumOverlap(rects: Rect[], otherRects: Rect[]): number {
  let overlap = 0;
  for (const rect of rects) {
    for (const other of otherRects) {
      const height =
        Math.min(rect.y + rect.height, other.y + other.height) - Math.max(rect.y, other.y);
      if (height <= 0) continue;
      const width =
        Math.min(rect.x + rect.width, other.x + other.width) - Math.max(rect.x, other.x);
      if (width > 0) overlap += width * height;
    }
  }
  return overlap;
}

function containsRect(outer: Rect, inner: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}
