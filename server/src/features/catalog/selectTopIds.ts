import { sql, type SQL } from 'drizzle-orm';
import { catalogProducts, isInCatalogSample, SAMPLING_RATIO } from './tables';

export const PAGE_SIZE = 20;
/** One more than a page shows whether another page follows. */
const MATCH_LIMIT = sql.raw(String(PAGE_SIZE + 1));
/** Enough to fill a page with frequent matches, unless they are less popular than the other products. */
const SCAN_LIMIT = sql.raw('10000');

/**
 * Of n products with m matches, a sort reads m rows, and a scan in popularity order about MATCH_LIMIT × n / m. The two
 * are equal at m = √(MATCH_LIMIT × n). `reltuples` estimates n, and is -1 until the table is analyzed.
 */
const maxRareSampleCount = sql`(
  select sqrt(${MATCH_LIMIT} * greatest(reltuples, 0)) / ${sql.raw(String(SAMPLING_RATIO))}
  from pg_class where oid = 'catalog_products'::regclass
)`;

const mostPopularFirst = sql`order by popularity desc, id desc`;

/** Two conditions that select the same products. */
export interface MatchConditions {
  /** A scan reads the products of `scope` in popularity order, and tests each with `test`. */
  scan: { scope: SQL; test: SQL };
  /** Must suit one index over all products and one over the catalog's sample. */
  lookup: SQL;
}

/** An array with the ids of the MATCH_LIMIT most popular products that meet `condition`. */
export function selectTopIds(condition: SQL): SQL {
  return sql`array(select id from ${catalogProducts} where ${condition} ${mostPopularFirst} limit ${MATCH_LIMIT})`;
}

/** MATERIALIZED makes the planner use the index of `lookup`, instead of a scan that it expects to stop early. */
function defineMatches(lookup: SQL): SQL {
  return sql`with matches as materialized (select id, popularity from ${catalogProducts} where ${lookup})`;
}

/**
 * Null when the first SCAN_LIMIT products have fewer than MATCH_LIMIT matches. The planner estimates that COALESCE
 * passes half of the products, so it expects the scan to stop early and does not sort the whole scope.
 */
function selectScannedIds({ scope, test }: MatchConditions['scan']): SQL {
  return sql`(
    with scanned_products as (
      select * from ${catalogProducts} where ${scope} ${mostPopularFirst} limit ${SCAN_LIMIT}
    ), matches as (
      select id from scanned_products where coalesce(${test}, false) ${mostPopularFirst} limit ${MATCH_LIMIT}
    )
    select array_agg(id) from matches having count(*) = ${MATCH_LIMIT}
  )`;
}

/**
 * Like `selectTopIds`. It scans for frequent matches and sorts rare ones. The catalog's sample decides, because the
 * planner takes conditions as independent and would scan the whole table for two common ones that never occur together.
 */
export function selectTopMatchIds({ scan, lookup }: MatchConditions): SQL {
  const sampleLookup = sql`${lookup} and ${isInCatalogSample}`;
  const isFrequent = sql`exists (${defineMatches(sampleLookup)} select from matches offset ${maxRareSampleCount})`;
  const sortedIds = sql`array(${defineMatches(lookup)} select id from matches ${mostPopularFirst} limit ${MATCH_LIMIT})`;
  return sql`coalesce(case when ${isFrequent} then ${selectScannedIds(scan)} end, ${sortedIds})`;
}
