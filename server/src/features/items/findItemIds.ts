import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { itemBarcodes, items, selectLowercase } from './tables';

/** Includes deleted items and those that no longer have the barcode, so the caller checks each item. */
export function selectItemIdsByBarcode(database: Queryable, shopId: string, barcodes: string[]) {
  return database
    .select({ id: itemBarcodes.itemId })
    .from(itemBarcodes)
    .where(and(eq(itemBarcodes.shopId, shopId), equalsAny(itemBarcodes.barcode, [...new Set(barcodes)])));
}

/** Executes `selectItemIdsByBarcode`. */
export async function findItemIdsByBarcode(database: Queryable, shopId: string, barcodes: string[]): Promise<string[]> {
  return (await selectItemIdsByBarcode(database, shopId, barcodes)).map(row => row.id);
}

/** Ignores letter case, and includes deleted items. */
export async function findItemIdsByName(database: Queryable, shopId: string, names: string[]): Promise<string[]> {
  const lowercaseNames = names.map(name => name.toLowerCase());
  const rows = await database
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.shopId, shopId), sql`${selectLowercase(items.name)} = any(${sql.param(lowercaseNames)})`));
  return rows.map(row => row.id);
}
