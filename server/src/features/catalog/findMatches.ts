import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { defineQuery, UNNAMED_STATEMENT } from '../../database/defineQuery';
import { selectPlaceholder } from '../../database/sqlFragments';
import type { CatalogCursor, MatchKind } from './catalogCursor';
import { createProductQuery } from './findProducts';
import type { CatalogProduct } from './schemas';
import { listQueryWords } from './searchColumns';
import { selectTopIds, selectTopMatchIds } from './selectTopIds';
import { catalogProducts, productCategoryWords, selectCategoryWords } from './tables';

/** Precedes every product. */
const START_CURSOR = { popularity: 2 ** 31, id: '00000000-0000-0000-0000-000000000000' };
const LAST_CHARACTER = '\u{10ffff}';

interface Search {
  searchKey: string;
  category: string | undefined;
  cursor?: Omit<CatalogCursor, 'matchKind'>;
}

type QueryKind = MatchKind | 'all';

/** The planner needs this value. A plan for a category of average size would sort all of a large one. */
const categoryValue = sql`${sql.placeholder('category')}::text`;
const isAfterCursor = sql`active
  and (popularity, id) < (${selectPlaceholder('cursorPopularity', 'bigint')}, ${selectPlaceholder('cursorId', 'uuid')})`;
const isNameMatch = sql`name_key ~>=~ ${selectPlaceholder('firstNameKey', 'text')}
  and name_key ~<=~ ${selectPlaceholder('lastNameKey', 'text')}`;
const hasWords = sql`word_prefixes @@ ${selectPlaceholder('wordQuery', 'tsquery')}`;
const hasWordsInCategory = sql`${productCategoryWords}
  @> ${selectCategoryWords(categoryValue, selectPlaceholder('wordVector', 'tsvector'))}`;

function buildMatchQuery(database: Queryable, kind: QueryKind, { hasCategory }: { hasCategory: boolean }) {
  const scope = hasCategory ? sql`${isAfterCursor} and category = ${categoryValue}` : isAfterCursor;
  const topIdsByKind = {
    all: selectTopIds(scope),
    name: selectTopMatchIds({ scan: { scope, test: isNameMatch }, lookup: sql`${scope} and ${isNameMatch}` }),
    words: selectTopMatchIds({
      scan: { scope, test: sql`${hasWords} and not (${isNameMatch})` },
      lookup: sql`${isAfterCursor} and ${hasCategory ? hasWordsInCategory : hasWords} and not (${isNameMatch})`,
    }),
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
    const words = listQueryWords(searchKey);
    const rows = await (category ? getCategoryQuery : getQuery)(database).execute({
      category,
      cursorId: cursor.id,
      cursorPopularity: cursor.popularity,
      firstNameKey: searchKey,
      lastNameKey: searchKey + LAST_CHARACTER,
      wordQuery: words.join(' & '),
      wordVector: words.join(' '),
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
