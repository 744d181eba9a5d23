import { getBusinessDate, getOldestDeviceSaleDate, type BusinessDate } from '@tiemloc/domain';
import { api, type Sale } from '../../api/generated';
import { oneTimeQuery } from '../../api/oneTimeQuery';
import { runStorageTask } from '../../sync/runStorageTask';
import { salesLoaded } from '../../sync/syncActions';
import type { AppThunk } from '../AppThunk';
import { selectToday } from '../device/deviceSlice';
import { selectDailyTotals, selectSale, selectSalesOnDate } from './saleSelectors';

function loadArchivedSales(date: BusinessDate): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runStorageTask(async storage => {
        if (!getState().sync.loadedSaleDates.includes(date)) {
          dispatch(salesLoaded({ date, records: await storage.sales.readDay(date) }));
        }
      }),
    );
}

/** Keeps fetched sales in memory only. A copy that the device already has may be newer, so it wins. */
function addFetchedSales(date: BusinessDate, sales: Sale[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const missingSales = sales.filter(sale => !selectSale(state, sale.id));
    dispatch(
      salesLoaded({ date, records: missingSales.map(value => ({ collection: 'sales', value, includedSequence: 0 })) }),
    );
  };
}

/** Reads the date's sales from the device, and asks the server only when the device does not have them all. */
export function loadSalesOnDate(date: BusinessDate): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadArchivedSales(date));
    const state = getState();
    const completedCount = selectSalesOnDate(state, date).filter(sale => sale.status === 'completed').length;
    if (
      date < getOldestDeviceSaleDate(selectToday(state)) ||
      completedCount < selectDailyTotals(state, date).saleCount
    ) {
      const { sales } = await dispatch(api.endpoints.listSales.initiate({ date }, oneTimeQuery)).unwrap();
      dispatch(addFetchedSales(date, sales));
    }
  };
}

/** For a sale that is opened by id, from outside the sales list. */
export function loadSale(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectSale(getState(), id)) {
      return;
    }
    const archivedRecord = await dispatch(runStorageTask(storage => storage.sales.readSale(id)));
    const sale =
      archivedRecord?.value ?? (await dispatch(api.endpoints.getSale.initiate({ id }, oneTimeQuery)).unwrap());
    const date = getBusinessDate(sale.createdAt);
    await dispatch(loadArchivedSales(date));
    dispatch(addFetchedSales(date, [sale]));
  };
}

/** Only synced sales are in the archive, so nothing unsynced is ever removed. */
export function pruneArchivedSales(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(runStorageTask(storage => storage.sales.removeBefore(getOldestDeviceSaleDate(selectToday(getState())))));
}
