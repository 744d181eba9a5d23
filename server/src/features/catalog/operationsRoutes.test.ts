import { expect, test } from 'vitest';
import { createTestAgent } from '../../../test/agents';
import { getSuccessBody } from '../../../test/ApiClient';
import { createTestProduct, createTestSupplier, productInput } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { searchCatalog } from './searchCatalog';

const server = await createTestServer();
const { client } = await createTestAgent(server);

test('saving a sku again replaces the product and keeps its id and creation date', async () => {
  const supplier = await createTestSupplier(server);
  const product = await createTestProduct(server, { supplier, sku: 'A1' });
  server.clock.setTime('2027-06-01T00:00:00Z');

  const response = await client.post('/operations/products', {
    products: [{ ...productInput, supplierCode: supplier.code, sku: 'A1', priceVnd: 12_000 }],
  });

  expect(getSuccessBody(response)).toEqual({ products: [{ ...product, priceVnd: 12_000 }] });
});

test('renaming a supplier makes its products match the new name', async () => {
  const supplier = await createTestSupplier(server);
  const { id } = await createTestProduct(server, { supplier });

  await client.post('/operations/suppliers', { suppliers: [{ code: supplier.code, name: 'Kho Gió Đồng' }] });

  expect((await searchCatalog(server.database, { q: 'gio dong' })).products).toMatchObject([{ id }]);
});

test('an unknown supplierCode gives 422 unknown_supplier', async () => {
  const products = [{ ...productInput, supplierCode: 'missing', sku: 'A1' }];

  expectError(await client.post('/operations/products', { products }), 422, 'unknown_supplier');
});

test('a sku that occurs twice in a batch gives 422 duplicate_key', async () => {
  const input = { ...productInput, supplierCode: (await createTestSupplier(server)).code, sku: 'A1' };

  expectError(await client.post('/operations/products', { products: [input, input] }), 422, 'duplicate_key');
});
