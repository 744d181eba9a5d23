import { sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { defineQuery, UNNAMED_STATEMENT } from '../../database/defineQuery';
import { getOnlyRow } from '../../database/getOnlyRow';
import type { CatalogCursor } from './catalogCursor';
import { createWordQuery } from './searchColumns';
import { catalogProducts, isInCatalogSample } from './tables';

/** About 1,300 matches in the whole catalog. Scanning in popularity order then fills a page sooner than sorting them. */
const FREQUENT_SAMPLE_COUNT = 40;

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

const isNameMatch = sql`${filter} and name_key like ${namePattern}`;
const isWordMatch = sql`${filter} and word_prefixes @@ ${wordQuery}::tsquery and name_key not like ${namePattern}`;

function selectMostPopular(database: Queryable, isMatch: SQL) {
  return database
    .select({ id: catalogProducts.id })
    .from(catalogProducts)
    .where(isMatch)
    .orderBy(popularityOrder)
    .limit(limit);
}

/**
 * Sorts all matches of the GIN index, or selects null when the catalog's sample shows that they are frequent.
 * The planner cannot decide this: it assumes that words are independent, so for two common words that never occur
 * together it would scan the whole table in popularity order.
 */
function selectRareWordMatches(database: Queryable) {
  const sampleMatches = sql`(
    with matches as materialized (select from ${catalogProducts} where ${isInCatalogSample} and ${isWordMatch})
    select from matches limit ${FREQUENT_SAMPLE_COUNT}
  ) as sample_matches`;
  const sortedIds = sql`array(
    with matches as materialized (select id, popularity from ${catalogProducts} where ${isWordMatch})
    select id from matches order by ${popularityOrder} limit ${limit}
  )`;
  return database
    .select({ ids: sql<string[] | null>`case when count(*) < ${FREQUENT_SAMPLE_COUNT} then ${sortedIds} end` })
    .from(sampleMatches);
}

const getNameMatchesQuery = defineQuery(UNNAMED_STATEMENT, database => selectMostPopular(database, isNameMatch));
const getFrequentMatchesQuery = defineQuery(UNNAMED_STATEMENT, database => selectMostPopular(database, isWordMatch));
const getRareMatchesQuery = defineQuery('find_rare_word_matches', selectRareWordMatches);
/** A plan that is reused for all parameters cannot use the category index. */
const getRareCategoryMatchesQuery = defineQuery(UNNAMED_STATEMENT, selectRareWordMatches);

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
  const parameters = bindSearch(search);
  const getQuery = search.category ? getRareCategoryMatchesQuery : getRareMatchesQuery;
  const { ids } = getOnlyRow(await getQuery(database).execute(parameters));
  return ids ?? (await getFrequentMatchesQuery(database).execute(parameters)).map(row => row.id);
}
