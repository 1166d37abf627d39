import type { Catalogue, Course, Municipality } from '../api/types';
import { createListedCourse, createListedMunicipality, type ListedTarget } from './listedTarget';
import {
  concatenateKeys,
  createAreaKeys,
  createCourseKeys,
  createDistrictKeys,
  KEY_MARKERS,
  replaceKeyMarkers,
  type SearchKeys,
} from './searchKeys';
import { splitDistinctiveWords } from './searchText';

export type SearchableCatalogue = Pick<Catalogue, 'courses' | 'municipalities' | 'prefectures'>;

export type SearchResult = ListedTarget;

/** Holds the keys of the entry's names, followed by those of its location. */
export interface SearchEntry extends SearchKeys {
  result: SearchResult;
  /** Orders entries that match equally well, lowest first: short names and large cities lead. */
  tieBreaker: number;
}

export type SearchIndex = readonly SearchEntry[];

interface IndexedMunicipality {
  municipality: Municipality;
  nameKeys: SearchKeys;
}

interface IndexedPrefecture {
  name: string;
  locationKeys: SearchKeys;
  municipalitiesByName: Map<string, IndexedMunicipality>;
}

const CITY_OF_WARD = /^.+市(?=.+区$)/;
// The codes of designated cities and of the first city of each prefecture, usually its capital.
const MAJOR_CITY_CODE = /^\d\d(?:1\d0|201)/;
const MAJOR_CITY_BONUS = 3;
const WARD_PENALTY = 3;
// A municipality's reading includes its suffix (し, まち); a course's distinctive words have none.
const SUFFIX_READING_LENGTH = 2;

function getMunicipalityTieBreaker({ code, name, nameKana }: Municipality): number {
  if (CITY_OF_WARD.test(name)) return nameKana.length + WARD_PENALTY;
  return nameKana.length - (MAJOR_CITY_CODE.test(code) ? MAJOR_CITY_BONUS : 0);
}

function getCourseTieBreaker({ nameKana }: Course): number {
  return splitDistinctiveWords(nameKana).join('').length + SUFFIX_READING_LENGTH;
}

/** Creates keys for the ward's name without its city (浜名区 for 浜松市浜名区). */
function createWardKeys(ward: Municipality, prefecture: IndexedPrefecture): SearchKeys[] {
  const cityName = CITY_OF_WARD.exec(ward.name)?.[0] ?? '';
  const city = prefecture.municipalitiesByName.get(cityName)?.municipality;
  if (!city) return [];
  const wardKeys = createAreaKeys({
    name: ward.name.replace(city.name, ''),
    nameKana: ward.nameKana.replace(city.nameKana, ''),
    nameEn: ward.nameEn.replace(city.nameEn, ''),
  });
  return [replaceKeyMarkers(wardKeys, KEY_MARKERS.word)];
}

/** Splits an address into its municipalities (a city and its ward count as two) and the rest. */
function parseAddress(
  address: string,
  prefecture: IndexedPrefecture,
): { areas: IndexedMunicipality[]; district: string } {
  const localAddress = address.replace(prefecture.name, '');
  const areas: IndexedMunicipality[] = [];
  for (let length = 1; length <= localAddress.length; length++) {
    const area = prefecture.municipalitiesByName.get(localAddress.slice(0, length));
    if (area) areas.push(area);
  }
  return { areas, district: localAddress.slice(areas.at(-1)?.municipality.name.length) };
}

/** Yields one entry at a time, so that a caller can spread the work over several frames. */
export function* generateSearchEntries(catalogue: SearchableCatalogue): Generator<SearchEntry> {
  const prefectures = new Map<number, IndexedPrefecture>();
  for (const prefecture of catalogue.prefectures) {
    prefectures.set(prefecture.code, {
      name: prefecture.name,
      locationKeys: replaceKeyMarkers(createAreaKeys(prefecture), KEY_MARKERS.location),
      municipalitiesByName: new Map(),
    });
  }
  const getPrefecture = (code: number): IndexedPrefecture =>
    prefectures.get(code) ?? {
      name: '',
      locationKeys: concatenateKeys([]),
      municipalitiesByName: new Map(),
    };

  // The catalogue is ordered by code, so a city precedes its wards.
  for (const municipality of catalogue.municipalities) {
    const prefecture = getPrefecture(municipality.prefectureCode);
    const nameKeys = concatenateKeys([
      createAreaKeys(municipality),
      ...createWardKeys(municipality, prefecture),
    ]);
    prefecture.municipalitiesByName.set(municipality.name, { municipality, nameKeys });
    yield {
      result: createListedMunicipality(municipality),
      ...concatenateKeys([nameKeys, prefecture.locationKeys]),
      tieBreaker: getMunicipalityTieBreaker(municipality),
    };
  }

  for (const course of catalogue.courses) {
    const prefecture = getPrefecture(course.prefectureCode);
    const { areas, district } = parseAddress(course.address ?? '', prefecture);
    yield {
      result: createListedCourse(course, areas[0]?.municipality),
      ...concatenateKeys([
        createCourseKeys(course),
        ...areas.map(({ nameKeys }) => replaceKeyMarkers(nameKeys, KEY_MARKERS.location)),
        createDistrictKeys(district),
        prefecture.locationKeys,
      ]),
      tieBreaker: getCourseTieBreaker(course),
    };
  }
}
