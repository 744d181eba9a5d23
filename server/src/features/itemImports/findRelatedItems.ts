import { createBarcodeKey, listBarcodes } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { findItemIdsByBarcode, findItemIdsByName } from '../items/findItemIds';
import { findStoredItems, type StoredItem } from './findStoredItems';
import { deriveUuid, isItemId, type IdentifiedItem } from './identifyItems';
import { importedItems } from './tables';

/** Lists the barcodes that have the same key. A key is the barcode itself, or has one more leading digit. */
function listEquivalentBarcodes(barcode: string): string[] {
  const key = createBarcodeKey(barcode);
  return [key, key.slice(1)].filter(candidate => createBarcodeKey(candidate) === key);
}

async function findItemIdsByFingerprint(
  database: Queryable,
  shopId: string,
  fingerprints: string[],
): Promise<string[]> {
  const rows = await database
    .select({ id: importedItems.itemId })
    .from(importedItems)
    .where(and(eq(importedItems.shopId, shopId), equalsAny(importedItems.fingerprint, fingerprints)));
  return rows.map(row => row.id);
}

/** Has one lookup for each key of `ShopItemIndex.match`. */
async function findMatchingIds(
  database: Queryable,
  shopId: string,
  rows: readonly IdentifiedItem[],
): Promise<string[]> {
  const fingerprints = rows.map(row => row.fingerprint);
  const barcodes = rows.flatMap(row => listBarcodes(row.fileItem)).flatMap(listEquivalentBarcodes);
  const names = rows.map(row => row.fileItem.name);
  return [
    ...rows.map(row => row.fileItem.code).filter(isItemId),
    ...(await findItemIdsByFingerprint(database, shopId, fingerprints)),
    ...(await findItemIdsByBarcode(database, shopId, barcodes)),
    ...(await findItemIdsByName(database, shopId, names)),
    ...rows.map(row => row.firstDerivedId),
  ];
}

/** Returns every stored item that one of the rows can match or conflict with. */
export async function findRelatedItems(
  database: Queryable,
  shopId: string,
  rows: readonly IdentifiedItem[],
): Promise<StoredItem[]> {
  const storedById = new Map<string, StoredItem>();
  /** Also loads the items that took the next derived id after a deleted one. */
  async function loadItems(ids: string[]): Promise<void> {
    const missingIds = [...new Set(ids)].filter(id => !storedById.has(id));
    if (missingIds.length > 0) {
      const storedItems = await findStoredItems(database, shopId, missingIds);
      storedItems.forEach(stored => storedById.set(stored.item.id, stored));
      await loadItems(storedItems.filter(({ item }) => item.deleted).map(({ item }) => deriveUuid(item.id)));
    }
  }

  await loadItems(await findMatchingIds(database, shopId, rows));
  // A matched item keeps its stored barcodes, which can conflict with an item that no row matches.
  const storedBarcodes = [...storedById.values()].flatMap(({ item }) => listBarcodes(item));
  await loadItems(await findItemIdsByBarcode(database, shopId, storedBarcodes.flatMap(listEquivalentBarcodes)));
  return [...storedById.values()];
}
