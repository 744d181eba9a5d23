import { expect, test } from 'vitest';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop, shopInput, signInUser } from '../../../test/owners';
import type { Shop } from './schemas';

const server = await createTestServer();

test('a new shop is a Member with 0 stamps', async () => {
  const { client } = await signInUser(server);

  const { body } = await client.post('/shop', shopInput);

  expect(body).toMatchObject({ ...shopInput, taxCode: null, tier: 'Member', stampCount: 0, lifetimeStamps: 0 });
});

test('a user without a shop is told to create one', async () => {
  const { client } = await signInUser(server);

  expectError(await client.get('/shop'), 403, 'shop_required');
});

test('concurrent setups create one shop', async () => {
  const { client } = await signInUser(server);

  const [first, second] = await Promise.all([client.post('/shop', shopInput), client.post('/shop', shopInput)]);

  expect(first.status).toBe(200);
  expect(second).toEqual(first);
});

test('a repeated setup returns the existing shop unchanged', async () => {
  const { client, shop } = await createTestShop(server);

  expect((await client.post('/shop', { ...shopInput, name: 'Khác', ownerName: 'Khác' })).body).toEqual(shop);
});

test.each([{ province: '99' }, { taxCode: '0199999015' }, { name: '   ' }])('%o is rejected', async overrides => {
  const { client } = await signInUser(server);

  expectError(await client.post('/shop', { ...shopInput, ...overrides }), 400, 'validation_failed');
});

test('a tax code is stored in canonical form', async () => {
  const { shop } = await createTestShop(server, { taxCode: '0199999014001' });

  expect(shop.taxCode).toBe('0199999014-001');
});

test('an update changes only the given fields', async () => {
  const { client, shop } = await createTestShop(server, { taxCode: '0199999014' });

  await client.patch('/shop', { ownerName: 'cô Lan' });

  expect((await client.get('/shop')).body).toEqual({ ...shop, ownerName: 'cô Lan' });
});

test('null removes the tax code', async () => {
  const { client } = await createTestShop(server, { taxCode: '0199999014' });

  expect((await client.patch<Shop>('/shop', { taxCode: null })).body.taxCode).toBeNull();
});

test('an owner cannot set stamps', async () => {
  const { client } = await createTestShop(server);

  expect((await client.patch<Shop>('/shop', { lifetimeStamps: 500 })).body.lifetimeStamps).toBe(0);
});
