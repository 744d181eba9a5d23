import { randomUUID } from 'node:crypto';
import type { Customer, Sale } from '../src/shared/api/generated';
import { createItemLine } from '../src/shared/redux/counter/Cart';
import { completeSale } from '../src/shared/redux/counter/completeSale';
import { lineAdded } from '../src/shared/redux/counter/counterSlice';
import { saveCustomer } from '../src/shared/redux/customers/customerOperations';
import type { TestPhone } from './TestPhone';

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
