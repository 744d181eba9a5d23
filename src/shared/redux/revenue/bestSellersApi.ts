import {
  listDates,
  listItemSales,
  listReturnedItemSales,
  rankItemSales,
  type BusinessDate,
  type DateRange,
  type ItemSales,
} from '@tiemloc/domain';
import { baseApi } from '../../api/baseApi';
import type { Sale } from '../../api/generated';
import { runStorageTask } from '../../sync/runStorageTask';
import { selectSyncStatus } from '../../sync/syncSelectors';
import type { AppDispatch, AppThunk } from '../AppThunk';
import { selectReturnsOnDate } from '../returns/returnSelectors';
import { selectSalesOnDate } from '../sales/saleSelectors';

const BEST_SELLER_COUNT = 5;

/** Returns the date's archived sales with this device's changes applied, without keeping them in the store. */
function readCompletedSales(date: BusinessDate): AppThunk<Promise<Sale[]>> {
  return async (dispatch, getState) => {
    const archivedRecords = await dispatch(runStorageTask(storage => storage.sales.readDay(date)));
    const state = getState();
    const currentSales = selectSalesOnDate(state, date).filter(
      sale => selectSyncStatus(state, 'sales', sale.id) !== 'rejected',
    );
    const sales = [...archivedRecords.map(record => record.value), ...currentSales];
    const salesById = new Map(sales.map(sale => [sale.id, sale]));
    return [...salesById.values()].filter(sale => sale.status === 'completed');
  };
}

/** Reads one day at a time, so that a new sale waits for at most one day's read. */
export function rankBestSellers({ from, to }: DateRange): AppThunk<Promise<ItemSales[]>> {
  return async (dispatch, getState) => {
    let ranking: ItemSales[] = [];
    for (const date of listDates(from, to)) {
      const sales = await dispatch(readCompletedSales(date));
      const returns = selectReturnsOnDate(getState(), date);
      ranking = rankItemSales([...ranking, ...sales.flatMap(listItemSales), ...returns.flatMap(listReturnedItemSales)]);
    }
    return ranking.filter(entry => entry.qtyThousandths > 0).slice(0, BEST_SELLER_COUNT);
  };
}

/** Reads the device only. `salesVnd` is part of the cache key, so that a sale, void or return causes a new ranking. */
export const { useRankBestSellersQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    rankBestSellers: build.query<ItemSales[], DateRange & { salesVnd: number }>({
      queryFn: async (range, { dispatch }) => ({ data: await (dispatch as AppDispatch)(rankBestSellers(range)) }),
    }),
  }),
});
