import { calculateSum, scaleRoundHalfUp } from './money';
import { addQuantities, convertToThousandths } from './quantity';
import { calculateLineCost, type CostedLine, type PayMethod } from './saleEffects';
import { calculateIncludedVat, calculateSaleTotals } from './saleTotals';

export interface ReturnableSale {
  id: string;
  receiptNumber: string | null;
  customerId: string | null;
  status: 'completed' | 'voided';
  lines: readonly (CostedLine & { name: string; unit: string | null })[];
  discountVnd: number;
}

export interface ReturnedQuantity {
  /** The index in the sale's lines. */
  lineIndex: number;
  /** In the unit in which the line was sold. */
  qty: number;
}

export interface ReturnInput {
  id: string;
  lines: ReturnedQuantity[];
  restocks: boolean;
  /** The part of the refund that is deducted from the customer's debt. payMethod describes the rest. */
  creditVnd: number;
  payMethod: PayMethod;
  createdAt: string;
}

export interface ReturnLine extends ReturnedQuantity {
  itemId: string | null;
  name: string;
  unit: string | null;
  factor: number;
  refundVnd: number;
  vatVnd: number;
  /** The cost of the returned quantity, or null when unknown. */
  costOfGoodsVnd: number | null;
}

export interface SaleReturn extends ReturnInput {
  saleId: string;
  receiptNumber: string | null;
  customerId: string | null;
  lines: ReturnLine[];
  totalVnd: number;
}

export interface ReturnViolation {
  code: 'return_sale_voided' | 'return_lines_invalid' | 'return_exceeds_sale' | 'sale_has_returns';
  message: string;
}

type EarlierReturns = readonly { lines: readonly ReturnedQuantity[] }[];

/** Returns one quantity for each line of the sale. */
export function listUnreturnedQuantities(sale: ReturnableSale, returns: EarlierReturns): number[] {
  const quantities = sale.lines.map(line => line.qty);
  for (const { lineIndex, qty } of returns.flatMap(saleReturn => saleReturn.lines)) {
    quantities[lineIndex] = addQuantities(quantities[lineIndex] ?? 0, -qty);
  }
  return quantities;
}

export function findReturnViolation(
  sale: ReturnableSale,
  returns: EarlierReturns,
  lines: readonly ReturnedQuantity[],
): ReturnViolation | null {
  if (sale.status === 'voided') {
    return { code: 'return_sale_voided', message: `Sale ${sale.id} is voided` };
  }
  const hasDistinctIndexes = new Set(lines.map(line => line.lineIndex)).size === lines.length;
  if (lines.length === 0 || !hasDistinctIndexes || lines.some(line => line.qty <= 0 || !sale.lines[line.lineIndex])) {
    const message = `lines must not be empty; each needs a qty above 0 and a distinct lineIndex below ${sale.lines.length}`;
    return { code: 'return_lines_invalid', message };
  }
  const unreturnedQuantities = listUnreturnedQuantities(sale, returns);
  for (const { lineIndex, qty } of lines) {
    const unreturnedQty = unreturnedQuantities[lineIndex] ?? 0;
    if (qty > unreturnedQty) {
      const message = `qty for lineIndex ${lineIndex} is ${qty}; ${unreturnedQty} is unreturned`;
      return { code: 'return_exceeds_sale', message };
    }
  }
  return null;
}

/** A void reverses the whole sale, so it would reverse a returned part a second time. */
export function findVoidAfterReturnViolation(returns: EarlierReturns): ReturnViolation | null {
  return returns.length === 0
    ? null
    : {
        code: 'sale_has_returns',
        message: `The sale has ${returns.length} returns; return its remaining lines instead`,
      };
}

/**
 * Each amount is the rounded share of everything returned so far, less the share before this return. The returns
 * of a line therefore sum to exactly what was paid for it.
 */
export function calculateReturnLines(
  sale: ReturnableSale,
  returns: EarlierReturns,
  quantities: readonly ReturnedQuantity[],
): ReturnLine[] {
  const lineTotals = calculateSaleTotals(sale).lines;
  const unreturnedQuantities = listUnreturnedQuantities(sale, returns);
  return quantities.map(({ lineIndex, qty }) => {
    const line = sale.lines[lineIndex];
    if (!line) {
      throw new RangeError(`lineIndex ${lineIndex} is not an index of sale ${sale.id}`);
    }
    const soldThousandths = convertToThousandths(line.qty);
    const earlierThousandths = soldThousandths - convertToThousandths(unreturnedQuantities[lineIndex] ?? 0);
    const calculateShares = (amountVnd: number): [earlierVnd: number, cumulativeVnd: number] => [
      scaleRoundHalfUp(amountVnd, earlierThousandths, soldThousandths),
      scaleRoundHalfUp(amountVnd, earlierThousandths + convertToThousandths(qty), soldThousandths),
    ];
    const { itemId, name, unit, factor, vatRate } = line;
    const lineCostVnd = calculateLineCost(line);
    const [earlierVnd, cumulativeVnd] = calculateShares(lineTotals[lineIndex]?.netVnd ?? 0);
    const [earlierCostVnd, cumulativeCostVnd] = calculateShares(lineCostVnd ?? 0);
    return {
      lineIndex,
      qty,
      itemId,
      name,
      unit,
      factor,
      refundVnd: cumulativeVnd - earlierVnd,
      vatVnd: calculateIncludedVat(cumulativeVnd, vatRate) - calculateIncludedVat(earlierVnd, vatRate),
      costOfGoodsVnd: lineCostVnd === null ? null : cumulativeCostVnd - earlierCostVnd,
    };
  });
}

/** `input` must have no violation. creditVnd is capped at the refund, and is 0 for a sale without a customer. */
export function createSaleReturn(sale: ReturnableSale, returns: EarlierReturns, input: ReturnInput): SaleReturn {
  const { id: saleId, receiptNumber, customerId } = sale;
  const lines = calculateReturnLines(sale, returns, input.lines);
  const totalVnd = calculateSum(lines.map(line => line.refundVnd));
  const creditVnd = customerId === null ? 0 : Math.min(input.creditVnd, totalVnd);
  return { ...input, saleId, receiptNumber, customerId, lines, totalVnd, creditVnd };
}
