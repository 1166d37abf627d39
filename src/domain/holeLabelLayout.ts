import type { Coordinate } from './geo';
import { getGreen, getTee, type HoleLine } from './holeWind';
import { type LabelCandidate, type LabelConstraints, layOutLabels } from './labelLayout';
import {
  createCenteredRect,
  interpolatePoint,
  projectCoordinate,
  type Size,
  unprojectPoint,
} from './mercator';

/** `full` has the number and the wind's name; `number` is for holes without room for both. */
export type HoleLabelVariant = 'full' | 'number';

export interface HoleLabelPlacement extends LabelCandidate {
  variant: HoleLabelVariant;
  arrowCoordinate: Coordinate;
  labelCoordinate: Coordinate;
}

export const HOLE_ARROW_SIZE = 22;

/** `full` fits the longest wind name, so that labels keep still while the time changes. */
export const HOLE_LABEL_SIZES: Record<HoleLabelVariant, Size> = {
  full: { width: 80, height: 19 },
  number: { width: 23, height: 19 },
};

// An arrow leaves the corners of its box empty.
const ARROW_FOOTPRINT: Size = { width: 17, height: 17 };
const LABEL_GAP = 1;

const VARIANT_COSTS = [
  { variant: 'full', cost: 0 },
  { variant: 'number', cost: 30 },
] as const;
const LINE_FRACTIONS = [0.5, 0.65, 0.35, 0.8, 0.2, 0.95, 0.05];
const COST_PER_LINE_FRACTION = 8;
const LABEL_SIDES = [
  { x: 0, y: 1, cost: 0 },
  { x: 0, y: -1, cost: 1 },
  { x: 1, y: 0, cost: 2 },
  { x: -1, y: 0, cost: 2 },
];

/** Puts each hole's arrow on its line and its label beside the arrow; undefined without room. */
export function layOutHoleLabels(
  holes: HoleLine[],
  zoom: number,
  constraints?: LabelConstraints,
): (HoleLabelPlacement | undefined)[] {
  return layOutLabels(
    holes.map((hole) => listPlacements(hole, zoom)),
    constraints,
  );
}

function listPlacements(hole: HoleLine, zoom: number): HoleLabelPlacement[] {
  const tee = projectCoordinate(getTee(hole), zoom);
  const green = projectCoordinate(getGreen(hole), zoom);
  return VARIANT_COSTS.flatMap(({ variant, cost }) => {
    const { width, height } = HOLE_LABEL_SIZES[variant];
    const labelFootprint = { width: width + LABEL_GAP, height: height + LABEL_GAP };
    return LINE_FRACTIONS.flatMap((fraction) => {
      const arrow = interpolatePoint(tee, green, fraction);
      return LABEL_SIDES.map((side) => {
        const label = {
          x: arrow.x + (side.x * (ARROW_FOOTPRINT.width + width)) / 2,
          y: arrow.y + (side.y * (ARROW_FOOTPRINT.height + height)) / 2,
        };
        return {
          variant,
          arrowCoordinate: unprojectPoint(arrow, zoom),
          labelCoordinate: unprojectPoint(label, zoom),
          rects: [
            createCenteredRect(arrow, ARROW_FOOTPRINT),
            createCenteredRect(label, labelFootprint),
          ],
          cost: cost + side.cost + Math.abs(fraction - 0.5) * COST_PER_LINE_FRACTION,
        };
      });
    });
  });
}
