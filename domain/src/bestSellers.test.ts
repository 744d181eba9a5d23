import { listItemSales, rankItemSales } from './bestSellers';

const can = {
  itemId: 'cola',
  name: 'Cola',
  factor: 1,
  qty: 1,
  unitPriceVnd: 10_000,
  vatRate: 0,
  discountVnd: 0,
} as const;

test('cans and cases of one item are counted together in base units', () => {
  const lines = [can, { ...can, factor: 24, unitPriceVnd: 220_000 }];

  expect(rankItemSales(listItemSales({ lines, discountVnd: 0 }))).toEqual([
    { itemId: 'cola', name: 'Cola', qtyThousandths: 25_000, revenueVnd: 230_000 },
  ]);
});

test('items are ranked by revenue after the sale discount', () => {
  const lines = [can, { ...can, itemId: null, name: 'Ice', unitPriceVnd: 30_000 }];

  expect(rankItemSales(listItemSales({ lines, discountVnd: 4_000 }))).toMatchObject([
    { name: 'Ice', revenueVnd: 27_000 },
    { name: 'Cola', revenueVnd: 9_000 },
  ]);
});
