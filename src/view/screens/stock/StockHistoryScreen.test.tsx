import { screen } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openCola(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  const sellingUnits = [{ unit: 'case', factor: 24, sellPriceVnd: 230_000, barcodes: [] }];
  await phone.addItem({ name: 'Cola', unit: 'can', sellPriceVnd: 10_000, sellingUnits });
  await phone.sync();
  await renderApp(phone);
  await press('More', 'tab');
  await press('My products');
  await press(/Cola/);
  return phone;
}

async function buyTwoCases(): Promise<void> {
  await press('Add stock');
  await press('case 24 can', 'radio');
  await fill('Quantity bought', '2');
  await fill('Total paid', '384k');
  await press('Add to stock');
}

test('an item without a purchase has an unknown cost', async () => {
  await openCola();

  expect(await screen.findByText('Cost unknown')).toBeOnTheScreen();
});

test('an offline purchase in cases sets the stock and the cost in cans', async () => {
  await setOnline(await openCola(), false);

  await buyTwoCases();

  expect(await screen.findByText(/^Cost 8\.000\s₫\/can$/)).toBeOnTheScreen();
  expect(screen.getByText('48 can')).toBeOnTheScreen();
});

test('a purchase above the sell price warns before it is saved', async () => {
  await openCola();

  await press('Add stock');
  await fill('Quantity bought', '2');
  await fill('Total paid', '384k');

  expect(await screen.findByText(/above your sell price/)).toBeOnTheScreen();
});

test('an offline purchase is in the history as not synced', async () => {
  await setOnline(await openCola(), false);
  await buyTwoCases();

  await press('History');

  expect(await screen.findByText('+48 can')).toBeOnTheScreen();
  expect(screen.getByText('not synced')).toBeOnTheScreen();
});

test('a history that was viewed stays available offline', async () => {
  const phone = await openCola();
  await buyTwoCases();
  await press('History');
  await screen.findByText('+48 can');
  await press('Back');
  await setOnline(phone, false);

  await press('History');

  expect(await screen.findByText(/may be incomplete/)).toBeOnTheScreen();
  expect(screen.getByText('+48 can')).toBeOnTheScreen();
});

test('a voided purchase is reversed in the history and cannot be voided again', async () => {
  await openCola();
  await buyTwoCases();
  await press('History');

  await press('Wrong entry? Void it');
  await press('Void purchase');

  expect(await screen.findByText('−48 can')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Wrong entry? Void it' })).toBeNull();
});
