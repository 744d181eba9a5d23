import { findOrderQuantityError } from './orderQuantity';
import {
  calculateDailyThousandths,
  calculateReorderQty,
  calculateStockDays,
  createStockTargetFinder,
  findCheapestOffersByItem,
  listRunningOut,
  sumOrderedThousandthsByItem,
  type StockForecast,
} from './reorder';

const cola = { id: 'cola', barcodes: ['can'], sellingUnits: [{ factor: 6, barcodes: ['six-pack'] }] };
const product = { id: 'product', barcode: 'can', packSize: 24, minQty: 24, priceVnd: 8_000 };
const findTarget = createStockTargetFinder([], [cola]);

function buildForecast(stock: number, daily: number, ordered = 0): StockForecast {
  return { stockThousandths: stock * 1000, dailyThousandths: daily * 1000, orderedThousandths: ordered * 1000 };
}

test("sales are averaged over the days since the shop's first sale", () => {
  expect(calculateDailyThousandths(50_000, '2027-01-01', '2027-01-10')).toBe(5_000);
});

test("a first day's sales are averaged over three days", () => {
  expect(calculateDailyThousandths(30_000, '2027-01-10', '2027-01-10')).toBe(10_000);
});

test('open orders add to the days of stock', () => {
  expect(calculateStockDays(buildForecast(4, 2, 24))).toBe(14);
});

test('negative stock counts as none', () => {
  expect(calculateStockDays(buildForecast(-10, 2, 4))).toBe(2);
});

test('the item with the fewest days of stock is listed first', () => {
  const forecasts = [buildForecast(3, 1), buildForecast(7, 1), buildForecast(20, 10)];

  expect(listRunningOut(forecasts, 7)).toEqual([buildForecast(20, 10), buildForecast(3, 1)]);
});

test('a reorder is rounded up to whole packs', () => {
  expect(calculateReorderQty(buildForecast(10, 5), { product, factor: 1 })).toBe(72);
});

test("a reorder is counted in the product's unit", () => {
  expect(
    calculateReorderQty(buildForecast(10, 5), { product: { ...product, packSize: 4, minQty: 4 }, factor: 6 }),
  ).toBe(12);
});

test('a reorder is valid for every combination of pack size, minimum and factor', () => {
  const offers = [1, 5, 24].flatMap(packSize =>
    [1, 7, 100].flatMap(minQty => [0.5, 1, 6].map(factor => ({ product: { ...product, packSize, minQty }, factor }))),
  );

  const errors = offers.map(offer =>
    findOrderQuantityError(calculateReorderQty(buildForecast(1.5, 0.7), offer), offer.product),
  );

  expect(errors).toEqual(Array(27).fill(null));
});

test("offers are compared by the price of the item's base unit", () => {
  const sixPack = { ...product, id: 'six-pack', barcode: 'six-pack', priceVnd: 47_000 };

  expect(findCheapestOffersByItem([product, sixPack], findTarget).get('cola')).toEqual({ product: sixPack, factor: 6 });
});

test('at one price, the smaller minimum order wins', () => {
  const bulk = { ...product, id: 'bulk', minQty: 240 };

  expect(findCheapestOffersByItem([bulk, product], findTarget).get('cola')?.product.id).toBe('product');
});

test('a product that is linked to another item is no offer, despite its barcode', () => {
  const findLinkedTarget = createStockTargetFinder([{ id: 'product', itemId: 'soda', factor: 1 }], [cola]);

  expect(findCheapestOffersByItem([product], findLinkedTarget).has('cola')).toBe(false);
});

test('received and cancelled orders are not on order', () => {
  const orders = (['placed', 'delivered', 'received', 'cancelled'] as const).map(status => ({
    status,
    lines: [{ product, qty: 24 }],
  }));

  expect(sumOrderedThousandthsByItem(orders, findTarget).get('cola')).toBe(48_000);
});
