import {
  getBusinessDate,
  listQuarters,
  sumTotalsByQuarter,
  type BusinessDate,
  type RevenueRecords,
  type TaxContext,
} from '@tiemloc/domain';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { dailyTotals } from '../revenue/tables';
import { getShop } from '../shops/findShop';
import type { Shop } from '../shops/schemas';
import { findOutsideRevenues } from './outsideRevenues';
import { taxRules } from './taxRules';

export type ShopTaxContext = TaxContext & { shop: Shop };

/** Returns one row for each quarter, dated at the quarter's first day with totals. */
function sumDailyTotalsByQuarter(
  database: Queryable,
  shopId: string,
  from: BusinessDate,
  to: BusinessDate,
): Promise<RevenueRecords['dailyTotals']> {
  return database
    .select({
      id: sql<string>`min(${dailyTotals.date})::text`,
      salesVnd: sql`sum(${dailyTotals.salesVnd})`.mapWith(Number),
      vatVnd: sql`sum(${dailyTotals.vatVnd})`.mapWith(Number),
    })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.shopId, shopId), between(dailyTotals.date, from, to)))
    .groupBy(sql`date_trunc('quarter', ${dailyTotals.date}::timestamp)`);
}

/** Loads `year` and the year before it, whose revenue decides how `year` is taxed. */
export async function loadTaxContext(
  database: Queryable,
  shopId: string,
  year: number,
  now: Date,
): Promise<ShopTaxContext> {
  const totalsByQuarter = sumTotalsByQuarter({
    dailyTotals: await sumDailyTotalsByQuarter(database, shopId, `${year - 1}-01-01`, `${year}-12-31`),
    outsideRevenues: await findOutsideRevenues(database, shopId, [year - 1, year].flatMap(listQuarters)),
  });
  return { rules: taxRules, shop: await getShop(database, shopId), totalsByQuarter, today: getBusinessDate(now) };
}
