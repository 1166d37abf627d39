import type { Coordinate } from './geo';
import { getGreen, getTee, type HoleLine } from './holeWind';
import { generateLabelLayout, type LabelCandidate, type LabelConstraints } from './labelLayout';
import {
  createCenteredRect,
  interpolatePoint,
  type Point,
  projectCoordinate,
  type Size,
  unprojectPoint,
} from './mercator';

/** `full` and `short` have an arrow, the number and the wind's name; `number` has the number alone. */
type HoleLabelVariant = 'full' | 'short' | 'number';

export interface HoleLabelPlacement extends LabelCandidate {
  variant: HoleLabelVariant;
  /** On the hole's line. */
  arrowCoordinate: Coordinate;
  labelCoordinate: Coordinate;
  /** The point of the label that lies on `labelCoordinate`: the one next to the arrow. */
  labelAnchor: Point;
}

interface HoleLabelCandidate extends LabelCandidate {
  variant: HoleLabelVariant;
  arrowPoint: Point;
  labelPoint: Point;
  labelAnchor: Point;
}

export const HOLE_ARROW_SIZE = 22;

/** Each fits its longest text in either language, so labels keep still as the time changes. */
const LABEL_SIZES: Record<HoleLabelVariant, Size> = {
  full: { width: 81, height: 20 },
  short: { width: 58, height: 20 },
  number: { width: 23, height: 20 },
};

/** An arrow leaves the corners of its box empty. */
const ARROW_FOOTPRINT: Size = { width: 16, height: 16 };

const LINE_FRACTIONS = [0.5, 0.65, 0.35, 0.8, 0.2, 0.95, 0.05];
const COST_PER_LINE_FRACTION = 8;
const VARIANT_COSTS: Record<HoleLabelVariant, number> = { full: 0, short: 8, number: 40 };

/** Below the arrow, above it, beside it, then below and above but off-centre. */
const LABEL_POSITIONS = [
  { side: { x: 0, y: 1 }, anchor: { x: 0.5, y: 0 }, cost: 0 },
  { side: { x: 0, y: -1 }, anchor: { x: 0.5, y: 1 }, cost: 1 },
  { side: { x: 1, y: 0 }, anchor: { x: 0, y: 0.5 }, cost: 1 },
  { side: { x: -1, y: 0 }, anchor: { x: 1, y: 0.5 }, cost: 1 },
  { side: { x: 0, y: 1 }, anchor: { x: 0.15, y: 0 }, cost: 3 },
  { side: { x: 0, y: 1 }, anchor: { x: 0.85, y: 0 }, cost: 3 },
  { side: { x: 0, y: -1 }, anchor: { x: 0.15, y: 1 }, cost: 4 },
  { side: { x: 0, y: -1 }, anchor: { x: 0.85, y: 1 }, cost: 4 },
];

/**
 * Puts each hole's arrow on its line and its label next to the arrow, with no overlap. A crowded hole
 * gets a smaller variant, or undefined when none has room.
 */
export function layOutHoleLabels(
  holes: HoleLine[],
  zoom: number,
  constraints?: LabelConstraints,
): (HoleLabelPlacement | undefined)[] {
  return [...generateHoleLabelLayout(holes, zoom, constraints)].at(-1) ?? [];
}

/** The incremental form of `layOutHoleLabels`; see `generateLabelLayout`. */
export function* generateHoleLabelLayout(
  holes: HoleLine[],
  zoom: number,
  constraints?: LabelConstraints,
): Generator<(HoleLabelPlacement | undefined)[] | null> {
  for (const layout of generateLabelLayout(generateCandidates(holes, zoom), constraints)) {
    yield layout && layout.map((candidate) => candidate && createPlacement(candidate, zoom));
  }
}

function* generateCandidates(holes: HoleLine[], zoom: number): Generator<HoleLabelCandidate[]> {
  for (const hole of holes) {
    yield listLinePoints(hole, zoom).flatMap((point) => [
      ...listArrowCandidates(point, 'full'),
      ...listArrowCandidates(point, 'short'),
      createNumberCandidate(point),
    ]);
  }
}

function createPlacement(
  { arrowPoint, labelPoint, ...placement }: HoleLabelCandidate,
  zoom: number,
): HoleLabelPlacement {
  return {
    ...placement,
    arrowCoordinate: unprojectPoint(arrowPoint, zoom),
    labelCoordinate: unprojectPoint(labelPoint, zoom),
  };
}

interface LinePoint extends Point {
  cost: number;
}

function listLinePoints(hole: HoleLine, zoom: number): LinePoint[] {
  const tee = projectCoordinate(getTee(hole), zoom);
  const green = projectCoordinate(getGreen(hole), zoom);
  return LINE_FRACTIONS.map((fraction) => ({
    ...interpolatePoint(tee, green, fraction),
    cost: Math.abs(fraction - 0.5) * COST_PER_LINE_FRACTION,
  }));
}

function listArrowCandidates(
  arrowPoint: LinePoint,
  variant: HoleLabelVariant,
): HoleLabelCandidate[] {
  const { width, height } = LABEL_SIZES[variant];
  const arrowRect = createCenteredRect(arrowPoint, ARROW_FOOTPRINT);
  return LABEL_POSITIONS.map(({ side, anchor, cost }) => {
    const x = arrowPoint.x + (side.x * ARROW_FOOTPRINT.width) / 2;
    const y = arrowPoint.y + (side.y * ARROW_FOOTPRINT.height) / 2;
    return {
      variant,
      arrowPoint,
      labelPoint: { x, y },
      labelAnchor: anchor,
      rects: [arrowRect, { x: x - anchor.x * width, y: y - anchor.y * height, width, height }],
      cost: arrowPoint.cost + cost + VARIANT_COSTS[variant],
    };
  });
}

function createNumberCandidate(point: LinePoint): HoleLabelCandidate {
  return {
    variant: 'number',
    arrowPoint: point,
    labelPoint: point,
    labelAnchor: { x: 0.5, y: 0.5 },
    rects: [createCenteredRect(point, LABEL_SIZES.number)],
    cost: point.cost + VARIANT_COSTS.number,
  };
}
