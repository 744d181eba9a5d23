import { formatDate, type BusinessDate } from './businessDate';
import { formatVnd } from './numberFormat';
import { tiers, type Tier } from './tiers';

export const discountTypes = ['amount', 'percent'] as const;
export const shopVoucherStatuses = ['owned', 'used', 'expired'] as const;
export type ShopVoucherStatus = (typeof shopVoucherStatuses)[number];

export const VOUCHER_CODE_MAX_LENGTH = 30;

export interface VoucherTerms {
  discountType: (typeof discountTypes)[number];
  /** VND for an amount voucher, and a whole percentage otherwise. */
  value: number;
  minOrderVnd: number;
  maxDiscountVnd: number | null;
  minTier: Tier;
  /** Both dates are inclusive. */
  validFrom: BusinessDate;
  validTo: BusinessDate;
}

export interface ClaimedVoucher extends VoucherTerms {
  status: ShopVoucherStatus;
}

export interface VoucherContext {
  tier: Tier;
  today: BusinessDate;
}

export interface VoucherViolation {
  code: 'voucher_used' | 'voucher_not_started' | 'voucher_expired' | 'voucher_tier_too_low' | 'voucher_order_too_small';
  message: string;
  /** Formatted values for the translated message. */
  details?: Record<string, string>;
}

export function normalizeVoucherCode(typedCode: string): string {
  return typedCode.replace(/\s/g, '').toUpperCase();
}

/** An owned voucher expires by date, without any write. */
export function getShopVoucherStatus(voucher: ClaimedVoucher, today: BusinessDate): ShopVoucherStatus {
  return voucher.status === 'owned' && today > voucher.validTo ? 'expired' : voucher.status;
}

export function findClaimViolation(
  { validFrom, validTo, minTier }: VoucherTerms,
  { tier, today }: VoucherContext,
): VoucherViolation | null {
  if (today < validFrom) {
    const details = { date: formatDate(validFrom) };
    return { code: 'voucher_not_started', message: `validFrom ${validFrom} is after today, ${today}`, details };
  }
  if (today > validTo) {
    return { code: 'voucher_expired', message: `validTo ${validTo} is before today, ${today}` };
  }
  if (tiers.indexOf(tier) < tiers.indexOf(minTier)) {
    return { code: 'voucher_tier_too_low', message: `Tier ${tier} is below minTier ${minTier}`, details: { minTier } };
  }
  return null;
}

/** `subtotalVnd` is the subtotal of the one supplier that the voucher applies to. */
export function findVoucherViolation(
  voucher: ClaimedVoucher,
  subtotalVnd: number,
  context: VoucherContext,
): VoucherViolation | null {
  if (voucher.status !== 'owned') {
    const code = voucher.status === 'used' ? 'voucher_used' : 'voucher_expired';
    return { code, message: `The voucher's status is ${voucher.status}, expected owned` };
  }
  const claimViolation = findClaimViolation(voucher, context);
  if (claimViolation || subtotalVnd >= voucher.minOrderVnd) {
    return claimViolation;
  }
  return {
    code: 'voucher_order_too_small',
    message: `subtotalVnd ${subtotalVnd} is below minOrderVnd ${voucher.minOrderVnd}`,
    details: { shortfall: formatVnd(voucher.minOrderVnd - subtotalVnd) },
  };
}

/** A percentage rounds down. The discount never exceeds the subtotal. */
export function calculateVoucherDiscount(voucher: VoucherTerms, subtotalVnd: number): number {
  const discountVnd =
    voucher.discountType === 'amount'
      ? voucher.value
      : Math.min(Math.floor((subtotalVnd * voucher.value) / 100), voucher.maxDiscountVnd ?? Infinity);
  return Math.min(discountVnd, subtotalVnd);
}
