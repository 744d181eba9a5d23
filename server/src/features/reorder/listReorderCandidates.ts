import { getBusinessDate, listRunningOut, MAX_REORDER_CANDIDATES, TARGET_STOCK_DAYS } from '@tiemloc/domain';
import type { Queryable } from '../../database/database';
import type { Dependencies } from '../../dependencies';
import { findCheapestOffers } from './findCheapestOffers';
import { findOrderedThousandths } from './findOrderedThousandths';
import { findSalesWindow, type SalesWindow } from './findSalesWindow';
import { findStockForecasts } from './findStockForecasts';
import { loadLinkedProductIds, type LinkedItem } from './productMatching';
import type { ReorderCandidate } from './schemas';

/** Enough while open orders restock at most half of the most urgent items. */
const INITIAL_FORECAST_LIMIT = 2 * MAX_REORDER_CANDIDATES;
const LIMIT_GROWTH_FACTOR = 4;

async function findMostUrgentItems(
  database: Queryable,
  shopId: string,
  salesWindow: SalesWindow,
  limit: number,
): Promise<LinkedItem[]> {
  const stockForecasts = await findStockForecasts(database, shopId, salesWindow, limit);
  const forecasts = await loadLinkedProductIds(database, shopId, stockForecasts);
  const orderedByItem = await findOrderedThousandths(database, shopId, forecasts);
  // An open order only adds days of stock, so an item without one is more urgent than every item past the limit.
  const unorderedCount = forecasts.filter(({ id }) => !orderedByItem.has(id)).length;
  if (forecasts.length === limit && unorderedCount < MAX_REORDER_CANDIDATES) {
    return findMostUrgentItems(database, shopId, salesWindow, limit * LIMIT_GROWTH_FACTOR);
  }
  return listRunningOut(
    forecasts.map(forecast => ({ ...forecast, orderedThousandths: orderedByItem.get(forecast.id) ?? 0 })),
    TARGET_STOCK_DAYS,
  ).slice(0, MAX_REORDER_CANDIDATES);
}

/**
 * Lists the items that run out within TARGET_STOCK_DAYS, soonest first. That is more than the items which are low
 * now, so that a device can keep its list current while it sells offline.
 */
export async function listReorderCandidates(
  { database, clock }: Dependencies,
  shopId: string,
): Promise<ReorderCandidate[]> {
  const salesWindow = await findSalesWindow(database, shopId, getBusinessDate(clock.now()));
  if (!salesWindow) {
    return [];
  }
  const candidates = await findMostUrgentItems(database, shopId, salesWindow, INITIAL_FORECAST_LIMIT);
  const offersByItem = await findCheapestOffers(database, shopId, candidates);
  return candidates.map(({ id, dailyThousandths }) => ({
    itemId: id,
    dailyThousandths,
    offer: offersByItem.get(id) ?? null,
  }));
}
