import type { BusinessDate } from '@tiemloc/domain';
import { api, type Sale } from '../../src/shared/api/generated';
import { oneTimeQuery } from '../../src/shared/api/oneTimeQuery';
import { selectCustomerAccounts } from '../../src/shared/redux/customers/customerSelectors';
import { loadSalesOnDate } from '../../src/shared/redux/sales/loadSales';
import { selectDailyTotals, selectSalesOnDate } from '../../src/shared/redux/sales/saleSelectors';
import { createCollectionSelector } from '../../src/shared/sync/syncSelectors';
import type { TestPhone } from '../TestPhone';
import { sumByKey, type ShopFigures } from './ShopModel';

const selectStockLevels = createCollectionSelector('stockLevels');

/** Reads the sales as the sales list does. */
export async function readPhoneSales(phone: TestPhone, dates: readonly BusinessDate[]): Promise<Sale[]> {
  for (const date of dates) {
    await phone.dispatch(loadSalesOnDate(date));
  }
  return dates.flatMap(date => selectSalesOnDate(phone.state, date));
}

function describeSales(sales: readonly Sale[]): string[] {
  return sales.map(({ id, status }) => `${id} ${status}`).sort();
}

export async function readPhoneFigures(phone: TestPhone, dates: readonly BusinessDate[]): Promise<ShopFigures> {
  const sales = await readPhoneSales(phone, dates);
  const { state } = phone;
  return {
    sales: describeSales(sales),
    stockByItemId: sumByKey(selectStockLevels(state).map(level => [level.id, level.stockThousandths / 1000])),
    debtVndByCustomerId: sumByKey(selectCustomerAccounts(state).map(account => [account.id, account.debtVnd])),
    revenueVndByDate: sumByKey(dates.map(date => [date, selectDailyTotals(state, date).salesVnd])),
  };
}

/** Uses the phone only to send requests. Debts have no route of their own, so they come from the feed's first page. */
export async function readServerFigures(phone: TestPhone, dates: readonly BusinessDate[]): Promise<ShopFigures> {
  const { getChanges, getRevenue, listSales } = api.endpoints;
  const range = { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
  const { buckets } = await phone.dispatch(getRevenue.initiate(range, oneTimeQuery)).unwrap();
  const { records } = await phone.dispatch(getChanges.initiate({ cursor: 0, saleCursor: 0 }, oneTimeQuery)).unwrap();
  const { stockLevels = [], debtEntries = [] } = records;
  const saleLists = await Promise.all(
    dates.map(date => phone.dispatch(listSales.initiate({ date }, oneTimeQuery)).unwrap()),
  );
  return {
    sales: describeSales(saleLists.flatMap(list => list.sales)),
    stockByItemId: sumByKey(stockLevels.map(level => [level.id, level.stockThousandths / 1000])),
    debtVndByCustomerId: sumByKey(debtEntries.map(entry => [entry.customerId, entry.voided ? 0 : entry.amountVnd])),
    revenueVndByDate: sumByKey(buckets.map(bucket => [bucket.startDate, bucket.salesVnd])),
  };
}
