import { createSearchKey } from '@tiemloc/domain';
import type { Queryable } from '../../database/database';
import { formatCursor, parseCursor } from './catalogCursor';
import { findNameMatches, findPopularProducts, findWordMatches } from './findMatches';
import { findOffers } from './findProducts';
import type { CatalogPage, CatalogQuery } from './schemas';
import { PAGE_SIZE } from './selectTopIds';

const BARCODE_PATTERN = /^\d{8,14}$/;

/** Lists active products: names that start with `q`, then other matches, each by descending popularity. */
async function searchNames(database: Queryable, query: CatalogQuery): Promise<CatalogPage> {
  const cursor = query.cursor ? parseCursor(query.cursor) : undefined;
  const search = { searchKey: createSearchKey(query.q ?? ''), category: query.category };
  const wordCursor = cursor?.matchKind === 'words' ? cursor : undefined;

  // Every name starts with an empty key.
  const findLeadingMatches = search.searchKey === '' ? findPopularProducts : findNameMatches;
  const nameMatches = wordCursor ? [] : await findLeadingMatches(database, { cursor, ...search });
  const needsWordMatches = search.searchKey !== '' && nameMatches.length <= PAGE_SIZE;
  const wordMatches = needsWordMatches ? await findWordMatches(database, { cursor: wordCursor, ...search }) : [];

  const matches = [...nameMatches, ...wordMatches];
  const products = matches.slice(0, PAGE_SIZE);
  const lastProduct = matches.length > PAGE_SIZE ? products.at(-1) : undefined;
  const matchKind = nameMatches.length >= PAGE_SIZE ? 'name' : 'words';
  return { products, nextCursor: lastProduct ? formatCursor({ matchKind, ...lastProduct }) : null };
}

/** A `q` that is a known barcode lists that barcode's offers, cheapest first. */
export async function searchCatalog(database: Queryable, query: CatalogQuery): Promise<CatalogPage> {
  const barcode = BARCODE_PATTERN.exec(query.q?.trim() ?? '')?.[0];
  const offers = barcode ? await findOffers(database, barcode) : [];
  if (offers.length === 0) {
    return searchNames(database, query);
  }
  return { products: offers.filter(offer => !query.category || offer.category === query.category), nextCursor: null };
}
