import { createSignedInPhone } from '../../../../test/TestPhone';
import { StorageError } from '../../sync/JsonStorage';
import { saveItem } from '../items/itemOperations';
import { selectStock } from '../items/itemSelectors';
import { selectDailyTotals } from '../sales/saleSelectors';
import { createFreeTextLine, createItemLine } from './Cart';
import { completeSale } from './completeSale';
import { selectCart, selectExceedsStock } from './counterSelectors';
import { lineAdded } from './counterSlice';

const cash = { payMethod: 'cash' } as const;

test('two simultaneous payments of one cart are one sale', async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(lineAdded(createItemLine(await phone.addItem())));

  await Promise.all([phone.dispatch(completeSale(cash)), phone.dispatch(completeSale(cash))]);
  await phone.sync();

  expect(phone.serverShop.list('sales')).toHaveLength(1);
});

test('two identical carts are two sales with consecutive numbers', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();

  await phone.sell(item);
  await phone.restart();
  await phone.sell(item);
  await phone.sync();

  expect(phone.serverShop.list('sales').map(sale => sale.receiptNumber)).toEqual(['A0001', 'A0002']);
});

test('an offline sale keeps its price and VAT after the item changes', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ sellPriceVnd: 108_000, vatRate: 8 });
  await phone.sync();
  const otherPhone = await createSignedInPhone(phone.server);
  const sale = await phone.sell(item);
  await otherPhone.dispatch(saveItem(item.id, { ...item, sellPriceVnd: 120_000, vatRate: 10 }));
  await otherPhone.sync();

  await phone.sync();

  expect(phone.serverShop.get('sales', sale.id)).toMatchObject({ totalVnd: 108_000, vatVnd: 8000 });
});

test('three lines of 10,000 at 8% hold 2,223 of VAT', async () => {
  const phone = await createSignedInPhone();
  for (const key of ['a', 'b', 'c']) {
    phone.dispatch(lineAdded({ ...createFreeTextLine({ key, name: key, qty: 1, unitPriceVnd: 10_000 }), vatRate: 8 }));
  }

  expect(await phone.dispatch(completeSale(cash))).toMatchObject({ totalVnd: 30_000, vatVnd: 2223 });
});

test('three sales of 0.1 take a stock of 0.3 to exactly 0 without a warning', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ stock: 0.3 });
  await phone.sell(item, 0.1);
  await phone.sell(item, 0.1);

  phone.dispatch(lineAdded(createItemLine(item, 0.1)));
  expect(selectExceedsStock(phone.state, item.id)).toBe(false);

  await phone.dispatch(completeSale(cash));
  expect(selectStock(phone.state, item.id)).toBe(0);
});

test('a failed write records no sale and keeps the cart', async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(lineAdded(createItemLine(await phone.addItem())));
  phone.storage.failsWrites = true;

  await expect(phone.dispatch(completeSale(cash))).rejects.toBeInstanceOf(StorageError);

  expect(selectCart(phone.state)?.lines).toHaveLength(1);
  expect(selectDailyTotals(phone.state, '2027-01-10').saleCount).toBe(0);
});

test('a sale above the quantity limit is rejected at the counter', async () => {
  const phone = await createSignedInPhone();

  await expect(phone.sell(await phone.addItem(), 1_000_001)).rejects.toMatchObject({ code: 'sale_quantity_invalid' });
});

test('the cart survives a restart', async () => {
  const phone = await createSignedInPhone();
  phone.dispatch(lineAdded(createItemLine(await phone.addItem(), 1.5)));
  await phone.sync();

  await phone.restart();

  expect(selectCart(phone.state)?.lines).toMatchObject([{ name: 'Rice 5kg', qty: 1.5 }]);
});
