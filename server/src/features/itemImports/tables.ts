import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { shopIdColumn } from '../shops/tables';

/** The rows that each item was last imported from. Importing the same rows again leaves the item as it is now. */
export const importedItems = pgTable(
  'imported_items',
  {
    shopId: shopIdColumn(),
    itemId: uuid('item_id').notNull(),
    /** A hash of the rows' parsed values. */
    fingerprint: text('fingerprint').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.itemId] }),
    // shop_id is second for the same reason as in items_name_index.
    index('imported_items_fingerprint_index').on(table.fingerprint, table.shopId),
  ],
);
