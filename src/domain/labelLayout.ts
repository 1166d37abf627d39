import type { Rect } from './mercator';

/** One way to draw a label. */
export interface LabelCandidate {
  rects: Rect[];
  /** 0 for the preferred way; about 50 for a last resort. */
  cost: number;
}

export interface LabelConstraints {
  /** Labels stay inside it. */
  area?: Rect;
  /** Labels stay clear of them. */
  obstacles?: Rect[];
}

interface LabelState<Candidate> {
  /** In ascending order of cost. */
  candidates: Candidate[];
  /** Added to the cost of each candidate that has led to an overlap, so that others get tried. */
  penalties: Map<Candidate, number>;
  /** Encloses every candidate. */
  extent: Rect;
  choice: Candidate | undefined;
}

/** The cost per square point of overlap in each pass, low at first so that a label can displace another. */
const OVERLAP_WEIGHTS = [0.1, 0.1, 0.1, 0.1, 0.2, 0.2, 0.2, 0.2, 0.4, 0.4, 0.4, 0.4, 1, 1];
const OVERLAP_PENALTY = 40;

/**
 * Chooses one candidate for each label so that no two labels overlap, or undefined for a label
 * that has no room. Where two labels compete, the earlier one wins.
 */
export function layOutLabels<Candidate extends LabelCandidate>(
  labels: Candidate[][],
  constraints?: LabelConstraints,
): (Candidate | undefined)[] {
  return [...generateLabelLayout(labels, constraints)].at(-1) ?? [];
}

/**
 * The incremental form of `layOutLabels`, which a caller can spread over several frames. It yields
 * null after each unit of work, and the layout last.
 */
export function* generateLabelLayout<Candidate extends LabelCandidate>(
  labels: Iterable<Candidate[]>,
  constraints: LabelConstraints = {},
): Generator<(Candidate | undefined)[] | null> {
  const states: LabelState<Candidate>[] = [];
  for (const candidates of labels) {
    states.push(createLabelState(candidates, constraints));
    yield null;
  }
  const laterFirst = [...states].reverse();

  for (const overlapWeight of [...OVERLAP_WEIGHTS, Infinity]) {
    for (const state of laterFirst) {
      const { choice, penalties } = state;
      const occupiedRects = listOccupiedRects(state, states);
      if (!choice || sumOverlap(choice.rects, occupiedRects) === 0) continue;
      penalties.set(choice, (penalties.get(choice) ?? 0) + OVERLAP_PENALTY);
      state.choice = findCheapestCandidate(state, occupiedRects, overlapWeight);
      yield null;
    }
  }
  // Nothing overlaps now, and each label may take room that the others have left.
  for (const state of states) {
    state.penalties.clear();
    state.choice = findCheapestCandidate(state, listOccupiedRects(state, states), Infinity);
    yield null;
  }
  yield states.map(({ choice }) => choice);
}

function createLabelState<Candidate extends LabelCandidate>(
  allCandidates: Candidate[],
  { area, obstacles = [] }: LabelConstraints,
): LabelState<Candidate> {
  const candidates = allCandidates
    .filter(({ rects }) => !area || rects.every((rect) => containsRect(area, rect)))
    .filter(({ rects }) => sumOverlap(rects, obstacles) === 0)
    .sort((first, second) => first.cost - second.cost);
  const extent = getEnclosingRect(candidates.flatMap(({ rects }) => rects));
  return { candidates, penalties: new Map(), extent, choice: candidates[0] };
}

/** Returns the other labels' rects that a candidate of `state` could overlap. */
function listOccupiedRects<Candidate extends LabelCandidate>(
  state: LabelState<Candidate>,
  states: LabelState<Candidate>[],
): Rect[] {
  const extents = [state.extent];
  return states.flatMap((other) => {
    const rects = other === state ? [] : (other.choice?.rects ?? []);
    return sumOverlap(extents, rects) > 0 ? rects : [];
  });
}

function findCheapestCandidate<Candidate extends LabelCandidate>(
  { candidates, penalties }: LabelState<Candidate>,
  occupiedRects: Rect[],
  overlapWeight: number,
): Candidate | undefined {
  let cheapest: Candidate | undefined;
  let lowestCost = Infinity;
  for (const candidate of candidates) {
    if (candidate.cost >= lowestCost) break;
    const overlap = sumOverlap(candidate.rects, occupiedRects);
    const cost =
      candidate.cost +
      (penalties.get(candidate) ?? 0) +
      (overlap > 0 ? overlap * overlapWeight : 0);
    if (cost < lowestCost) {
      cheapest = candidate;
      lowestCost = cost;
    }
  }
  return cheapest;
}

/** Returns the area that `rects` share with `otherRects`, in square points. */
export function sumOverlap(rects: Rect[], otherRects: Rect[]): number {
  let overlap = 0;
  for (const { x, y, width, height } of rects) {
    const right = x + width;
    const bottom = y + height;
    for (const other of otherRects) {
      if (other.y >= bottom || other.y + other.height <= y) continue;
      if (other.x >= right || other.x + other.width <= x) continue;
      overlap +=
        (Math.min(right, other.x + other.width) - Math.max(x, other.x)) *
        (Math.min(bottom, other.y + other.height) - Math.max(y, other.y));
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

function getEnclosingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}
