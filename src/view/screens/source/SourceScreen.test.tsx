import { act, screen, waitFor } from '@testing-library/react-native';
import { addToSourcingCart, orderCart } from '../../../../test/orders';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { addCatalogProduct } from '../../../../test/server/catalog';
import { HttpError } from '../../../../test/server/types';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

const SEARCH_LABEL = 'Search goods, suppliers';

async function createPhoneWithCatalog(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  addCatalogProduct(phone.server, { name: 'Cola', packSize: 12, minQty: 24, priceVnd: 7500, barcode: '8930000000001' });
  addCatalogProduct(phone.server, { name: 'Đường cát', category: 'Gia vị', unit: 'gói', supplierVerified: false });
  return phone;
}

async function openSource(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Source', 'tab');
}

async function openLoadedSource(): Promise<TestPhone> {
  const phone = await createPhoneWithCatalog();
  await openSource(phone);
  await screen.findByText('Cola');
  return phone;
}

async function expectOnlyProduct(expectedName: string): Promise<void> {
  await waitFor(() => expect(screen.getAllByRole('button', { name: /^Add / })).toHaveLength(1));
  expect(screen.getByText(expectedName)).toBeOnTheScreen();
}

test('a tile shows the price, pack, minimum and supplier', async () => {
  await openLoadedSource();

  expect(screen.getByRole('button', { name: /^Cola/ })).toHaveTextContent(
    /7\.500\s₫\/lonThùng 12 lonMin\. 24 lonĐại lý Bến Mây/,
  );
});

test('only a verified supplier has the mark', async () => {
  await openLoadedSource();

  expect(screen.getAllByLabelText('Verified')).toHaveLength(1);
});

test('the search ignores accents', async () => {
  await openLoadedSource();

  await fill(SEARCH_LABEL, 'duo');

  await expectOnlyProduct('Đường cát');
});

test('a category filters the grid', async () => {
  await openLoadedSource();

  await press('Gia vị', 'radio');

  await expectOnlyProduct('Đường cát');
});

test('a search without matches in the category offers all categories', async () => {
  await openLoadedSource();
  await press('Gia vị', 'radio');
  await fill(SEARCH_LABEL, 'cola');

  await press('Search all categories');

  await expectOnlyProduct('Cola');
});

test('a scanned barcode lists its offers', async () => {
  const phone = await openLoadedSource();
  await press('Scan a barcode');
  await waitFor(() => expect(phone.dependencies.barcodeScanner.camera).toBeDefined());

  act(() => phone.dependencies.barcodeScanner.scan('8930000000001'));

  await expectOnlyProduct('Cola');
});

test('adding starts at the minimum, and the stepper adds one pack', async () => {
  await openLoadedSource();

  await press('Add Cola');
  await press('More Cola');

  expect(screen.getByRole('button', { name: 'Edit the quantity of Cola, now 36' })).toBeOnTheScreen();
  expect(screen.getByText('270.000 ₫')).toBeOnTheScreen();
});

test('stepping below the minimum removes the product from the cart', async () => {
  await openLoadedSource();
  await press('Add Cola');

  await press('Fewer Cola');

  expect(screen.queryByText('1 product')).not.toBeOnTheScreen();
});

test('a typed quantity replaces the quantity in the cart', async () => {
  await openLoadedSource();
  await press('Add Cola');

  await press(/^Edit the quantity of Cola/);
  await fill('Quantity', '120');
  await press('Done');

  expect(await screen.findByText('900.000 ₫')).toBeOnTheScreen();
});

test('a suggested number of packs replaces the quantity in the cart', async () => {
  await openLoadedSource();
  await press('Add Cola');
  await press(/^Edit the quantity of Cola/);

  await press('5 thùng');

  expect(await screen.findByText('450.000 ₫')).toBeOnTheScreen();
});

test('browsed products stay searchable offline', async () => {
  const phone = await openLoadedSource();
  await setOnline(phone, false);

  await fill(SEARCH_LABEL, 'duong');

  await expectOnlyProduct('Đường cát');
  expect(screen.getByText("You're offline. Showing saved goods and prices.")).toBeOnTheScreen();
});

test('an ordered product is available offline on a phone that never browsed it', async () => {
  const firstPhone = await createSignedInPhone();
  addToSourcingCart(firstPhone, 12, { name: 'Fish sauce' });
  await orderCart(firstPhone);
  const secondPhone = await createSignedInPhone(firstPhone.server);
  secondPhone.setOnline(false);

  await openSource(secondPhone);

  await expectOnlyProduct('Fish sauce');
});

test('the header button counts the open orders and opens their list', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await orderCart(phone);
  await openSource(phone);

  await press('Orders, 1 open');

  expect(await screen.findByRole('heading', { name: 'Purchase orders' })).toBeOnTheScreen();
});

test('a first visit offline loads the catalog when the connection returns', async () => {
  const phone = await createPhoneWithCatalog();
  phone.setOnline(false);
  await openSource(phone);
  await screen.findByRole('heading', { name: "You're offline" });

  await setOnline(phone, true);

  expect(await screen.findByText('Cola')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const phone = await createPhoneWithCatalog();
  phone.server.failOnce('searchCatalog', new HttpError(500, 'internal_error'));
  await openSource(phone);

  await press('Try again');

  expect(await screen.findByText('Cola')).toBeOnTheScreen();
});

test('an empty catalog says so', async () => {
  await openSource(await createSignedInPhone());

  expect(await screen.findByText('No goods yet')).toBeOnTheScreen();
});
