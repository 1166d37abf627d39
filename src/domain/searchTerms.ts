import type { SearchIndex } from './searchIndex';
import { addMatch, matchTerm, type Matches } from './searchMatch';

const MAX_UNSPACED_TERM_COUNT = 3;

/** Calls `visitPrefix` for each proper prefix of `text` that starts a key, shortest first. */
export function forEachMatchingPrefix(
  entries: SearchIndex,
  text: string,
  visitPrefix: (matches: Matches, length: number) => void,
): void {
  let candidates = entries;
  for (let length = /^[a-z]/.test(text) ? 3 : 2; length < text.length; length++) {
    const matches = matchTerm(candidates, text.slice(0, length), { allowsSubstring: false });
    if (matches.size === 0) return;
    visitPrefix(matches, length);
    candidates = [...matches.keys()];
  }
}

/** Adds to `target` the entries of `matches`, each with its cost in `previousMatches` added. */
function addSummedMatches(target: Matches, previousMatches: Matches, matches: Matches): Matches {
  matches.forEach((cost, entry) => addMatch(target, entry, cost + previousMatches.get(entry)!));
  return target;
}

/** Matches `text` as one term or else as several typed without spaces (広島県府中市, 千葉こくさい). */
function matchUnspacedTerms(entries: SearchIndex, text: string, maxTermCount: number): Matches {
  const matches = matchTerm(entries, text);
  if (matches.size > 0 || maxTermCount === 1) return matches;

  forEachMatchingPrefix(entries, text, (prefixMatches, length) => {
    const candidates = [...prefixMatches.keys()];
    const suffixMatches = matchUnspacedTerms(candidates, text.slice(length), maxTermCount - 1);
    addSummedMatches(matches, prefixMatches, suffixMatches);
  });
  return matches;
}

/** Finds the `entries` that match every one of `terms`, in any order. */
export function matchAllTerms(entries: SearchIndex, terms: string[]): Matches {
  const [firstTerm = '', ...otherTerms] = new Set(terms);
  return otherTerms.reduce(
    (previousMatches, term) => {
      const candidates = [...previousMatches.keys()];
      const matches = matchUnspacedTerms(candidates, term, MAX_UNSPACED_TERM_COUNT);
      return addSummedMatches(new Map(), previousMatches, matches);
    },
    matchUnspacedTerms(entries, firstTerm, MAX_UNSPACED_TERM_COUNT),
  );
}
