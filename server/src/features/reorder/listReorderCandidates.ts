import {
  createStockTargetFinder,
  findCheapestOffersByItem,
  getBusinessDate,
  isOrderOpen,
  listRunningOut,
  MAX_REORDER_CANDIDATES,
  orderStatuses,
  sumOrderedThousandthsByItem,
  TARGET_STOCK_DAYS,
} from '@tiemloc/domain';
import { and, asc, desc, eq, exists, inArray, or } from 'drizzle-orm';
import type { Queryable } from '../../database/database';
import { equalsAny } from '../../database/sqlFragments';
import type { Dependencies } from '../../dependencies';
import { selectProducts } from '../catalog/findProducts';
import type { CatalogProduct } from '../catalog/schemas';
import { catalogProducts } from '../catalog/tables';
import type { Item } from '../items/schemas';
import { items } from '../items/tables';
import type { ProductLink } from '../orders/schemas';
import { productLinks, purchaseOrders } from '../orders/tables';
import { stockMovements } from '../stock/tables';
import { findStockForecasts } from './findStockForecasts';
import type { ReorderCandidate } from './schemas';

const MAX_COMPARED_PRODUCTS = 5000;

type TrackedItem = Pick<Item, 'id' | 'barcodes' | 'sellingUnits'>;

/** An item that was never counted or received has only sales against it, so its stock says nothing. */
function findTrackedItems(database: Queryable, shopId: string, itemIds: string[]): Promise<TrackedItem[]> {
  const inboundMovements = database
    .select({ kind: stockMovements.kind })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.shopId, shopId),
        eq(stockMovements.itemId, items.id),
        inArray(stockMovements.kind, ['count', 'receipt', 'relink']),
      ),
    );
  const { id, barcodes, sellingUnits } = items;
  return database
    .select({ id, barcodes, sellingUnits })
    .from(items)
    .where(and(eq(items.shopId, shopId), eq(items.deleted, false), equalsAny(id, itemIds), exists(inboundMovements)))
    .orderBy(asc(id));
}

function listLiveLinks(database: Queryable, shopId: string): Promise<ProductLink[]> {
  return database
    .select({ id: productLinks.productId, itemId: productLinks.itemId, factor: productLinks.factor })
    .from(productLinks)
    .innerJoin(items, and(eq(items.shopId, productLinks.shopId), eq(items.id, productLinks.itemId)))
    .where(and(eq(productLinks.shopId, shopId), eq(items.deleted, false)));
}

function findMatchingProducts(
  database: Queryable,
  shopItems: TrackedItem[],
  links: ProductLink[],
): Promise<CatalogProduct[]> {
  const itemIds = new Set(shopItems.map(item => item.id));
  const productIds = links.filter(link => itemIds.has(link.itemId)).map(link => link.id);
  const barcodes = shopItems.flatMap(item => [item, ...item.sellingUnits]).flatMap(unit => unit.barcodes);
  return selectProducts(database, {
    where: and(
      eq(catalogProducts.active, true),
      or(equalsAny(catalogProducts.id, productIds), equalsAny(catalogProducts.barcode, barcodes)),
    ),
    orderBy: [desc(catalogProducts.popularity), asc(catalogProducts.id)],
    limit: MAX_COMPARED_PRODUCTS,
  });
}

/**
 * Lists the items that run out within TARGET_STOCK_DAYS, soonest first. That is more than the items which are low
 * now, so that a device can keep its list current while it sells offline.
 */
export async function listReorderCandidates(
  { database, clock }: Dependencies,
  shopId: string,
): Promise<ReorderCandidate[]> {
  // An open order only adds days of stock, so the other items need not be read.
  const lowForecasts = listRunningOut(
    await findStockForecasts(database, shopId, getBusinessDate(clock.now())),
    TARGET_STOCK_DAYS,
  );
  const lowItems = await findTrackedItems(
    database,
    shopId,
    lowForecasts.map(forecast => forecast.id),
  );
  const links = await listLiveLinks(database, shopId);
  const openOrders = await database
    .select({ status: purchaseOrders.status, lines: purchaseOrders.lines })
    .from(purchaseOrders)
    .where(and(eq(purchaseOrders.shopId, shopId), inArray(purchaseOrders.status, orderStatuses.filter(isOrderOpen))));

  const orderedByItem = sumOrderedThousandthsByItem(openOrders, createStockTargetFinder(links, lowItems));
  const itemsById = new Map(lowItems.map(item => [item.id, item]));
  const forecasts = lowForecasts.flatMap(forecast => {
    const item = itemsById.get(forecast.id);
    return item ? { ...item, ...forecast, orderedThousandths: orderedByItem.get(item.id) ?? 0 } : [];
  });
  const candidates = listRunningOut(forecasts, TARGET_STOCK_DAYS).slice(0, MAX_REORDER_CANDIDATES);

  const products = await findMatchingProducts(database, candidates, links);
  const offersByItem = findCheapestOffersByItem(products, createStockTargetFinder(links, candidates));
  return candidates.map(({ id, dailyThousandths }) => ({
    itemId: id,
    dailyThousandths,
    offer: offersByItem.get(id) ?? null,
  }));
}
