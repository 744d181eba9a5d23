import { screen, waitFor } from '@testing-library/react-native';
import { createSigningPhone, TAX_CODE } from '../../../../test/invoices';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openSignature(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Invoices', 'tab');
  await press('Invoice settings');
  await press(/^Digital signature/);
}

async function fillForm(idNumber = '079175004321'): Promise<void> {
  await fill('Legal name', 'Hộ kinh doanh Hạnh');
  await fill('Tax code', TAX_CODE);
  await fill('ID number', idNumber);
  await press(/^1 year/, 'radio');
}

test('a sent request shows its status and a masked ID number', async () => {
  await openSignature(await createSignedInPhone());
  await fillForm();

  await press('Send request');

  expect(await screen.findByText('••••••••4321')).toBeOnTheScreen();
  expect(screen.getByText('Submitted')).toBeOnTheScreen();
});

test('a shop without a tax code takes the one in its request', async () => {
  const phone = await createSignedInPhone();
  await openSignature(phone);
  await fillForm();

  await press('Send request');

  await waitFor(() => expect(phone.serverShop.details.taxCode).toBe('079175001234'));
});

test('a tax code of 12 digits fills the ID number with one tap', async () => {
  await openSignature(await createSignedInPhone());
  await fill('Tax code', '079175001234');

  await press('079175001234', 'radio');

  expect(screen.getByLabelText('ID number')).toHaveDisplayValue('079175001234');
});

test('an ID number needs 12 digits', async () => {
  await openSignature(await createSignedInPhone());
  await fillForm('0791');

  await press('Send request');

  expect(await screen.findByText('An ID number has exactly 12 digits')).toBeOnTheScreen();
});

test('offline, the form keeps its input', async () => {
  const phone = await createSignedInPhone();
  await openSignature(phone);
  await fillForm();
  await setOnline(phone, false);

  await press('Send request');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('ID number')).toHaveDisplayValue('079175004321');
});

test('a rejected request shows its reason and leads to a new request', async () => {
  await openSignature(
    await createSigningPhone({ status: 'rejected', rejectionReason: 'Wrong name', validUntil: null }),
  );
  expect(await screen.findByText('Reason: Wrong name')).toBeOnTheScreen();

  await press('Register again');
  await fillForm();
  await press('Send request');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('the Invoices tab gives notice 30 days before the expiry', async () => {
  await renderApp(await createSigningPhone({ validUntil: '2027-02-09' }));

  await press('Invoices', 'tab');

  expect(await screen.findByText('Your signature expires on 09/02/2027. Renew it soon.')).toBeOnTheScreen();
});
