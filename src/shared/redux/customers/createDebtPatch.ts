import { createSaleDebtEntry, type DebtEntry } from '@tiemloc/domain';
import type { Sale } from '../../api/generated';
import type { RecordPatch } from '../../sync/records';

/** The amount is an `add`, so that the entry is withheld when the server rejects its operation. */
export function createDebtPatch(entry: DebtEntry): RecordPatch {
  return {
    collection: 'debtEntries',
    id: entry.id,
    initial: { ...entry, amountVnd: 0 },
    add: { amountVnd: entry.amountVnd },
  };
}

export function createDebtVoidPatch(entryId: string): RecordPatch {
  return { collection: 'debtEntries', id: entryId, set: { voided: true } };
}

export function createSaleDebtPatches(sale: Sale, event: 'sale' | 'void'): RecordPatch[] {
  const entry = createSaleDebtEntry(sale);
  if (!entry) {
    return [];
  }
  return [event === 'sale' ? createDebtPatch(entry) : createDebtVoidPatch(entry.id)];
}
