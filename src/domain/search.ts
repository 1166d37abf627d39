import {
  generateSearchEntries,
  type SearchableCatalogue,
  type SearchIndex,
  type SearchResult,
} from './searchIndex';
import { addMatch, matchTerm, MAX_EXACT_NAME_COST, type Matches } from './searchMatch';
import { forEachMatchingPrefix, matchAllTerms } from './searchTerms';
import { normalizeText, removeSpaces, splitDistinctiveWords } from './searchText';

export type { SearchIndex, SearchResult } from './searchIndex';

/** Longer than any name or address in the catalogue. A longer query has no results. */
export const MAX_QUERY_LENGTH = 100;

const SEPARATE_TERMS_COST = 15;
const DIFFERENT_SPELLING_COST = 1;
const CLOSED_COURSE_COST = 100_000;
const TIE_BREAKER_RANGE = 1000;

// The catalogue's addresses omit the county (郡), and its English names omit "Prefecture".
const COUNTY = /(^|[都道府県 ])[^都道府県 ]{1,4}郡(?=.+[町村])/;
const PREFECTURE_WORD = / pref(?:ecture)?\b/;
const INCOMPLETE_CLUB_WORD = /(?<=.)(?:かんと|ごる)$| (?:coun(?:tr?)?|gol|clu)$/;
const UNCONFIRMED_CHARACTER = /(?<=..)[a-zぁ-ゔ]$/;

export function createSearchIndex(catalogue: SearchableCatalogue): SearchIndex {
  return [...generateSearchEntries(catalogue)];
}

/** Returns every entry that matches `query`, best first, with closed courses last. */
export function searchCatalogue(index: SearchIndex, query: string): SearchResult[] {
  const text = normalizeQuery(query);
  if (text === '') return [];
  let matches = findMatches(index, text);
  if (matches.size === 0 && UNCONFIRMED_CHARACTER.test(text)) {
    // A 12-key keyboard cycles through other characters on the way to the intended one.
    matches = findMatches(index, text.slice(0, -1).trim());
  }
  return rankMatches(matches, query.trim());
}

/** Returns the municipalities whose name starts a word of `query`: 天童市 for 天童国際CC. */
export function suggestMunicipalities(index: SearchIndex, query: string): SearchResult[] {
  const municipalities = index.filter(({ result }) => result.targetType === 'municipality');
  const suggestions: Matches = new Map();
  const addExactMatches = (matches: Matches, length: number) =>
    matches.forEach((cost, entry) => {
      if (cost <= MAX_EXACT_NAME_COST) addMatch(suggestions, entry, MAX_QUERY_LENGTH - length);
    });
  // One character, such as the 北 of a course's layout, rarely means a municipality.
  const terms = splitDistinctiveWords(normalizeQuery(query)).filter((term) => term.length > 1);
  for (const term of terms) {
    addExactMatches(matchTerm(municipalities, term), term.length);
    forEachMatchingPrefix(municipalities, term, addExactMatches);
  }
  return rankMatches(suggestions, query);
}

function normalizeQuery(query: string): string {
  if (query.length > MAX_QUERY_LENGTH) return '';
  return normalizeText(query).replace(COUNTY, '$1').replace(PREFECTURE_WORD, '').trim();
}

function findMatches(index: SearchIndex, text: string): Matches {
  const phrase = removeSpaces(text);
  const terms = splitDistinctiveWords(text.replace(INCOMPLETE_CLUB_WORD, ''));
  if (terms[0] === phrase) return matchAllTerms(index, terms);

  const matches = matchTerm(index, phrase);
  if (terms.length === 0) return matches;
  // Users confuse CC with GC, so a club word only restricts the search to courses.
  const hasClubWord = terms.join('') !== phrase;
  matchAllTerms(index, terms).forEach((cost, entry) => {
    if (!hasClubWord || entry.result.targetType === 'course') {
      addMatch(matches, entry, cost + SEPARATE_TERMS_COST);
    }
  });
  return matches;
}

// Entries share few distinct ranks, so sorting the ranks is much faster than sorting the entries.
function rankMatches(matches: Matches, typedName: string): SearchResult[] {
  const resultsByRank = new Map<number, SearchResult[]>();
  matches.forEach((matchCost, { result, tieBreaker }) => {
    const cost =
      matchCost +
      (result.isClosed ? CLOSED_COURSE_COST : 0) +
      (result.name.startsWith(typedName) ? 0 : DIFFERENT_SPELLING_COST);
    const rank = cost * TIE_BREAKER_RANGE + tieBreaker;
    const results = resultsByRank.get(rank);
    if (results) results.push(result);
    else resultsByRank.set(rank, [result]);
  });
  return [...resultsByRank]
    .sort(([firstRank], [secondRank]) => firstRank - secondRank)
    .flatMap(([, results]) => results);
}
