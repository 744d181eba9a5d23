import { HttpError } from '../../../test/server/types';
import { createSignedInPhone, TestPhone } from '../../../test/TestPhone';
import { InMemoryServer } from '../../../test/server/InMemoryServer';
import type { Sale } from '../api/generated';
import { completeSale } from '../redux/counter/completeSale';
import { rejectedSaleReopened } from '../redux/counter/counterSlice';
import { selectStock } from '../redux/items/itemSelectors';
import { createSaleOperation, voidSale } from '../redux/sales/saleOperations';
import { selectDailyTotals, selectSale } from '../redux/sales/saleSelectors';
import { recordOperation } from './recordOperation';
import { discardEntry, resendEntry } from './resolveRejectedEntry';
import { selectRejectedEntries, selectSyncStatus, selectUnsyncedEntries } from './syncSelectors';

/** Records a copy of `sale` that the server rejects, bypassing the counter's own validation. */
async function recordZeroQuantitySale(phone: TestPhone, sale: Sale): Promise<Sale> {
  const invalidSale = { ...sale, id: 'invalid-sale', lines: sale.lines.map(line => ({ ...line, qty: 0 })) };
  await phone.dispatch(recordOperation(createSaleOperation(invalidSale)));
  return invalidSale;
}

async function createPhoneWithRejectedSale(): Promise<{ phone: TestPhone; sale: Sale; entryId: string }> {
  const phone = await createSignedInPhone();
  const sale = await phone.sell(await phone.addItem({ stock: 10 }));
  phone.server.failOnce('syncSales', new HttpError(400, 'validation_failed'));
  await phone.sync();
  return { phone, sale, entryId: selectRejectedEntries(phone.state)[0]?.id ?? '' };
}

test('a sale whose response was lost is stored once after the retry', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ stock: 10 });
  const sale = await phone.sell(item, 2);
  phone.server.failOnce('syncSales', 'dropResponse');

  await phone.sync();
  await phone.sync();

  expect(phone.serverShop.list('sales')).toHaveLength(1);
  expect(selectStock(phone.state, item.id)).toBe(8);
  expect(selectSyncStatus(phone.state, 'sales', sale.id)).toBe('synced');
});

test('an invalid sale in a batch fails only itself and stays visible with its reason', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  const firstSale = await phone.sell(item);
  const invalidSale = await recordZeroQuantitySale(phone, firstSale);
  const lastSale = await phone.sell(item);

  await phone.sync();

  expect(phone.serverShop.list('sales').map(sale => sale.id)).toEqual([firstSale.id, lastSale.id]);
  expect(selectSale(phone.state, invalidSale.id)).toBeDefined();
  expect(selectRejectedEntries(phone.state)).toMatchObject([{ rejection: { code: 'sale_quantity_invalid' } }]);
});

test('consecutive sales upload as one request', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  await phone.sell(item);
  await phone.sell(item);

  await phone.sync();

  expect(phone.server.requestLog.filter(endpoint => endpoint === 'syncSales')).toHaveLength(1);
});

test('after the connection drops at 20 of 50 entries and the app restarts, the other 30 upload', async () => {
  const phone = await createSignedInPhone();
  for (let index = 0; index < 50; index++) {
    await phone.addItem({ name: `Item ${index}` });
  }
  phone.server.findFault = () => (phone.serverShop.list('items').length === 20 ? 'dropRequest' : undefined);
  await phone.sync();

  await phone.restart();
  expect(selectUnsyncedEntries(phone.state)).toHaveLength(30);

  phone.server.findFault = () => undefined;
  await phone.sync();
  expect(phone.serverShop.list('items')).toHaveLength(50);
});

test.each([408, 429, 500, 503])('status %d leaves the entry pending', async status => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  phone.server.failOnce('saveItem', new HttpError(status, 'internal_error'));

  await phone.sync();

  expect(selectSyncStatus(phone.state, 'items', item.id)).toBe('pending');
});

test("a carrier's HTML page with status 200 acknowledges nothing", async () => {
  const server = new InMemoryServer();
  let isIntercepted = false;
  const phone = new TestPhone(server, config =>
    isIntercepted
      ? Promise.resolve({ status: 200, statusText: '', headers: {}, config, data: '<html></html>' })
      : server.adapter(config),
  );
  await phone.signIn();
  const item = await phone.addItem();
  isIntercepted = true;

  await phone.sync();

  expect(selectSyncStatus(phone.state, 'items', item.id)).toBe('pending');
});

test('a rejected sale counts toward neither revenue nor stock', async () => {
  const { phone, sale } = await createPhoneWithRejectedSale();

  expect(selectDailyTotals(phone.state, '2027-01-10').salesVnd).toBe(0);
  expect(selectStock(phone.state, sale.lines[0]?.itemId ?? '')).toBe(10);
});

test('a resent sale counts again at once and reaches the server', async () => {
  const { phone, sale, entryId } = await createPhoneWithRejectedSale();

  await phone.dispatch(resendEntry(entryId));
  expect(selectStock(phone.state, sale.lines[0]?.itemId ?? '')).toBe(9);

  await phone.sync();
  expect(phone.serverShop.list('sales')).toHaveLength(1);
});

test('a discarded sale stays removed after a restart', async () => {
  const { phone, sale, entryId } = await createPhoneWithRejectedSale();

  await phone.dispatch(discardEntry(entryId));
  await phone.restart();

  expect(selectSale(phone.state, sale.id)).toBeUndefined();
});

test('a corrected sale replaces the rejected one and keeps its number and date', async () => {
  const { phone, sale } = await createPhoneWithRejectedSale();
  phone.dependencies.clock.setNow('2027-01-12T09:00:00+07:00');

  phone.dispatch(rejectedSaleReopened(sale));
  await phone.dispatch(completeSale({ payMethod: 'transfer' }));
  await phone.sync();

  expect(phone.serverShop.list('sales')).toMatchObject([
    { receiptNumber: 'A0001', createdAt: sale.createdAt, payMethod: 'transfer' },
  ]);
  expect(selectUnsyncedEntries(phone.state)).toEqual([]);
});

test('a sale whose void was rejected is completed after a restart, before its day is loaded', async () => {
  const phone = await createSignedInPhone();
  const sale = await phone.sell(await phone.addItem());
  await phone.dispatch(voidSale(sale.id, 'Nhập nhầm'));
  phone.server.failOnce('voidSale', new HttpError(409, 'sale_has_returns'));
  await phone.sync();

  await phone.restart();

  expect(selectSale(phone.state, sale.id)?.status).toBe('completed');
});
