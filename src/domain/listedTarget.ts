import type { Course, Municipality } from '../api/types';
import { createCourseTarget, createMunicipalityTarget, type Target } from './target';

/** A target as search results and prefecture lists show it. */
export interface ListedTarget extends Target {
  nameKana: string;
  isClosed: boolean;
  /** The municipality in a course's address. */
  municipality?: Municipality;
}

export function createListedCourse(course: Course, municipality?: Municipality): ListedTarget {
  const { nameKana, isClosed } = course;
  return { ...createCourseTarget(course), nameKana, isClosed, municipality };
}

export function createListedMunicipality(municipality: Municipality): ListedTarget {
  const { nameKana } = municipality;
  return { ...createMunicipalityTarget(municipality), nameKana, isClosed: false };
}
