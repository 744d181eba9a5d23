import { describe, expect, test } from 'vitest';
import type { CatalogOverview, CatalogPage } from '../../src/features/catalog/schemas';
import { catalogProducts } from '../../src/features/catalog/tables';
import { getSuccessBody } from '../../test/ApiClient';
import { createTestServer } from '../../test/createTestServer';
import { createTestShop } from '../../test/owners';
import { createDevApp } from '../createDevApp';
import { seedCatalog } from './seedCatalog';

const server = await createTestServer();
await seedCatalog(server);
const { client } = await createTestShop(server);

async function search(q: string): Promise<CatalogPage['products']> {
  return getSuccessBody(await client.get<CatalogPage>(`/catalog?q=${q}`)).products;
}

test('the demo catalog has 520 suppliers with products', async () => {
  expect(getSuccessBody(await client.get<CatalogOverview>('/catalog/overview')).supplierCount).toBe(520);
});

test('the demo catalog has at least 5,000 products', async () => {
  expect(await server.database.$count(catalogProducts)).toBeGreaterThanOrEqual(5000);
});

test('the first page repeats no name', async () => {
  expect(new Set((await search('')).map(product => product.name)).size).toBe(20);
});

test('the dev server serves every picture', async () => {
  const app = createDevApp(server);
  const rows = await server.database.selectDistinct({ url: catalogProducts.imageUrl }).from(catalogProducts);

  const responses = await Promise.all(rows.flatMap(({ url }) => (url ? [Promise.resolve(app.request(url))] : [])));

  expect(new Set(responses.map(response => response.headers.get('Content-Type')))).toEqual(new Set(['image/webp']));
});

describe('the whole first page holds the expected goods', () => {
  test.each([
    ['nuoc mam', 'Nước mắm '],
    ['dau an', 'Dầu ăn '],
    ['duong', 'Đường '],
    ['sua tu', 'Sữa tươi '],
  ])('%s', async (q, expectedStart) => {
    expect((await search(q)).filter(product => product.name.startsWith(expectedStart))).toHaveLength(20);
  });
});
