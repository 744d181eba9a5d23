import { findCheapestOffersByItem } from '@tiemloc/domain';
import { and, asc, desc, eq, or } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { findCatalogProducts } from '../catalog/findProducts';
import type { CatalogProduct } from '../catalog/schemas';
import { catalogProducts } from '../catalog/tables';
import { listProductKeys, loadStockTargetFinder, type LinkedItem } from './productMatching';
import type { ReorderCandidate } from './schemas';

const MAX_COMPARED_PRODUCTS = 5000;

type ComparedProduct = Pick<CatalogProduct, 'id' | 'barcode' | 'priceVnd' | 'packSize' | 'minQty'>;

function findComparedProducts(database: Queryable, shopItems: readonly LinkedItem[]): Promise<ComparedProduct[]> {
  const { productIds, barcodes } = listProductKeys(shopItems);
  const { id, barcode, priceVnd, packSize, minQty, active, popularity } = catalogProducts;
  return database
    .select({ id, barcode, priceVnd, packSize, minQty })
    .from(catalogProducts)
    .where(and(eq(active, true), or(equalsAny(id, productIds), equalsAny(barcode, barcodes))))
    .orderBy(desc(popularity), asc(id))
    .limit(MAX_COMPARED_PRODUCTS);
}

/** Returns the cheapest offer by item id. It is complete only for `shopItems`. */
export async function findCheapestOffers(
  database: Queryable,
  shopId: string,
  shopItems: readonly LinkedItem[],
): Promise<Map<string, ReorderCandidate['offer']>> {
  const comparedProducts = await findComparedProducts(database, shopItems);
  const lines = comparedProducts.map(product => ({ product }));
  const offers = [...findCheapestOffersByItem(comparedProducts, await loadStockTargetFinder(database, shopId, lines))];
  const productIds = offers.map(([, offer]) => offer.product.id);
  const productsById = new Map((await findCatalogProducts(database, productIds)).map(product => [product.id, product]));
  return new Map(
    offers.map(([itemId, offer]) => {
      const product = productsById.get(offer.product.id);
      return [itemId, product ? { product, factor: offer.factor } : null];
    }),
  );
}
