import { sql } from 'drizzle-orm';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

// Neither table references items: a sale is valid even when its item has not been uploaded.

/** Append-only. An item's stock is the sum of its movements. */
export const stockMovements = pgTable(
  'stock_movements',
  {
    shopId: shopIdColumn(),
    itemId: uuid('item_id').notNull(),
    /** The id of the sale, stock count or purchase that caused the movement. */
    sourceId: uuid('source_id').notNull(),
    kind: text('kind', { enum: ['sale', 'void', 'return', 'count', 'receipt', 'relink'] }).notNull(),
    stockThousandths: safeInteger('stock_thousandths').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.itemId, table.sourceId, table.kind] }),
    index('stock_movements_history_index').on(table.shopId, table.itemId, table.createdAt),
    // Nearly all movements are sales, which the searches for an item's receipts and counts skip.
    // Without the kind among its columns, PostgreSQL prefers the primary key and reads the sales after all.
    index('stock_movements_non_sale_index')
      .on(table.shopId, table.itemId, table.kind)
      .where(sql`kind <> 'sale'`),
    // The reorder list sums the recent sales of all items.
    index('stock_movements_sale_index')
      .on(table.shopId, table.createdAt)
      .where(sql`kind = 'sale'`),
  ],
);

/** The running sum of stock_movements, updated in the same transaction. */
export const stockLevels = pgTable(
  'stock_levels',
  {
    shopId: shopIdColumn(),
    itemId: uuid('item_id').notNull(),
    stockThousandths: safeInteger('stock_thousandths').notNull(),
    /** Completed sales that contain the item. The counter lists frequent items first. */
    saleCount: integer('sale_count').notNull(),
    /** The item's rows in stock_movements. The history numbers its rows down from it. */
    movementCount: integer('movement_count').notNull().default(0),
    /** The moving average cost of one base unit, or null while unknown. */
    costVnd: safeInteger('cost_vnd'),
  },
  table => [primaryKey({ columns: [table.shopId, table.itemId] })],
);
