import { createSaleDebtEntry, type DebtEntry } from '@tiemloc/domain';
import { selectRows } from '../../database/selectRows';
import { getExcluded } from '../../database/sqlFragments';
import type { ShopTransaction } from '../changes/runShopTransaction';
import type { Sale } from '../sales/schemas';
import { debtEntries } from './tables';

/** Inserts the entries in one statement. Of a stored entry, only `voided` is updated. */
export async function writeDebtEntries(
  { transaction, shopId, markChanged }: ShopTransaction,
  entries: DebtEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  const rows = entries.map(entry => ({ shopId, ...entry }));
  await transaction
    .insert(debtEntries)
    .select(selectRows(debtEntries, rows))
    .onConflictDoUpdate({
      target: [debtEntries.shopId, debtEntries.id],
      set: { voided: getExcluded(debtEntries.voided) },
    });
  markChanged(
    'debtEntries',
    entries.map(entry => entry.id),
  );
}

export function applySaleDebts(
  shopTransaction: ShopTransaction,
  event: 'sale' | 'void',
  occurrences: { sale: Sale }[],
): Promise<void> {
  const entries = occurrences.flatMap(({ sale }) => createSaleDebtEntry(sale) ?? []);
  return writeDebtEntries(
    shopTransaction,
    entries.map(entry => ({ ...entry, voided: event === 'void' })),
  );
}
