import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { CatalogOverview } from './schemas';
import { suppliers } from './tables';

/** A category takes its picture and its rank from its most popular product. */
export async function getCatalogOverview(database: Queryable): Promise<CatalogOverview> {
  const { rows: categories } = await database.execute<CatalogOverview['categories'][number]>(sql`
    select categories.name, top_product.image_url as "imageUrl"
    from (select distinct unnest(categories) as name from suppliers) as categories,
      lateral (
        select image_url, popularity from catalog_products
        where active and category = categories.name
        order by popularity desc, id desc limit 1
      ) as top_product
    order by top_product.popularity desc, categories.name`);
  const supplierCount = await database.$count(suppliers, sql`cardinality(${suppliers.categories}) > 0`);
  return { categories, supplierCount };
}
