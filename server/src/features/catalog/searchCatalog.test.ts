import { beforeEach, expect, test } from 'vitest';
import { getSuccessBody } from '../../../test/ApiClient';
import { createTestProduct, createTestSupplier, productInput } from '../../../test/catalog';
import { createTestServer } from '../../../test/createTestServer';
import { expectError } from '../../../test/expectError';
import { createTestShop } from '../../../test/owners';
import { saveProducts } from './saveProducts';
import type { CatalogOverview, CatalogPage } from './schemas';
import { catalogProducts, suppliers } from './tables';

const server = await createTestServer();
const { client } = await createTestShop(server);

beforeEach(async () => {
  await server.database.delete(catalogProducts);
  await server.database.delete(suppliers);
});

/** Follows nextCursor to the last page. */
async function searchNames(query: Record<string, string>): Promise<string[]> {
  const path = `/catalog?${new URLSearchParams(query).toString()}`;
  const { products, nextCursor } = getSuccessBody(await client.get<CatalogPage>(path));
  const laterNames = nextCursor === null ? [] : await searchNames({ ...query, cursor: nextCursor });
  return [...products.map(product => product.name), ...laterNames];
}

/** Returns the names, most popular first. */
async function createNumberedProducts(
  baseName: string,
  count: number,
  category = productInput.category,
): Promise<string[]> {
  const { code } = await createTestSupplier(server);
  const names = Array.from({ length: count }, (_, index) => `${baseName} ${index}`);
  await saveProducts(
    server,
    names.map((name, index) => ({
      ...productInput,
      supplierCode: code,
      sku: name,
      name,
      category,
      popularity: count - index,
    })),
  );
  return names;
}

test.each(['NFC', 'NFD'])('"duong" finds Đường stored as %s', async form => {
  await createTestProduct(server, { name: 'Đường cát'.normalize(form) });

  expect(await searchNames({ q: 'duong' })).toHaveLength(1);
});

test.each(['NƯỚC MẮM', 'nuoc m', 'mam nuoc', '  ngu  500 ', 'ben may'])('"%s" finds the product', async q => {
  await createTestProduct(server, { name: 'Nước mắm Nam Ngư 500ml' });

  expect(await searchNames({ q })).toEqual(['Nước mắm Nam Ngư 500ml']);
});

test.each(['uoc', 'nuoc tuong', "x' | nuoc:* & !(", 'n%m_x'])('"%s" finds nothing', async q => {
  await createTestProduct(server, { name: 'Nước ngọt' });

  expect(await searchNames({ q })).toEqual([]);
});

test('a name that starts with the query precedes a more popular match elsewhere', async () => {
  await createTestProduct(server, { name: 'Sữa tươi có đường', popularity: 9 });
  await createTestProduct(server, { name: 'Đường cát', popularity: 1 });

  expect(await searchNames({ q: 'duong' })).toEqual(['Đường cát', 'Sữa tươi có đường']);
});

test('an inactive product is not listed', async () => {
  await createTestProduct(server, { active: false });

  expect(await searchNames({})).toEqual([]);
});

test('category filters both kinds of match', async () => {
  await createTestProduct(server, { name: 'Sữa chua', category: 'Sữa' });
  await createTestProduct(server, { name: 'Sữa tắm', category: 'Đồ dùng' });
  await createTestProduct(server, { name: 'Kẹo sữa', category: 'Bánh kẹo' });

  expect(await searchNames({ q: 'sua', category: 'Sữa' })).toEqual(['Sữa chua']);
});

test.each(['Bánh kẹo', `"Tết" {l'an}, \\ & :*`])('a word match is found in the category %s', async category => {
  await createTestProduct(server, { name: 'Kẹo sữa dừa', category });
  await createTestProduct(server, { name: 'Kẹo sữa bò', category });
  await createTestProduct(server, { name: 'Trà sữa dừa', category: `${category} khác` });

  expect(await searchNames({ q: 'dua su', category })).toEqual(['Kẹo sữa dừa']);
});

test('pages list the frequent matches of one category', async () => {
  await createNumberedProducts('Sữa tắm', 700, 'Đồ dùng');
  await createNumberedProducts('Kẹo sữa', 700, 'Bánh kẹo');
  const nameMatches = await createNumberedProducts('Sữa chua', 700, 'Sữa');
  const wordMatches = await createNumberedProducts('Váng sữa', 700, 'Sữa');

  expect(await searchNames({ q: 'sua', category: 'Sữa' })).toEqual([...nameMatches, ...wordMatches]);
});

test('frequent matches are all listed when the 10,000 most popular products hold less than a page of them', async () => {
  await createNumberedProducts('Bia', 10_980);
  const matches = await createNumberedProducts('Kẹo sữa', 1000);

  expect(await searchNames({ q: 'sua' })).toEqual(matches);
});

test.each([
  [19, 25],
  [20, 20],
  [21, 0],
  [0, 650],
  [2500, 2500],
])('pages list %d name matches, then %d word matches, each once and in order', async (nameCount, wordCount) => {
  const nameMatches = await createNumberedProducts('Sữa', nameCount);
  const wordMatches = await createNumberedProducts('Kẹo sữa', wordCount);

  expect(await searchNames({ q: 'sua' })).toEqual([...nameMatches, ...wordMatches]);
});

test('pages list products of equal popularity once each', async () => {
  await createNumberedProducts('Sữa', 45);
  await server.database.update(catalogProducts).set({ popularity: 0 });

  expect(new Set(await searchNames({})).size).toBe(45);
});

test('a malformed cursor gives 400 invalid_cursor', async () => {
  expectError(await client.get('/catalog?cursor=2'), 400, 'invalid_cursor');
});

test('the overview ranks categories by their most popular active product', async () => {
  await createTestProduct(server, { category: 'Bánh kẹo', popularity: 1 });
  await createTestProduct(server, { category: 'Sữa', popularity: 2, imageUrl: '/milk' });
  await createTestProduct(server, { category: 'Hàng Tết', popularity: 3, active: false });

  expect(getSuccessBody(await client.get<CatalogOverview>('/catalog/overview'))).toEqual({
    categories: [
      { name: 'Sữa', imageUrl: '/milk' },
      { name: 'Bánh kẹo', imageUrl: null },
    ],
    supplierCount: 2,
  });
});
