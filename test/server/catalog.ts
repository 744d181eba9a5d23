import { randomUUID } from 'node:crypto';
import type { CatalogProduct } from '../../src/shared/api/generated';
import type { InMemoryServer } from './InMemoryServer';

/** Adds a product to the in-memory catalog. Products with one `supplierName` share a supplier. */
export function addCatalogProduct(server: InMemoryServer, fields: Partial<CatalogProduct> = {}): CatalogProduct {
  const { supplierName = 'Đại lý Bến Mây' } = fields;
  const sibling = [...server.catalogProducts.values()].find(product => product.supplierName === supplierName);
  const product: CatalogProduct = {
    id: randomUUID(),
    supplierId: sibling?.supplierId ?? randomUUID(),
    supplierName,
    supplierVerified: true,
    name: 'Coca-Cola lon 320ml',
    category: 'Đồ uống',
    unit: 'lon',
    packName: 'thùng',
    packSize: 12,
    priceVnd: 10_000,
    minQty: 12,
    barcode: null,
    imageUrl: null,
    active: true,
    popularity: 0,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...fields,
  };
  server.catalogProducts.set(product.id, product);
  return product;
}
