import { and, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { defineQuery, UNNAMED_STATEMENT } from '../../database/defineQuery';
import type { CatalogCursor, MatchKind } from './catalogCursor';
import { createProductQuery } from './findProducts';
import type { CatalogProduct } from './schemas';
import { createWordQuery } from './searchColumns';
import { catalogProducts, isInCatalogSample } from './tables';

export const PAGE_SIZE = 20;
/** One more than a page shows whether another page follows. */
const MATCH_LIMIT = sql.raw(String(PAGE_SIZE + 1));
/** About 1,300 matches in the whole catalog. From there, a scan in popularity order is faster than sorting them. */
const FREQUENT_SAMPLE_COUNT = sql.raw('40');

/** Precedes every product. */
const START_CURSOR = { popularity: 2 ** 31, id: '00000000-0000-0000-0000-000000000000' };
const LAST_CHARACTER = '\u{10ffff}';

interface Search {
  searchKey: string;
  category: string | undefined;
  cursor?: Omit<CatalogCursor, 'matchKind'>;
}

type QueryKind = MatchKind | 'all';

const mostPopularFirst = sql`order by popularity desc, id desc limit ${MATCH_LIMIT}`;

function selectTopIds(filter: SQL | undefined): SQL {
  return sql`array(select id from ${catalogProducts} where ${filter} ${mostPopularFirst})`;
}

/**
 * Scans for frequent matches in popularity order, and sorts rare ones. The catalog's sample decides, because the
 * planner takes words as independent and would scan the whole table for two common words that never occur together.
 * MATERIALIZED makes a query use the index of `isMatch`, and COALESCE prevents that.
 */
function selectTopMatchIds(filter: SQL | undefined, isMatch: SQL): SQL {
  const filteredProducts = sql`${catalogProducts} where ${filter}`;
  return sql`case
    when ${FREQUENT_SAMPLE_COUNT} = (
      with matches as materialized (select from ${filteredProducts} and ${isMatch} and ${isInCatalogSample})
      select count(*) from (select from matches limit ${FREQUENT_SAMPLE_COUNT}) as counted_matches
    )
    then ${selectTopIds(and(filter, sql`coalesce(${isMatch}, false)`))}
    else array(
      with matches as materialized (select id, popularity from ${filteredProducts} and ${isMatch})
      select id from matches ${mostPopularFirst}
    )
  end`;
}

function buildMatchQuery(database: Queryable, kind: QueryKind, { hasCategory }: { hasCategory: boolean }) {
  // A subquery hides a value from the planner, which then plans the statement once. To combine the category's
  // index with the others, it needs the values.
  const bindValue = (name: string, type: string): SQL => {
    const value = sql`${sql.placeholder(name)}::${sql.raw(type)}`;
    return hasCategory ? value : sql`(select ${value})`;
  };
  const filter = and(
    sql`active and (popularity, id) < (${bindValue('cursorPopularity', 'bigint')}, ${bindValue('cursorId', 'uuid')})`,
    sql`category = ${bindValue('category', 'text')}`.if(hasCategory),
  );
  const isNameMatch = sql`name_key ~>=~ ${bindValue('firstNameKey', 'text')}
    and name_key ~<=~ ${bindValue('lastNameKey', 'text')}`;
  const isWordMatch = sql`word_prefixes @@ ${bindValue('wordQuery', 'tsquery')} and not (${isNameMatch})`;
  const topIdsByKind = {
    all: selectTopIds(filter),
    // The planner estimates a range of names well when it has the values.
    name: hasCategory ? selectTopIds(and(filter, isNameMatch)) : selectTopMatchIds(filter, isNameMatch),
    words: selectTopMatchIds(filter, isWordMatch),
  };
  return createProductQuery(database)
    .where(sql`${catalogProducts.id} = any(${topIdsByKind[kind]})`)
    .orderBy(sql`${catalogProducts.popularity} desc, ${catalogProducts.id} desc`);
}

function defineMatchFinder(kind: QueryKind): (database: Queryable, search: Search) => Promise<CatalogProduct[]> {
  const getQuery = defineQuery(`find_${kind}_matches`, database =>
    buildMatchQuery(database, kind, { hasCategory: false }),
  );
  const getCategoryQuery = defineQuery(UNNAMED_STATEMENT, database =>
    buildMatchQuery(database, kind, { hasCategory: true }),
  );
  return async (database, { searchKey, category, cursor = START_CURSOR }) => {
    const rows = await (category ? getCategoryQuery : getQuery)(database).execute({
      category,
      cursorId: cursor.id,
      cursorPopularity: cursor.popularity,
      firstNameKey: searchKey,
      lastNameKey: searchKey + LAST_CHARACTER,
      wordQuery: createWordQuery(searchKey),
    });
    return rows.map(row => row.product);
  };
}

/** Finds the active products, most popular first. */
export const findPopularProducts = defineMatchFinder('all');

/** Finds the active products whose name starts with the search key, most popular first. */
export const findNameMatches = defineMatchFinder('name');

/** Finds the other active products that have a word for each word of the search key, most popular first. */
export const findWordMatches = defineMatchFinder('words');
