import type { StockLevel } from '../../api/generated';
import type { RecordPatch } from '../../sync/records';

export function createEmptyStockLevel(itemId: string): StockLevel {
  return { id: itemId, stockThousandths: 0, saleCount: 0, costVnd: null };
}

export function createStockPatch(
  itemId: string,
  add: { stockThousandths: number; saleCount?: number },
  set?: Pick<StockLevel, 'costVnd'>,
): RecordPatch {
  return { collection: 'stockLevels', id: itemId, initial: createEmptyStockLevel(itemId), add, set };
}
