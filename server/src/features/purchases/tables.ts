import { boolean, numeric, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** Goods bought outside the catalog. Devices do not replicate them; they read them in an item's stock history. */
export const purchases = pgTable(
  'purchases',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    itemId: uuid('item_id').notNull(),
    /** The unit that was bought, and the item's base units in one of it. */
    unit: text('unit').notNull(),
    factor: numeric('factor', { mode: 'number' }).notNull(),
    qty: numeric('qty', { mode: 'number' }).notNull(),
    amountVnd: safeInteger('amount_vnd').notNull(),
    /** The item's cost before and after the purchase. */
    previousCostVnd: safeInteger('previous_cost_vnd'),
    costVnd: safeInteger('cost_vnd').notNull(),
    voided: boolean('voided').notNull().default(false),
    /** The device's clock, not the time of the upload. */
    createdAt: instant('created_at').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.id] })],
);
