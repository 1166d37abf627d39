import { useMemo } from 'react';

import type { CourseHole } from '@/domain/courseHoles';
import { layOutHoleLabels } from '@/domain/holeLabelLayout';
import { sumOverlap } from '@/domain/labelLayout';
import type { MapViewport } from '@/hooks/useMapViewport';

import type { PlacedHole } from './windMarkers';

/** Returns the holes whose labels have room at the current zoom, and always the selected one. */
export function usePlacedHoles(
  holes: CourseHole[],
  selectedHole: CourseHole | undefined,
  { camera: { zoom }, labelConstraints }: MapViewport,
  onSelect: (hole: CourseHole) => void,
): PlacedHole[] {
  const placements = useMemo(
    () => layOutHoleLabels(holes, zoom, labelConstraints),
    [holes, zoom, labelConstraints],
  );
  // A selected hole without room displaces the labels that it would cover.
  const isSelectionOmitted = selectedHole && !placements[holes.indexOf(selectedHole)];
  const [forcedPlacement] = isSelectionOmitted ? layOutHoleLabels([selectedHole], zoom) : [];

  return holes.flatMap((hole, index) => {
    const isSelected = hole === selectedHole;
    const placement = placements[index] ?? (isSelected ? forcedPlacement : undefined);
    if (!placement) return [];
    if (!isSelected && sumOverlap(placement.rects, forcedPlacement?.rects ?? []) > 0) return [];
    return [{ hole, placement, isSelected, onPress: () => onSelect(hole) }];
  });
}
