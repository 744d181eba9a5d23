import { randomUUID } from 'node:crypto';
import { DEV_AGENT_TOKEN } from '../../dev/testLogin';
import type { CatalogProduct, CatalogProductList } from '../../src/shared/api/generated';
import { createHttpClient } from './apiClient';

export type ProductFields = Partial<Omit<CatalogProduct, 'id' | 'supplierId' | 'createdAt'>>;

/**
 * Saves a product on the real server. Products with one `supplierName` share a supplier. All tests share the
 * catalog, so give a product that a test searches for a unique name. The same `sku` replaces the product.
 */
export async function saveCatalogProduct({
  supplierName = 'Đại lý Mẫu',
  supplierVerified = true,
  ...fields
}: ProductFields & { sku?: string } = {}): Promise<CatalogProduct> {
  const http = createHttpClient();
  http.defaults.headers.common.Authorization = `Bearer ${DEV_AGENT_TOKEN}`;
  await http.post('/operations/suppliers', {
    suppliers: [{ code: supplierName, name: supplierName, verified: supplierVerified }],
  });
  const defaults = {
    name: 'Nước ngọt mẫu',
    category: 'Đồ uống',
    unit: 'lon',
    packSize: 12,
    minQty: 12,
    priceVnd: 10_000,
  };
  const { data } = await http.post<CatalogProductList>('/operations/products', {
    products: [{ ...defaults, supplierCode: supplierName, sku: randomUUID(), ...fields }],
  });
  const [product] = data.products;
  if (!product) {
    throw new Error('POST /operations/products returned no product');
  }
  return product;
}
