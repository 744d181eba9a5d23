import { createSearchKey } from '@tiemloc/domain';
import type { Queryable } from '../../database/database';
import { formatCursor, parseCursor } from './catalogCursor';
import { findNameMatchIds, findWordMatchIds } from './findMatchIds';
import { findCatalogProducts, findOffers } from './findProducts';
import type { CatalogPage, CatalogProduct, CatalogQuery } from './schemas';

const PAGE_SIZE = 20;
const BARCODE_PATTERN = /^\d{8,14}$/;

/** The searches are planned for each request and this join only once, so they stay separate statements. */
async function findProductsInOrder(database: Queryable, ids: string[]): Promise<CatalogProduct[]> {
  const products = ids.length > 0 ? await findCatalogProducts(database, ids) : [];
  return products.toSorted((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

/** Lists active products: names that start with `q`, then other matches, each by descending popularity. */
async function searchNames(database: Queryable, query: CatalogQuery): Promise<CatalogPage> {
  const cursor = query.cursor ? parseCursor(query.cursor) : undefined;
  // One more than a page shows whether another page follows.
  const search = { searchKey: createSearchKey(query.q ?? ''), category: query.category, cursor, limit: PAGE_SIZE + 1 };
  const isPastNameMatches = cursor?.matchKind === 'words';

  const nameMatchIds = isPastNameMatches ? [] : await findNameMatchIds(database, search);
  const remainingCount = search.limit - nameMatchIds.length;
  const wordSearch = { ...search, cursor: isPastNameMatches ? cursor : undefined, limit: remainingCount };
  const wordMatchIds = search.searchKey && remainingCount > 0 ? await findWordMatchIds(database, wordSearch) : [];

  const ids = [...nameMatchIds, ...wordMatchIds];
  const products = await findProductsInOrder(database, ids.slice(0, PAGE_SIZE));
  const lastProduct = ids.length > PAGE_SIZE ? products.at(-1) : undefined;
  const matchKind = nameMatchIds.length >= PAGE_SIZE ? 'name' : 'words';
  return { products, nextCursor: lastProduct ? formatCursor({ ...lastProduct, matchKind }) : null };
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
