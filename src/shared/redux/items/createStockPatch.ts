import type { RecordPatch } from '../../sync/records';

export function createStockPatch(itemId: string, add: { stockThousandths: number; saleCount?: number }): RecordPatch {
  return {
    collection: 'stockLevels',
    id: itemId,
    initial: { id: itemId, stockThousandths: 0, saleCount: 0, costVnd: null },
    add,
  };
}
