import { expect, test } from '@playwright/test';
import { randomInt } from 'node:crypto';
import type { CatalogPage, CatalogProduct, CatalogProductDetail } from '../../src/shared/api/generated';
import { addCatalogProduct } from '../../test/server/catalog';
import { InMemoryServer } from '../../test/server/InMemoryServer';
import { createOwner, realBackend, type Backend } from '../support/apiClient';
import { saveCatalogProduct, type ProductFields } from '../support/catalog';

const server = new InMemoryServer();

const backends: Record<string, Backend & { addProduct: (fields: ProductFields) => Promise<CatalogProduct> }> = {
  'real server': { ...realBackend, addProduct: saveCatalogProduct },
  'in-memory server': {
    adapter: server.adapter,
    readSmsCode: phone => Promise.resolve(server.codesByPhone.get(phone) ?? ''),
    addProduct: fields => Promise.resolve(addCatalogProduct(server, fields)),
  },
};

function createUniqueDigits(): string {
  return String(randomInt(1e12, 1e13));
}

for (const [backendName, backend] of Object.entries(backends)) {
  test.describe(backendName, () => {
    test('a search lists active products, names that start with q first', async () => {
      const { http } = await createOwner(backend);
      const word = `mã${createUniqueDigits()}`;
      await backend.addProduct({ name: `Kẹo ${word}`, popularity: 1 });
      await backend.addProduct({ name: `${word} kẹo` });
      await backend.addProduct({ name: word, active: false });

      const { data } = await http.get<CatalogPage>('/catalog', { params: { q: word.replace('ã', 'a') } });

      expect(data).toMatchObject({ products: [{ name: `${word} kẹo` }, { name: `Kẹo ${word}` }], nextCursor: null });
    });

    test('a barcode and a product detail list offers cheapest first', async () => {
      const { http } = await createOwner(backend);
      const barcode = createUniqueDigits();
      const { id } = await backend.addProduct({ barcode, priceVnd: 9000, popularity: 1 });
      await backend.addProduct({ barcode, priceVnd: 8000 });

      const { data: page } = await http.get<CatalogPage>('/catalog', { params: { q: barcode } });
      const { data: detail } = await http.get<CatalogProductDetail>(`/catalog/products/${id}`);

      expect(page.products).toMatchObject([{ priceVnd: 8000 }, { priceVnd: 9000 }]);
      expect(detail.otherOffers).toMatchObject([{ priceVnd: 8000 }]);
    });
  });
}
