import { waitFor } from '@testing-library/react-native';
import { createCreditSale, createPhoneWithDebtHistory, delayDebtReads } from '../../../test/debts';
import type { TestPhone } from '../../../test/TestPhone';
import { voidDebtEntry } from '../redux/customers/customerOperations';
import { selectCustomerAccounts, selectTotalOwed } from '../redux/customers/customerSelectors';
import { removeLocalAccount } from '../redux/session/signOut';
import { selectHasLoadedDebtEntries } from './syncSelectors';

/** Restarts the phone with slow reads, starts `task` as soon as the shop is open, and waits for both. */
async function runDuringLoad<Result>(phone: TestPhone, task: () => Promise<Result>): Promise<Result> {
  delayDebtReads(phone);
  const restart = phone.restart();
  await waitFor(() => expect(phone.state.session.status).toBe('ready'));
  const result = task();
  await jest.advanceTimersByTimeAsync(20_000);
  await restart;
  return result;
}

test('the shop opens without accounts before its debt entries are read', async () => {
  const { phone } = await createPhoneWithDebtHistory();

  const openingState = await runDuringLoad(phone, () => Promise.resolve(phone.state));

  expect(selectCustomerAccounts(openingState)).toEqual([]);
});

test('a write does not wait for all reads', async () => {
  const { phone } = await createPhoneWithDebtHistory();

  const stateAfterWrite = await runDuringLoad(phone, () => phone.addItem().then(() => phone.state));

  expect(selectHasLoadedDebtEntries(stateAfterWrite)).toBe(false);
});

test('an entry that a pull changes during the reads has its new value', async () => {
  const { phone } = await createPhoneWithDebtHistory();
  for (const id of ['entry-0', 'entry-3999']) {
    phone.serverShop.put('debtEntries', { ...phone.serverShop.get('debtEntries', id), voided: true });
  }

  await runDuringLoad(phone, () => phone.sync());

  expect(selectTotalOwed(phone.state)).toBe(3_998_000);
});

test('a sale on credit that uploads during the reads counts once', async () => {
  const { phone } = await createPhoneWithDebtHistory();
  await createCreditSale(phone);

  await runDuringLoad(phone, () => phone.sync());

  expect(selectTotalOwed(phone.state)).toBe(4_100_000);
});

test('an unsynced void applies to its entry after a restart', async () => {
  const { phone, customer } = await createPhoneWithDebtHistory();
  await phone.dispatch(voidDebtEntry(customer, 'entry-0'));

  await phone.restart();

  expect(selectTotalOwed(phone.state)).toBe(3_999_000);
});

test('signing out during the reads leaves the phone signed out', async () => {
  const { phone } = await createPhoneWithDebtHistory();

  await runDuringLoad(phone, () => phone.dispatch(removeLocalAccount()));

  expect(phone.state.session.status).toBe('signedOut');
  expect(phone.state.sync.serverRecords).toEqual({});
});
