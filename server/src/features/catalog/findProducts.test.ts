import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestProduct } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';

const server = await createTestServer();
const { client } = await createTestShop(server);

const barcode = '0012345678905';
const product = await createTestProduct(server, { barcode, priceVnd: 8000 });
await createTestProduct(server, { barcode, priceVnd: 9000 });
await createTestProduct(server, { barcode, priceVnd: 7000 });
const inactiveProduct = await createTestProduct(server, { barcode, priceVnd: 6000, active: false });

test("a product's detail lists the other active offers, cheapest first", async () => {
  expect((await client.get(`/catalog/products/${product.id}`)).body).toMatchObject({
    product: { priceVnd: 8000, supplierName: 'Đại lý Bến Mây', supplierVerified: true },
    otherOffers: [{ priceVnd: 7000 }, { priceVnd: 9000 }],
  });
});

test('products without a barcode are not offers for each other', async () => {
  const { id } = await createTestProduct(server);
  await createTestProduct(server);

  expect((await client.get(`/catalog/products/${id}`)).body).toMatchObject({ otherOffers: [] });
});

test('an inactive product still has a detail', async () => {
  expect((await client.get(`/catalog/products/${inactiveProduct.id}`)).body).toMatchObject({
    product: { active: false },
  });
});

test('an unknown product gives 404', async () => {
  expectError(await client.get(`/catalog/products/${randomUUID()}`), 404, 'not_found');
});

test('a barcode lookup lists the active offers, cheapest first', async () => {
  expect((await client.get(`/catalog?q=${barcode}`)).body).toMatchObject({
    products: [{ priceVnd: 7000 }, { priceVnd: 8000 }, { priceVnd: 9000 }],
  });
});
