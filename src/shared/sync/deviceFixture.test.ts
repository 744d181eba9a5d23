// The fixture is a phone of the first release. When a test here fails, add a format migration and keep the fixture.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createSignedInPhone, TestPhone } from '../../../test/TestPhone';
import { writeDeviceFixture, type DeviceFixture } from '../../../test/writeDeviceFixture';
import { selectTotalOwed } from '../redux/customers/customerSelectors';
import { loadSalesOnDate } from '../redux/sales/loadSales';
import { selectDailyTotals, selectSalesOnDate } from '../redux/sales/saleSelectors';
import { JsonStorage } from './JsonStorage';
import type { ServerRecord } from './records';
import { selectRecord } from './syncSelectors';

const FIXTURE_PATH = join(__dirname, 'fixtures/deviceFormat1.json');
const DATE = '2027-01-10';

let fixture: DeviceFixture;

beforeAll(async () => {
  if (process.env.WRITE_FIXTURES) {
    await writeDeviceFixture(FIXTURE_PATH);
  }
  fixture = JSON.parse(readFileSync(FIXTURE_PATH, 'utf8')) as DeviceFixture;
});

function listStoredPairs(keyPattern: RegExp): [string, unknown][] {
  return Object.values(fixture).flatMap(values => Object.entries(values).filter(([key]) => keyPattern.test(key)));
}

async function openFixtureOffline(): Promise<TestPhone> {
  const phone = new TestPhone();
  phone.setOnline(false);
  for (const [name, values] of Object.entries(fixture)) {
    await new JsonStorage(phone.storage.open(name)).write(values);
  }
  await phone.restart();
  await phone.dispatch(loadSalesOnDate(DATE));
  return phone;
}

test('the stored phone shows its synced and unsynced figures', async () => {
  const { state } = await openFixtureOffline();

  expect(selectSalesOnDate(state, DATE)).toHaveLength(6);
  expect(selectDailyTotals(state, DATE)).toMatchObject({ saleCount: 4, salesVnd: 740_000 });
  expect(selectTotalOwed(state)).toBe(120_000);
});

test('every stored record opens with all of its fields', async () => {
  const { state } = await openFixtureOffline();
  const records = listStoredPairs(/^(record|sale)\//).map(([, record]) => record as ServerRecord);

  expect(records.map(({ collection, value }) => state.sync.serverRecords[collection]?.get(value.id))).toMatchObject(
    records,
  );
});

test('the carts and the receipt counter continue', async () => {
  const { state } = await openFixtureOffline();
  const cart = { lines: [{ name: 'Mì gói', qty: 1 }] };

  expect(state.local.counter).toMatchObject({ cart, savedCarts: [{ cart }], lastReceiptCounter: 6 });
});

test('the stored outbox uploads whole', async () => {
  const phone = await createSignedInPhone();
  const shopStorage = new JsonStorage(phone.storage.open(`shop-${phone.state.session.openShopId}`));
  await shopStorage.write(Object.fromEntries(listStoredPairs(/^(outbox\/|lastSequence)/)));
  await phone.restart();

  await phone.sync();

  expect(phone.state.sync.outbox).toEqual([]);
  expect(selectRecord(phone.state, 'dailyTotals', DATE)).toMatchObject({ saleCount: 2, salesVnd: 370_000 });
  expect(selectTotalOwed(phone.state)).toBe(60_000);
});
