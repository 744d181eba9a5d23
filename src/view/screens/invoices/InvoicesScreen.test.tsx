import { screen, waitFor } from '@testing-library/react-native';
import { createSigningPhone, sellWithIssuedInvoice } from '../../../../test/invoices';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { catalogs } from '../../../shared/i18n/catalogs';
import { updateShop } from '../../../shared/redux/shop/shopOperations';

/** Longer than one poll of a pending invoice. */
const pollOptions = { timeout: 5000 };

async function openInvoices(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Invoices', 'tab');
}

async function openInvoiceForm(): Promise<TestPhone> {
  const phone = await createSigningPhone();
  await phone.sell(await phone.addItem());
  await openInvoices(phone);
  await press('Issue invoice');
  await press(/Sale A0001/);
  return phone;
}

async function openIssuedInvoice(): Promise<TestPhone> {
  const phone = await createSigningPhone();
  await sellWithIssuedInvoice(phone);
  await openInvoices(phone);
  await press(/Invoice 00000001/);
  return phone;
}

test('Acceptance 9: without an active signature, issuing opens Signature registration', async () => {
  await openInvoices(await createSignedInPhone());

  await press('Issue invoice');

  expect(await screen.findByRole('heading', { name: 'Signature registration' })).toBeOnTheScreen();
});

test('Acceptance 10: a rejected invoice shows the message, and its retry is issued with a number', async () => {
  await openInvoiceForm();

  await press('Sign and send');
  expect(
    await screen.findByText('The tax authority rejected it: 9999: The service is busy', {}, pollOptions),
  ).toBeOnTheScreen();
  await press('Retry');

  expect(await screen.findByText('00000001', {}, pollOptions)).toBeOnTheScreen();
  expect(screen.getByText('00AB00000001')).toBeOnTheScreen();
});

test('without a tax code, issuing opens the profile', async () => {
  const phone = await createSigningPhone();
  await phone.dispatch(updateShop({ taxCode: null }));
  await openInvoices(phone);

  await press('Issue invoice');

  expect(await screen.findByRole('heading', { name: catalogs.en.settings.shopProfile })).toBeOnTheScreen();
});

test("the tab counts today's sales without an invoice", async () => {
  const phone = await createSigningPhone();
  await sellWithIssuedInvoice(phone);
  await phone.sell(await phone.addItem());

  await openInvoices(phone);

  expect(await screen.findByText('1 sale without an invoice')).toBeOnTheScreen();
});

test('a status chip filters the list', async () => {
  const phone = await createSigningPhone();
  await sellWithIssuedInvoice(phone);
  await openInvoices(phone);

  await press('Cancelled', 'radio');

  expect(await screen.findByText('No invoice has the status “Cancelled”.')).toBeOnTheScreen();
});

test('a business buyer needs an address', async () => {
  await openInvoiceForm();
  await press('Business', 'radio');
  await fill('Business name', 'An Phú');
  await fill("Buyer's tax code", '0312345673');

  await press('Sign and send');

  expect(await screen.findByText('Enter the registered address')).toBeOnTheScreen();
});

test('offline, the draft stays in the list with its buyer', async () => {
  const phone = await openInvoiceForm();
  await setOnline(phone, false);
  await press('Person', 'radio');
  await fill("Buyer's name", 'Anh Ba');

  await press('Sign and send');
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  await press('Back');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Anh Ba' })).toHaveTextContent(/Not sent/);
});

test('once online, a notice leads back to the draft', async () => {
  const phone = await openInvoiceForm();
  await setOnline(phone, false);
  await press('Sign and send');
  await press('Back');
  await press('Back');

  await setOnline(phone, true);
  await press('1 invoice is not sent yet. Tap to send it.');

  expect(await screen.findByText('This invoice is saved on the phone and has not been sent.')).toBeOnTheScreen();
});

test('a draft is deleted after a confirmation', async () => {
  const phone = await openInvoiceForm();
  await setOnline(phone, false);
  await press('Sign and send');

  await press('Delete invoice');
  await screen.findByRole('heading', { name: 'Delete this unsent invoice?' });
  await press('Delete invoice');

  await press('Back');
  await waitFor(() => expect(screen.queryByText('Not sent')).not.toBeOnTheScreen());
});

test('the PDF is shared under the series and number', async () => {
  const phone = await openIssuedInvoice();

  await press('Share PDF');

  await waitFor(() =>
    expect(phone.dependencies.fileSharing.sharedFiles).toMatchObject([{ name: 'hoa-don-C27TAA-00000001.pdf' }]),
  );
});

test('View PDF passes the file to the viewer', async () => {
  await openIssuedInvoice();

  await press('View PDF');

  expect(await screen.findByLabelText('hoa-don-C27TAA-00000001.pdf')).toBeOnTheScreen();
});

test('a sale can be voided only after its invoice is cancelled', async () => {
  await openIssuedInvoice();
  await press('View the sale');
  expect(await screen.findByText('To void this sale, cancel its invoice first.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void sale' })).not.toBeOnTheScreen();

  await press(/^E-invoice/);
  await press('Cancel invoice');
  await press('Yes, cancel it');
  await press('View the sale');

  expect(await screen.findByRole('button', { name: 'Void sale' })).toBeOnTheScreen();
});

test('the setting for automatic invoices reaches the server', async () => {
  const phone = await createSigningPhone();
  await openInvoices(phone);
  await press('Invoice settings');

  await press('Issue for every sale', 'switch');

  await waitFor(() => expect(phone.serverShop.details.autoIssuesInvoices).toBe(true));
});
