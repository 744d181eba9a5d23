import { selectItems } from '../../../../test/selectItems';
import { createSignedInPhone, TEST_PHONE_NUMBER, type TestPhone } from '../../../../test/TestPhone';
import { api } from '../../api/generated';
import { selectUnsyncedEntries } from '../../sync/syncSelectors';
import { signOut } from './signOut';

async function expireSession(phone: TestPhone): Promise<void> {
  phone.server.usersByAccessToken.clear();
  phone.server.usersByRefreshToken.clear();
  await phone.sync();
}

test('concurrent requests with an expired access token share one refresh', async () => {
  const phone = await createSignedInPhone();
  phone.server.usersByAccessToken.clear();

  const results = await Promise.all(
    ['2027-01-09', '2027-01-10'].map(date => phone.dispatch(api.endpoints.listSales.initiate({ date })).unwrap()),
  );

  expect(results).toEqual([{ sales: [] }, { sales: [] }]);
  expect(phone.server.requestLog.filter(endpoint => endpoint === 'refreshTokens')).toHaveLength(1);
});

test('a refresh that fails on the network does not expire the session', async () => {
  const phone = await createSignedInPhone();
  phone.server.usersByAccessToken.clear();
  phone.server.failOnce('refreshTokens', 'dropRequest');

  await phone.sync();

  expect(phone.state.session.isExpired).toBe(false);
});

test('a keychain that cannot store refreshed tokens does not stop the sync', async () => {
  const phone = await createSignedInPhone();
  phone.server.usersByAccessToken.clear();
  phone.dependencies.tokenStorage.save = () => Promise.reject(new Error('The keychain is locked'));

  expect(await phone.sync()).toBe(true);
});

test('sales made while the session is expired upload after a new sign-in', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  await expireSession(phone);
  await phone.sell(item);

  await phone.signIn();

  expect(phone.serverShop.list('sales')).toHaveLength(1);
});

test("a new account on the same number neither sees nor uploads the previous account's data", async () => {
  const phone = await createSignedInPhone();
  await phone.addItem();
  await expireSession(phone);
  phone.server.usersByPhone.delete(TEST_PHONE_NUMBER);

  await phone.signIn();

  expect(selectItems(phone.state)).toEqual([]);
  expect(phone.serverShop.list('items')).toEqual([]);
});

test('signing out with three unsynced sales is rejected, and they later sync with their own date', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  await phone.sync();
  phone.setOnline(false);
  for (let index = 0; index < 3; index++) {
    await phone.sell(item);
  }

  expect(await phone.dispatch(signOut())).toBe(3);

  phone.dependencies.clock.setNow('2027-01-12T09:00:00+07:00');
  phone.setOnline(true);
  await phone.sync();
  expect(phone.serverShop.list('dailyTotals')).toMatchObject([{ id: '2027-01-10', saleCount: 3 }]);
});

test('signing out first uploads the outbox', async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());

  await phone.dispatch(signOut());

  expect(phone.serverShop.list('sales')).toHaveLength(1);
  expect(selectUnsyncedEntries(phone.state)).toEqual([]);
});

test('signing out leaves no data or token on the device', async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());

  await phone.dispatch(signOut());

  expect([...phone.storage.databases.values()].flatMap(values => [...values.keys()])).toEqual([]);
});
