import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { createTestProduct } from '../../../test/catalog';
import { pullChanges } from '../../../test/changes';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { deliverTestOrder, placeTestOrder, receiveTestOrder } from '../../../test/orders';
import { createTestShop } from '../../../test/owners';
import { claimTestVoucher } from '../../../test/vouchers';
import { advanceOrder } from './orderOperations';
import type { PurchaseOrder } from './schemas';

const server = await createTestServer();
const agent = await createTestAgent(server);
const product = await createTestProduct(server);

test.each([
  ['owned', '2027-01-10T16:59:59Z'],
  ['expired', '2027-01-10T17:00:00Z'],
])('a voucher valid through 10 January returns as %s when cancelled at %s', async (expectedStatus, instant) => {
  const { client } = await createTestShop(server);
  const voucher = await claimTestVoucher(server.database, client, { validTo: '2027-01-10' });
  const order = await placeTestOrder(client, [[product, 12]], { voucherId: voucher.id });
  server.clock.setTime(instant);

  await client.post(`/orders/${order.id}/cancel`);

  expect((await pullChanges(client)).records).toMatchObject({
    purchaseOrders: [{ status: 'cancelled' }],
    shopVouchers: [{ status: expectedStatus }],
  });
});

test('a repeated cancellation does not return a voucher that a later order uses', async () => {
  const { client } = await createTestShop(server);
  const { id: voucherId } = await claimTestVoucher(server.database, client);
  const order = await placeTestOrder(client, [[product, 12]], { voucherId });
  await client.post(`/orders/${order.id}/cancel`);
  await placeTestOrder(client, [[product, 12]], { voucherId });

  await client.post(`/orders/${order.id}/cancel`);

  expect((await pullChanges(client)).records.shopVouchers).toMatchObject([{ status: 'used' }]);
});

test('the owner cannot cancel a confirmed order', async () => {
  const { client } = await createTestShop(server);
  const order = await placeTestOrder(client, [[product, 12]]);
  await advanceOrder(server, order.id, 'confirmed');

  expectError(await client.post(`/orders/${order.id}/cancel`), 409, 'order_status_conflict', { status: 'confirmed' });
});

test('when the owner cancels while operations confirms, exactly one transition wins', async () => {
  const { client } = await createTestShop(server);
  const { id } = await placeTestOrder(client, [[product, 12]]);

  const responses = await Promise.all([
    client.post(`/orders/${id}/cancel`),
    agent.client.post(`/operations/orders/${id}/advance`, { status: 'confirmed' }),
  ]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect((await client.get<PurchaseOrder>(`/orders/${id}`)).body.statusHistory).toHaveLength(2);
});

test('operations cancels a delivered order with a reason that reaches the owner', async () => {
  const { client } = await createTestShop(server);
  const { id } = await deliverTestOrder(server, await placeTestOrder(client, [[product, 12]]));

  await agent.client.post(`/operations/orders/${id}/cancel`, { reason: 'Hàng bị móp' });

  expect((await pullChanges(client)).records.purchaseOrders).toMatchObject([
    { status: 'cancelled', cancelReason: 'Hàng bị móp' },
  ]);
});

test('operations cannot cancel a received order', async () => {
  const { client } = await createTestShop(server);
  const { id } = await receiveTestOrder(server, client, [[product, 12]]);

  const response = await agent.client.post(`/operations/orders/${id}/cancel`, { reason: 'Nhầm' });

  expectError(response, 409, 'order_status_conflict');
});

test.each([
  ['GET', ''],
  ['GET', '/products'],
  ['POST', '/cancel'],
  ['POST', '/receive'],
])("%s /orders/{id}%s returns 404 for another shop's order", async (method, pathSuffix) => {
  const [owner, otherOwner] = [await createTestShop(server), await createTestShop(server)];
  const { id } = await placeTestOrder(owner.client, [[product, 12]]);

  expectError(await otherOwner.client.sendJson(method, `/orders/${id}${pathSuffix}`), 404, 'not_found');
});
