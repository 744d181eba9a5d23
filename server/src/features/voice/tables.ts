import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** What an owner calls an item, learned from her corrections. */
export const voiceAliases = pgTable(
  'voice_aliases',
  {
    shopId: shopIdColumn(),
    /** In lowercase. */
    phrase: text('phrase').notNull(),
    itemId: uuid('item_id').notNull(),
    savedAt: instant('saved_at').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.phrase] })],
);
