import type { Catalogue, Course, Municipality, Prefecture, TargetType } from '../api/types';
import { createListedCourse, createListedMunicipality, type ListedTarget } from './listedTarget';

export interface AreaContents {
  courses: Course[];
  municipalities: Municipality[];
}

export interface PrefectureContents extends AreaContents {
  prefecture: Prefecture;
}

export interface Region extends AreaContents {
  name: string;
  prefectures: PrefectureContents[];
}

interface TargetSection {
  /** The first kana of a row of the syllabary, a Latin initial, or CLOSED_SECTION_KEY. */
  key: string;
  data: ListedTarget[];
}

export const CLOSED_SECTION_KEY = 'closed';

const KANA_ROW_INITIALS = [...'あかさたなはまやらわ'];

/** Groups the catalogue by region and prefecture, in the catalogue's order (north to south). */
export function listRegions({ courses, municipalities, prefectures }: Catalogue): Region[] {
  const contentsByCode = new Map<number, PrefectureContents>(
    prefectures.map((prefecture) => [
      prefecture.code,
      { prefecture, courses: [], municipalities: [] },
    ]),
  );
  courses.forEach((course) => contentsByCode.get(course.prefectureCode)?.courses.push(course));
  municipalities.forEach((municipality) =>
    contentsByCode.get(municipality.prefectureCode)?.municipalities.push(municipality),
  );

  return [...new Set(prefectures.map(({ region }) => region))].map((name) => {
    const members = [...contentsByCode.values()].filter(
      ({ prefecture }) => prefecture.region === name,
    );
    return {
      name,
      prefectures: members,
      courses: members.flatMap((member) => member.courses),
      municipalities: members.flatMap((member) => member.municipalities),
    };
  });
}

function listTargets(contents: PrefectureContents, targetType: TargetType): ListedTarget[] {
  const { prefecture, courses, municipalities } = contents;
  if (targetType === 'municipality') return municipalities.map(createListedMunicipality);
  return courses.map((course) =>
    createListedCourse(
      course,
      municipalities.find(({ name }) => course.address?.startsWith(prefecture.name + name)),
    ),
  );
}

function getKanaRowInitial(reading: string): string {
  return KANA_ROW_INITIALS.findLast((initial) => initial <= reading) ?? 'あ';
}

/** Lists a prefecture's targets in dictionary order, by initial, with closed courses last. */
export function listTargetSections(
  contents: PrefectureContents,
  targetType: TargetType,
  sortField: 'nameKana' | 'nameEn',
): TargetSection[] {
  // ゔ follows わ in Unicode, but sorts with う.
  const getSortKey = (target: ListedTarget) =>
    (target[sortField] || target.name).toUpperCase().replace('ゔ', 'う');
  const getSectionKey = (target: ListedTarget) => {
    if (target.isClosed) return CLOSED_SECTION_KEY;
    const sortKey = getSortKey(target);
    return sortField === 'nameKana' ? getKanaRowInitial(sortKey) : sortKey.charAt(0);
  };
  const sortedTargets = listTargets(contents, targetType).sort(
    (first, second) =>
      Number(first.isClosed) - Number(second.isClosed) ||
      (getSortKey(first) < getSortKey(second) ? -1 : 1),
  );

  const sections = new Map<string, ListedTarget[]>();
  for (const target of sortedTargets) {
    const key = getSectionKey(target);
    sections.set(key, [...(sections.get(key) ?? []), target]);
  }
  return [...sections].map(([key, data]) => ({ key, data }));
}
