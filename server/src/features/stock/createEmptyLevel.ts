import type { stockLevels } from './tables';

export function createEmptyLevel(shopId: string, itemId: string): typeof stockLevels.$inferSelect {
  return { shopId, itemId, stockThousandths: 0, saleCount: 0, movementCount: 0, costVnd: null };
}
