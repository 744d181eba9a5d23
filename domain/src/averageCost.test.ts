import { calculateAverageCost } from './averageCost';

const goods = { stockThousandths: 30_000, amountVnd: 240_000 };

test.each([
  ['10 at 7,000 and 30 at 8,000 average 7,750', 10_000, 7_000, 7_750],
  ['the average rounds half up', 30_000, 7_001, 7_501],
  ['an unknown cost is not averaged as 0', 10_000, null, 8_000],
  ['empty stock takes the new cost', 0, 7_000, 8_000],
  ['negative stock takes the new cost', -30_000, 7_000, 8_000],
])('%s', (_description, stockThousandths, costVnd, expectedCostVnd) => {
  expect(calculateAverageCost({ stockThousandths, costVnd }, goods)).toBe(expectedCostVnd);
});
