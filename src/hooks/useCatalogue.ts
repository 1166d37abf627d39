import { useMemo } from 'react';

import type { Catalogue, Course, Municipality, Prefecture } from '@/api/types';
import {
  createCourseTarget,
  createMunicipalityTarget,
  type Target,
  type TargetKey,
} from '@/domain/target';
import { useCatalogueStore } from '@/stores/catalogue';

export function useCatalogue(): Catalogue {
  return useCatalogueStore((state) => state.catalogue);
}

export function useCourse(courseId: string): Course | undefined {
  const { courses } = useCatalogue();
  return useMemo(() => courses.find(({ id }) => id === courseId), [courses, courseId]);
}

export function useMunicipality(municipalityCode: string): Municipality | undefined {
  const { municipalities } = useCatalogue();
  return useMemo(
    () => municipalities.find(({ code }) => code === municipalityCode),
    [municipalities, municipalityCode],
  );
}

export function usePrefecture(prefectureCode: number | undefined): Prefecture | undefined {
  return useCatalogue().prefectures.find(({ code }) => code === prefectureCode);
}

export function useTarget({ targetType, targetId }: TargetKey): Target | undefined {
  const { courses, municipalities } = useCatalogue();
  return useMemo(() => {
    if (targetType === 'course') {
      const course = courses.find(({ id }) => id === targetId);
      return course && createCourseTarget(course);
    }
    const municipality = municipalities.find(({ code }) => code === targetId);
    return municipality && createMunicipalityTarget(municipality);
  }, [courses, municipalities, targetType, targetId]);
}
