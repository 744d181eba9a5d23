import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

const CAN_BARCODE = '8930000000011';
const CASE_BARCODE = '8930000000028';

async function openSell(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({
    name: 'Bia',
    unit: 'lon',
    sellPriceVnd: 11_000,
    barcodes: [CAN_BARCODE, '012345678905'],
    sellingUnits: [{ unit: 'thùng', factor: 24, sellPriceVnd: 240_000, barcodes: [CASE_BARCODE] }],
    stock: 48,
  });
  await renderApp(phone);
  await press('Sell', 'tab');
  return phone;
}

function scan(phone: TestPhone, barcode: string): void {
  act(() => phone.dependencies.barcodeScanner.scan(barcode));
}

test('scanning a case and a can sells two lines for 251,000 and leaves 23 of 48 in stock', async () => {
  const phone = await openSell();
  await press('Scan a barcode');

  scan(phone, CASE_BARCODE);
  scan(phone, CAN_BARCODE);
  await press('Done');
  await press('Cash');

  await waitFor(() =>
    expect(phone.serverShop.list('sales')).toMatchObject([
      {
        totalVnd: 251_000,
        lines: [
          { unit: 'thùng', factor: 24 },
          { unit: 'lon', factor: 1 },
        ],
      },
    ]),
  );
  expect(phone.serverShop.list('stockLevels')).toMatchObject([{ stockThousandths: 23_000 }]);
});

test('a barcode that stays in front of the camera is sold once', async () => {
  const phone = await openSell();
  await press('Scan a barcode');

  scan(phone, CAN_BARCODE);
  scan(phone, CAN_BARCODE);

  expect(await screen.findByText('1 lon × 11.000 ₫')).toBeOnTheScreen();
});

test('a UPC-A code matches when the scanner reports it as an EAN-13', async () => {
  const phone = await openSell();
  await press('Scan a barcode');

  scan(phone, '0012345678905');

  expect(await screen.findByText('1 lon × 11.000 ₫')).toBeOnTheScreen();
});

test('a hardware scanner sells through the search field and leaves it empty', async () => {
  await openSell();

  await userEvent.type(screen.getByLabelText('Search products'), CASE_BARCODE, { submitEditing: true });

  expect(await screen.findByLabelText('View the sale: 1 item, 240.000 ₫')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search products')).toHaveDisplayValue('');
});

test('an unknown barcode becomes an item from a name and a price while offline', async () => {
  const phone = await openSell();
  await setOnline(phone, false);
  await press('Scan a barcode');

  scan(phone, '8930000000035');
  await fill('Product name', 'Salt');
  await fill('Sell price', '6k');
  await press('Save and sell');

  expect(await screen.findByLabelText('View the sale: 1 item, 6.000 ₫')).toBeOnTheScreen();
  await setOnline(phone, true);
  await waitFor(() =>
    expect(phone.serverShop.list('items')).toContainEqual(
      expect.objectContaining({ name: 'Salt', barcodes: ['8930000000035'] }),
    ),
  );
});

test("an unknown barcode is added to an existing item's selling unit and sold", async () => {
  const phone = await openSell();
  await press('Scan a barcode');
  scan(phone, '8930000000035');

  await press('Add it to an existing product');
  await press(/thùng/);

  expect(await screen.findByLabelText('View the sale: 1 item, 240.000 ₫')).toBeOnTheScreen();
  await waitFor(() =>
    expect(phone.serverShop.list('items')).toMatchObject([
      { sellingUnits: [{ barcodes: [CASE_BARCODE, '8930000000035'] }] },
    ]),
  );
});

test('a denied camera leads to the system settings', async () => {
  const { dependencies } = await openSell();
  dependencies.barcodeScanner.isPermitted = false;

  await press('Scan a barcode');
  await press('Open settings');

  expect(dependencies.barcodeScanner.hasOpenedSettings).toBe(true);
});

test('a camera failure offers a retry', async () => {
  const { dependencies } = await openSell();
  await press('Scan a barcode');

  act(() => dependencies.barcodeScanner.camera?.onUnavailable());

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
