import { eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { ApiError } from '../../http/ApiError';
import { selectShopOrders } from './findOrders';
import type { Checkout, PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';

function serializeQuantities(lines: readonly { productId: string; qty: number }[]): string {
  return lines
    .map(({ productId, qty }) => `${productId}:${qty}`)
    .sort()
    .join();
}

/**
 * Only products and quantities identify a replay. After a lost response the device may have pulled its voucher
 * as used, and then retries without it.
 */
export async function findReplayedOrders(
  database: Queryable,
  shopId: string,
  checkout: Checkout,
  idempotencyKey: string,
): Promise<PurchaseOrder[]> {
  const orders = await selectShopOrders(database, shopId, eq(purchaseOrders.idempotencyKey, idempotencyKey));
  const storedLines = orders.flatMap(order => order.lines);
  if (orders.length > 0 && serializeQuantities(storedLines) !== serializeQuantities(checkout.lines)) {
    throw new ApiError(409, 'checkout_key_reused', `Idempotency-Key ${idempotencyKey} was used with different lines`);
  }
  return orders;
}
