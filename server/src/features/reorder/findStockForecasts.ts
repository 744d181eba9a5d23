import { TARGET_STOCK_DAYS, type StockForecast } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Item } from '../items/schemas';
import type { SalesWindow } from './findSalesWindow';

export type ItemForecast = Pick<Item, 'id' | 'barcodes' | 'sellingUnits'> & StockForecast;

/**
 * Returns the first `limit` items that `listRunningOut` would list for TARGET_STOCK_DAYS if nothing were on order.
 * An item that was never counted or received is omitted: it has only sales against it, so its stock says nothing.
 */
export async function findStockForecasts(
  database: Queryable,
  shopId: string,
  { startTime, endTime, dayCount, voidedSaleIds }: SalesWindow,
  limit: number,
): Promise<ItemForecast[]> {
  // A full join is never a nested loop, which takes quadratic time for a shop that PostgreSQL estimates as empty.
  // The lateral subquery runs only until the limit is reached.
  const { rows } = await database.execute<Omit<ItemForecast, 'orderedThousandths'>>(sql`
    with daily_sales as (
      select item_id, ceil(-sum(stock_thousandths::float8) / ${dayCount}) as daily
      from stock_movements
      where shop_id = ${shopId} and kind = 'sale' and created_at >= ${startTime} and created_at < ${endTime}
        and source_id <> all(${sql.param(voidedSaleIds)})
      group by item_id
    ), levels as (
      select item_id, stock_thousandths from stock_levels where shop_id = ${shopId}
    ), forecasts as (
      select item_id, daily, stock_thousandths, greatest(stock_thousandths, 0) / daily as stock_days
      from daily_sales full join levels using (item_id)
      where greatest(stock_thousandths, 0) < coalesce(daily, 0) * ${TARGET_STOCK_DAYS}
      order by stock_days, daily desc, item_id
    )
    select tracked_item.*, daily as "dailyThousandths", stock_thousandths::float8 as "stockThousandths"
    from forecasts, lateral (
      select id, barcodes, selling_units as "sellingUnits"
      from items join stock_movements using (shop_id)
      where shop_id = ${shopId} and id = forecasts.item_id and not deleted
        and stock_movements.item_id = id and kind in ('count', 'receipt', 'relink')
      limit 1
    ) as tracked_item
    order by stock_days, daily desc, item_id
    limit ${limit}
  `);
  return rows.map(row => ({ ...row, orderedThousandths: 0 }));
}
