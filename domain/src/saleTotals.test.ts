import fc from 'fast-check';
import { calculateSum } from './money';
import { calculateLineAmount, calculateSaleTotals, type PricedLine } from './saleTotals';

function createLine(overrides: Partial<PricedLine>): PricedLine {
  return { qty: 1, unitPriceVnd: 10_000, vatRate: 0, discountVnd: 0, ...overrides };
}

test('rounds a line amount half up', () => {
  expect(calculateLineAmount({ qty: 1.005, unitPriceVnd: 18_500 })).toBe(18_593);
});

test('keeps a line amount exact when the intermediate product exceeds 2^53', () => {
  expect(calculateLineAmount({ qty: 9_999.999, unitPriceVnd: 99_999_999_501 })).toBe(999_999_895_010_000);
});

test('rounds VAT per line, then sums it', () => {
  const line = createLine({ vatRate: 8 });

  expect(calculateSaleTotals({ lines: [line, line, line], discountVnd: 0 })).toMatchObject({
    totalVnd: 30_000,
    vatVnd: 2_223,
  });
});

test('allocates the sale discount to lines before VAT', () => {
  const lines = [createLine({ unitPriceVnd: 60_000 }), createLine({ unitPriceVnd: 40_000, vatRate: 8 })];

  expect(calculateSaleTotals({ lines, discountVnd: 10_000 }).lines).toEqual([
    { netVnd: 54_000, vatVnd: 0 },
    { netVnd: 36_000, vatVnd: 2_667 },
  ]);
});

test('net line amounts always sum to the total', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(5_000_000), { minLength: 1 }), fc.nat(5_000_000), (pricesVnd, discountVnd) => {
      const totals = calculateSaleTotals({
        lines: pricesVnd.map(unitPriceVnd => createLine({ unitPriceVnd })),
        discountVnd,
      });

      expect(calculateSum(totals.lines.map(line => line.netVnd))).toBe(totals.totalVnd);
    }),
    { seed: 1 },
  );
});
