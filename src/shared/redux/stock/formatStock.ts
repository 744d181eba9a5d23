import { convertFromThousandths, formatQuantity } from '@tiemloc/domain';

/** "41 lon" */
export function formatStock(stockThousandths: number, unit: string): string {
  return `${formatQuantity(convertFromThousandths(stockThousandths))} ${unit}`;
}
