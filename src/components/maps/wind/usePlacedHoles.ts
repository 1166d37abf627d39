import type { CourseHole } from '@/domain/courseHoles';
import { layOutHoleLabels } from '@/domain/holeLabelLayout';
import { sumOverlap } from '@/domain/labelLayout';
import type { MapViewport } from '@/hooks/useMapViewport';

import { useHoleLabelLayout } from './useHoleLabelLayout';
import type { PlacedHole } from './windMarkers';

/** Returns the holes whose labels have room at the current zoom, and always the selected one. */
export function usePlacedHoles(
  holes: CourseHole[],
  selectedHole: CourseHole | undefined,
  { camera: { zoom }, labelConstraints }: MapViewport,
  onSelect: (hole: CourseHole) => void,
): PlacedHole[] {
  const layout = useHoleLabelLayout(holes, zoom, labelConstraints);
  // A selected hole without room displaces the labels that it would cover.
  const isSelectionOmitted = selectedHole && !layout.get(selectedHole);
  const [forcedPlacement] = isSelectionOmitted ? layOutHoleLabels([selectedHole], zoom) : [];

  return holes.flatMap((hole) => {
    const isSelected = hole === selectedHole;
    const placement = layout.get(hole) ?? (isSelected ? forcedPlacement : undefined);
    if (!placement) return [];
    if (!isSelected && sumOverlap(placement.rects, forcedPlacement?.rects ?? []) > 0) return [];
    return [{ hole, placement, isSelected, onPress: () => onSelect(hole) }];
  });
}
