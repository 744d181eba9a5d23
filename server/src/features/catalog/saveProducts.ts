import { getTableColumns, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/database';
import { selectRows } from '../../database/selectRows';
import { equalsAny, getExcluded } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { assertUniqueKeys, runCatalogTransaction } from './catalogBatch';
import type { ProductInput } from './schemas';
import { createSearchColumns } from './searchColumns';
import { catalogProducts, suppliers } from './tables';

const IMMUTABLE_COLUMNS = ['id', 'supplierId', 'sku', 'createdAt'];

const replacedValues = Object.fromEntries(
  Object.entries(getTableColumns(catalogProducts))
    .filter(([key]) => !IMMUTABLE_COLUMNS.includes(key))
    .map(([key, column]) => [key, getExcluded(column)]),
);

async function updateSupplierCategories(transaction: Transaction, codes: readonly string[]): Promise<void> {
  const categories = sql`array(
    select distinct category from catalog_products where supplier_id = suppliers.id and active order by category
  )`;
  await transaction.update(suppliers).set({ categories }).where(equalsAny(suppliers.code, codes));
}

/** Creates or replaces each product by its supplier and sku, and returns the ids. */
export async function saveProducts(
  { database, clock }: Pick<Dependencies, 'database' | 'clock'>,
  inputs: readonly ProductInput[],
): Promise<string[]> {
  assertUniqueKeys(
    '[supplierCode, sku]',
    inputs.map(input => JSON.stringify([input.supplierCode, input.sku])),
  );
  const codes = [...new Set(inputs.map(input => input.supplierCode))];
  const createdAt = clock.now().toISOString();

  return runCatalogTransaction(database, async transaction => {
    const knownSuppliers = await transaction.select().from(suppliers).where(equalsAny(suppliers.code, codes));
    const supplierByCode = new Map(knownSuppliers.map(supplier => [supplier.code, supplier]));
    const rows = inputs.map(({ supplierCode, ...input }) => {
      const supplier = supplierByCode.get(supplierCode);
      if (!supplier) {
        throw new ApiError(422, 'unknown_supplier', `No supplier has supplierCode ${supplierCode}`);
      }
      const searchColumns = createSearchColumns(input.name, supplier.name);
      return { ...input, ...searchColumns, id: randomUUID(), supplierId: supplier.id, createdAt };
    });
    const savedRows = await transaction
      .insert(catalogProducts)
      .select(selectRows(catalogProducts, rows))
      .onConflictDoUpdate({ target: [catalogProducts.supplierId, catalogProducts.sku], set: replacedValues })
      .returning({ id: catalogProducts.id });
    await updateSupplierCategories(transaction, codes);
    return savedRows.map(row => row.id);
  });
}
