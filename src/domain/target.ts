import type { Course, Municipality, TargetType } from '../api/types';

export interface TargetKey {
  targetType: TargetType;
  targetId: string;
}

/** The fields that courses and municipalities share. */
export interface Target extends TargetKey {
  name: string;
  nameEn: string;
  prefectureCode: number;
  lat: number;
  lon: number;
}

export function createCourseTarget(course: Course): Target {
  const { id, name, nameEn, prefectureCode, lat, lon } = course;
  return { targetType: 'course', targetId: id, name, nameEn, prefectureCode, lat, lon };
}

export function createMunicipalityTarget(municipality: Municipality): Target {
  const { code, name, nameEn, prefectureCode, officeLat: lat, officeLon: lon } = municipality;
  return { targetType: 'municipality', targetId: code, name, nameEn, prefectureCode, lat, lon };
}

export function isSameTarget(first: TargetKey, second: TargetKey): boolean {
  return first.targetType === second.targetType && first.targetId === second.targetId;
}
