import {
  addDays,
  calculateDailyThousandths,
  getBusinessDate,
  getSalesWindowStart,
  getStartOfDay,
  type BusinessDate,
  type StockForecast,
} from '@tiemloc/domain';
import { and, eq, gte, lt, min, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { sales } from '../sales/tables';
import { stockLevels } from '../stock/tables';

type ItemForecast = StockForecast & { id: string };

/** Returns the stock and the daily sales of each item that sold in the sales window, as if nothing were on order. */
export async function findStockForecasts(
  database: Queryable,
  shopId: string,
  today: BusinessDate,
): Promise<ItemForecast[]> {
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
    return [];
  }
  const { rows } = await database.execute<{ id: string; stockThousandths: number; soldThousandths: number }>(sql`
    select item_id as id, stock_thousandths::float8 as "stockThousandths", "soldThousandths"
    from (
      select line."itemId" as item_id, sum(line.qty * line.factor * 1000)::float8 as "soldThousandths"
      from ${sales}, jsonb_to_recordset(${sales.lines}) as line("itemId" uuid, qty numeric, factor numeric)
      where ${isInWindow}
      group by line."itemId"
    ) as sold
    join ${stockLevels} using (item_id)
    where ${eq(stockLevels.shopId, shopId)}
    order by item_id
  `);
  const firstSaleDate = getBusinessDate(firstSale.createdAt);
  return rows.map(({ id, stockThousandths, soldThousandths }) => ({
    id,
    stockThousandths,
    orderedThousandths: 0,
    dailyThousandths: calculateDailyThousandths(soldThousandths, firstSaleDate, today),
  }));
}
