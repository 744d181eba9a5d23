import { createSearchKey } from '@tiemloc/domain';

interface SearchEntry<Value> {
  value: Value;
  /** Without diacritics. The leading space lets `includes` match at word starts. */
  key: string;
  /** With diacritics. */
  lowercaseText: string;
}

export interface SearchIndex<Value> {
  /** Computes the search keys between frames, so that the first keystroke does not have to. */
  prepare(): void;
  /** Returns the values in which every query word starts a word. Within a rank, values keep their order. */
  search(query: string): readonly Value[];
}

const ENTRIES_PER_FRAME = 400;

/** Records are immutable, so their entries outlive an index that is rebuilt after one record changed. */
const entryCache = new WeakMap<object, SearchEntry<object>>();

function getEntry<Value extends object>(value: Value, getText: (value: Value) => string): SearchEntry<Value> {
  let entry = entryCache.get(value) as SearchEntry<Value> | undefined;
  if (!entry) {
    const text = getText(value);
    entry = { value, key: ` ${createSearchKey(text)}`, lowercaseText: text.normalize('NFC').toLowerCase() };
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

/** Ignores accents and case. `getText` must be the same for all indexes over one type of value. */
export function createSearchIndex<Value extends object>(
  values: readonly Value[],
  getText: (value: Value) => string,
): SearchIndex<Value> {
  const entries: SearchEntry<Value>[] = [];

  function addEntries(count: number): void {
    values.slice(entries.length, entries.length + count).forEach(value => entries.push(getEntry(value, getText)));
  }

  function prepare(): void {
    addEntries(ENTRIES_PER_FRAME);
    if (entries.length < values.length) {
      setTimeout(prepare, 0);
    }
  }

  function search(query: string): readonly Value[] {
    const queryKey = createSearchKey(query);
    if (queryKey === '') {
      return values;
    }
    addEntries(values.length);
    // The longest word usually leaves the fewest entries for the others to check.
    const wordStarts = [...new Set(queryKey.split(' '))].sort((a, b) => b.length - a.length).map(word => ` ${word}`);
    const matches = wordStarts.reduce(
      (candidates, wordStart) => candidates.filter(entry => entry.key.includes(wordStart)),
      entries,
    );
    return rankMatches(matches, query, queryKey);
  }

  return { prepare, search };
}
