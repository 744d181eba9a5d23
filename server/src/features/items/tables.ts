import type { VatRate } from '@tiemloc/domain';
import { sql, type SQL } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, smallint, text, uuid, type PgColumn } from 'drizzle-orm/pg-core';
import { safeInteger } from '../../database/columns';
import { shopIdColumn } from '../shops/tables';
import type { SellingUnit } from './schemas';

/** A JSON array of the barcodes of the base unit and of every selling unit. */
export function selectAllBarcodes({ barcodes, sellingUnits }: { barcodes: PgColumn; sellingUnits: PgColumn }): SQL {
  return sql`(${barcodes} || jsonb_path_query_array(${sellingUnits}, '$[*].barcodes[*]'))`;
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
    index('items_barcodes_index').using('gin', selectAllBarcodes(table)).with({ fastupdate: 'off' }),
  ],
);
