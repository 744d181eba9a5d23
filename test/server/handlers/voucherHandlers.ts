import { findClaimViolation, getBusinessDate, normalizeVoucherCode, type VoucherContext } from '@tiemloc/domain';
import { HttpError, type Handlers, type RequestContext } from '../types';

export function getVoucherContext({ server, shop }: RequestContext): VoucherContext {
  return { tier: shop.details.tier, today: getBusinessDate(server.clock.now()) };
}

export const voucherHandlers = {
  listClaimableVouchers: (_args, { server, shop }) => ({
    vouchers: [...server.vouchersByCode.values()].filter(
      voucher => voucher.isListed && voucher.usesLeft > 0 && !shop.find('shopVouchers', voucher.id),
    ),
  }),

  claimVoucher({ voucherClaim }, context) {
    const voucher = context.server.vouchersByCode.get(normalizeVoucherCode(voucherClaim.code));
    if (!voucher) {
      throw new HttpError(404, 'voucher_not_found');
    }
    const violation = findClaimViolation(voucher, getVoucherContext(context));
    if (violation) {
      throw new HttpError(409, violation.code, violation.details);
    }
    const { usesLeft, isListed, ...terms } = voucher;
    return (
      context.shop.find('shopVouchers', voucher.id) ?? context.shop.put('shopVouchers', { ...terms, status: 'owned' })
    );
  },
} satisfies Handlers;
