import { and, eq, notExists, sql } from 'drizzle-orm';
import { defineQuery } from '../../database/defineQuery';
import { getOnlyRow } from '../../database/getOnlyRow';
import { bindRows, selectBoundRows } from '../../database/selectRows';
import { ApiError } from '../../http/ApiError';
import type { ShopTransaction } from '../changes/runShopTransaction';
import type { PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';

export type NewOrder = Omit<PurchaseOrder, 'number'>;

/**
 * While shops average about one order, the reused plan checks the key against all of a shop's orders. For 1,500
 * orders that costs no more than planning this statement would cost every checkout.
 */
const getInsertQuery = defineQuery('insert_orders', database => {
  const ordersWithKey = database
    .select({ id: purchaseOrders.id })
    .from(purchaseOrders)
    .where(
      and(
        eq(purchaseOrders.shopId, sql.placeholder('shopId')),
        eq(purchaseOrders.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    );
  // With the OVERRIDING clause PostgreSQL generates `number`, although Drizzle lists that column.
  return database
    .insert(purchaseOrders)
    .select(sql`overriding user value ${selectBoundRows(purchaseOrders)} where ${notExists(ordersWithKey)}`)
    .returning({ id: purchaseOrders.id, number: purchaseOrders.number });
});

/**
 * Stores the orders of one checkout, and returns them with the numbers that PostgreSQL assigned.
 * Throws when the shop already has orders with `idempotencyKey`.
 */
export async function insertOrders(
  { transaction, shopId, markChanged }: ShopTransaction,
  orders: NewOrder[],
  idempotencyKey: string | null,
): Promise<PurchaseOrder[]> {
  const insertedRows = await getInsertQuery(transaction).execute({
    shopId,
    idempotencyKey,
    ...bindRows<typeof purchaseOrders>(orders.map(order => ({ idempotencyKey, ...order }))),
  });
  if (insertedRows.length === 0) {
    throw new ApiError(409, 'checkout_key_reused', `Idempotency-Key ${idempotencyKey} was already used`);
  }
  markChanged(
    'purchaseOrders',
    orders.map(order => order.id),
  );
  return orders.map(order => ({
    number: getOnlyRow(insertedRows.filter(row => row.id === order.id)).number,
    ...order,
  }));
}
