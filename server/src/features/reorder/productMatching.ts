import { createStockTargetFinder, listBarcodes, type StockTargetFinder } from '@tiemloc/domain';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { CatalogProduct } from '../catalog/schemas';
import { findTargetItems } from '../orders/findTargetItems';
import { findProductLinks } from '../orders/productLinks';
import { productLinks } from '../orders/tables';
import type { ItemForecast } from './findStockForecasts';

/** A product can restock one of `shopItems` only if it has one of the returned ids or barcodes. */
export async function findProductKeys(
  database: Queryable,
  shopId: string,
  shopItems: readonly ItemForecast[],
): Promise<{ productIds: string[]; barcodes: string[] }> {
  const itemIds = shopItems.map(item => item.id);
  const links = await database
    .select({ productId: productLinks.productId })
    .from(productLinks)
    .where(and(eq(productLinks.shopId, shopId), equalsAny(productLinks.itemId, itemIds)));
  return { productIds: links.map(link => link.productId), barcodes: shopItems.flatMap(listBarcodes) };
}

/** The finder resolves only the products of `lines`. */
export async function loadStockTargetFinder(
  database: Queryable,
  shopId: string,
  lines: readonly { product: CatalogProduct }[],
): Promise<StockTargetFinder> {
  const productIds = lines.map(line => line.product.id);
  const links = await findProductLinks(database, shopId, productIds);
  const liveItems = await findTargetItems(database, shopId, lines, links);
  const liveItemIds = new Set(liveItems.map(item => item.id));
  const liveLinks = links.filter(link => liveItemIds.has(link.itemId));
  return createStockTargetFinder(liveLinks, liveItems);
}
