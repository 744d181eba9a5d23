import { screen, waitFor } from '@testing-library/react-native';
import { itemImportLimits } from '@tiemloc/domain';
import { press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openScreen(fileText?: string): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  phone.dependencies.documentPicker.chooseFile = () =>
    Promise.resolve(fileText === undefined ? undefined : { name: 'hang.csv', bytes: Buffer.from(fileText) });
  await renderApp(phone);
  await press('More', 'tab');
  await press('Import and export');
  return phone;
}

async function previewFile(fileText: string): Promise<TestPhone> {
  const phone = await openScreen(fileText);
  await press('Choose a file');
  return phone;
}

test('the preview saves nothing', async () => {
  const phone = await previewFile('Tên hàng,Giá bán\nMuối,5000');

  expect(await screen.findByText('Muối')).toBeOnTheScreen();
  expect(phone.serverShop.list('items')).toEqual([]);
});

test('imported items appear in My products', async () => {
  await previewFile('Tên hàng,Giá bán\nMuối,5000');

  await press('Save 1 product');
  await press('View my products');

  expect(await screen.findByRole('button', { name: /Muối/ })).toBeOnTheScreen();
});

test('a row error names the row, the column and the value', async () => {
  await previewFile('Tên hàng,Giá bán\nMuối,5000\nTiêu,liên hệ');

  await press(/1 row has an error/);

  expect(screen.getByText('Row 3 · Giá bán')).toBeOnTheScreen();
  expect(screen.getByText("“liên hệ” isn't a number.")).toBeOnTheScreen();
});

test('choosing the column of a missing field reads the rows', async () => {
  await previewFile('Tên hàng,Tiền\nMuối,5000');

  await press(/Sell price/);
  await press(/Tiền/, 'radio');

  expect(await screen.findByRole('button', { name: 'Save 1 product' })).toBeOnTheScreen();
});

test('an interrupted import can be continued', async () => {
  const phone = await previewFile('Tên hàng,Giá bán\nMuối,5000');
  phone.server.failOnce('importItems', 'dropResponse');

  await press('Save 1 product');
  await press('Continue saving');

  expect(await screen.findByText('Saved 1 product')).toBeOnTheScreen();
});

test('an oversized file is rejected before the upload', async () => {
  const phone = await previewFile('a'.repeat(itemImportLimits.maxFileBytes + 1));

  expect(await screen.findByText(/larger than 4 MB/)).toBeOnTheScreen();
  expect(phone.server.requestLog).not.toContain('previewItemImport');
});

test("the sales export shares the chosen month's file", async () => {
  const phone = await openScreen();

  await press(/One file for each month/);
  await press(/12.*2026/, 'radio');

  await waitFor(() =>
    expect(phone.dependencies.fileSharing.sharedFiles).toMatchObject([{ name: 'ban-hang-2026-12.xlsx' }]),
  );
});

test('an export without a connection shows an error', async () => {
  await setOnline(await openScreen(), false);

  await press(/Who owes what/);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
