import { expect, test } from '@playwright/test';
import type { CatalogProduct, PurchaseOrderList } from '../../src/shared/api/generated';
import { createOwner } from '../support/apiClient';
import { saveCatalogProduct } from '../support/catalog';
import { placeOrder } from '../support/orders';
import { backends, inMemoryServer } from './backends';

async function saveProductOnBothServers(): Promise<CatalogProduct> {
  const product = await saveCatalogProduct();
  inMemoryServer.catalogProducts.set(product.id, product);
  return product;
}

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('an Idempotency-Key replays the same lines and rejects different ones', async () => {
      const { http } = await createOwner(backend);
      const { id: productId } = await saveProductOnBothServers();
      const sendCheckout = async (qty: number): Promise<PurchaseOrderList> =>
        (
          await http.post<PurchaseOrderList>(
            '/orders',
            { lines: [{ productId, qty }] },
            { headers: { 'Idempotency-Key': 'key' } },
          )
        ).data;

      const expectedOrders = await sendCheckout(12);

      expect(await sendCheckout(12)).toEqual(expectedOrders);
      await expect(sendCheckout(24)).rejects.toMatchObject({
        response: { status: 409, data: { error: { code: 'checkout_key_reused' } } },
      });
    });

    test('an outdated price gives 409 with the current product', async () => {
      const { http } = await createOwner(backend);
      const product = await saveProductOnBothServers();

      const request = http.post('/orders', { lines: [{ productId: product.id, qty: 12, unitPriceVnd: 1 }] });

      await expect(request).rejects.toMatchObject({
        response: { status: 409, data: { error: { code: 'cart_changed', details: { changedLines: [{ product }] } } } },
      });
    });

    test('receiving a placed order gives 409 with its status', async () => {
      const owner = await createOwner(backend);
      const order = await placeOrder(owner, await saveProductOnBothServers(), 12);

      await expect(owner.http.post(`/orders/${order.id}/receive`)).rejects.toMatchObject({
        response: { status: 409, data: { error: { code: 'order_status_conflict', details: { status: 'placed' } } } },
      });
    });
  });
}
