import { emptyTotals, type BusinessDate, type Totals } from '@tiemloc/domain';
import type { RecordPatch } from '../../sync/records';

export function createTotalsPatch(date: BusinessDate, add: Partial<Totals>): RecordPatch {
  return { collection: 'dailyTotals', id: date, initial: { id: date, ...emptyTotals }, add };
}
