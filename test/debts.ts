import { createManualDebtEntry } from '@tiemloc/domain';
import { randomUUID } from 'node:crypto';
import type { Customer, Sale } from '../src/shared/api/generated';
import { createItemLine } from '../src/shared/redux/counter/Cart';
import { completeSale } from '../src/shared/redux/counter/completeSale';
import { lineAdded } from '../src/shared/redux/counter/counterSlice';
import { saveCustomer } from '../src/shared/redux/customers/customerOperations';
import { createSignedInPhone, TEST_NOW, type TestPhone } from './TestPhone';

/** Sells 3 × 50,000 VND to a new customer, who pays 50,000 in cash and owes 100,000. */
export async function createCreditSale(phone: TestPhone): Promise<{ customer: Customer; sale: Sale }> {
  const customer = { id: randomUUID(), name: 'Chị Lan', phone: null };
  await phone.dispatch(saveCustomer(customer));
  phone.dispatch(lineAdded(createItemLine(await phone.addItem({ sellPriceVnd: 50_000, stock: 10 }), 3)));
  const sale = await phone.dispatch(completeSale({ payMethod: 'cash', creditVnd: 100_000, customerId: customer.id }));
  if (!sale) {
    throw new Error('completeSale recorded no sale');
  }
  return { customer, sale };
}

/** A synced phone whose one customer owes 4,000,000 VND, in `entry-0` to `entry-3999`. They take five reads. */
export async function createPhoneWithDebtHistory(): Promise<{ phone: TestPhone; customer: Customer }> {
  const phone = await createSignedInPhone();
  const customer = phone.serverShop.put('customers', { id: randomUUID(), name: 'Chú Tư', phone: null });
  for (let index = 0; index < 4000; index++) {
    const fields = { id: `entry-${index}`, customerId: customer.id, amountVnd: 1000, createdAt: TEST_NOW };
    phone.serverShop.put('debtEntries', createManualDebtEntry({ ...fields, kind: 'opening' }));
  }
  await phone.sync();
  return { phone, customer };
}

/** Makes each read of stored debt entries take 1.5 s of fake time, so that five fit into the timeout of a query. */
export function delayDebtReads({ storage }: TestPhone): void {
  storage.beforeRead = keys =>
    keys.some(key => key.includes('debtEntries'))
      ? new Promise(resolve => setTimeout(resolve, 1500))
      : Promise.resolve();
}
