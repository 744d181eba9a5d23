import {
  calculateRepaymentEffects,
  createManualDebtEntry,
  formatVnd,
  type DebtEntry,
  type ManualDebtInput,
} from '@tiemloc/domain';
import { v4 as createUuid } from 'uuid';
import type { Customer } from '../../api/generated';
import { recordOperation } from '../../sync/recordOperation';
import type { RecordPatch } from '../../sync/records';
import { selectRecord } from '../../sync/syncSelectors';
import type { AppThunk } from '../AppThunk';
import { createTotalsPatch } from '../sales/createTotalsPatch';
import { createDebtPatch, createDebtVoidPatch } from './createDebtPatch';

function createRepaymentPatches(entry: DebtEntry, event: 'repayment' | 'void'): RecordPatch[] {
  if (entry.kind !== 'repayment') {
    return [];
  }
  const { date, totalsDelta } = calculateRepaymentEffects(entry, event);
  return [createTotalsPatch(date, totalsDelta)];
}

function formatEntryLabel(customer: Customer, entry: DebtEntry): string {
  return `${customer.name}, ${formatVnd(Math.abs(entry.amountVnd))}`;
}

export function saveCustomer(customer: Customer): AppThunk<Promise<void>> {
  const { id, ...customerInput } = customer;
  return recordOperation(
    {
      request: { endpoint: 'saveCustomer', args: { id, customerInput } },
      patches: [{ collection: 'customers', id, initial: customer, set: customerInput }],
      label: customer.name,
    },
    { replacesRejected: true },
  );
}

export function recordDebtEntry(
  customer: Customer,
  fields: Pick<ManualDebtInput, 'kind' | 'amountVnd' | 'payMethod' | 'note'>,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { dependencies }) => {
    const createdAt = dependencies.clock.now().toISOString();
    const debtEntryInput = { ...fields, id: createUuid(), customerId: customer.id, createdAt };
    const entry = createManualDebtEntry(debtEntryInput);
    return dispatch(
      recordOperation({
        request: { endpoint: 'recordDebtEntry', args: { debtEntryInput } },
        patches: [createDebtPatch(entry), ...createRepaymentPatches(entry, 'repayment')],
        label: formatEntryLabel(customer, entry),
      }),
    );
  };
}

/** Does nothing for an entry that is already voided. */
export function voidDebtEntry(customer: Customer, id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectRecord(getState(), 'debtEntries', id);
    if (!entry || entry.voided) {
      return;
    }
    await dispatch(
      recordOperation({
        request: { endpoint: 'voidDebtEntry', args: { id } },
        patches: [createDebtVoidPatch(id), ...createRepaymentPatches(entry, 'void')],
        label: formatEntryLabel(customer, entry),
      }),
    );
  };
}
