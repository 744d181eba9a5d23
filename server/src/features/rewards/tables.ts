import { integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** The key allows one event for each order. */
export const stampEvents = pgTable(
  'stamp_events',
  {
    shopId: shopIdColumn(),
    orderId: uuid('order_id').notNull(),
    stamps: integer('stamps').notNull(),
    at: instant('at').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.orderId] })],
);
