import { createSearchKey } from '@tiemloc/domain';
import { insertElements, removeElements } from './listEdits';

interface SearchEntry<Value> {
  value: Value;
  /** Without diacritics. The leading space lets `includes` match at word starts. */
  key: string;
  /** With diacritics. */
  lowercaseText: string;
  initialsMask: number;
}

export interface SearchIndex<Value> {
  readonly values: readonly Value[];
  /** Computes a few search keys, so that the first keystroke does not have to. Returns false when none was left. */
  advance(): boolean;
  /** Returns the values in which every query word starts a word. Within a rank, values keep their order. */
  search(query: string): readonly Value[];
  /** Returns the index of `removeElements(values, indexes)`, which keeps the computed keys. */
  remove(indexes: number[]): SearchIndex<Value>;
  /** Returns the index of `insertElements(values, indexes, newValues)`, which keeps the computed keys. */
  insert(indexes: number[], newValues: Value[]): SearchIndex<Value>;
}

const ENTRIES_PER_STEP = 100;

/** Records are immutable, so their entries outlive an index that is rebuilt after one record changed. */
const entryCache = new WeakMap<object, SearchEntry<object>>();

/** One bit for the first character of each word. Several characters share a bit, so a mask can only exclude. */
function createInitialsMask(searchKey: string): number {
  return searchKey.split(' ').reduce((mask, word) => mask | (1 << (word.charCodeAt(0) % 32)), 0);
}

function getEntry<Value extends object>(value: Value, getText: (value: Value) => string): SearchEntry<Value> {
  let entry = entryCache.get(value) as SearchEntry<Value> | undefined;
  if (!entry) {
    const text = getText(value);
    const searchKey = createSearchKey(text);
    const lowercaseText = text.normalize('NFC').toLowerCase();
    entry = { value, key: ` ${searchKey}`, lowercaseText, initialsMask: createInitialsMask(searchKey) };
    entryCache.set(value, entry);
  }
  return entry;
}

/** Typed accents rank first ("cá" before "cà"), then texts that start with the query. */
function rankMatches<Value>(matches: SearchEntry<Value>[], query: string, queryKey: string): Value[] {
  const typedText = query.normalize('NFC').toLowerCase().trim();
  const hasAccents = /[à-ỹ]/.test(typedText);
  const keyStart = ` ${queryKey}`;
  const accentMatches: Value[] = [];
  const prefixMatches: Value[] = [];
  const otherMatches: Value[] = [];
  matches.forEach(({ key, lowercaseText, value }) => {
    if (hasAccents && lowercaseText.includes(typedText)) {
      accentMatches.push(value);
    } else {
      (key.startsWith(keyStart) ? prefixMatches : otherMatches).push(value);
    }
  });
  return accentMatches.concat(prefixMatches, otherMatches);
}

/** `entries` belongs to the first values, and grows on demand. */
function buildIndex<Value extends object>(
  values: readonly Value[],
  getText: (value: Value) => string,
  entries: SearchEntry<Value>[],
): SearchIndex<Value> {
  const isPrepared = (): boolean => entries.length > 0 && entries.length === values.length;

  function addEntries(count: number): void {
    values.slice(entries.length, entries.length + count).forEach(value => entries.push(getEntry(value, getText)));
  }

  function advance(): boolean {
    const previousCount = entries.length;
    addEntries(ENTRIES_PER_STEP);
    return entries.length > previousCount;
  }

  function search(query: string): readonly Value[] {
    const queryKey = createSearchKey(query);
    if (queryKey === '') {
      return values;
    }
    addEntries(values.length);
    // The longest word usually leaves the fewest entries for the others to check.
    const wordStarts = [...new Set(queryKey.split(' '))].sort((a, b) => b.length - a.length).map(word => ` ${word}`);
    const queryMask = createInitialsMask(queryKey);
    const matches = wordStarts.reduce(
      (candidates, wordStart) => candidates.filter(entry => entry.key.includes(wordStart)),
      entries.filter(entry => (entry.initialsMask & queryMask) === queryMask),
    );
    return rankMatches(matches, query, queryKey);
  }

  function remove(indexes: number[]): SearchIndex<Value> {
    return buildIndex(removeElements(values, indexes), getText, isPrepared() ? removeElements(entries, indexes) : []);
  }

  function insert(indexes: number[], newValues: Value[]): SearchIndex<Value> {
    const listNewEntries = (): SearchEntry<Value>[] => newValues.map(value => getEntry(value, getText));
    const nextEntries = isPrepared() ? insertElements(entries, indexes, listNewEntries()) : [];
    return buildIndex(insertElements(values, indexes, newValues), getText, nextEntries);
  }

  return { values, advance, search, remove, insert };
}

/** Ignores accents and case. `getText` must be the same for all indexes over one type of value. */
export function createSearchIndex<Value extends object>(
  values: readonly Value[],
  getText: (value: Value) => string,
): SearchIndex<Value> {
  return buildIndex(values, getText, []);
}
