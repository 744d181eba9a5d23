import type { VatRate } from '@tiemloc/domain';
import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, smallint, text, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { SellingUnit } from './schemas';

/** Equals JavaScript's `toLowerCase`, whatever the database's locale. The result is compared byte by byte. */
export function selectLowercase(column: PgColumn): SQL {
  return sql`(lower(${column} collate "und-x-icu") collate "C")`;
}

export const items = pgTable(
  'items',
  {
    shopId: shopIdColumn(),
    id: uuid('id').notNull(),
    name: text('name').notNull(),
    /** The base unit, in which stock and cost are counted. */
    unit: text('unit').notNull(),
    sellPriceVnd: safeInteger('sell_price_vnd').notNull(),
    vatRate: smallint('vat_rate').$type<VatRate>().notNull(),
    category: text('category'),
    /** The key of a picture that the app bundles. */
    picture: text('picture'),
    barcodes: jsonb('barcodes').$type<string[]>().notNull().default([]),
    sellingUnits: jsonb('selling_units').$type<SellingUnit[]>().notNull().default([]),
    /** True for an item that the server created without a sell price, until the owner saves one. */
    needsPrice: boolean('needs_price').notNull().default(false),
    deleted: boolean('deleted').notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.shopId, table.id] }),
    // With shop_id first, PostgreSQL could choose this index to find an id in a shop that it estimates as small.
    index('items_name_index').on(selectLowercase(table.name), table.shopId),
  ],
);

/**
 * Every barcode that an item's base unit or selling units have or once had. The trigger function
 * `record_item_barcodes` (see `drizzle/`) adds the rows whenever an item is written.
 */
export const itemBarcodes = pgTable(
  'item_barcodes',
  {
    shopId: shopIdColumn(),
    barcode: text('barcode').notNull(),
    itemId: uuid('item_id').notNull(),
  },
  table => [primaryKey({ columns: [table.shopId, table.barcode, table.itemId] })],
);
