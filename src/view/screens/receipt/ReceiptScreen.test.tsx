import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { decodeEscPos } from '../../../../dev/fakes/decodeEscPos';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { printerSettingsChanged } from '../../../shared/redux/printer/printerSlice';
import { updateShop } from '../../../shared/redux/shop/shopOperations';

async function createPhoneWithPrinter(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  phone.dispatch(printerSettingsChanged({ printer: { id: 'fake-58', name: 'PT-210' } }));
  return phone;
}

/** Jest performs no layout. */
async function layOutPaper(): Promise<void> {
  const paper = await screen.findByTestId('paper');
  await fireEventAsync(paper, 'layout', { nativeEvent: { layout: { width: 256, height: 64 } } });
}

async function sellAndOpenReceipt(phone: TestPhone, buttonName: 'Print receipt' | 'Send receipt'): Promise<void> {
  await phone.addItem({ name: 'Nước mắm Đệ Nhị', sellPriceVnd: 108_000, vatRate: 8, stock: 5 });
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(/Nước mắm/);
  await press('Pay');
  await press('Payment received');
  await press(buttonName);
  await layOutPaper();
}

test('a 58 mm printer receives a 384-dot raster and no UTF-8 text', async () => {
  const phone = await createPhoneWithPrinter();

  await sellAndOpenReceipt(phone, 'Print receipt');

  const { jobs } = phone.dependencies.printerTransport;
  await waitFor(() => expect(jobs).toHaveLength(1));
  const { width, controlBytes } = decodeEscPos(jobs[0]?.bytes ?? new Uint8Array());
  expect(width).toBe(384);
  expect(controlBytes.filter(byte => byte >= 0x80)).toEqual([]);
});

test('a failed print shows its reason and keeps the sale', async () => {
  const phone = await createPhoneWithPrinter();
  phone.dependencies.printerTransport.failureCode = 'printer_unreachable';

  await sellAndOpenReceipt(phone, 'Print receipt');

  expect(await screen.findByText(/The printer isn't responding.*The sale is still saved\./)).toBeOnTheScreen();
  await waitFor(() => expect(phone.serverShop.list('sales')).toMatchObject([{ status: 'completed' }]));
});

test.each([
  ['Send image', 'receipt-A0001.png', 'iVBORw0KGgo'],
  ['Send PDF', 'receipt-A0001.pdf', 'JVBERi0'],
])('%s shares %s', async (buttonName, expectedName, expectedBase64Prefix) => {
  const phone = await createSignedInPhone();
  await sellAndOpenReceipt(phone, 'Send receipt');

  await press(buttonName);

  const { sharedFiles } = phone.dependencies.fileSharing;
  await waitFor(() => expect(sharedFiles).toMatchObject([{ name: expectedName }]));
  expect(sharedFiles[0]?.base64.slice(0, expectedBase64Prefix.length)).toBe(expectedBase64Prefix);
});

test("a household's receipt has no VAT line", async () => {
  await sellAndOpenReceipt(await createSignedInPhone(), 'Send receipt');

  expect(screen.getByText('SALES RECEIPT')).toBeOnTheScreen();
  expect(screen.queryByText(/VAT/)).not.toBeOnTheScreen();
});

test("a company's receipt states the included VAT", async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(updateShop({ taxRegime: 'company' }));

  await sellAndOpenReceipt(phone, 'Send receipt');

  expect(screen.getByText('Includes 8% VAT')).toBeOnTheScreen();
  expect(screen.getByText('8.000')).toBeOnTheScreen();
});

test('without a printer, printing asks for one and then prints on it', async () => {
  const phone = await createSignedInPhone();
  await sellAndOpenReceipt(phone, 'Print receipt');

  await press('PT-210');

  await waitFor(() => expect(phone.dependencies.printerTransport.jobs).toMatchObject([{ printerId: 'fake-58' }]));
});

test('the printer settings print an 80 mm test page', async () => {
  const phone = await createSignedInPhone();
  await sellAndOpenReceipt(phone, 'Send receipt');
  await press('Printer');

  await press('Find a printer');
  await press('XP-P801A');
  await press('80 mm', 'radio');
  await layOutPaper();
  await press('Print a test page');

  const { jobs } = phone.dependencies.printerTransport;
  await waitFor(() =>
    expect(jobs.map(job => [job.printerId, decodeEscPos(job.bytes).width])).toEqual([['fake-80', 576]]),
  );
});

test('a search with Bluetooth off says to turn it on', async () => {
  const phone = await createSignedInPhone();
  phone.dependencies.printerTransport.failureCode = 'bluetooth_off';

  await sellAndOpenReceipt(phone, 'Print receipt');

  expect(await screen.findByText('Bluetooth is off. Turn it on and try again.')).toBeOnTheScreen();
});
