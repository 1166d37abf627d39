import { useMemo, useState } from 'react';

import type { Course } from '@/api/types';
import { type CourseHole, type HoleKey, listSections } from '@/domain/courseHoles';
import { useCourseHoles } from '@/hooks/useCourseHoles';

interface HoleSelection {
  sections: (string | null)[];
  section: string | null;
  /** The holes of `section`. */
  holes: CourseHole[];
  /** Undefined only when the course has no holes. */
  selectedHole: CourseHole | undefined;
  selectHole: (key: HoleKey) => void;
}

/** A selection whose hole or section is gone falls back to the first one. */
export function useHoleSelection(course: Course): HoleSelection {
  const courseHoles = useCourseHoles(course);
  const [selectedKey, selectHole] = useState<HoleKey>();
  const sections = listSections(courseHoles);
  const section =
    selectedKey && sections.includes(selectedKey.section)
      ? selectedKey.section
      : (sections[0] ?? null);
  const holes = useMemo(
    () => courseHoles.filter((hole) => hole.section === section),
    [courseHoles, section],
  );
  const selectedHole = holes.find(({ number }) => number === selectedKey?.number) ?? holes[0];
  return { sections, section, holes, selectedHole, selectHole };
}
