import { convertToThousandths } from '@tiemloc/domain';
import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { selectRows } from '../../database/selectRows';
import { getExcluded } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { runShopTransaction, type ShopTransaction } from '../changes/runShopTransaction';
import { items } from '../items/tables';
import { applyStockMovements } from '../stock/applyStockMovements';
import { setItemCosts } from '../stock/setItemCosts';
import { findStoredItems } from './findStoredItems';
import { getImportStatus, setsOpeningCost, setsOpeningStock } from './mergeItem';
import type { ImportItem } from './schemas';
import { importedItems } from './tables';

async function writeItems({ transaction, shopId, markChanged }: ShopTransaction, batch: ImportItem[]): Promise<void> {
  const itemRows = batch.map(item => ({ ...item, shopId, picture: null, needsPrice: false, deleted: false }));
  await transaction
    .insert(items)
    .select(selectRows(items, itemRows))
    .onConflictDoUpdate({
      target: [items.shopId, items.id],
      set: {
        name: getExcluded(items.name),
        unit: getExcluded(items.unit),
        sellPriceVnd: getExcluded(items.sellPriceVnd),
        vatRate: getExcluded(items.vatRate),
        category: getExcluded(items.category),
        barcodes: getExcluded(items.barcodes),
        sellingUnits: getExcluded(items.sellingUnits),
        needsPrice: sql`${items.needsPrice} and ${getExcluded(items.sellPriceVnd)} = 0`,
      },
    });
  const fingerprintRows = batch.map(({ id, fingerprint }) => ({ shopId, itemId: id, fingerprint }));
  await transaction
    .insert(importedItems)
    .select(selectRows(importedItems, fingerprintRows))
    .onConflictDoUpdate({
      target: [importedItems.shopId, importedItems.itemId],
      set: { fingerprint: getExcluded(importedItems.fingerprint) },
    });
  markChanged(
    'items',
    batch.map(item => item.id),
  );
}

/** Each item's status is determined again under the shop's lock, so a repeated batch changes nothing. */
export function importItems({ database, clock }: Dependencies, shopId: string, batch: ImportItem[]): Promise<void> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const ids = batch.map(item => item.id);
    const storedItems = await findStoredItems(shopTransaction.transaction, shopId, ids);
    const storedById = new Map(storedItems.map(stored => [stored.item.id, stored]));
    const changedItems = batch.filter(item => getImportStatus(item, storedById.get(item.id)) !== 'unchanged');
    const createdAt = clock.now();

    await writeItems(shopTransaction, changedItems);
    await applyStockMovements(
      shopTransaction,
      changedItems
        .filter(item => setsOpeningStock(item, storedById.get(item.id)))
        .map(({ id, stock }) => ({
          itemId: id,
          sourceId: randomUUID(),
          kind: 'count',
          stockThousandths: convertToThousandths(stock),
          createdAt,
        })),
    );
    await setItemCosts(
      shopTransaction,
      changedItems
        .filter(item => setsOpeningCost(item, storedById.get(item.id)))
        .map(({ id, costVnd }) => ({ itemId: id, costVnd })),
    );
  });
}
