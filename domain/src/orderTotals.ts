import { allocateByLargestRemainder, calculateSum } from './money';

export const orderPayMethods = ['cash', 'transfer'] as const;
export type OrderPayMethod = (typeof orderPayMethods)[number];

export const MAX_LINES_PER_CHECKOUT = 200;

interface PricedLine {
  qty: number;
  unitPriceVnd: number;
}

export function calculateOrderSubtotal(lines: readonly PricedLine[]): number {
  return calculateSum(lines.map(line => line.qty * line.unitPriceVnd));
}

/** Returns each line's amount less its share of the discount, which is what the goods cost the shop. */
export function calculateNetLineAmounts(order: { lines: readonly PricedLine[]; discountVnd: number }): number[] {
  const amountsVnd = order.lines.map(line => line.qty * line.unitPriceVnd);
  const discountsVnd = allocateByLargestRemainder(order.discountVnd, amountsVnd);
  return amountsVnd.map((amountVnd, index) => amountVnd - (discountsVnd[index] ?? 0));
}

/** Groups and their lines keep the order in which they first appear. */
export function groupBySupplier<Line extends { product: { supplierId: string } }>(
  lines: readonly Line[],
): [Line, ...Line[]][] {
  const linesBySupplier = new Map<string, [Line, ...Line[]]>();
  for (const line of lines) {
    const supplierLines = linesBySupplier.get(line.product.supplierId);
    linesBySupplier.set(line.product.supplierId, supplierLines ? [...supplierLines, line] : [line]);
  }
  return [...linesBySupplier.values()];
}
