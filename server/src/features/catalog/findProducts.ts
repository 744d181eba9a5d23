import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { defineQuery } from '../../database/defineQuery';
import { buildJsonObject, formatInstant, selectPlaceholder } from '../../database/sqlFragments';
import { createNotFoundError } from '../../http/ApiError';
import type { CatalogProduct } from './schemas';
import { catalogProducts, suppliers } from './tables';

const MAX_OFFERS = 20;

const productJson = buildJsonObject<CatalogProduct>({
  id: catalogProducts.id,
  supplierId: catalogProducts.supplierId,
  supplierName: suppliers.name,
  supplierVerified: suppliers.verified,
  name: catalogProducts.name,
  category: catalogProducts.category,
  unit: catalogProducts.unit,
  packName: catalogProducts.packName,
  packSize: catalogProducts.packSize,
  priceVnd: catalogProducts.priceVnd,
  minQty: catalogProducts.minQty,
  barcode: catalogProducts.barcode,
  imageUrl: catalogProducts.imageUrl,
  active: catalogProducts.active,
  popularity: catalogProducts.popularity,
  createdAt: formatInstant(catalogProducts.createdAt),
});

export function createProductQuery(database: Queryable) {
  return database
    .select({ product: productJson })
    .from(catalogProducts)
    .innerJoin(suppliers, eq(suppliers.id, catalogProducts.supplierId));
}

export async function selectProducts(
  database: Queryable,
  { where, orderBy = [], limit }: { where: SQL | undefined; orderBy?: SQL[]; limit: number },
): Promise<CatalogProduct[]> {
  const rows = await createProductQuery(database)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(row => row.product);
}

// A planner that sees a long list of ids reads all suppliers instead of those of the products.
const getProductsByIdQuery = defineQuery('find_catalog_products', database =>
  createProductQuery(database).where(sql`${catalogProducts.id} = any(${selectPlaceholder('ids', 'uuid[]')}::uuid[])`),
);

/** Returns the products that exist, inactive ones included, in no particular order. */
export async function findCatalogProducts(database: Queryable, ids: readonly string[]): Promise<CatalogProduct[]> {
  return (await getProductsByIdQuery(database).execute({ ids })).map(row => row.product);
}

/** Returns the active products with this barcode, cheapest first. */
export function findOffers(database: Queryable, barcode: string): Promise<CatalogProduct[]> {
  return selectProducts(database, {
    where: and(eq(catalogProducts.barcode, barcode), eq(catalogProducts.active, true)),
    orderBy: [asc(catalogProducts.priceVnd), desc(catalogProducts.popularity), asc(catalogProducts.id)],
    limit: MAX_OFFERS,
  });
}

export async function getProductDetail(
  database: Queryable,
  id: string,
): Promise<{ product: CatalogProduct; otherOffers: CatalogProduct[] }> {
  const [product] = await findCatalogProducts(database, [id]);
  if (!product) {
    throw createNotFoundError('CatalogProduct', id);
  }
  const offers = product.barcode === null ? [] : await findOffers(database, product.barcode);
  return { product, otherOffers: offers.filter(offer => offer.id !== id) };
}
