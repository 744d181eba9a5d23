import { act, screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openProducts(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press('My products');
}

async function openRiceForm(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ stock: 10 });
  await openProducts(phone);
  await press(/Rice 5kg/);
  return phone;
}

test('the first product is created with its price and opening stock', async () => {
  const phone = await createSignedInPhone();
  await openProducts(phone);

  await press('Add your first product');
  await fill('Product name', 'Fish sauce');
  await fill('Sell price', '38k');
  await fill('In stock now (optional)', '12');
  await press('Save product');

  expect(await screen.findByText('In stock: 12 piece')).toBeOnTheScreen();
  await waitFor(() =>
    expect(phone.serverShop.list('items')).toMatchObject([{ name: 'Fish sauce', sellPriceVnd: 38_000 }]),
  );
});

test('editing the price leaves the stock unchanged', async () => {
  await openRiceForm();

  await fill('Sell price', '120.000');
  await press('Save product');

  expect(await screen.findByText('In stock: 10 bag')).toBeOnTheScreen();
  expect(screen.getByText('120.000 ₫')).toBeOnTheScreen();
});

test('a stock count sets the stock', async () => {
  await openRiceForm();

  await press('Count stock');
  await fill('Counted quantity', '7,5');
  await press('Save count');

  expect(await screen.findByText('7,5 bag')).toBeOnTheScreen();
});

test('a stock count shows its difference from the recorded stock', async () => {
  await openRiceForm();
  await press('Count stock');

  await fill('Counted quantity', '7,5');

  expect(await screen.findByText('Fewer than recorded')).toBeOnTheScreen();
  expect(screen.getByText('2,5 bag')).toBeOnTheScreen();
});

test('an ambiguous quantity names both readings', async () => {
  await openRiceForm();

  await press('Count stock');
  await fill('Counted quantity', '1.500');
  await press('Save count');

  expect(await screen.findByText('The dot is ambiguous. Type 1500 or 1,500')).toBeOnTheScreen();
});

test.each([
  ['a known barcode opens its product', '8930000000011', 'Rice 5kg'],
  ['an unknown barcode starts a new product', '8930000000028', ''],
])('scanning %s', async (_description, barcode, expectedName) => {
  const phone = await createSignedInPhone();
  await phone.addItem({ barcodes: ['8930000000011'] });
  await openProducts(phone);
  await press('Scan a barcode');

  act(() => phone.dependencies.barcodeScanner.scan(barcode));

  expect(await screen.findByLabelText('Product name')).toHaveDisplayValue(expectedName);
  expect(screen.getByLabelText('Barcode (optional)')).toHaveDisplayValue(barcode);
});

test('a deleted product leaves the list', async () => {
  await openRiceForm();

  await press('Delete product');
  await screen.findByText('Delete Rice 5kg?');
  await press('Delete product');

  expect(await screen.findByText('No products yet')).toBeOnTheScreen();
});

test('leaving the form with unsaved input asks first', async () => {
  await openRiceForm();
  await fill('Product name', 'Jasmine rice');

  await press('Back');

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
