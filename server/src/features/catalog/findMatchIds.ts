import { and, like, notLike, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { defineQuery, UNNAMED_STATEMENT } from '../../database/defineQuery';
import type { CatalogCursor } from './catalogCursor';
import { createWordQuery } from './searchColumns';
import { catalogProducts } from './tables';

/** With this many matches, scanning in popularity order fills a page sooner than sorting all matches. */
const MAX_SORTED_MATCHES = 600;

export interface Search {
  searchKey: string;
  category: string | undefined;
  cursor: CatalogCursor | undefined;
  limit: number;
}

const category = sql.placeholder('category');
const cursorId = sql.placeholder('cursorId');
const cursorPopularity = sql.placeholder('cursorPopularity');
const limit = sql.placeholder('limit');
const namePattern = sql.placeholder('namePattern');
const wordQuery = sql.placeholder('wordQuery');

/** The planner removes each condition whose parameter is null. */
const filter = sql`active
  and (${category}::text is null or category = ${category})
  and (${cursorId}::uuid is null or (popularity, id) < (${cursorPopularity}::bigint, ${cursorId}))`;

const popularityOrder = sql`popularity desc, id desc`;

const getNameMatchesQuery = defineQuery(UNNAMED_STATEMENT, database =>
  database
    .select({ id: catalogProducts.id })
    .from(catalogProducts)
    .where(and(filter, like(catalogProducts.nameKey, namePattern)))
    .orderBy(popularityOrder)
    .limit(limit),
);

/**
 * The planner assumes that words are independent, so for two common words that never occur together it would scan
 * the whole table in popularity order. The GIN index therefore goes first, and that scan runs only when the
 * index has shown that matches are frequent.
 */
const getWordMatchesQuery = defineQuery(UNNAMED_STATEMENT, database => {
  const where = and(
    filter,
    sql`${catalogProducts.wordPrefixes} @@ ${wordQuery}::tsquery`,
    notLike(catalogProducts.nameKey, namePattern),
  );
  const candidates = sql`(
    with matches as materialized (select id, popularity from ${catalogProducts} where ${where}),
      sample as (select * from matches limit ${MAX_SORTED_MATCHES})
    select * from sample where (select count(*) from sample) < ${MAX_SORTED_MATCHES}
    union all
    (select id, popularity from ${catalogProducts}
      where (select count(*) from sample) = ${MAX_SORTED_MATCHES} and ${where}
      order by ${popularityOrder} limit ${limit})
  ) as candidates`;
  return database
    .select({ id: sql<string>`id` })
    .from(candidates)
    .orderBy(popularityOrder)
    .limit(limit);
});

function bindSearch(search: Search): Record<string, unknown> {
  return {
    category: search.category || null,
    cursorId: search.cursor?.id ?? null,
    cursorPopularity: search.cursor?.popularity ?? null,
    limit: search.limit,
    // A search key holds no LIKE wildcard.
    namePattern: `${search.searchKey}%`,
    wordQuery: createWordQuery(search.searchKey),
  };
}

/** Finds the active products whose name starts with the search key, most popular first. An empty key matches all. */
export async function findNameMatchIds(database: Queryable, search: Search): Promise<string[]> {
  return (await getNameMatchesQuery(database).execute(bindSearch(search))).map(row => row.id);
}

/** Finds the other active products that have a word for each word of the search key, most popular first. */
export async function findWordMatchIds(database: Queryable, search: Search): Promise<string[]> {
  return (await getWordMatchesQuery(database).execute(bindSearch(search))).map(row => row.id);
}
