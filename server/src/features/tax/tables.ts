import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

/** Revenue that the owner earned without recording it as sales. */
export const outsideRevenues = pgTable(
  'outside_revenues',
  {
    shopId: shopIdColumn(),
    quarter: text('quarter').notNull(),
    revenueVnd: safeInteger('revenue_vnd').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.quarter] })],
);
