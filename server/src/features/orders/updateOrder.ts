import { isOrderTransitionAllowed, type OrderActor, type OrderStatus } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { getOrder } from './findOrders';
import type { PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';

type OrderChanges = Partial<Pick<PurchaseOrder, 'lines' | 'status' | 'statusHistory' | 'cancelReason'>>;

interface OrderTransition {
  shopId: string;
  id: string;
  status: OrderStatus;
  actor: OrderActor;
  /** Writes the side effects, and returns further fields to store on the order. */
  applyEffects?: (shopTransaction: ShopTransaction, order: PurchaseOrder, now: Date) => Promise<OrderChanges>;
}

export async function updateOrder(
  { transaction, shopId, markChanged }: ShopTransaction,
  order: PurchaseOrder,
  changes: OrderChanges,
): Promise<PurchaseOrder> {
  await transaction
    .update(purchaseOrders)
    .set(changes)
    .where(and(eq(purchaseOrders.shopId, shopId), eq(purchaseOrders.id, order.id)));
  markChanged('purchaseOrders', [order.id]);
  return { ...order, ...changes };
}

/**
 * Compares and sets the status under the shop's lock, so one of two competing transitions gets 409.
 * A request for the status that the order already has is a replay, and changes nothing.
 */
export function changeOrderStatus(
  { database, clock }: Dependencies,
  { shopId, id, status, actor, applyEffects }: OrderTransition,
): Promise<PurchaseOrder> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const order = await getOrder(shopTransaction.transaction, shopId, id);
    if (order.status === status) {
      return order;
    }
    if (!isOrderTransitionAllowed(order.status, status, actor)) {
      const message = `Order ${id} has status ${order.status}, which ${actor} cannot change to ${status}`;
      throw new ApiError(409, 'order_status_conflict', message, { status: order.status });
    }
    const now = clock.now();
    const changes = await applyEffects?.(shopTransaction, order, now);
    const statusHistory = [...order.statusHistory, { status, at: now.toISOString() }];
    return updateOrder(shopTransaction, order, { ...changes, status, statusHistory });
  });
}
