import {
  addDays,
  calculateDailyThousandths,
  getBusinessDate,
  getSalesWindowStart,
  getStartOfDay,
  type BusinessDate,
} from '@tiemloc/domain';
import { and, eq, gte, lt, min, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { sales } from '../sales/tables';

/** Returns what each item sold on an average day of the sales window, in thousandths of its base unit. */
export async function findDailySales(
  database: Queryable,
  shopId: string,
  today: BusinessDate,
): Promise<Map<string, number>> {
  const isInWindow = and(
    eq(sales.shopId, shopId),
    eq(sales.status, 'completed'),
    gte(sales.createdAt, getStartOfDay(getSalesWindowStart(today))),
    lt(sales.createdAt, getStartOfDay(addDays(today, 1))),
  );
  const [firstSale] = await database
    .select({ createdAt: min(sales.createdAt) })
    .from(sales)
    .where(isInWindow);
  if (!firstSale?.createdAt) {
    return new Map();
  }
  // Sales have an index on their time. Stock movements have none, which keeps the upload of a sale cheap.
  const { rows } = await database.execute<{ itemId: string; soldThousandths: number }>(sql`
    select line."itemId", sum(line.qty * line.factor * 1000)::float8 as "soldThousandths"
    from ${sales}, jsonb_to_recordset(${sales.lines}) as line("itemId" uuid, qty numeric, factor numeric)
    where ${isInWindow} and line."itemId" is not null
    group by line."itemId"
  `);
  const firstSaleDate = getBusinessDate(firstSale.createdAt);
  return new Map(rows.map(row => [row.itemId, calculateDailyThousandths(row.soldThousandths, firstSaleDate, today)]));
}
