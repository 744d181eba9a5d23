import { act, screen } from '@testing-library/react-native';
import { createCreditSale } from '../../test/debts';
import { fill, press, renderApp } from '../../test/renderApp';
import { slowDownSteps } from '../../test/slowDownSteps';
import { createSignedInPhone, type TestPhone } from '../../test/TestPhone';

const BARCODE = '8930000000011';

async function startSlowApp(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ name: 'Milk', barcodes: [BARCODE], sellPriceVnd: 8000 });
  await phone.addItem({ name: 'Salt' });
  await createCreditSale(phone);
  slowDownSteps();
  await renderApp(phone);
  return phone;
}

function getSkeleton(): unknown {
  return screen.getByRole('progressbar', { name: 'Loading' });
}

afterEach(() => jest.restoreAllMocks());

test('Sell shows a skeleton until its items are ranked', async () => {
  await startSlowApp();

  await press('Sell', 'tab');

  expect(getSkeleton()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Milk/ })).toBeOnTheScreen();
});

test('a search that is typed during the skeleton gets its matches', async () => {
  await startSlowApp();
  await press('Sell', 'tab');

  await fill(/^Search/, 'salt');

  expect(getSkeleton()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Salt/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Milk/ })).toBeNull();
});

test('a scan during the skeleton sells its item at once', async () => {
  const phone = await startSlowApp();
  await press('Sell', 'tab');
  await press('Scan a barcode');

  act(() => phone.dependencies.barcodeScanner.scan(BARCODE));

  expect(screen.getByText('1 bag × 8.000 ₫')).toBeOnTheScreen();
});

test('My products shows a skeleton until its items are sorted', async () => {
  await startSlowApp();
  await press('More', 'tab');

  await press(/^My products/);

  expect(getSkeleton()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Milk/ })).toBeOnTheScreen();
});

test('the debt book shows a skeleton until its entries are indexed', async () => {
  await startSlowApp();
  await press('More', 'tab');

  await press(/^Debt book/);

  expect(getSkeleton()).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Chị Lan/ })).toBeOnTheScreen();
});
