import { calculateDebt, createManualDebtEntry, manualDebtKinds } from '@tiemloc/domain';
import fc from 'fast-check';
import { assertForStateHistories } from '../../../../test/assertForStateHistories';
import type { DebtEntry } from '../../api/generated';
import type { RootState } from '../rootReducer';
import { selectCustomerEntries, selectDebtsByCustomer, selectLatestEntryAt } from './customerSelectors';

const CUSTOMER_ID = 'lan';

const entryArbitrary = fc
  .record({
    customerId: fc.constantFrom(CUSTOMER_ID, 'hoa'),
    kind: fc.constantFrom(...manualDebtKinds),
    amountVnd: fc.integer({ min: 1, max: 5_000_000 }),
    createdAt: fc.integer({ min: 1, max: 9 }).map(day => `2027-01-0${day}T02:00:00.000Z`),
    voided: fc.boolean(),
  })
  .map(({ voided, ...fields }): DebtEntry => ({ ...createManualDebtEntry({ id: '', ...fields }), voided }));

function assertForCustomer(assertState: (state: RootState, customerEntries: DebtEntry[]) => void): void {
  assertForStateHistories('debtEntries', entryArbitrary, (state, entries) =>
    assertState(
      state,
      entries.filter(entry => entry.customerId === CUSTOMER_ID),
    ),
  );
}

test("a customer's debt equals the sum of her entries", () => {
  assertForCustomer((state, entries) => {
    expect(selectDebtsByCustomer(state).get(CUSTOMER_ID) ?? 0).toBe(calculateDebt(entries));
  });
});

test("a customer's history has the entries that a full scan finds", () => {
  const listIds = (entries: DebtEntry[]): string[] => entries.map(entry => entry.id).sort();

  assertForCustomer((state, entries) => {
    expect(listIds(selectCustomerEntries(state, CUSTOMER_ID))).toEqual(listIds(entries));
  });
});

test("a customer's latest entry is the one that a full scan finds", () => {
  assertForCustomer((state, entries) => {
    const timestamps = entries.map(entry => entry.createdAt);

    expect(selectLatestEntryAt(state, CUSTOMER_ID)).toBe(timestamps.sort().at(-1));
  });
});
