import { boolean, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { shopIdColumn } from '../shops/tables';

export const prayerBookmarks = pgTable(
  'prayer_bookmarks',
  {
    shopId: shopIdColumn(),
    /** The id of the prayer. */
    id: text('id').notNull(),
    isBookmarked: boolean('is_bookmarked').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.id] })],
);
