// The estimate and the deadlines are tested with the published rules, in server/src/features/tax/taxRules.test.ts.
import { getThresholdStatus, projectAnnualRevenue } from './householdTax';

test.each([
  [799_999_999, 'below'],
  [800_000_000, 'near'],
  [1_000_000_000, 'near'],
  [1_000_000_001, 'above'],
])('%i VND is %s the threshold of 1,000,000,000', (revenueVnd, expectedStatus) => {
  expect(getThresholdStatus(revenueVnd, 1_000_000_000)).toBe(expectedStatus);
});

test('the projection extends the daily average to the whole year', () => {
  expect(projectAnnualRevenue(52_800_000, '2027-01-22')).toBe(876_000_000);
});
