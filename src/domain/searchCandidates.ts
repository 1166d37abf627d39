import type { SearchEntry, SearchIndex } from './searchIndex';
import type { SearchKeys } from './searchKeys';

const NGRAM_LENGTH = 3;

// An inverted index filled on demand: building it for every n-gram would delay the first search,
// and the keystrokes of one query share their first characters.
const postingListsByIndex = new WeakMap<SearchIndex, Map<string, SearchEntry[]>>();

function getPostingList(
  entries: SearchIndex,
  keysName: keyof SearchKeys,
  ngram: string,
): SearchEntry[] {
  const postingLists = postingListsByIndex.get(entries) ?? new Map<string, SearchEntry[]>();
  postingListsByIndex.set(entries, postingLists);
  const cacheKey = `${keysName}:${ngram}`;
  const candidates = postingLists.get(cacheKey.slice(0, -1)) ?? entries;
  const postingList =
    postingLists.get(cacheKey) ?? candidates.filter((entry) => entry[keysName].includes(ngram));
  postingLists.set(cacheKey, postingList);
  return postingList;
}

export function findEntriesContaining(
  entries: SearchIndex,
  keysName: keyof SearchKeys,
  text: string,
): readonly SearchEntry[] {
  const postingList = getPostingList(entries, keysName, text.slice(0, NGRAM_LENGTH));
  if (text.length <= NGRAM_LENGTH) return postingList;
  return postingList.filter((entry) => entry[keysName].includes(text));
}
