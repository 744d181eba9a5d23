import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { voidSale } from '../../../shared/redux/sales/saleOperations';

async function openRevenue(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('View revenue details');
}

test('offline, the total and the best sellers include synced and unsynced sales', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  await phone.sell(item, 2);
  await phone.sync();
  phone.setOnline(false);
  await phone.sell(item);

  await openRevenue(phone);

  expect(await screen.findByLabelText('Last 7 days: 330.000 ₫')).toBeOnTheScreen();
  expect(await screen.findByText('Sold 3 bag')).toBeOnTheScreen();
});

test('best sellers exclude a sale whose void is not synced yet', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  await phone.sell(item);
  const sale = await phone.sell(item, 5);
  await phone.sync();
  phone.setOnline(false);
  await phone.dispatch(voidSale(sale.id, 'Wrong price'));

  await openRevenue(phone);

  expect(await screen.findByText('Sold 1 bag')).toBeOnTheScreen();
});

test('the month is compared with the same days of the month before', async () => {
  const phone = await createSignedInPhone();
  phone.serverShop.addTotals('2026-12-10', { saleCount: 1, salesVnd: 100_000 });
  phone.serverShop.addTotals('2026-12-11', { saleCount: 1, salesVnd: 900_000 });
  await phone.sell(await phone.addItem());
  await phone.sync();
  await openRevenue(phone);

  await press('Month', 'radio');

  expect(await screen.findByText('Up 10% on the same days last month')).toBeOnTheScreen();
});

test('an earlier day can be chosen', async () => {
  const phone = await createSignedInPhone();
  phone.serverShop.addTotals('2027-01-08', { saleCount: 1, salesVnd: 70_000 });
  await phone.sync();
  await openRevenue(phone);

  await press('Day', 'radio');
  await press('Choose a period: Today');
  await press(/08\/01\/2027/, 'radio');

  expect(await screen.findByLabelText('Friday: 70.000 ₫')).toBeOnTheScreen();
});

test('credit appears in the payment split only for a period that has some', async () => {
  const phone = await createSignedInPhone();
  phone.serverShop.addTotals('2027-01-08', { saleCount: 1, salesVnd: 50_000, creditVnd: 50_000 });
  await phone.sell(await phone.addItem());
  await phone.sync();
  await openRevenue(phone);
  expect(await screen.findByText('On credit')).toBeOnTheScreen();

  await press('Day', 'radio');

  expect(screen.queryByText('On credit')).toBeNull();
});

test('sharing sends sales, purchases and their difference', async () => {
  const phone = await createSignedInPhone();
  phone.serverShop.addTotals('2027-01-08', { saleCount: 2, salesVnd: 50_000, purchasesVnd: 80_000 });
  await phone.sync();
  await openRevenue(phone);

  await press('Share');

  expect(phone.dependencies.fileSharing.sharedTexts[0]?.replaceAll('\u00a0', ' ').split('\n')).toEqual([
    'Tạp hóa Mẫu · Last 7 days (04/01 – 10/01)',
    'Sales: 50.000 ₫ (2 sales)',
    'Purchases: 80.000 ₫',
    'Difference: −30.000 ₫',
  ]);
});

test('a shop without sales sees the empty state', async () => {
  await openRevenue(await createSignedInPhone());

  expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
});
