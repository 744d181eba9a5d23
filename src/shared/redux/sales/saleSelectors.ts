import { createSelector } from '@reduxjs/toolkit';
import { addDays, emptyTotals, getStartOfDay, type BusinessDate, type Totals } from '@tiemloc/domain';
import type { Sale } from '../../api/generated';
import { createCollectionSelector, selectRecord } from '../../sync/syncSelectors';
import type { RootState } from '../rootReducer';

/** Includes the sales that are not synced yet. */
export function selectDailyTotals(state: RootState, date: BusinessDate): Totals {
  return selectRecord(state, 'dailyTotals', date) ?? emptyTotals;
}

/** Newest first. Complete only after `loadSalesOnDate`. */
export const selectSalesOnDate = createSelector(
  [createCollectionSelector('sales'), (_state: RootState, date: BusinessDate) => date],
  (sales, date) => {
    // UTC timestamps in ISO form sort as text.
    const start = getStartOfDay(date).toISOString();
    const end = getStartOfDay(addDays(date, 1)).toISOString();
    return sales
      .filter(sale => sale.createdAt >= start && sale.createdAt < end)
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  },
);

export function selectSale(state: RootState, id: string): Sale | undefined {
  return selectRecord(state, 'sales', id);
}

export const selectHasAnySale = createSelector([createCollectionSelector('dailyTotals')], days =>
  days.some(day => day.saleCount > 0),
);
