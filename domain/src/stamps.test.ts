import { calculateStamps, calculateTierProgress } from './stamps';

test.each([
  [0, 0],
  [499_999, 0],
  [500_000, 1],
  [1_200_000, 2],
])('a total of %d earns %d stamps', (totalVnd, expectedStamps) => {
  expect(calculateStamps(totalVnd)).toBe(expectedStamps);
});

test.each([
  [0, 0],
  [50, 0],
  [125, 0.5],
  [500, 1],
])('%d lifetime stamps give a tier progress of %d', (lifetimeStamps, expectedProgress) => {
  expect(calculateTierProgress(lifetimeStamps)).toBe(expectedProgress);
});
