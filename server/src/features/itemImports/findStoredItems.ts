import { and, eq, exists, ne, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { Item } from '../items/schemas';
import { items } from '../items/tables';
import { stockLevels, stockMovements } from '../stock/tables';
import { importedItems } from './tables';

export interface StoredItem {
  item: Item;
  fingerprint: string | null;
  costVnd: number | null;
  hasStockMovements: boolean;
}

/** Includes deleted items. Without `ids`, returns all of the shop's items. */
export function findStoredItems(database: Queryable, shopId: string, ids?: string[]): Promise<StoredItem[]> {
  const movements = database
    .select({ itemId: stockMovements.itemId })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.shopId, shopId),
        eq(stockMovements.itemId, items.id),
        ne(stockMovements.stockThousandths, 0),
      ),
    );
  return database
    .select({
      item: items,
      fingerprint: importedItems.fingerprint,
      costVnd: stockLevels.costVnd,
      hasStockMovements: sql<boolean>`${exists(movements)}`,
    })
    .from(items)
    .leftJoin(importedItems, and(eq(importedItems.shopId, items.shopId), eq(importedItems.itemId, items.id)))
    .leftJoin(stockLevels, and(eq(stockLevels.shopId, items.shopId), eq(stockLevels.itemId, items.id)))
    .where(and(eq(items.shopId, shopId), ids && equalsAny(items.id, ids)))
    .orderBy(items.id);
}
