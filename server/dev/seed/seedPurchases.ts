import { addDays, convertFromThousandths, getBusinessDate, getStartOfDay, TARGET_STOCK_DAYS } from '@tiemloc/domain';
import { eq } from 'drizzle-orm';
import type { Dependencies } from '../../src/dependencies';
import { recordPurchase } from '../../src/features/purchases/recordPurchase';
import { purchases } from '../../src/features/purchases/tables';
import { listReorderCandidates } from '../../src/features/reorder/listReorderCandidates';
import { lowStockByName } from './demoItemRows';
import { demoItems } from './demoItems';
import { createSeededId } from './seededRandom';

const MAX_AGE_DAYS = 6;
const PURCHASE_TIME_MS = 7.5 * 3_600_000;

/** Restocks the fast sellers from outside the catalog, so that only the intended items are running low. */
export async function seedPurchases(dependencies: Dependencies, shopId: string): Promise<void> {
  if ((await dependencies.database.$count(purchases, eq(purchases.shopId, shopId))) > 0) {
    return;
  }
  const today = getBusinessDate(dependencies.clock.now());
  const candidates = await listReorderCandidates(dependencies, shopId);
  for (const [index, { itemId, dailyThousandths }] of candidates.entries()) {
    const item = demoItems.find(({ id }) => id === itemId);
    if (!item || item.input.name in lowStockByName) {
      continue;
    }
    const { unit, factor } = item.input.sellingUnits.at(-1) ?? { unit: item.input.unit, factor: 1 };
    const qty = Math.ceil((convertFromThousandths(dailyThousandths) * TARGET_STOCK_DAYS) / 2 / factor);
    const dayStart = getStartOfDay(addDays(today, -1 - (index % MAX_AGE_DAYS)));
    await recordPurchase(dependencies, shopId, {
      id: createSeededId(`purchase/${itemId}`),
      itemId,
      unit,
      factor,
      qty,
      amountVnd: qty * factor * item.costVnd,
      createdAt: new Date(dayStart.getTime() + PURCHASE_TIME_MS).toISOString(),
    });
  }
}
