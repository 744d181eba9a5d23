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

/** Includes deleted items. */
export function findStoredItems(database: Queryable, shopId: string, ids: string[]): Promise<StoredItem[]> {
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
  // Subqueries read one row for each item, where a join may read all of the shop's rows.
  const fingerprint = database
    .select({ value: importedItems.fingerprint })
    .from(importedItems)
    .where(and(eq(importedItems.shopId, shopId), eq(importedItems.itemId, items.id)));
  const costVnd = database
    .select({ value: stockLevels.costVnd })
    .from(stockLevels)
    .where(and(eq(stockLevels.shopId, shopId), eq(stockLevels.itemId, items.id)));
  return database
    .select({
      item: items,
      fingerprint: sql<string | null>`${fingerprint}`,
      costVnd: sql`${costVnd}`.mapWith(stockLevels.costVnd),
      hasStockMovements: sql<boolean>`${exists(movements)}`,
    })
    .from(items)
    .where(and(eq(items.shopId, shopId), equalsAny(items.id, ids)));
}
