import { pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';

export const fortuneDraws = pgTable(
  'fortune_draws',
  {
    shopId: shopIdColumn(),
    lunarKey: text('lunar_key').notNull(),
    slipId: smallint('slip_id').notNull(),
    drawnAt: instant('drawn_at').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.lunarKey] })],
);
