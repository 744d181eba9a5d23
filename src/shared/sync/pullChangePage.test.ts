import { randomUUID } from 'node:crypto';
import { HttpError } from '../../../test/server/types';
import { selectItems } from '../../../test/selectItems';
import { createSignedInPhone } from '../../../test/TestPhone';
import { saveItem } from '../redux/items/itemOperations';
import { selectItem, selectStock } from '../redux/items/itemSelectors';
import { loadSalesOnDate } from '../redux/sales/loadSales';
import { voidSale } from '../redux/sales/saleOperations';
import { selectDailyTotals, selectSale, selectSalesOnDate } from '../redux/sales/saleSelectors';
import { pullChangePage } from './pullChangePage';

test('stock does not jump between the acknowledgement of a sale and the next pull', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ stock: 10 });
  await phone.sync();
  await phone.sell(item, 2);
  phone.server.failOnce('getChanges', 'dropRequest');

  await phone.sync();
  await phone.restart();

  expect(selectStock(phone.state, item.id)).toBe(8);
});

test('a sale is counted once when the pull stops between two pages', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ stock: 1000 });
  for (let index = 0; index < 501; index++) {
    await phone.sell(item);
  }
  let pageCount = 0;
  phone.server.findFault = endpoint => (endpoint === 'getChanges' && ++pageCount > 1 ? 'dropRequest' : undefined);

  await phone.sync();

  expect(selectStock(phone.state, item.id)).toBe(499);
  expect(selectDailyTotals(phone.state, '2027-01-10').saleCount).toBe(501);
});

test("an offline void survives a pull of the server's older copy, then uploads", async () => {
  const phone = await createSignedInPhone();
  const sale = await phone.sell(await phone.addItem());
  phone.server.failOnce('getChanges', 'dropRequest');
  await phone.sync();
  await phone.dispatch(voidSale(sale.id, 'Entered by mistake'));

  await phone.dispatch(pullChangePage(phone.serverShop.id));
  expect(selectSale(phone.state, sale.id)?.status).toBe('voided');

  await phone.sync();
  expect(phone.serverShop.get('sales', sale.id).status).toBe('voided');
});

test("a rejected edit falls back to the server's copy", async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ name: 'Salt' });
  await phone.sync();
  await phone.dispatch(saveItem(item.id, { ...item, name: 'Sea salt' }));
  phone.server.failOnce('saveItem', new HttpError(400, 'validation_failed'));

  await phone.sync();

  expect(selectItem(phone.state, item.id)?.name).toBe('Salt');
});

test('two offline phones that sell 3 and 4 of 10, one also renaming the item, converge on stock 3', async () => {
  const firstPhone = await createSignedInPhone();
  const item = await firstPhone.addItem({ stock: 10 });
  await firstPhone.sync();
  const secondPhone = await createSignedInPhone(firstPhone.server);
  await firstPhone.sell(item, 3);
  await secondPhone.sell(item, 4);
  await secondPhone.dispatch(saveItem(item.id, { ...item, name: 'Jasmine rice' }));

  await firstPhone.sync();
  await secondPhone.sync();
  await firstPhone.sync();

  expect(
    [firstPhone, secondPhone].map(({ state }) => [selectItem(state, item.id)?.name, selectStock(state, item.id)]),
  ).toEqual([
    ['Jasmine rice', 3],
    ['Jasmine rice', 3],
  ]);
});

test("a second phone lists the first phone's sales while offline", async () => {
  const firstPhone = await createSignedInPhone();
  const sale = await firstPhone.sell(await firstPhone.addItem());
  await firstPhone.sync();
  const secondPhone = await createSignedInPhone(firstPhone.server);
  secondPhone.setOnline(false);

  await secondPhone.dispatch(loadSalesOnDate('2027-01-10'));

  expect(selectSalesOnDate(secondPhone.state, '2027-01-10')).toEqual([sale]);
});

test('a pull that changes no item keeps the item list, also while an item entry is rejected', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  await phone.sync();
  await phone.dispatch(saveItem(randomUUID(), { ...item, name: 'Salt' }));
  phone.server.failOnce('saveItem', new HttpError(400, 'validation_failed'));
  await phone.sync();
  const items = selectItems(phone.state);

  await phone.sell(item);
  await phone.sync();

  expect(selectItems(phone.state)).toBe(items);
});
