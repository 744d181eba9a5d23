import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../../database/database';
import { equalsAny, getExcluded } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { assertUniqueKeys, runCatalogTransaction } from './catalogBatch';
import type { Supplier, SupplierInput } from './schemas';
import { createSearchColumns } from './searchColumns';
import { catalogProducts, suppliers } from './tables';

async function updateSearchColumns(transaction: Transaction, supplier: Supplier): Promise<void> {
  const products = await transaction
    .select({ id: catalogProducts.id, name: catalogProducts.name })
    .from(catalogProducts)
    .where(eq(catalogProducts.supplierId, supplier.id));
  const rows = products.map(({ id, name }) => ({
    id,
    prefixes: createSearchColumns(name, supplier.name).wordPrefixes,
  }));
  await transaction
    .update(catalogProducts)
    .set({ wordPrefixes: sql`input.prefixes` })
    .from(sql`json_to_recordset(${JSON.stringify(rows)}) as input(id uuid, prefixes tsvector)`)
    .where(eq(catalogProducts.id, sql`input.id`));
}

/** Creates or replaces each supplier by its code. */
export async function saveSuppliers(
  { database }: Pick<Dependencies, 'database'>,
  inputs: readonly SupplierInput[],
): Promise<Supplier[]> {
  if (inputs.length === 0) {
    return [];
  }
  const codes = inputs.map(input => input.code);
  assertUniqueKeys('code', codes);

  return runCatalogTransaction(database, async transaction => {
    const previousSuppliers = await transaction.select().from(suppliers).where(equalsAny(suppliers.code, codes));
    const previousNameById = new Map(previousSuppliers.map(({ id, name }) => [id, name]));
    const savedSuppliers = await transaction
      .insert(suppliers)
      .values(inputs.map(input => ({ ...input, id: randomUUID() })))
      .onConflictDoUpdate({
        target: suppliers.code,
        set: { name: getExcluded(suppliers.name), verified: getExcluded(suppliers.verified) },
      })
      .returning();
    for (const supplier of savedSuppliers) {
      const previousName = previousNameById.get(supplier.id);
      if (previousName !== undefined && previousName !== supplier.name) {
        await updateSearchColumns(transaction, supplier);
      }
    }
    return savedSuppliers;
  });
}
