import { useMemo } from 'react';

import type { CourseHole } from '@/domain/courseHoles';
import { layOutHoleLabels } from '@/domain/holeLabelLayout';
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
  return holes.flatMap((hole, index) => {
    const isSelected = hole === selectedHole;
    const placement =
      placements[index] ?? (isSelected ? layOutHoleLabels([hole], zoom)[0] : undefined);
    return placement ? [{ hole, placement, isSelected, onPress: () => onSelect(hole) }] : [];
  });
}
