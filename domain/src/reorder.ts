import { addDays, countDaysBetween, type BusinessDate } from './businessDate';
import { roundUpOrderQuantity, type OrderQuantityRules } from './orderQuantity';
import { isOrderOpen, type OrderStatus } from './orderStatus';
import { convertToThousandths } from './quantity';
import { findStockTarget, listBarcodes, type StockTarget } from './stockTarget';

export const SALES_WINDOW_DAYS = 28;
/** A new shop's sales are spread over at least this many days, so that one busy morning is not a daily rate. */
const MIN_SALES_DAYS = 3;
/** An item with fewer days of stock is running low. */
export const LOW_STOCK_DAYS = 7;
/** A reorder raises the stock to this many days. */
export const TARGET_STOCK_DAYS = 14;
export const MAX_REORDER_CANDIDATES = 100;

/** All in thousandths of the item's base unit. */
export interface StockForecast {
  stockThousandths: number;
  /** In open orders. */
  orderedThousandths: number;
  /** Sold on an average day; above 0. */
  dailyThousandths: number;
}

/** A catalog product that restocks an item. One product unit is `factor` base units of the item. */
export interface ReorderOffer {
  product: OrderQuantityRules & { priceVnd: number };
  factor: number;
}

interface ProductKeys {
  id: string;
  barcode: string | null;
}

export type StockTargetFinder = (product: ProductKeys) => StockTarget | null;

export function getSalesWindowStart(today: BusinessDate): BusinessDate {
  return addDays(today, 1 - SALES_WINDOW_DAYS);
}

/** `firstSaleDate` is the date of the shop's first sale in the window. */
export function countSalesDays(firstSaleDate: BusinessDate, today: BusinessDate): number {
  return Math.max(MIN_SALES_DAYS, countDaysBetween(firstSaleDate, today) + 1);
}

export function calculateDailyThousandths(
  soldThousandths: number,
  firstSaleDate: BusinessDate,
  today: BusinessDate,
): number {
  return Math.ceil(soldThousandths / countSalesDays(firstSaleDate, today));
}

/** Negative stock is a counting error, not goods that the shop owes, so it counts as 0. */
function getAvailableThousandths({ stockThousandths, orderedThousandths }: StockForecast): number {
  return Math.max(0, stockThousandths) + orderedThousandths;
}

export function calculateStockDays(forecast: StockForecast): number {
  return getAvailableThousandths(forecast) / forecast.dailyThousandths;
}

/** Returns the entries with fewer than `dayCount` days of stock. The first runs out first; a tie goes to the faster seller. */
export function listRunningOut<Entry extends StockForecast>(entries: readonly Entry[], dayCount: number): Entry[] {
  return entries
    .filter(entry => calculateStockDays(entry) < dayCount)
    .sort((a, b) => calculateStockDays(a) - calculateStockDays(b) || b.dailyThousandths - a.dailyThousandths);
}

/** Returns the smallest valid order, in the product's base unit, that reaches TARGET_STOCK_DAYS. */
export function calculateReorderQty(forecast: StockForecast, { product, factor }: ReorderOffer): number {
  const missingThousandths = forecast.dailyThousandths * TARGET_STOCK_DAYS - getAvailableThousandths(forecast);
  return roundUpOrderQuantity(missingThousandths / convertToThousandths(factor), product);
}

/** Compares prices per base unit of the item. A tie goes to the smaller minimum order. */
function compareOffers(first: ReorderOffer, second: ReorderOffer): number {
  const getUnitPrice = ({ product, factor }: ReorderOffer): number => product.priceVnd / factor;
  const getMinimum = ({ product, factor }: ReorderOffer): number => roundUpOrderQuantity(0, product) * factor;
  return getUnitPrice(first) - getUnitPrice(second) || getMinimum(first) - getMinimum(second);
}

/** Resolves a product as its receipt will: by link, then by barcode. `links` must exclude links to deleted items. */
export function createStockTargetFinder(
  links: readonly (StockTarget & { id: string })[],
  items: Parameters<typeof findStockTarget>[2],
): StockTargetFinder {
  const linksByProductId = new Map(links.map(link => [link.id, link]));
  const targetsByBarcode = new Map<string | null, StockTarget | null>();
  for (const item of items) {
    for (const barcode of listBarcodes(item)) {
      targetsByBarcode.set(barcode, targetsByBarcode.get(barcode) ?? findStockTarget(undefined, barcode, [item]));
    }
  }
  return ({ id, barcode }) => linksByProductId.get(id) ?? targetsByBarcode.get(barcode) ?? null;
}

/** Sums the lines of the open orders for each item, in thousandths of its base unit. */
export function sumOrderedThousandthsByItem(
  orders: readonly { status: OrderStatus; lines: readonly { product: ProductKeys; qty: number }[] }[],
  findTarget: StockTargetFinder,
): Map<string, number> {
  const thousandthsByItem = new Map<string, number>();
  for (const { product, qty } of orders.filter(order => isOrderOpen(order.status)).flatMap(order => order.lines)) {
    const target = findTarget(product);
    if (target) {
      const lineThousandths = qty * convertToThousandths(target.factor);
      thousandthsByItem.set(target.itemId, (thousandthsByItem.get(target.itemId) ?? 0) + lineThousandths);
    }
  }
  return thousandthsByItem;
}

/** Returns the cheapest of `products` for each item that one of them restocks. */
export function findCheapestOffersByItem<Product extends ProductKeys & ReorderOffer['product']>(
  products: readonly Product[],
  findTarget: StockTargetFinder,
): Map<string, { product: Product; factor: number }> {
  const offersByItem = new Map<string, { product: Product; factor: number }>();
  for (const product of products) {
    const target = findTarget(product);
    if (target) {
      const offer = { product, factor: target.factor };
      const bestOffer = offersByItem.get(target.itemId);
      offersByItem.set(target.itemId, bestOffer && compareOffers(bestOffer, offer) <= 0 ? bestOffer : offer);
    }
  }
  return offersByItem;
}
