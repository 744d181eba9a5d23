import { isOrderOpen, orderStatuses, sumOrderedThousandthsByItem } from '@tiemloc/domain';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { purchaseOrders } from '../orders/tables';
import type { ItemForecast } from './findStockForecasts';
import { findProductKeys, loadStockTargetFinder } from './productMatching';

const closedStatuses = orderStatuses.filter(status => !isOrderOpen(status));

/** Returns the quantity in open orders by item id. It is complete only for `shopItems`. */
export async function findOrderedThousandths(
  database: Queryable,
  shopId: string,
  shopItems: readonly ItemForecast[],
): Promise<Map<string, number>> {
  const { productIds, barcodes } = await findProductKeys(database, shopId, shopItems);
  // A list of the open statuses would make PostgreSQL read the index of all shops' open orders.
  const isOpen = notInArray(purchaseOrders.status, closedStatuses);
  const hasMatchingLine = sql`exists (
    select from jsonb_to_recordset(${purchaseOrders.lines}) as line(product jsonb)
    where product ->> 'id' = any(${sql.param(productIds)}) or product ->> 'barcode' = any(${sql.param(barcodes)}))`;
  const orders = await database
    .select({ status: purchaseOrders.status, lines: purchaseOrders.lines })
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.shopId, shopId), isOpen, hasMatchingLine));
  const lines = orders.flatMap(order => order.lines);
  return sumOrderedThousandthsByItem(orders, await loadStockTargetFinder(database, shopId, lines));
}
