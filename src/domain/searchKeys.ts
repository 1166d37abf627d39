import { approximateText, normalizeText, removeSpaces, splitDistinctiveWords } from './searchText';

/**
 * An entry's keys are stored as one string, so that one native `indexOf` searches them all.
 * Each key is written as its marker, KEY_START and its text: `=|津市+|津@|三重県;`.
 * Normalized text contains none of these characters.
 */
export const KEY_START = '|';
export const KEY_MARKERS = {
  fullName: '=',
  /** The name without 市, 町 or club words. */
  baseName: '+',
  firstWord: '^',
  word: '/',
  location: '@',
  end: ';',
} as const;

export interface SearchKeys {
  literal: string;
  approximate: string;
}

interface Names {
  name: string;
  nameKana: string;
  nameEn: string;
}

const NAME_MARKERS = /[=+^/]/g;
const AREA_SUFFIX = /[都府県市区町村]$/;
const AREA_READING_SUFFIX = /(?:と|ふ|けん|し|く|ちょう|まち|むら|そん)$/;
const AREA_ENGLISH_SUFFIX = / (?:city|ward|town|village)$/;
const ENGLISH_LONG_O = /oh(?![aiueoy])/g;
const KANA_AFTER_LEADING_KANJI = /^([^ぁ-ー]+)([ぁ-ー]{2,})/;
// 町 and 村 have two readings each, and users rarely know which applies.
const SUFFIX_READINGS: Record<string, string[]> = { 町: ['まち', 'ちょう'], 村: ['むら', 'そん'] };

function formatKeys(marker: string, texts: string[]): string {
  return texts.length > 0 ? marker + KEY_START + texts.join(marker + KEY_START) : '';
}

function createKeys(japaneseKeys: string, englishKeys: string): SearchKeys {
  return {
    literal: japaneseKeys + englishKeys + KEY_MARKERS.end,
    approximate: approximateText(japaneseKeys + KEY_MARKERS.end),
  };
}

// One call for all three names: on Hermes, the number of calls dominates the cost.
function normalizeNames({ name, nameKana, nameEn }: Names): Names {
  const lines = normalizeText(`${name}\n${nameKana}\n${nameEn}`).split('\n');
  return { name: lines[0] ?? '', nameKana: lines[1] ?? '', nameEn: lines[2] ?? '' };
}

function formatCourseKeys(name: string, words: string[]): string {
  const nameKeys =
    formatKeys(KEY_MARKERS.fullName, [removeSpaces(name)]) +
    formatKeys(KEY_MARKERS.baseName, [words.join('')]);
  if (words.length < 2) return nameKeys;
  return (
    nameKeys +
    formatKeys(KEY_MARKERS.firstWord, words.slice(0, 1)) +
    formatKeys(KEY_MARKERS.word, words.slice(1))
  );
}

/** Finds a word boundary where kanji change to kana: 川奈 and かわな in 川奈ホテル. */
function findFirstWords(nameWord = '', readingWord = ''): string[] {
  const [, kanji, kana] = KANA_AFTER_LEADING_KANJI.exec(nameWord) ?? [];
  const readingLength = kana ? readingWord.indexOf(kana, 1) : -1;
  return kanji && readingLength > 0 ? [kanji, readingWord.slice(0, readingLength)] : [];
}

export function createCourseKeys(course: Names): SearchKeys {
  const { name, nameKana, nameEn } = normalizeNames(course);
  const nameWords = splitDistinctiveWords(name);
  const readingWords = splitDistinctiveWords(nameKana);
  return createKeys(
    formatCourseKeys(name, nameWords) +
      formatCourseKeys(nameKana, readingWords) +
      formatKeys(KEY_MARKERS.firstWord, findFirstWords(nameWords[0], readingWords[0])),
    formatCourseKeys(nameEn, splitDistinctiveWords(nameEn)),
  );
}

/** Creates the keys of a prefecture, municipality or ward. */
export function createAreaKeys(area: Names): SearchKeys {
  const { name, nameKana, nameEn } = normalizeNames(area);
  const baseReading = nameKana.replace(AREA_READING_SUFFIX, '');
  const readings = SUFFIX_READINGS[name.slice(-1)]?.map((suffix) => baseReading + suffix) ?? [];
  const englishBaseName = removeSpaces(nameEn.replace(AREA_ENGLISH_SUFFIX, ''));
  // The catalogue spells a long "o" inconsistently: Ohtawara, but Omuta.
  const englishBaseNames = new Set([englishBaseName, englishBaseName.replace(ENGLISH_LONG_O, 'o')]);
  return createKeys(
    formatKeys(KEY_MARKERS.fullName, [name, nameKana]) +
      formatKeys(KEY_MARKERS.baseName, [
        name.replace(AREA_SUFFIX, ''),
        baseReading,
        ...readings.filter((reading) => reading !== nameKana),
      ]),
    formatKeys(KEY_MARKERS.fullName, [removeSpaces(nameEn)]) +
      formatKeys(KEY_MARKERS.baseName, [...englishBaseNames]),
  );
}

/** Creates the key of the part of an address that follows the municipality. */
export function createDistrictKeys(district: string): SearchKeys {
  const name = removeSpaces(normalizeText(district.replace(/^大?字/, '')));
  return createKeys(formatKeys(KEY_MARKERS.location, [name]), '');
}

export function replaceKeyMarkers(keys: SearchKeys, marker: string): SearchKeys {
  return {
    literal: keys.literal.replace(NAME_MARKERS, marker),
    approximate: keys.approximate.replace(NAME_MARKERS, marker),
  };
}

export function concatenateKeys(keysList: SearchKeys[]): SearchKeys {
  return {
    literal: keysList.map((keys) => keys.literal).join(''),
    approximate: keysList.map((keys) => keys.approximate).join(''),
  };
}
