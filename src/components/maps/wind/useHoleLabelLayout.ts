import { useEffect, useState } from 'react';

import type { CourseHole } from '@/domain/courseHoles';
import { generateHoleLabelLayout, type HoleLabelPlacement } from '@/domain/holeLabelLayout';
import type { LabelConstraints } from '@/domain/labelLayout';
import { collectInSlices } from '@/services/collectInSlices';

type HoleLabelLayout = ReadonlyMap<CourseHole, HoleLabelPlacement | undefined>;

/**
 * Lays the labels out between frames, because 18 holes take several. Returns the previous layout
 * until the next is complete.
 */
export function useHoleLabelLayout(
  holes: CourseHole[],
  zoom: number,
  constraints: LabelConstraints,
): HoleLabelLayout {
  const [layout, setLayout] = useState<HoleLabelLayout>(new Map());

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    void collectInSlices(generateHoleLabelLayout(holes, zoom, constraints), signal).then(
      (steps) => {
        const placements = steps.at(-1);
        if (signal.aborted || !placements) return;
        setLayout(new Map(holes.map((hole, index) => [hole, placements[index]])));
      },
    );
    return () => controller.abort();
  }, [holes, zoom, constraints]);

  return layout;
}
