import { writeFileSync } from 'node:fs';
import { createItemLine } from '../src/shared/redux/counter/Cart';
import { cartSaved, lineAdded } from '../src/shared/redux/counter/counterSlice';
import { recordDebtEntry } from '../src/shared/redux/customers/customerOperations';
import { deleteItem } from '../src/shared/redux/items/itemOperations';
import { recordReturn } from '../src/shared/redux/returns/returnOperations';
import { voidSale } from '../src/shared/redux/sales/saleOperations';
import { runStorageTask } from '../src/shared/sync/runStorageTask';
import { createCreditSale } from './debts';
import { createSignedInPhone, TEST_NOW, type TestPhone } from './TestPhone';

/** Parsed values by database name, then by key. */
export type DeviceFixture = Record<string, Record<string, unknown>>;

/** Leaves 2 completed sales and 1 voided one, a return, 370,000 VND of revenue, and a customer who owes 60,000 VND. */
async function recordShopActivity(phone: TestPhone): Promise<void> {
  const item = await phone.addItem({ stock: 12 });
  const sale = await phone.sell(item, 3);
  await phone.dispatch(voidSale((await phone.sell(item)).id, 'Nhập nhầm'));
  await phone.dispatch(
    recordReturn(sale, { lines: [{ lineIndex: 0, qty: 1 }], restocks: true, creditVnd: 0, payMethod: 'cash' }),
  );
  const { customer } = await createCreditSale(phone);
  await phone.dispatch(recordDebtEntry(customer, { kind: 'repayment', amountVnd: 40_000 }));
  await phone.dispatch(deleteItem(await phone.addItem({ name: 'Hàng đã xóa' })));
}

/** Stores a phone that has the shop's activity twice, once synced and once in the outbox, and two carts. */
export async function writeDeviceFixture(path: string): Promise<void> {
  const phone = await createSignedInPhone();
  await recordShopActivity(phone);
  await phone.sync();
  await recordShopActivity(phone);
  const line = createItemLine(await phone.addItem({ name: 'Mì gói' }));
  phone.dispatch(lineAdded(line));
  phone.dispatch(cartSaved({ savedAt: TEST_NOW }));
  phone.dispatch(lineAdded(line));
  await phone.dispatch(runStorageTask(() => Promise.resolve()));

  const fixture: DeviceFixture = {};
  for (const [name, values] of phone.storage.databases) {
    fixture[name] = Object.fromEntries([...values].map(([key, json]) => [key, JSON.parse(json) as unknown]));
  }
  writeFileSync(path, `${JSON.stringify(fixture, null, 1)}\n`);
}
