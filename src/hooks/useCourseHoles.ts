import { useMemo } from 'react';

import type { Course } from '@/api/types';
import { type CourseHole, mergeHoles } from '@/domain/courseHoles';
import { useSavedHolesStore } from '@/stores/savedHoles';

/** Returns the catalogue's holes and the user's saved ones, by section and number. */
export function useCourseHoles(course: Course): CourseHole[] {
  const savedHoles = useSavedHolesStore((state) => state.holes);
  return useMemo(() => mergeHoles(course, savedHoles), [course, savedHoles]);
}
