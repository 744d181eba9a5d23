import { scaleRoundHalfUp } from './money';

export interface CostedStock {
  stockThousandths: number;
  /** The cost of one base unit, or null while unknown. */
  costVnd: number | null;
}

export interface ReceivedGoods {
  /** Above 0, in the item's base unit. */
  stockThousandths: number;
  /** What the shop paid for the whole quantity. */
  amountVnd: number;
}

/**
 * Returns the moving average cost of one base unit, rounded half up. Stock that is negative or has no known cost
 * carries no weight, so the received goods then set the cost alone.
 */
export function calculateAverageCost({ stockThousandths, costVnd }: CostedStock, goods: ReceivedGoods): number {
  const weightThousandths = costVnd === null ? 0 : Math.max(0, stockThousandths);
  const totalThousandths = weightThousandths + goods.stockThousandths;
  const stockValueVnd = scaleRoundHalfUp(costVnd ?? 0, weightThousandths, 1000);
  return scaleRoundHalfUp(stockValueVnd + goods.amountVnd, 1000, totalThousandths);
}
