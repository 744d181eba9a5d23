import { sql } from 'drizzle-orm';
import { defineQuery } from '../../database/defineQuery';
import { getOnlyRow } from '../../database/getOnlyRow';
import { bindRows, selectBoundRows } from '../../database/selectRows';
import type { ShopTransaction } from '../changes/runShopTransaction';
import type { PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';

export type NewOrder = Omit<PurchaseOrder, 'number'>;

const getInsertQuery = defineQuery('insert_orders', database =>
  database
    .insert(purchaseOrders)
    // With this clause PostgreSQL generates `number`, although Drizzle lists that column.
    .select(sql`overriding user value ${selectBoundRows(purchaseOrders)}`)
    .returning({ id: purchaseOrders.id, number: purchaseOrders.number }),
);

/** Stores the orders of one checkout, and returns them with the numbers that PostgreSQL assigned. */
export async function insertOrders(
  { transaction, markChanged }: ShopTransaction,
  orders: NewOrder[],
  idempotencyKey: string | null,
): Promise<PurchaseOrder[]> {
  const insertedRows = await getInsertQuery(transaction).execute(
    bindRows<typeof purchaseOrders>(orders.map(order => ({ idempotencyKey, ...order }))),
  );
  markChanged(
    'purchaseOrders',
    orders.map(order => order.id),
  );
  return orders.map(order => ({ ...getOnlyRow(insertedRows.filter(row => row.id === order.id)), ...order }));
}
