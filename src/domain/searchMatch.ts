import { foldSimilarCharacters } from './characterFolding';
import { convertRomaji, type KanaConversion } from './romaji';
import { findEntriesContaining } from './searchCandidates';
import type { SearchEntry, SearchIndex } from './searchIndex';
import { KEY_MARKERS, KEY_START, type SearchKeys } from './searchKeys';
import { approximateText } from './searchText';

/** The cost of each matching entry; the lowest ranks first. */
export type Matches = Map<SearchEntry, number>;

interface Pattern {
  keysName: keyof SearchKeys;
  text: string;
  /** If not empty, one of these characters must follow `text`. */
  nextCharacters: string;
  allowsSubstring: boolean;
}

const COSTS_BY_MARKER: Record<string, { exact: number; prefix: number }> = {
  [KEY_MARKERS.fullName]: { exact: 0, prefix: 20 },
  [KEY_MARKERS.baseName]: { exact: 10, prefix: 20 },
  [KEY_MARKERS.firstWord]: { exact: 15, prefix: 20 },
  [KEY_MARKERS.word]: { exact: 25, prefix: 30 },
  [KEY_MARKERS.location]: { exact: 50, prefix: 80 },
};
const SUBSTRING_COST = 40;
const APPROXIMATION_COST = 45;
export const MAX_EXACT_NAME_COST = 10;

const ALL_MARKERS = Object.values(KEY_MARKERS).join('');
// Text this short occurs in a large part of the catalogue by coincidence.
const SHORT_LATIN_TEXT = /^[a-z]$/;
const SHORT_APPROXIMATE_TEXT = /^[ぁ-ゔ]?$/;
const SHORT_APPROXIMATE_SUBSTRING = /^[ぁ-ゔ]{0,3}$/;

function createJapanesePatterns(conversion: KanaConversion, allowsSubstring: boolean): Pattern[] {
  const { kana, nextCharacters } = conversion;
  const patterns: Pattern[] = [
    { keysName: 'literal', text: kana, nextCharacters, allowsSubstring },
  ];
  const text = approximateText(kana);
  if (!SHORT_APPROXIMATE_TEXT.test(text)) {
    patterns.push({
      keysName: 'approximate',
      text,
      nextCharacters: foldSimilarCharacters(nextCharacters),
      allowsSubstring: allowsSubstring && !SHORT_APPROXIMATE_SUBSTRING.test(text),
    });
  }
  return patterns;
}

function createPatterns(term: string, allowsSubstring: boolean): Pattern[] {
  if (!/[a-z]/.test(term)) {
    return createJapanesePatterns({ kana: term, nextCharacters: '' }, allowsSubstring);
  }
  const conversion = convertRomaji(term);
  return [
    { keysName: 'literal', text: term, nextCharacters: '', allowsSubstring },
    ...(conversion ? createJapanesePatterns(conversion, allowsSubstring) : []),
  ];
}

function findOccurrence(keys: string, text: string, nextCharacters: string, start: number): number {
  let index = keys.indexOf(text, start);
  while (index >= 0 && nextCharacters && !nextCharacters.includes(keys[index + text.length]!)) {
    index = keys.indexOf(text, index + 1);
  }
  return index;
}

/** Returns the cost of the best occurrence of `pattern` in `keys`, or Infinity if there is none. */
function findLowestCost(keys: string, { text, nextCharacters, allowsSubstring }: Pattern): number {
  const keyPrefix = KEY_START + text;
  let lowestCost = Infinity;
  let index = findOccurrence(keys, keyPrefix, nextCharacters, 0);
  while (index >= 0) {
    const costs = COSTS_BY_MARKER[keys[index - 1]!]!;
    const cost = ALL_MARKERS.includes(keys[index + keyPrefix.length]!) ? costs.exact : costs.prefix;
    if (cost < lowestCost) lowestCost = cost;
    index = findOccurrence(keys, keyPrefix, nextCharacters, index + 1);
  }
  if (lowestCost <= SUBSTRING_COST || !allowsSubstring) return lowestCost;

  // Locations match by prefix only: 京都 must not find everything in 東京都.
  index = findOccurrence(keys, text, nextCharacters, 0);
  return index >= 0 && index < keys.indexOf(KEY_MARKERS.location) ? SUBSTRING_COST : lowestCost;
}

export function addMatch(matches: Matches, entry: SearchEntry, cost: number): void {
  if (cost < (matches.get(entry) ?? Infinity)) matches.set(entry, cost);
}

/** Finds the `entries` that contain the normalized `term`. */
export function matchTerm(
  entries: SearchIndex,
  term: string,
  { allowsSubstring = !SHORT_LATIN_TEXT.test(term) } = {},
): Matches {
  const matches: Matches = new Map();
  for (const pattern of createPatterns(term, allowsSubstring)) {
    const { keysName } = pattern;
    const requiredText = pattern.allowsSubstring ? pattern.text : KEY_START + pattern.text;
    const addedCost = keysName === 'approximate' ? APPROXIMATION_COST : 0;
    findEntriesContaining(entries, keysName, requiredText).forEach((entry) =>
      addMatch(matches, entry, findLowestCost(entry[keysName], pattern) + addedCost),
    );
  }
  return matches;
}
