import * as v from 'valibot';

import { latitudeSchema, longitudeSchema } from '@/api/fieldSchemas';
import { type HoleKey, isSameHole, MAX_HOLE_NUMBER, type SavedHole } from '@/domain/courseHoles';
import { createPersistedStore } from '@/storage/createPersistedStore';
import { createListSchema } from '@/storage/storedJson';

const savedHoleSchema = v.object({
  courseId: v.string(),
  section: v.nullable(v.string()),
  number: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_HOLE_NUMBER)),
  teeLat: latitudeSchema,
  teeLon: longitudeSchema,
  greenLat: latitudeSchema,
  greenLon: longitudeSchema,
});

export const useSavedHolesStore = createPersistedStore<{ holes: SavedHole[] }>({
  name: 'savedHoles',
  version: 1,
  schema: v.object({ holes: createListSchema(savedHoleSchema) }),
  initialState: { holes: [] },
});

/**
 * Saves `hole` over any saved hole with its number, and over `previousKey` when an edit has
 * renumbered it. Returns a function that undoes the change.
 */
export function saveHole(hole: SavedHole, previousKey: HoleKey = hole): () => void {
  return replaceHoles(hole.courseId, [hole, previousKey], [hole]);
}

/** Returns a function that undoes the removal. */
export function removeSavedHole(courseId: string, key: HoleKey): () => void {
  return replaceHoles(courseId, [key], []);
}

function replaceHoles(courseId: string, keys: HoleKey[], newHoles: SavedHole[]): () => void {
  const isReplaced = (hole: SavedHole): boolean =>
    hole.courseId === courseId && keys.some((key) => isSameHole(key, hole));
  const { holes } = useSavedHolesStore.getState();
  useSavedHolesStore.setState({
    holes: [...holes.filter((hole) => !isReplaced(hole)), ...newHoles],
  });
  return () => void replaceHoles(courseId, keys, holes.filter(isReplaced));
}
