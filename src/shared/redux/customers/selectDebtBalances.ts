import { createSelector } from '@reduxjs/toolkit';
import type { DebtEntry } from '../../api/generated';
import type { ServerRecord } from '../../sync/records';
import type { RootState } from '../rootReducer';

export interface DebtBalance {
  /** Negative when the shop owes the customer. */
  debtVnd: number;
  /** Null for a customer without entries. */
  latestEntryAt: string | null;
}

export const emptyDebtBalance: DebtBalance = { debtVnd: 0, latestEntryAt: null };

function addEntry(balances: Map<string, DebtBalance>, entry: DebtEntry, sign: 1 | -1 = 1): void {
  const { debtVnd, latestEntryAt } = balances.get(entry.customerId) ?? emptyDebtBalance;
  balances.set(entry.customerId, {
    debtVnd: entry.voided ? debtVnd : debtVnd + sign * entry.amountVnd,
    // UTC timestamps in ISO form sort as text.
    latestEntryAt: latestEntryAt !== null && latestEntryAt > entry.createdAt ? latestEntryAt : entry.createdAt,
  });
}

const selectServerEntries = (state: RootState): Record<string, ServerRecord<'debtEntries'>> | undefined =>
  state.sync.serverRecords.debtEntries as Record<string, ServerRecord<'debtEntries'>> | undefined;

const selectOverlayEntries = (state: RootState): Record<string, DebtEntry> | undefined =>
  state.sync.overlay.debtEntries as Record<string, DebtEntry> | undefined;

const selectServerBalances = createSelector([selectServerEntries], serverEntries => {
  const balances = new Map<string, DebtBalance>();
  Object.values(serverEntries ?? {}).forEach(({ value }) => addEntry(balances, value));
  return balances;
});

/** By customer id. Unsynced entries adjust the memoized sums, so a sale on credit does not read the whole debt book. */
export const selectDebtBalances = createSelector(
  [selectServerBalances, selectServerEntries, selectOverlayEntries],
  (serverBalances, serverEntries, overlayEntries) => {
    const balances = new Map(serverBalances);
    for (const entry of Object.values(overlayEntries ?? {})) {
      const replacedEntry = serverEntries?.[entry.id]?.value;
      if (replacedEntry) {
        addEntry(balances, replacedEntry, -1);
      }
      addEntry(balances, entry);
    }
    return balances;
  },
);
