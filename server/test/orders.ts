import { deliveryStatuses } from '@tiemloc/domain';
import { getOnlyRow } from '../src/database/getOnlyRow';
import type { Dependencies } from '../src/dependencies';
import type { CatalogProduct } from '../src/features/catalog/schemas';
import { advanceOrder } from '../src/features/orders/orderOperations';
import type { Checkout, PurchaseOrder, PurchaseOrderList } from '../src/features/orders/schemas';
import { getSuccessBody, type ApiClient, type ApiResponse } from './ApiClient';

export type TestLine = [product: CatalogProduct, qty: number];
export type CheckoutOptions = Partial<Omit<Checkout, 'lines'>> & { idempotencyKey?: string };

/** Sends each product's price as the one that the owner saw. */
export function sendCheckout(
  client: ApiClient,
  testLines: TestLine[],
  { idempotencyKey, ...fields }: CheckoutOptions = {},
): Promise<ApiResponse<PurchaseOrderList>> {
  const lines = testLines.map(([product, qty]) => ({ productId: product.id, qty, unitPriceVnd: product.priceVnd }));
  return client.post('/orders', { lines, ...fields }, idempotencyKey ? { 'Idempotency-Key': idempotencyKey } : {});
}

/** All lines must have one supplier. */
export async function placeTestOrder(
  client: ApiClient,
  lines: TestLine[],
  options?: CheckoutOptions,
): Promise<PurchaseOrder> {
  return getOnlyRow(getSuccessBody(await sendCheckout(client, lines, options)).orders);
}

export async function deliverTestOrder(dependencies: Dependencies, order: PurchaseOrder): Promise<PurchaseOrder> {
  let currentOrder = order;
  for (const status of deliveryStatuses) {
    currentOrder = await advanceOrder(dependencies, order.id, status);
  }
  return currentOrder;
}

export async function receiveTestOrder(
  dependencies: Dependencies,
  client: ApiClient,
  lines: TestLine[],
  options?: CheckoutOptions,
): Promise<PurchaseOrder> {
  const { id } = await deliverTestOrder(dependencies, await placeTestOrder(client, lines, options));
  return getSuccessBody(await client.post<PurchaseOrder>(`/orders/${id}/receive`));
}
