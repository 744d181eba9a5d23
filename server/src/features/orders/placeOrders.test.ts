import { expect, test } from 'vitest';
import type { ApiClient } from '../../../test/ApiClient';
import { createTestProduct, updateTestProduct } from '../../../test/catalog';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { placeTestOrder, sendCheckout, type TestLine } from '../../../test/orders';
import { createTestShop, signInUser } from '../../../test/owners';
import { claimTestVoucher } from '../../../test/vouchers';

const server = await createTestServer();
const { database } = server;
const cola = await createTestProduct(server, { priceVnd: 10_000, packSize: 12, minQty: 24 });
const rice = await createTestProduct(server, { priceVnd: 100_000, packSize: 1, minQty: 1 });
const twoSupplierLines: TestLine[] = [
  [cola, 24],
  [rice, 10],
];

async function countOrders(client: ApiClient): Promise<number> {
  return (await pullChanges(client)).records.purchaseOrders?.length ?? 0;
}

test('two suppliers give two placed orders', async () => {
  const { client } = await createTestShop(server);

  const { body } = await sendCheckout(client, twoSupplierLines, { payMethod: 'transfer' });

  expect(body.orders).toMatchObject([
    { supplierId: cola.supplierId, status: 'placed', totalVnd: 240_000, payMethod: 'transfer' },
    { supplierId: rice.supplierId, status: 'placed', totalVnd: 1_000_000, payMethod: 'transfer' },
  ]);
});

test('a checkout needs only product ids and quantities', async () => {
  const { client } = await createTestShop(server);

  const { body } = await client.post('/orders', { lines: [{ productId: rice.id, qty: 2 }] });

  expect(body).toMatchObject({ orders: [{ lines: [{ qty: 2, unitPriceVnd: 100_000 }], totalVnd: 200_000 }] });
});

test.each([
  ['is not a multiple of the pack size', 30],
  ['is below the minimum', 12],
])('a quantity that %s creates no order for any supplier', async (_description, qty) => {
  const { client } = await createTestShop(server);

  const response = await sendCheckout(client, [
    [rice, 1],
    [cola, qty],
  ]);

  expectError(response, 422, 'order_quantity_invalid', { changedLines: [{ productId: cola.id }] });
  expect(await countOrders(client)).toBe(0);
});

test.each([{ priceVnd: 11_000 }, { active: false }])('a product changed to %o returns 409 with it', async changes => {
  const { client } = await createTestShop(server);
  const product = await createTestProduct(server);
  await updateTestProduct(server, product.id, changes);

  const response = await sendCheckout(client, [
    [rice, 1],
    [product, 12],
  ]);

  expectError(response, 409, 'cart_changed', { changedLines: [{ productId: product.id, product: changes }] });
});

test('a wrong expected total returns 409 and leaves the voucher owned', async () => {
  const { client } = await createTestShop(server);
  const voucher = await claimTestVoucher(database, client);

  const response = await sendCheckout(client, [[rice, 1]], { voucherId: voucher.id, expectedTotalVnd: 49_999 });

  expectError(response, 409, 'cart_changed');
  expect((await pullChanges(client)).records.shopVouchers).toMatchObject([{ status: 'owned' }]);
});

test('a subtotal above the limit returns 422', async () => {
  const { client } = await createTestShop(server);
  const product = await createTestProduct(server, { priceVnd: 100_000_000_000 });

  expectError(await sendCheckout(client, [[product, 12]]), 422, 'order_too_large');
});

test('two requests with one Idempotency-Key return the same orders', async () => {
  const { client } = await createTestShop(server);
  const options = { idempotencyKey: 'key' };

  const [first, second] = await Promise.all([1, 2].map(() => sendCheckout(client, twoSupplierLines, options)));

  expect(second).toEqual(first);
  expect(await countOrders(client)).toBe(2);
});

test('a replay succeeds after its voucher is used and its price has changed', async () => {
  const { client } = await createTestShop(server);
  const product = await createTestProduct(server);
  const options = { idempotencyKey: 'key', voucherId: (await claimTestVoucher(database, client)).id };
  const expectedOrder = await placeTestOrder(client, [[product, 12]], options);
  await updateTestProduct(server, product.id, { priceVnd: 11_000 });

  expect(await placeTestOrder(client, [[product, 12]], options)).toEqual(expectedOrder);
});

test('an Idempotency-Key with different lines returns 409', async () => {
  const { client } = await createTestShop(server);
  await placeTestOrder(client, [[rice, 1]], { idempotencyKey: 'key' });

  expectError(await sendCheckout(client, [[rice, 2]], { idempotencyKey: 'key' }), 409, 'checkout_key_reused');
});

test('a voucher discounts only the chosen supplier', async () => {
  const { client } = await createTestShop(server);
  const { id: voucherId } = await claimTestVoucher(database, client, { discountType: 'percent', value: 5 });

  const { body } = await sendCheckout(client, twoSupplierLines, { voucherId, voucherSupplierId: rice.supplierId });

  expect(body.orders).toMatchObject([
    { discountVnd: 0, totalVnd: 240_000, voucherId: null },
    { discountVnd: 50_000, totalVnd: 950_000, voucherId },
  ]);
});

test("the minimum order is tested against the chosen supplier's subtotal", async () => {
  const { client } = await createTestShop(server);
  const { id: voucherId } = await claimTestVoucher(database, client, { minOrderVnd: 500_000 });

  const response = await sendCheckout(client, twoSupplierLines, { voucherId, voucherSupplierId: cola.supplierId });

  expectError(response, 409, 'voucher_order_too_small');
});

test('a voucher on several suppliers needs voucherSupplierId', async () => {
  const { client } = await createTestShop(server);
  const { id: voucherId } = await claimTestVoucher(database, client);

  expectError(await sendCheckout(client, twoSupplierLines, { voucherId }), 422, 'voucher_supplier_invalid');
});

test('a voucher that expired after its claim is rejected', async () => {
  const { client } = await createTestShop(server);
  const { id: voucherId } = await claimTestVoucher(database, client, { validTo: '2027-01-10' });
  server.clock.advanceTime({ days: 1 });

  expectError(await sendCheckout(client, [[rice, 1]], { voucherId }), 409, 'voucher_expired');
});

test("another shop's voucher is rejected", async () => {
  const [owner, otherOwner] = [await createTestShop(server), await createTestShop(server)];
  const { id: voucherId } = await claimTestVoucher(database, otherOwner.client);

  expectError(await sendCheckout(owner.client, [[rice, 1]], { voucherId }), 404, 'not_found');
});

test('two phones that check out with one voucher at once create one order', async () => {
  const owner = await createTestShop(server);
  server.clock.advanceTime({ minutes: 2 });
  const secondPhone = await signInUser(server, owner.user.phone);
  const { id: voucherId } = await claimTestVoucher(database, owner.client);

  const responses = await Promise.all(
    [owner, secondPhone].map(({ client }) => sendCheckout(client, [[rice, 1]], { voucherId })),
  );

  expect(responses.filter(response => response.status !== 200)).toMatchObject([
    { status: 409, body: { error: { code: 'voucher_used' } } },
  ]);
  expect(await countOrders(owner.client)).toBe(1);
});
