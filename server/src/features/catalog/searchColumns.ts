import { createSearchKey } from '@tiemloc/domain';

/** A longer word is indexed and matched by its first characters. */
const MAX_PREFIX_LENGTH = 16;

function splitWords(searchKey: string): string[][] {
  return searchKey.split(' ').map(word => [...word].slice(0, MAX_PREFIX_LENGTH));
}

/**
 * `wordPrefixes` is a tsvector literal with every prefix of every word, so a half-typed word is one index lookup.
 * A search key holds only letters, digits and spaces, none of which needs quoting in a tsvector or a tsquery.
 */
export function createSearchColumns(
  productName: string,
  supplierName: string,
): { nameKey: string; wordPrefixes: string } {
  const prefixes = splitWords(createSearchKey(`${productName} ${supplierName}`)).flatMap(characters =>
    characters.map((_, index) => characters.slice(0, index + 1).join('')),
  );
  return { nameKey: createSearchKey(productName), wordPrefixes: [...new Set(prefixes)].join(' ') };
}

/** `wordPrefixes` holds all of the returned words when each word of `searchKey` starts a word. */
export function listQueryWords(searchKey: string): string[] {
  return splitWords(searchKey).map(characters => characters.join(''));
}
