import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { getOnlyRow } from '../src/database/getOnlyRow';
import { findCatalogProducts } from '../src/features/catalog/findProducts';
import { saveProducts } from '../src/features/catalog/saveProducts';
import { saveSuppliers } from '../src/features/catalog/saveSuppliers';
import type { CatalogProduct, ProductInput, Supplier, SupplierInput } from '../src/features/catalog/schemas';
import { catalogProducts } from '../src/features/catalog/tables';
import type { TestServer } from './createTestServer';

export const productInput: Omit<ProductInput, 'supplierCode' | 'sku'> = {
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
};

export async function createTestSupplier(
  server: TestServer,
  overrides: Partial<SupplierInput> = {},
): Promise<Supplier> {
  const input = { code: randomUUID(), name: 'Đại lý Bến Mây', verified: true, ...overrides };
  return getOnlyRow(await saveSuppliers(server, [input]));
}

/** Without `supplier`, the product gets a new supplier of its own. */
export async function createTestProduct(
  server: TestServer,
  { supplier, ...overrides }: Partial<ProductInput> & { supplier?: Supplier } = {},
): Promise<CatalogProduct> {
  const supplierCode = (supplier ?? (await createTestSupplier(server))).code;
  const ids = await saveProducts(server, [{ ...productInput, supplierCode, sku: randomUUID(), ...overrides }]);
  return getOnlyRow(await findCatalogProducts(server.database, ids));
}

export async function updateTestProduct(
  server: TestServer,
  id: string,
  changes: Partial<Pick<ProductInput, 'priceVnd' | 'packSize' | 'minQty' | 'active'>>,
): Promise<void> {
  await server.database.update(catalogProducts).set(changes).where(eq(catalogProducts.id, id));
}
