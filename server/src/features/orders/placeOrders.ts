import { calculateOrderTotals, groupBySupplier, limits, type OrderTotals } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { findCatalogProducts } from '../catalog/findProducts';
import { runShopTransaction } from '../changes/runShopTransaction';
import { createCartChangedError, createOrderLines } from './checkoutLines';
import { findReplayedOrders } from './findReplayedOrders';
import { insertOrders, type NewOrder } from './insertOrders';
import { redeemVoucher } from './redeemVoucher';
import type { Checkout, OrderLine, PurchaseOrder } from './schemas';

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

async function createOrders(
  { database, clock }: Dependencies,
  shopId: string,
  checkout: Checkout,
  idempotencyKey: string | null,
): Promise<PurchaseOrder[]> {
  const productIds = checkout.lines.map(line => line.productId);
  // The shop's lock does not cover the catalog, so the catalog is read before the transaction.
  const products = await findCatalogProducts(database, productIds);

  return runShopTransaction(database, shopId, async shopTransaction => {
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
    return insertOrders(shopTransaction, newOrders, idempotencyKey);
  });
}

/** Creates one order for each supplier, all in one transaction. */
export async function placeOrders(
  dependencies: Dependencies,
  shopId: string,
  checkout: Checkout,
  idempotencyKey: string | null = null,
): Promise<PurchaseOrder[]> {
  try {
    return await createOrders(dependencies, shopId, checkout, idempotencyKey);
  } catch (error) {
    // `createOrders` rejects every replay: for its stored key, or earlier for a used voucher or a changed product.
    const canBeReplay = idempotencyKey !== null && error instanceof ApiError;
    const orders = canBeReplay ? await findReplayedOrders(dependencies.database, shopId, checkout, idempotencyKey) : [];
    if (orders.length === 0) {
      throw error;
    }
    return orders;
  }
}
