import { screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { refreshTaxRules } from '../../../shared/redux/tax/taxOperations';

async function createPhoneWithRevenue(salesVnd: number): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  phone.serverShop.addTotals('2027-01-05', { saleCount: 1, salesVnd, vatVnd: 2_223 });
  await phone.sync();
  return phone;
}

async function openTaxHelp(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press('Tax help');
}

test('an exempt household owes nothing and is told that collected VAT is not owed', async () => {
  await openTaxHelp(await createPhoneWithRevenue(30_000));

  expect(await screen.findByLabelText('Estimated tax due: 0 ₫')).toBeOnTheScreen();
  expect(screen.getByText(/2\.223 ₫\. A household does not owe this amount/)).toBeOnTheScreen();
});

test('the next deadline shows its days left', async () => {
  await openTaxHelp(await createPhoneWithRevenue(30_000));

  expect(await screen.findByRole('button', { name: '2026 revenue notice due' })).toHaveTextContent(
    /Monday · 22 days left/,
  );
});

test('outside revenue that reaches 80% of the threshold shows the warning', async () => {
  await openTaxHelp(await createPhoneWithRevenue(300_000_000));

  await press(/Revenue outside the app/);
  await fill('Quarter 1/2027', '500.000.000');
  await press('Save');

  expect(await screen.findByText(/^200\.000\.000 ₫ left before the threshold/)).toBeOnTheScreen();
});

test('the calculation shows each step', async () => {
  await openTaxHelp(await createPhoneWithRevenue(2_555_000_000));

  await press('Calculation');

  expect(await screen.findByLabelText('VAT: 25.550.000 ₫')).toBeOnTheScreen();
  expect(screen.getByLabelText('Personal income tax: 7.775.000 ₫')).toBeOnTheScreen();
  expect(screen.getByLabelText('30% off income tax: −2.332.500 ₫')).toBeOnTheScreen();
});

test('another activity group changes the estimate', async () => {
  await openTaxHelp(await createPhoneWithRevenue(2_000_000_000));

  await press(/Main activity/);
  await press(/^Services/, 'radio');

  expect(await screen.findByLabelText('Estimated tax due: 114.000.000 ₫')).toBeOnTheScreen();
});

test('a company sees collected VAT and no household book', async () => {
  await openTaxHelp(await createPhoneWithRevenue(30_000));

  await press(/Registered as/);
  await press(/^Company/, 'radio');

  expect(await screen.findByLabelText('VAT collected: 2.223 ₫')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export book' })).toBeNull();
});

test('with cached rules it works offline and includes unsynced sales', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(refreshTaxRules());
  phone.setOnline(false);
  await phone.sell(await phone.addItem());

  await openTaxHelp(phone);

  expect(await screen.findByLabelText('Revenue this year: 110.000 ₫')).toBeOnTheScreen();
});

test('without cached rules it waits for a connection', async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);
  await openTaxHelp(phone);
  expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();

  await setOnline(phone, true);

  expect(await screen.findByLabelText('Revenue this year: 0 ₫')).toBeOnTheScreen();
});

test('a sale made on 31 March at 21:00 and synced on 2 April is in quarter 1', async () => {
  const phone = await createSignedInPhone();
  phone.dependencies.clock.setNow('2027-03-31T21:00:00+07:00');
  await phone.sell(await phone.addItem());
  phone.dependencies.clock.setNow('2027-04-02T09:00:00+07:00');
  await phone.sync();

  await openTaxHelp(phone);

  expect(await screen.findByRole('heading', { name: 'Quarter 1/2027' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Revenue: 110.000 ₫')).toBeOnTheScreen();
});

test('the book is shared in the chosen format', async () => {
  const phone = await createPhoneWithRevenue(30_000);
  await openTaxHelp(phone);

  await press('Export book');
  await press('PDF to print', 'radio');
  await press('Save or send the book');

  await waitFor(() =>
    expect(phone.dependencies.fileSharing.sharedFiles).toMatchObject([{ name: 'S1a-HKD-2027-Q1.pdf' }]),
  );
});

test('the book is not exported while a sale cannot sync', async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());
  phone.server.findFault = endpoint => (endpoint === 'syncSales' ? 'dropRequest' : undefined);
  await openTaxHelp(phone);

  await press('Export book');
  await press('Save or send the book');

  expect(await screen.findByText(/^Some sales haven't synced/)).toBeOnTheScreen();
});

test('a request that is resent after a lost response opens one ticket', async () => {
  const phone = await createPhoneWithRevenue(30_000);
  await openTaxHelp(phone);
  await press(/Tax declaration/);
  await fill('Note (optional)', 'Call after 2 pm');
  phone.server.failOnce('requestTaxService', 'dropResponse');
  await press('Send request');
  await screen.findByText("You're offline");

  await press('Send request');

  expect(await screen.findByText('Call after 2 pm')).toBeOnTheScreen();
  expect(phone.serverShop.list('tickets')).toHaveLength(1);
});
