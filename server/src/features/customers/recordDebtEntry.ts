import {
  calculateRepaymentEffects,
  createManualDebtEntry,
  type DebtEntry,
  type ManualDebtInput,
} from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { findCustomers, findDebtEntries } from './findCustomers';
import { writeDebtEntries } from './writeDebtEntries';

/** A repayment above the debt is accepted: two offline devices may each have taken the money. */
export function recordDebtEntry(
  { database }: Dependencies,
  shopId: string,
  input: ManualDebtInput,
): Promise<DebtEntry> {
  const entry = createManualDebtEntry(input);
  return runShopTransaction(database, shopId, async shopTransaction => {
    const { transaction } = shopTransaction;
    const [storedEntry] = await findDebtEntries(transaction, shopId, [entry.id]);
    if (storedEntry?.customerId === entry.customerId && storedEntry.amountVnd === entry.amountVnd) {
      return storedEntry;
    }
    if (storedEntry) {
      const message = `Debt entry ${entry.id} is already stored with a different customerId or amountVnd`;
      throw new ApiError(409, 'debt_entry_conflict', message);
    }
    const [customer] = await findCustomers(transaction, shopId, [entry.customerId]);
    if (!customer) {
      throw createNotFoundError('Customer', entry.customerId);
    }
    await writeDebtEntries(shopTransaction, [entry]);
    if (entry.kind === 'repayment') {
      await addDailyTotals(shopTransaction, [calculateRepaymentEffects(entry, 'repayment')]);
    }
    return entry;
  });
}
