import { getTier } from './tiers';

test.each([
  [0, 'Member'],
  [49, 'Member'],
  [50, 'Silver'],
  [199, 'Silver'],
  [200, 'Gold'],
  [499, 'Gold'],
  [500, 'Platinum'],
])('%d lifetime stamps give the tier %s', (lifetimeStamps, expectedTier) => {
  expect(getTier(lifetimeStamps)).toBe(expectedTier);
});
