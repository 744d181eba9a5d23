import { randomUUID } from 'node:crypto';
import { createCreditSale } from '../../../../test/debts';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { loadSale } from '../sales/loadSales';
import { voidSale } from '../sales/saleOperations';
import { selectDailyTotals } from '../sales/saleSelectors';
import { recordDebtEntry, saveCustomer } from './customerOperations';
import { selectCustomerAccount, selectTotalOwed } from './customerSelectors';

test('an unsynced debt survives a restart', async () => {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);

  await phone.restart();

  expect(selectTotalOwed(phone.state)).toBe(100_000);
});

test('a sync does not count a debt twice', async () => {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);

  expect(await phone.sync()).toBe(true);

  expect(selectTotalOwed(phone.state)).toBe(100_000);
});

test('a repayment is not revenue', async () => {
  const phone = await createSignedInPhone();
  const { customer } = await createCreditSale(phone);

  await phone.dispatch(recordDebtEntry(customer, { kind: 'repayment', amountVnd: 60_000 }));

  expect(selectDailyTotals(phone.state, '2027-01-10')).toMatchObject({ salesVnd: 150_000, repaymentCashVnd: 60_000 });
});

test('two offline phones that void the same sale reverse its debt once', async () => {
  const phone = await createSignedInPhone();
  const { customer, sale } = await createCreditSale(phone);
  expect(await phone.sync()).toBe(true);
  await phone.dispatch(voidSale(sale.id, 'Wrong price'));
  const secondPhone = await createSignedInPhone(phone.server);
  await secondPhone.dispatch(loadSale(sale.id));
  await secondPhone.dispatch(voidSale(sale.id, 'Wrong price'));

  expect(await secondPhone.sync()).toBe(true);
  expect(await phone.sync()).toBe(true);

  expect(selectCustomerAccount(phone.state, customer.id)?.debtVnd).toBe(0);
});

test('a rejected entry changes no debt', async () => {
  const phone = await createSignedInPhone();
  const unsavedCustomer = { id: randomUUID(), name: 'Chú Tư', phone: null };
  await phone.dispatch(recordDebtEntry(unsavedCustomer, { kind: 'opening', amountVnd: 70_000 }));
  await phone.dispatch(saveCustomer(unsavedCustomer));

  expect(await phone.sync()).toBe(true);

  expect(selectTotalOwed(phone.state)).toBe(0);
});

test("one customer's overpayment does not lower the total owed", async () => {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);
  const { customer } = await createCreditSale(phone);

  await phone.dispatch(recordDebtEntry(customer, { kind: 'repayment', amountVnd: 130_000 }));

  expect(selectTotalOwed(phone.state)).toBe(100_000);
});

test('an unsynced void of a synced entry replaces that entry in the debt', async () => {
  const phone = await createSignedInPhone();
  const { sale } = await createCreditSale(phone);
  await createCreditSale(phone);
  await phone.sync();
  await phone.dispatch(loadSale(sale.id));

  await phone.dispatch(voidSale(sale.id, 'Mistake'));

  expect(selectTotalOwed(phone.state)).toBe(100_000);
});
