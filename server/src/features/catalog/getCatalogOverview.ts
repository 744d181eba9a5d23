import { sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import type { CatalogOverview } from './schemas';
import { suppliers } from './tables';

/**
 * A category takes its picture and its rank from its most popular product. The recursion steps through the category
 * index, where SELECT DISTINCT would read every product.
 */
export async function getCatalogOverview(database: Queryable): Promise<CatalogOverview> {
  const { rows: categories } = await database.execute<CatalogOverview['categories'][number]>(sql`
    with recursive categories(name) as (
      select min(category) from catalog_products where active
      union all
      select (select min(category) from catalog_products where active and category > categories.name)
      from categories where name is not null
    )
    select categories.name, top_product.image_url as "imageUrl"
    from categories,
      lateral (
        select image_url, popularity from catalog_products
        where active and category = categories.name
        order by popularity desc, id desc limit 1
      ) as top_product
    order by top_product.popularity desc, categories.name`);
  const supplierCount = await database.$count(suppliers, sql`cardinality(${suppliers.categories}) > 0`);
  return { categories, supplierCount };
}
