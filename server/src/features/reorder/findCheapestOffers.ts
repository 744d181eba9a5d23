import { findCheapestOffersByItem } from '@tiemloc/domain';
import { and, asc, desc, eq, or } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import { selectProducts } from '../catalog/findProducts';
import { catalogProducts } from '../catalog/tables';
import type { ItemForecast } from './findStockForecasts';
import { findProductKeys, loadStockTargetFinder } from './productMatching';
import type { ReorderCandidate } from './schemas';

const MAX_COMPARED_PRODUCTS = 5000;

/** Returns the cheapest offer by item id. It is complete only for `shopItems`. */
export async function findCheapestOffers(
  database: Queryable,
  shopId: string,
  shopItems: readonly ItemForecast[],
): Promise<Map<string, ReorderCandidate['offer']>> {
  const { productIds, barcodes } = await findProductKeys(database, shopId, shopItems);
  const products = await selectProducts(database, {
    where: and(
      eq(catalogProducts.active, true),
      or(equalsAny(catalogProducts.id, productIds), equalsAny(catalogProducts.barcode, barcodes)),
    ),
    orderBy: [desc(catalogProducts.popularity), asc(catalogProducts.id)],
    limit: MAX_COMPARED_PRODUCTS,
  });
  const lines = products.map(product => ({ product }));
  return findCheapestOffersByItem(products, await loadStockTargetFinder(database, shopId, lines));
}
