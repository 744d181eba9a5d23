import type { DeliveryStatus } from '@tiemloc/domain';
import { and, desc, eq, lt } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../http/ApiError';
import { createPage } from '../../pagination';
import { users } from '../auth/tables';
import { shops } from '../shops/tables';
import { cancelOrder } from './cancelOrder';
import { convertRowToOrder } from './findOrders';
import type { OperationsOrderPage, OperationsOrderQuery, PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';
import { changeOrderStatus } from './updateOrder';

export async function getOrderPage(database: Queryable, query: OperationsOrderQuery): Promise<OperationsOrderPage> {
  const { status, shopId, number, cursor, limit } = query;
  const rows = await database
    .select({
      order: purchaseOrders,
      shop: { name: shops.name, address: shops.address, province: shops.province, phone: users.phone },
    })
    .from(purchaseOrders)
    .innerJoin(shops, eq(shops.id, purchaseOrders.shopId))
    .innerJoin(users, eq(users.id, shops.ownerId))
    .where(
      and(
        status === undefined ? undefined : eq(purchaseOrders.status, status),
        shopId === undefined ? undefined : eq(purchaseOrders.shopId, shopId),
        number === undefined ? undefined : eq(purchaseOrders.number, number),
        cursor === undefined ? undefined : lt(purchaseOrders.number, cursor),
      ),
    )
    .orderBy(desc(purchaseOrders.number))
    .limit(limit + 1);
  const { pageRows, nextCursor } = createPage(rows, limit, row => row.order.number);
  return { orders: pageRows.map(({ order, shop }) => ({ ...convertRowToOrder(order), shop })), nextCursor };
}

async function getOrderShopId(database: Queryable, id: string): Promise<string> {
  const [row] = await database
    .select({ shopId: purchaseOrders.shopId })
    .from(purchaseOrders)
    .where(eq(purchaseOrders.id, id));
  if (!row) {
    throw createNotFoundError('PurchaseOrder', id);
  }
  return row.shopId;
}

/** The caller names the new status, so that a retry does not advance the order twice. */
export async function advanceOrder(
  dependencies: Dependencies,
  id: string,
  status: DeliveryStatus,
): Promise<PurchaseOrder> {
  const shopId = await getOrderShopId(dependencies.database, id);
  return changeOrderStatus(dependencies, { shopId, id, status, actor: 'operations' });
}

export async function cancelOrderAsAgent(
  dependencies: Dependencies,
  id: string,
  reason: string,
): Promise<PurchaseOrder> {
  const shopId = await getOrderShopId(dependencies.database, id);
  return cancelOrder(dependencies, shopId, id, { actor: 'operations', reason });
}
