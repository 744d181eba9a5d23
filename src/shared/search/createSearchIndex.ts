import { createSearchKey } from '@tiemloc/domain';

interface SearchTerms {
  /** Without diacritics. The leading space lets `includes` match at word starts. */
  key: string;
  /** With diacritics. */
  lowercaseText: string;
}

export interface SearchIndex<Value> {
  /** Computes the search keys now, so that the first keystroke does not have to. */
  prepare(): void;
  /** Returns the values in which every query word starts a word. Within a rank, values keep their order. */
  search(query: string): readonly Value[];
}

/** Records are immutable, so their terms outlive an index that is rebuilt after one record changed. */
const termsCache = new WeakMap<object, SearchTerms>();

function getTerms<Value extends object>(value: Value, getText: (value: Value) => string): SearchTerms {
  let terms = termsCache.get(value);
  if (!terms) {
    const text = getText(value);
    terms = { key: ` ${createSearchKey(text)}`, lowercaseText: text.normalize('NFC').toLowerCase() };
    termsCache.set(value, terms);
  }
  return terms;
}

/** Ignores accents and case. `getText` must be the same for all indexes over one type of value. */
export function createSearchIndex<Value extends object>(
  values: readonly Value[],
  getText: (value: Value) => string,
): SearchIndex<Value> {
  let entries: (SearchTerms & { value: Value })[] | undefined;
  const getEntries = (): (SearchTerms & { value: Value })[] =>
    (entries ??= values.map(value => ({ ...getTerms(value, getText), value })));

  function search(query: string): readonly Value[] {
    const queryKey = createSearchKey(query);
    if (queryKey === '') {
      return values;
    }
    let matches = getEntries();
    for (const word of new Set(queryKey.split(' '))) {
      const wordStart = ` ${word}`;
      matches = matches.filter(entry => entry.key.includes(wordStart));
    }
    // Typed accents rank first ("cá" before "cà"), then texts that start with the query.
    const typedText = query.normalize('NFC').toLowerCase().trim();
    const hasAccents = /[à-ỹ]/.test(typedText);
    const keyStart = ` ${queryKey}`;
    const ranks: [Value[], Value[], Value[]] = [[], [], []];
    for (const { key, lowercaseText, value } of matches) {
      const fallbackRank = key.startsWith(keyStart) ? 1 : 2;
      ranks[hasAccents && lowercaseText.includes(typedText) ? 0 : fallbackRank].push(value);
    }
    return ranks[0].concat(ranks[1], ranks[2]);
  }

  return { prepare: () => void getEntries(), search };
}
