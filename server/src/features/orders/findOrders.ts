import { and, asc, eq, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import { findCatalogProducts } from '../catalog/findProducts';
import type { CatalogProduct } from '../catalog/schemas';
import type { PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';

export function convertRowToOrder({
  idempotencyKey,
  createdAt,
  ...row
}: typeof purchaseOrders.$inferSelect): PurchaseOrder {
  return { ...row, createdAt: createdAt.toISOString() };
}

export async function selectShopOrders(database: Queryable, shopId: string, where: SQL): Promise<PurchaseOrder[]> {
  const rows = await database
    .select()
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.shopId, shopId), where))
    .orderBy(asc(purchaseOrders.number));
  return rows.map(convertRowToOrder);
}

export function findOrders(database: Queryable, shopId: string, ids: string[]): Promise<PurchaseOrder[]> {
  return selectShopOrders(database, shopId, equalsAny(purchaseOrders.id, ids));
}

export async function getOrder(database: Queryable, shopId: string, id: string): Promise<PurchaseOrder> {
  const [order] = await findOrders(database, shopId, [id]);
  if (!order) {
    throw createNotFoundError('PurchaseOrder', id);
  }
  return order;
}

/** Returns the order's products as the catalog lists them now. */
export async function listOrderProducts(database: Queryable, shopId: string, id: string): Promise<CatalogProduct[]> {
  const { lines } = await getOrder(database, shopId, id);
  return findCatalogProducts(
    database,
    lines.map(line => line.productId),
  );
}
