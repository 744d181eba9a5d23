import { allocateByLargestRemainder, calculateSum } from './money';
import { calculateVoucherDiscount, type VoucherTerms } from './vouchers';

export const orderPayMethods = ['cash', 'transfer'] as const;
export type OrderPayMethod = (typeof orderPayMethods)[number];

export const MAX_LINES_PER_CHECKOUT = 200;

interface CheckoutLine {
  product: { supplierId: string; priceVnd: number };
  qty: number;
}

export interface OrderTotals {
  subtotalVnd: number;
  discountVnd: number;
  totalVnd: number;
}

/** The lines of one supplier, which become one order. */
export interface SupplierGroup<Line> {
  supplierId: string;
  lines: [Line, ...Line[]];
  subtotalVnd: number;
}

export interface AppliedVoucher {
  voucher: VoucherTerms & { id: string };
  supplierId: string;
}

/** Rounded because a typed quantity can be fractional until checkout rejects it. */
export function calculateCheckoutLineAmount({ product, qty }: CheckoutLine): number {
  return Math.round(product.priceVnd * qty);
}

/** Groups and their lines keep the order in which they first appear. */
export function groupBySupplier<Line extends CheckoutLine>(lines: readonly Line[]): SupplierGroup<Line>[] {
  const linesBySupplier = new Map<string, [Line, ...Line[]]>();
  for (const line of lines) {
    const supplierLines = linesBySupplier.get(line.product.supplierId);
    linesBySupplier.set(line.product.supplierId, supplierLines ? [...supplierLines, line] : [line]);
  }
  return [...linesBySupplier].map(([supplierId, supplierLines]) => ({
    supplierId,
    lines: supplierLines,
    subtotalVnd: calculateSum(supplierLines.map(calculateCheckoutLineAmount)),
  }));
}

/** The voucher discounts only the group of its supplier. */
export function calculateOrderTotals(
  groups: readonly SupplierGroup<unknown>[],
  applied: AppliedVoucher | null,
): OrderTotals {
  const subtotalVnd = calculateSum(groups.map(group => group.subtotalVnd));
  const voucherGroup = groups.find(group => group.supplierId === applied?.supplierId);
  const discountVnd = applied && voucherGroup ? calculateVoucherDiscount(applied.voucher, voucherGroup.subtotalVnd) : 0;
  return { subtotalVnd, discountVnd, totalVnd: subtotalVnd - discountVnd };
}

/** Returns each line with its amount less its share of the discount, which is what the goods cost the shop. */
export function allocateOrderDiscount<Line extends CheckoutLine>(order: {
  lines: readonly Line[];
  discountVnd: number;
}): { line: Line; amountVnd: number }[] {
  const discountsVnd = allocateByLargestRemainder(order.discountVnd, order.lines.map(calculateCheckoutLineAmount));
  return order.lines.map((line, index) => ({
    line,
    amountVnd: calculateCheckoutLineAmount(line) - (discountsVnd[index] ?? 0),
  }));
}
