import { calculateRepaymentEffects, type DebtEntry } from '@tiemloc/domain';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import { runShopTransaction } from '../changes/runShopTransaction';
import { addDailyTotals } from '../revenue/addDailyTotals';
import { findDebtEntries } from './findCustomers';
import { writeDebtEntries } from './writeDebtEntries';

/** Voids an opening balance or a repayment, once. */
export function voidDebtEntry({ database }: Dependencies, shopId: string, id: string): Promise<DebtEntry> {
  return runShopTransaction(database, shopId, async shopTransaction => {
    const [entry] = await findDebtEntries(shopTransaction.transaction, shopId, [id]);
    if (!entry) {
      throw createNotFoundError('Debt entry', id);
    }
    if (entry.saleId !== null) {
      const message = `Debt entry ${id} has kind ${entry.kind}; expected opening or repayment`;
      throw new ApiError(409, 'debt_entry_not_voidable', message);
    }
    if (entry.voided) {
      return entry;
    }
    const voidedEntry = { ...entry, voided: true };
    await writeDebtEntries(shopTransaction, [voidedEntry]);
    if (entry.kind === 'repayment') {
      await addDailyTotals(shopTransaction, [calculateRepaymentEffects(entry, 'void')]);
    }
    return voidedEntry;
  });
}
