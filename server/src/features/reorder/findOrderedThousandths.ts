import { sumOrderedThousandthsByItem, type OrderStatus } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { hasOpenStatus } from '../orders/tables';
import { listProductKeys, loadStockTargetFinder, type LinkedItem } from './productMatching';

type LineRow = { status: OrderStatus; qty: number; id: string; barcode: string | null };

/** Returns the quantity in open orders by item id. It is complete only for `shopItems`. */
export async function findOrderedThousandths(
  database: Queryable,
  shopId: string,
  shopItems: readonly LinkedItem[],
): Promise<Map<string, number>> {
  const { productIds, barcodes } = listProductKeys(shopItems);
  const { rows } = await database.execute<LineRow>(sql`
    select status, qty, product ->> 'id' as id, product ->> 'barcode' as barcode
    from purchase_orders, jsonb_to_recordset(lines) as line(qty float8, product jsonb)
    where shop_id = ${shopId} and ${hasOpenStatus}
      and (product ->> 'id' = any(${sql.param(productIds)}) or product ->> 'barcode' = any(${sql.param(barcodes)}))
  `);
  const orders = rows.map(({ status, qty, ...product }) => ({ status, lines: [{ product, qty }] }));
  const lines = orders.flatMap(order => order.lines);
  return sumOrderedThousandthsByItem(orders, await loadStockTargetFinder(database, shopId, lines));
}
