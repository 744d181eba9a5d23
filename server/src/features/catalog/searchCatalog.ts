import { createSearchKey } from '@tiemloc/domain';
import { and, desc, eq, like, notLike, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { formatCursor, parseCursor, type CatalogCursor } from './catalogCursor';
import { findOffers, selectProducts } from './findProducts';
import type { CatalogPage, CatalogProduct, CatalogQuery } from './schemas';
import { createWordQuery } from './searchColumns';
import { catalogProducts } from './tables';

const PAGE_SIZE = 20;
/** With this many matches, scanning in popularity order fills a page sooner than sorting all matches. */
const MAX_SORTED_MATCHES = 600;

const BARCODE_PATTERN = /^\d{8,14}$/;

const popularityOrder = [desc(catalogProducts.popularity), desc(catalogProducts.id)];

interface Search {
  searchKey: string;
  category: string | undefined;
  cursor: CatalogCursor | undefined;
  limit: number;
}

function createFilter({ category, cursor }: Search): SQL | undefined {
  return and(
    sql`${catalogProducts.active}`,
    category ? eq(catalogProducts.category, category) : undefined,
    cursor &&
      sql`(${catalogProducts.popularity}, ${catalogProducts.id}) < (${cursor.popularity}::bigint, ${cursor.id})`,
  );
}

/** A search key holds no LIKE wildcard. An empty key matches every product. */
function findNameMatches(database: Queryable, search: Search): Promise<CatalogProduct[]> {
  const where = and(createFilter(search), like(catalogProducts.nameKey, `${search.searchKey}%`));
  const ids = sql`select id from ${catalogProducts} where ${where} order by popularity desc, id desc limit ${search.limit}`;
  return selectPage(database, ids, search.limit);
}

/**
 * The planner assumes that words are independent, so for two common words that never occur together it would scan
 * the whole table in popularity order. The GIN index therefore goes first, and that scan runs only when the
 * index has shown that matches are frequent.
 */
function findWordMatches(database: Queryable, search: Search): Promise<CatalogProduct[]> {
  const where = and(
    createFilter(search),
    sql`${catalogProducts.wordPrefixes} @@ ${createWordQuery(search.searchKey)}::tsquery`,
    notLike(catalogProducts.nameKey, `${search.searchKey}%`),
  );
  const ids = sql`
    with matches as materialized (select id, popularity from ${catalogProducts} where ${where}),
      sample as (select * from matches limit ${MAX_SORTED_MATCHES})
    (select id from sample where (select count(*) from sample) < ${MAX_SORTED_MATCHES}
      order by popularity desc, id desc limit ${search.limit})
    union all
    (select id from ${catalogProducts} where (select count(*) from sample) = ${MAX_SORTED_MATCHES} and ${where}
      order by popularity desc, id desc limit ${search.limit})`;
  return selectPage(database, ids, search.limit);
}

function selectPage(database: Queryable, ids: SQL, limit: number): Promise<CatalogProduct[]> {
  const where = sql`${catalogProducts.id} = any(array(${ids}))`;
  return selectProducts(database, { where, orderBy: popularityOrder, limit });
}

/** Lists active products: names that start with `q`, then other matches, each by descending popularity. */
async function searchNames(database: Queryable, query: CatalogQuery): Promise<CatalogPage> {
  const cursor = query.cursor ? parseCursor(query.cursor) : undefined;
  // One more than a page shows whether another page follows.
  const search = { searchKey: createSearchKey(query.q ?? ''), category: query.category, cursor, limit: PAGE_SIZE + 1 };
  const isPastNameMatches = cursor?.matchKind === 'words';

  const nameMatches = isPastNameMatches ? [] : await findNameMatches(database, search);
  const remainingCount = search.limit - nameMatches.length;
  const wordSearch = { ...search, cursor: isPastNameMatches ? cursor : undefined, limit: remainingCount };
  const wordMatches = search.searchKey && remainingCount > 0 ? await findWordMatches(database, wordSearch) : [];

  const products = [...nameMatches, ...wordMatches];
  const lastProduct = products.length > PAGE_SIZE ? products[PAGE_SIZE - 1] : undefined;
  const matchKind = nameMatches.length >= PAGE_SIZE ? 'name' : 'words';
  return {
    products: products.slice(0, PAGE_SIZE),
    nextCursor: lastProduct ? formatCursor({ ...lastProduct, matchKind }) : null,
  };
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
