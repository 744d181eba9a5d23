import type { ReceivedGoods } from './averageCost';
import { getBusinessDate, type BusinessDate } from './businessDate';
import type { Totals } from './dailyTotals';
import { limits } from './limits';
import { convertFromThousandths, convertToThousandths } from './quantity';
import { calculateBaseThousandths } from './saleEffects';

/** Goods bought outside the catalog: `qty` of a unit that holds `factor` base units, for `amountVnd` in all. */
export interface PurchaseTerms {
  qty: number;
  factor: number;
  amountVnd: number;
}

export interface CostChange {
  previousCostVnd: number | null;
  costVnd: number;
}

export type PurchaseError = 'purchase_quantity_out_of_range' | 'purchase_cost_too_high';

export function convertPurchaseToGoods(purchase: PurchaseTerms): ReceivedGoods {
  return { stockThousandths: calculateBaseThousandths(purchase), amountVnd: purchase.amountVnd };
}

/** The cost is limited because every later sale line carries it, and a sale with a higher cost is rejected. */
export function findPurchaseError(purchase: PurchaseTerms): PurchaseError | null {
  const stockThousandths = calculateBaseThousandths(purchase);
  if (stockThousandths === 0 || stockThousandths > convertToThousandths(limits.baseQty)) {
    return 'purchase_quantity_out_of_range';
  }
  const costVnd = purchase.amountVnd / convertFromThousandths(stockThousandths);
  return costVnd > limits.priceVnd ? 'purchase_cost_too_high' : null;
}

/** Returns what a purchase adds to the daily totals. A void is the exact inverse, on the purchase's date. */
export function calculatePurchaseTotals(
  { amountVnd, createdAt }: { amountVnd: number; createdAt: string },
  event: 'purchase' | 'void',
): { date: BusinessDate; totalsDelta: Partial<Totals> } {
  return {
    date: getBusinessDate(createdAt),
    totalsDelta: { purchasesVnd: event === 'purchase' ? amountVnd : -amountVnd },
  };
}

/**
 * Returns the cost without `receipt`, given the stock level that still includes it. While the cost is as the receipt
 * left it, the previous one returns. Otherwise the receipt's value leaves the average; null when no cost can be derived.
 * `hasOtherReceipts` tells that a receipt without a previous cost was followed by one that is not reversed.
 */
export function calculateCostAfterReversal(
  level: { stockThousandths: number; costVnd: number | null },
  receipt: CostChange & ReceivedGoods,
  hasOtherReceipts = false,
): number | null {
  if (level.costVnd === null) {
    return null;
  }
  if (level.costVnd === receipt.costVnd) {
    return receipt.previousCostVnd ?? (hasOtherReceipts ? level.costVnd : null);
  }
  const remainingQty = convertFromThousandths(level.stockThousandths - receipt.stockThousandths);
  const remainingValueVnd = level.costVnd * convertFromThousandths(level.stockThousandths) - receipt.amountVnd;
  const costVnd = Math.round(remainingValueVnd / remainingQty);
  return remainingQty > 0 && costVnd > 0 && costVnd <= limits.priceVnd ? costVnd : null;
}
