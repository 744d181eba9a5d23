import { calculateCostAfterReversal } from './purchases';

// 10 units at 10,000 were in stock when 10 more were recorded at 100,000 each.
const mistypedReceipt = { stockThousandths: 10_000, amountVnd: 1_000_000, previousCostVnd: 10_000, costVnd: 55_000 };

test('reversing the latest receipt restores the previous cost', () => {
  expect(calculateCostAfterReversal({ stockThousandths: 20_000, costVnd: 55_000 }, mistypedReceipt)).toBe(10_000);
});

test('reversing an earlier receipt takes its value out of the average', () => {
  // A later receipt added 20 units at 13,000.
  expect(calculateCostAfterReversal({ stockThousandths: 40_000, costVnd: 34_000 }, mistypedReceipt)).toBe(12_000);
});

test('the cost is unknown when less stock remains than the receipt added', () => {
  expect(calculateCostAfterReversal({ stockThousandths: 5_000, costVnd: 34_000 }, mistypedReceipt)).toBeNull();
});
