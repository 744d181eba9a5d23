import { createStockTargetFinder, listBarcodes, type StockTargetFinder } from '@tiemloc/domain';
import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { CatalogProduct } from '../catalog/schemas';
import { findTargetItems } from '../orders/findTargetItems';
import { findProductLinks } from '../orders/productLinks';
import { productLinks } from '../orders/tables';
import type { ItemForecast } from './findStockForecasts';

export type LinkedItem = ItemForecast & { linkedProductIds: string[] };

export async function loadLinkedProductIds(
  database: Queryable,
  shopId: string,
  shopItems: readonly ItemForecast[],
): Promise<LinkedItem[]> {
  const itemIds = shopItems.map(item => item.id);
  const links = await database
    .select({ itemId: productLinks.itemId, productIds: sql<string[]>`array_agg(${productLinks.productId})` })
    .from(productLinks)
    .where(and(eq(productLinks.shopId, shopId), equalsAny(productLinks.itemId, itemIds)))
    .groupBy(productLinks.itemId);
  const productIdsByItem = new Map(links.map(link => [link.itemId, link.productIds]));
  return shopItems.map(item => ({ ...item, linkedProductIds: productIdsByItem.get(item.id) ?? [] }));
}

/** A product can restock one of `shopItems` only if it has one of the returned ids or barcodes. */
export function listProductKeys(shopItems: readonly LinkedItem[]): { productIds: string[]; barcodes: string[] } {
  return { productIds: shopItems.flatMap(item => item.linkedProductIds), barcodes: shopItems.flatMap(listBarcodes) };
}

/** The finder resolves only the products of `lines`. */
export async function loadStockTargetFinder(
  database: Queryable,
  shopId: string,
  lines: readonly { product: Pick<CatalogProduct, 'id' | 'barcode'> }[],
): Promise<StockTargetFinder> {
  const productIds = lines.map(line => line.product.id);
  const links = await findProductLinks(database, shopId, productIds);
  const liveItems = await findTargetItems(database, shopId, lines, links);
  const liveItemIds = new Set(liveItems.map(item => item.id));
  const liveLinks = links.filter(link => liveItemIds.has(link.itemId));
  return createStockTargetFinder(liveLinks, liveItems);
}
