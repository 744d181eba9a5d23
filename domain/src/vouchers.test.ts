import {
  calculateVoucherDiscount,
  findVoucherViolation,
  getShopVoucherStatus,
  normalizeVoucherCode,
  type ClaimedVoucher,
  type VoucherContext,
} from './vouchers';

const voucher: ClaimedVoucher = {
  discountType: 'amount',
  value: 50_000,
  minOrderVnd: 1_000_000,
  maxDiscountVnd: null,
  minTier: 'Silver',
  validFrom: '2027-01-05',
  validTo: '2027-01-31',
  status: 'owned',
};
const context: VoucherContext = { tier: 'Silver', today: '2027-01-10' };

test.each([
  [999_999, 'voucher_order_too_small'],
  [1_000_000, undefined],
])('a subtotal of %d against a minimum of 1,000,000 gives %s', (subtotalVnd, expectedCode) => {
  expect(findVoucherViolation(voucher, subtotalVnd, context)?.code).toBe(expectedCode);
});

test.each([
  ['Member', 'voucher_tier_too_low'],
  ['Silver', undefined],
  ['Gold', undefined],
  ['Platinum', undefined],
] as const)('tier %s against a minimum of Silver gives %s', (tier, expectedCode) => {
  expect(findVoucherViolation(voucher, 1_000_000, { ...context, tier })?.code).toBe(expectedCode);
});

test.each([
  ['2027-01-04', 'voucher_not_started'],
  ['2027-01-05', undefined],
  ['2027-01-31', undefined],
  ['2027-02-01', 'voucher_expired'],
])('%s against 5 to 31 January gives %s', (today, expectedCode) => {
  expect(findVoucherViolation(voucher, 1_000_000, { ...context, today })?.code).toBe(expectedCode);
});

test.each([
  ['used', 'voucher_used'],
  ['expired', 'voucher_expired'],
] as const)('status %s gives %s', (status, expectedCode) => {
  expect(findVoucherViolation({ ...voucher, status }, 1_000_000, context)?.code).toBe(expectedCode);
});

test.each([
  ['an amount is deducted in full', { value: 50_000 }, 1_000_000, 50_000],
  ['an amount stops at the subtotal', { value: 50_000 }, 30_000, 30_000],
  ['a percentage rounds down', { discountType: 'percent', value: 5 }, 1_000_019, 50_000],
  ['a percentage stops at its cap', { discountType: 'percent', value: 5, maxDiscountVnd: 150_000 }, 4e6, 150_000],
] as const)('%s', (_description, terms, subtotalVnd, expectedDiscountVnd) => {
  expect(calculateVoucherDiscount({ ...voucher, ...terms }, subtotalVnd)).toBe(expectedDiscountVnd);
});

test.each([
  ['owned', '2027-01-31', 'owned'],
  ['owned', '2027-02-01', 'expired'],
  ['used', '2027-02-01', 'used'],
] as const)('a voucher stored as %s is, on %s, %s', (status, today, expectedStatus) => {
  expect(getShopVoucherStatus({ ...voucher, status }, today)).toBe(expectedStatus);
});

test('a typed code ignores case and spaces', () => {
  expect(normalizeVoucherCode(' tet 2027 ')).toBe('TET2027');
});
