import { and, asc, eq } from 'drizzle-orm';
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

export async function findOrders(database: Queryable, shopId: string, ids: string[]): Promise<PurchaseOrder[]> {
  const rows = await database
    .select()
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.shopId, shopId), equalsAny(purchaseOrders.id, ids)))
    .orderBy(asc(purchaseOrders.number));
  return rows.map(convertRowToOrder);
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
