import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { purchaseOrders } from '../../src/features/orders/tables';
import { getSuccessBody, type ApiClient, type ApiResponse } from '../ApiClient';
import { createTestProduct } from '../catalog';
import { createTestItem, getStock } from '../items';
import { sendCheckout } from '../orders';
import type { TestShop } from '../owners';
import { buildSale, createTestSale, getDayTotals } from '../sales';
import { listIssuedNumbers, waitForIssuedInvoices, type Deployment } from './Deployment';

/** Not the date of the sales that the invoice workload creates. */
const SALE_DATE = '2027-01-09';

/** Sends the same request on every call. */
export type Write = (client: ApiClient) => Promise<ApiResponse>;

export interface Workload {
  createWrite: () => Promise<Write>;
  /** Checks the stored records and everything that derives from them. */
  expectWriteCount: (expectedCount: number) => Promise<void>;
}

type WorkloadFactory = (deployment: Deployment, owner: TestShop & { taxCode: string }) => Promise<Workload>;

/** Each write is a batch of two sales of one unit at 10,000 VND. */
const createSyncWorkload: WorkloadFactory = async (_deployment, { client }) => {
  const { id: itemId } = await createTestItem(client, { stock: 10_000 });
  return {
    createWrite: () => {
      const fields = { lines: [{ itemId }], createdAt: `${SALE_DATE}T03:00:00Z` };
      const batch = { sales: [buildSale(fields), buildSale(fields)] };
      return Promise.resolve(sender => sender.post('/sales/sync', batch));
    },
    expectWriteCount: async expectedCount => {
      expect(getSuccessBody(await client.get<{ sales: unknown[] }>(`/sales?date=${SALE_DATE}`)).sales).toHaveLength(
        2 * expectedCount,
      );
      expect(await getStock(client, itemId)).toBe(10_000 - 2 * expectedCount);
      expect(await getDayTotals(client, SALE_DATE)).toMatchObject({ salesVnd: 20_000 * expectedCount });
    },
  };
};

/** Each write is a checkout with two suppliers, which makes two orders. */
const createCheckoutWorkload: WorkloadFactory = async ({ server }, { shop }) => {
  const products = [await createTestProduct(server), await createTestProduct(server)];
  return {
    createWrite: () => {
      const idempotencyKey = randomUUID();
      return Promise.resolve(sender =>
        sendCheckout(
          sender,
          products.map(product => [product, 12]),
          { idempotencyKey },
        ),
      );
    },
    expectWriteCount: async expectedCount => {
      expect(await server.database.$count(purchaseOrders, eq(purchaseOrders.shopId, shop.id))).toBe(2 * expectedCount);
    },
  };
};

const createInvoiceWorkload: WorkloadFactory = (deployment, { client, shop, taxCode }) =>
  Promise.resolve({
    createWrite: async () => {
      const { id: saleId } = await createTestSale(client);
      return sender => sender.post('/invoices', { saleId });
    },
    expectWriteCount: async expectedCount => {
      await waitForIssuedInvoices(deployment, shop.id, expectedCount);
      const numbersWithoutGap = Array.from({ length: expectedCount }, (_, index) => index + 1);
      expect(listIssuedNumbers(deployment, taxCode)).toEqual(numbersWithoutGap);
    },
  });

export const workloadFactories = [
  { name: 'sync', createWorkload: createSyncWorkload },
  { name: 'checkout', createWorkload: createCheckoutWorkload },
  { name: 'invoice issue', createWorkload: createInvoiceWorkload },
];
