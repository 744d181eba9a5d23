import { act, screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openBeerForm(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ name: 'Salt', barcodes: ['8930000000035'] });
  await phone.addItem({ name: 'Beer', unit: 'can', barcodes: ['8930000000011'] });
  await renderApp(phone);
  await press('More', 'tab');
  await press('My products');
  await press(/Beer/);
  return phone;
}

async function addSellingUnit(unit: string, barcode: string): Promise<void> {
  await press('Add a unit');
  await fill('Unit name', unit);
  await fill(`One ${unit} holds`, '24');
  await fill(`Price of one ${unit}`, '240k');
  await fill(`Barcode of the ${unit}`, barcode);
  await press('Save product');
}

test('a selling unit is saved with its factor, price and barcode', async () => {
  const phone = await openBeerForm();

  await addSellingUnit('case', '8930000000028');

  await waitFor(() =>
    expect(phone.serverShop.list('items').flatMap(item => item.sellingUnits)).toEqual([
      { unit: 'case', factor: 24, sellPriceVnd: 240_000, barcodes: ['8930000000028'] },
    ]),
  );
});

test("another item's barcode is rejected with that item's name", async () => {
  await openBeerForm();

  await fill('Barcode (optional)', '8930000000035');
  await press('Save product');

  expect(await screen.findByText('8930000000035 already belongs to Salt')).toBeOnTheScreen();
});

test('two units of one item cannot share a barcode', async () => {
  await openBeerForm();

  await addSellingUnit('case', '8930000000011');

  expect(await screen.findByText('8930000000011 is entered twice')).toBeOnTheScreen();
});

test('a selling unit cannot have the name of the base unit', async () => {
  await openBeerForm();

  await addSellingUnit('can', '');

  expect(await screen.findByText('This product already has the unit can')).toBeOnTheScreen();
});

test('a scanned barcode is appended to the field', async () => {
  const phone = await openBeerForm();
  await press('Scan a barcode');

  act(() => phone.dependencies.barcodeScanner.scan('8930000000042'));

  expect(await screen.findByLabelText('Barcode (optional)')).toHaveDisplayValue('8930000000011, 8930000000042');
});
