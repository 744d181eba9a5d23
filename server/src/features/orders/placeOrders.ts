import { calculateOrderTotals, groupBySupplier, limits, type OrderTotals } from '@tiemloc/domain';
import { and, eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { defineQuery, UNNAMED_STATEMENT } from '../../database/defineQuery';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { findCatalogProducts } from '../catalog/findProducts';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { createCartChangedError, createOrderLines } from './checkoutLines';
import { findOrders } from './findOrders';
import { insertOrders, type NewOrder } from './insertOrders';
import { redeemVoucher } from './redeemVoucher';
import type { Checkout, OrderLine, PurchaseOrder } from './schemas';
import { purchaseOrders } from './tables';

/** Almost no checkout is a replay, so this query reads only the ids. */
const getReplayQuery = defineQuery(UNNAMED_STATEMENT, database =>
  database
    .select({ id: purchaseOrders.id })
    .from(purchaseOrders)
    .where(
      and(
        eq(purchaseOrders.shopId, sql.placeholder('shopId')),
        eq(purchaseOrders.idempotencyKey, sql.placeholder('idempotencyKey')),
      ),
    ),
);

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
async function findReplayedOrders(
  { transaction, shopId }: ShopTransaction,
  checkout: Checkout,
  idempotencyKey: string,
): Promise<PurchaseOrder[]> {
  const rows = await getReplayQuery(transaction).execute({ shopId, idempotencyKey });
  if (rows.length === 0) {
    return [];
  }
  const orders = await findOrders(
    transaction,
    shopId,
    rows.map(row => row.id),
  );
  const storedLines = orders.flatMap(order => order.lines);
  if (serializeQuantities(storedLines) !== serializeQuantities(checkout.lines)) {
    throw new ApiError(409, 'checkout_key_reused', `Idempotency-Key ${idempotencyKey} was used with different lines`);
  }
  return orders;
}

function assertTotalsValid({ subtotalVnd, totalVnd }: OrderTotals, checkout: Checkout, lines: OrderLine[]): void {
  if (subtotalVnd > limits.totalVnd) {
    throw new ApiError(422, 'order_too_large', `subtotalVnd ${subtotalVnd} exceeds ${limits.totalVnd}`);
  }
  if (totalVnd !== (checkout.expectedTotalVnd ?? totalVnd)) {
    // Any line that was sent without its price may be the one that changed.
    const uncheckedLines = lines.filter((_line, index) => checkout.lines[index]?.unitPriceVnd === undefined);
    const message = `totalVnd is ${totalVnd}, but expectedTotalVnd is ${checkout.expectedTotalVnd}`;
    throw createCartChangedError(message, uncheckedLines);
  }
}

/** Creates one order for each supplier, all in one transaction. */
export async function placeOrders(
  { database, clock }: Dependencies,
  shopId: string,
  checkout: Checkout,
  idempotencyKey?: string,
): Promise<PurchaseOrder[]> {
  const productIds = checkout.lines.map(line => line.productId);
  // The shop's lock does not cover the catalog, so the catalog is read before the transaction.
  const products = await findCatalogProducts(database, productIds);

  return runShopTransaction(database, shopId, async shopTransaction => {
    const replayedOrders = idempotencyKey ? await findReplayedOrders(shopTransaction, checkout, idempotencyKey) : [];
    if (replayedOrders.length > 0) {
      return replayedOrders;
    }
    const now = clock.now();
    const lines = createOrderLines(checkout, products);
    const groups = groupBySupplier(lines);
    const applied = await redeemVoucher(shopTransaction, checkout, groups, now);
    assertTotalsValid(calculateOrderTotals(groups, applied), checkout, lines);

    const newOrders = groups.map((group): NewOrder => ({
      shopId,
      id: randomUUID(),
      supplierId: group.supplierId,
      supplierName: group.lines[0].product.supplierName,
      lines: group.lines,
      ...calculateOrderTotals([group], applied),
      voucherId: group.supplierId === applied?.supplierId ? applied.voucher.id : null,
      payMethod: checkout.payMethod,
      status: 'placed',
      statusHistory: [{ status: 'placed', at: now.toISOString() }],
      cancelReason: null,
      createdAt: now.toISOString(),
    }));
    return insertOrders(shopTransaction, newOrders, idempotencyKey ?? null);
  });
}
