import {
  calculateAverageCost,
  calculateCostAfterReversal,
  calculateDailyThousandths,
  calculatePurchaseTotals,
  convertPurchaseToGoods,
  createStockTargetFinder,
  findCheapestOffersByItem,
  getBusinessDate,
  getSalesWindowStart,
  listRunningOut,
  sumBaseThousandthsByItem,
  sumOrderedThousandthsByItem,
  TARGET_STOCK_DAYS,
} from '@tiemloc/domain';
import type { Purchase, StockLevel } from '../../../src/shared/api/generated';
import { createEmptyStockLevel } from '../../../src/shared/redux/items/createStockPatch';
import type { ShopData } from '../ShopData';
import { HttpError, type Handlers } from '../types';

function getLevel(shop: ShopData, itemId: string): StockLevel {
  return shop.find('stockLevels', itemId) ?? createEmptyStockLevel(itemId);
}

function applyPurchase(shop: ShopData, purchase: Purchase, costVnd: number | null, createdAt: string): Purchase {
  const { id, itemId, voided } = purchase;
  const stockThousandths = convertPurchaseToGoods(purchase).stockThousandths * (voided ? -1 : 1);
  const { date, totalsDelta } = calculatePurchaseTotals(purchase, voided ? 'void' : 'purchase');
  shop.addStock(itemId, stockThousandths);
  shop.put('stockLevels', { ...getLevel(shop, itemId), costVnd });
  shop.addTotals(date, totalsDelta);
  shop.purchases.set(id, purchase);
  shop.purchaseMovements.unshift({
    itemId,
    sourceId: id,
    kind: voided ? 'void' : 'receipt',
    stockThousandths,
    balanceThousandths: getLevel(shop, itemId).stockThousandths,
    createdAt,
  });
  return purchase;
}

export const stockHandlers = {
  recordPurchase({ purchaseInput: input }, { shop }) {
    const level = getLevel(shop, shop.get('items', input.itemId).id);
    const costVnd = calculateAverageCost(level, convertPurchaseToGoods(input));
    const purchase = { ...input, previousCostVnd: level.costVnd, costVnd, voided: false };
    return shop.purchases.get(input.id) ?? applyPurchase(shop, purchase, costVnd, input.createdAt);
  },

  voidPurchase({ id, purchaseVoid }, { shop }) {
    const purchase = shop.purchases.get(id);
    if (!purchase) {
      throw new HttpError(404, 'not_found');
    }
    const hasOtherReceipts = [...shop.purchases.values()].some(
      other => other.itemId === purchase.itemId && other.id !== id && !other.voided,
    );
    const receipt = { ...purchase, ...convertPurchaseToGoods(purchase) };
    const costVnd = calculateCostAfterReversal(getLevel(shop, purchase.itemId), receipt, hasOtherReceipts);
    return purchase.voided
      ? purchase
      : applyPurchase(shop, { ...purchase, voided: true }, costVnd, purchaseVoid.voidedAt);
  },

  /** Lists only the movements of purchases, on one page. */
  getStockHistory({ id }, { shop }) {
    const item = shop.get('items', id);
    const movements = shop.purchaseMovements.flatMap(({ itemId, ...movement }) =>
      itemId === item.id
        ? [{ ...movement, receiptNumber: null, purchase: shop.purchases.get(movement.sourceId) ?? null }]
        : [],
    );
    return { movements, nextCursor: null };
  },

  /** Treats every item as counted. */
  listReorderCandidates(_args, { server, shop }) {
    const today = getBusinessDate(server.clock.now());
    const sales = shop
      .list('sales')
      .filter(sale => sale.status === 'completed' && getBusinessDate(sale.createdAt) >= getSalesWindowStart(today));
    const [firstSaleDate = today] = sales.map(sale => getBusinessDate(sale.createdAt)).sort();
    const items = shop.list('items').filter(item => !item.deleted);
    const findTarget = createStockTargetFinder(shop.list('productLinks'), items);
    const orderedByItem = sumOrderedThousandthsByItem(shop.list('purchaseOrders'), findTarget);
    const products = [...server.catalogProducts.values()].filter(product => product.active);
    const offersByItem = findCheapestOffersByItem(products, findTarget);
    const forecasts = [...sumBaseThousandthsByItem(sales.flatMap(sale => sale.lines))].map(([itemId, thousandths]) => ({
      itemId,
      stockThousandths: getLevel(shop, itemId).stockThousandths,
      orderedThousandths: orderedByItem.get(itemId) ?? 0,
      dailyThousandths: calculateDailyThousandths(thousandths, firstSaleDate, today),
    }));
    return {
      candidates: listRunningOut(forecasts, TARGET_STOCK_DAYS).map(({ itemId, dailyThousandths }) => ({
        itemId,
        dailyThousandths,
        offer: offersByItem.get(itemId) ?? null,
      })),
    };
  },
} satisfies Handlers;
