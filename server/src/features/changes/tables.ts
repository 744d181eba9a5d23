import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { Collection } from './schemas';

/** One row per synced record, holding the cursor of its latest change. */
export const changes = pgTable(
  'changes',
  {
    shopId: shopIdColumn(),
    collection: text('collection').$type<Collection>().notNull(),
    recordId: text('record_id').notNull(),
    /** Sales are paged after all other records, so that a new device can sell before its history arrives. */
    isSale: boolean('is_sale').notNull(),
    cursor: safeInteger('cursor').notNull(),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.collection, table.recordId] }),
    index('changes_cursor_index').on(table.shopId, table.isSale, table.cursor),
    index('changes_items_index')
      .on(table.shopId, table.cursor)
      .where(sql`collection = 'items'`),
  ],
);
