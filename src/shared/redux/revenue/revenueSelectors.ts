import { listDates, sumTotals, type DateRange, type Totals } from '@tiemloc/domain';
import type { RootState } from '../rootReducer';
import { selectDailyTotals } from '../sales/saleSelectors';

/** Includes unsynced sales. Returns a new object each time, so subscribe with `shallowEqual`. */
export function selectRangeTotals(state: RootState, { from, to }: DateRange): Totals {
  return sumTotals(listDates(from, to).map(date => selectDailyTotals(state, date)));
}

/** Returns a new array each time, so subscribe with `shallowEqual`. */
export function selectSalesAmounts(state: RootState, ranges: readonly DateRange[]): number[] {
  return ranges.map(range => selectRangeTotals(state, range).salesVnd);
}
