import { sql, type SQL } from 'drizzle-orm';
import { boolean, customType, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const suppliers = pgTable('suppliers', {
  id: uuid('id').primaryKey(),
  /** The identifier that operations use in their files. */
  code: text('code').notNull().unique(),
  name: text('name').notNull(),
  verified: boolean('verified').notNull(),
  /** The categories of the supplier's active products. `saveProducts` maintains it. */
  categories: text('categories').array().notNull().default([]),
});

export const SAMPLING_RATIO = 32;

/** Ids are random, so this condition selects one product in SAMPLING_RATIO. As text, it cannot use the primary key. */
export const isInCatalogSample = sql`id::text collate "C" < '08'`;

/**
 * An array with each word of the tsvector `words`, followed by `category`. An index of these finds a word's products
 * in one category without reading those in the others. `drizzle/` defines the function.
 */
export function selectCategoryWords(category: SQL, words: SQL): SQL {
  return sql`(list_category_words(${category}, ${words}) collate "C")`;
}

export const productCategoryWords = selectCategoryWords(sql`category`, sql`word_prefixes`);

/** Rows are never deleted, because orders refer to them. A withdrawn product has `active` false. */
export const catalogProducts = pgTable(
  'catalog_products',
  {
    id: uuid('id').primaryKey(),
    supplierId: uuid('supplier_id')
      .notNull()
      .references(() => suppliers.id),
    /** The supplier's own product code. */
    sku: text('sku').notNull(),
    name: text('name').notNull(),
    category: text('category').notNull(),
    /** The base unit, to which packSize, priceVnd and minQty refer. */
    unit: text('unit').notNull(),
    packName: text('pack_name').notNull(),
    packSize: integer('pack_size').notNull(),
    priceVnd: safeInteger('price_vnd').notNull(),
    minQty: integer('min_qty').notNull(),
    barcode: text('barcode'),
    imageUrl: text('image_url'),
    active: boolean('active').notNull(),
    /** Higher values are listed first. */
    popularity: integer('popularity').notNull(),
    createdAt: instant('created_at').notNull(),
    /** `createSearchColumns` derives these two from the product's and the supplier's names. */
    nameKey: text('name_key').notNull(),
    wordPrefixes: tsvector('word_prefixes').notNull(),
  },
  table => [
    unique().on(table.supplierId, table.sku),
    index('catalog_products_barcode_index').on(table.barcode),
    index('catalog_products_popularity_index')
      .on(table.popularity, table.id, table.nameKey)
      .where(sql`active`),
    index('catalog_products_category_index')
      .on(table.category, table.popularity, table.id)
      .where(sql`active`),
    index('catalog_products_name_index')
      .on(table.nameKey.op('text_pattern_ops'), table.popularity, table.id)
      .where(sql`active`),
    index('catalog_products_sample_name_index')
      .on(table.nameKey.op('text_pattern_ops'), table.popularity, table.id)
      .where(sql`active and ${isInCatalogSample}`),
    index('catalog_products_category_name_index')
      .on(table.category, table.nameKey.op('text_pattern_ops'), table.popularity, table.id)
      .where(sql`active`),
    index('catalog_products_sample_category_name_index')
      .on(table.category, table.nameKey.op('text_pattern_ops'), table.popularity, table.id)
      .where(sql`active and ${isInCatalogSample}`),
    // With fastupdate, every search after an import would also scan the index's unsorted pending list.
    index('catalog_products_words_index')
      .using('gin', table.wordPrefixes)
      .with({ fastupdate: 'off' })
      .where(sql`active`),
    index('catalog_products_sample_words_index')
      .using('gin', table.wordPrefixes)
      .with({ fastupdate: 'off' })
      .where(sql`active and ${isInCatalogSample}`),
    index('catalog_products_category_words_index')
      .using('gin', productCategoryWords)
      .with({ fastupdate: 'off' })
      .where(sql`active`),
    index('catalog_products_sample_category_words_index')
      .using('gin', productCategoryWords)
      .with({ fastupdate: 'off' })
      .where(sql`active and ${isInCatalogSample}`),
  ],
);
