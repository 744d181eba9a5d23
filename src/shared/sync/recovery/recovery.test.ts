import { randomUUID } from 'node:crypto';
import { storeSale } from '../../../../test/server/handlers/saleHandlers';
import type { Change } from '../../../../test/server/ShopData';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import type { Item } from '../../api/generated';
import { deleteCalendarEvent, saveCalendarEvent } from '../../redux/calendar/calendarOperations';
import { recordDebtEntry, saveCustomer, voidDebtEntry } from '../../redux/customers/customerOperations';
import { deleteItem, saveItem } from '../../redux/items/itemOperations';
import { selectItem, selectStock } from '../../redux/items/itemSelectors';
import { loadSalesOnDate } from '../../redux/sales/loadSales';
import { voidSale } from '../../redux/sales/saleOperations';
import { selectDailyTotals } from '../../redux/sales/saleSelectors';
import { selectFortuneDraws } from '../../redux/fortune/fortuneSelectors';
import { updateShop } from '../../redux/shop/shopOperations';
import { saveOutsideRevenue } from '../../redux/tax/taxOperations';

const DATE = '2027-01-10';
const customer = { id: randomUUID(), name: 'Lan', phone: null };

let phone: TestPhone;
let item: Item;
let backup: Change[];

beforeEach(async () => {
  phone = await createSignedInPhone();
  item = await phone.addItem({ name: 'Salt', stock: 2000 });
  await phone.sync();
  backup = phone.serverShop.listChanges();
});

async function syncAndRestore(): Promise<void> {
  await phone.sync();
  phone.serverShop.restoreBackup(backup);
}

test('a lost sale is uploaded again, also after another phone has moved the feed past the cursors', async () => {
  const secondPhone = await createSignedInPhone(phone.server);
  await phone.sell(item, 2);
  await syncAndRestore();
  await secondPhone.sell(item, 3);
  await secondPhone.sell(item, 4);
  await secondPhone.sync();

  await phone.sync();

  expect(phone.serverShop.list('sales')).toHaveLength(3);
  expect(selectStock(phone.state, item.id)).toBe(1991);
});

test('a sale that was acknowledged and lost before any pull is uploaded again', async () => {
  const sale = await phone.sell(item);
  phone.server.failOnce('getChanges', 'dropRequest');
  await syncAndRestore();

  await phone.sync();

  expect(phone.serverShop.list('sales')).toMatchObject([{ id: sale.id }]);
});

test('a lost sale is uploaded by a phone that only pulled it', async () => {
  const sale = await phone.sell(item);
  await phone.sync();
  const secondPhone = await createSignedInPhone(phone.server);
  await syncAndRestore();

  await secondPhone.sync();

  expect(phone.serverShop.list('sales')).toMatchObject([{ id: sale.id }]);
});

test('a lost void of a sale in the backup is uploaded again', async () => {
  const sale = await phone.sell(item);
  await phone.sync();
  backup = phone.serverShop.listChanges();
  await phone.dispatch(loadSalesOnDate(DATE));
  await phone.dispatch(voidSale(sale.id, 'Entered by mistake'));
  await syncAndRestore();

  await phone.sync();

  expect(phone.serverShop.list('sales')).toMatchObject([{ status: 'voided', voidReason: 'Entered by mistake' }]);
});

test('a new void of a lost sale is uploaded after the sale', async () => {
  const sale = await phone.sell(item);
  await syncAndRestore();
  await phone.dispatch(loadSalesOnDate(DATE));
  await phone.dispatch(voidSale(sale.id, 'Entered by mistake'));

  await phone.sync();

  expect(phone.serverShop.list('sales')).toMatchObject([{ status: 'voided' }]);
  expect(phone.state.sync.outbox).toEqual([]);
});

test('a lost sale that had an invoice is excluded from automatic issuing', async () => {
  const sale = await phone.sell(item);
  await phone.sync();
  phone.serverShop.put('sales', { ...sale, invoiceStatus: 'issued' });
  await syncAndRestore();

  await phone.sync();

  expect(phone.serverShop.get('sales', sale.id).invoiceStatus).toBe('draft');
});

test('a sale that was lost before any pull is excluded from automatic issuing', async () => {
  await phone.dispatch(updateShop({ autoIssuesInvoices: true }));
  await phone.sync();
  backup = phone.serverShop.listChanges();
  const sale = await phone.sell(item);
  phone.server.failOnce('getChanges', 'dropRequest');
  await syncAndRestore();

  await phone.sync();

  expect(phone.serverShop.get('sales', sale.id).invoiceStatus).toBe('draft');
});

test('a lost record that is not uploaded again gets no deletion either', async () => {
  phone.serverShop.put('items', { ...item, id: randomUUID(), needsPrice: true, deleted: true });
  await syncAndRestore();

  await phone.sync();

  expect(phone.state.sync.outbox).toEqual([]);
});

test('lost items, customers, debt entries, outside revenue and events return with their deletions', async () => {
  const event = { title: 'Giỗ', solarDate: DATE, time: null, repeatLunarYearly: true, reminderMinutes: null };
  const eventId = randomUUID();
  await phone.addItem({ name: 'Sugar' });
  await phone.dispatch(deleteItem(item));
  await phone.dispatch(saveCustomer(customer));
  await phone.dispatch(recordDebtEntry(customer, { kind: 'opening', amountVnd: 50_000 }));
  await phone.dispatch(voidDebtEntry(customer, phone.state.sync.outbox.at(-1)?.patches[0].id ?? ''));
  await phone.dispatch(saveOutsideRevenue('2027-Q1', 9_000_000));
  await phone.dispatch(saveCalendarEvent(eventId, event));
  await phone.dispatch(deleteCalendarEvent({ ...event, id: eventId, deleted: false }));
  await phone.sync();
  const expectedRecords = phone.serverShop.listChanges().map(change => change.record);
  await syncAndRestore();

  await phone.sync();

  expect(new Set(phone.serverShop.listChanges().map(change => change.record))).toEqual(new Set(expectedRecords));
});

test("a lost edit falls back to the server's copy", async () => {
  await phone.dispatch(saveItem(item.id, { ...item, name: 'Sea salt' }));
  await syncAndRestore();

  await phone.sync();

  expect(selectItem(phone.state, item.id)?.name).toBe('Salt');
});

test('a lost record that cannot be uploaded again leaves the phone', async () => {
  phone.serverShop.put('fortuneDraws', {
    id: 'lost',
    lunarKey: 'lost',
    slipId: 1,
    drawnAt: '2027-01-08T02:00:00.000Z',
  });
  await syncAndRestore();

  await phone.sync();
  await phone.restart();

  expect(selectFortuneDraws(phone.state)).toEqual([]);
});

test('a recovery of 1,000 sales continues after a restart', async () => {
  const sale = await phone.sell(item);
  for (let saleNumber = 2; saleNumber <= 1000; saleNumber++) {
    storeSale(phone.serverShop, { ...sale, id: randomUUID() });
  }
  await syncAndRestore();
  let pullCount = 0;
  phone.server.findFault = endpoint => (endpoint === 'getChanges' && ++pullCount === 2 ? 'dropRequest' : undefined);
  await phone.sync();
  await phone.restart();

  await phone.sync();

  expect(selectDailyTotals(phone.state, DATE).saleCount).toBe(1000);
});
