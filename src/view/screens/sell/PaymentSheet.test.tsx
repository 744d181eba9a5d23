import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openPayment(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.addItem({ sellPriceVnd: 362_000, stock: 10 });
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(/Rice 5kg/);
  await press('Pay');
  return phone;
}

async function fillBankAccount(accountNumber: string): Promise<void> {
  await press('Transfer', 'radio');
  await press('Add a bank account');
  await press(/^Bank:/);
  await press(/^MB Bank/, 'radio');
  await fill('Account number', accountNumber);
  await fill('Account holder', 'NGUYEN THI HANH');
  await press('Save account');
}

test('two 200,000 notes for 362,000 leave 38,000 of change on the success sheet', async () => {
  await openPayment();

  await press(/^200\.000/);
  await press(/^200\.000/);
  await press('Payment received');

  await screen.findByText('Sale complete');
  expect(screen.getByText('38.000 ₫')).toBeOnTheScreen();
});

test('too little cash shows the missing amount and blocks the sale', async () => {
  await openPayment();

  await fill('Given', '300k');

  expect(screen.getByText('62.000 ₫')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Payment received' })).toBeDisabled());
});

test('undo removes only the last banknote', async () => {
  await openPayment();
  await press(/^500\.000/);
  await press(/^20\.000/);

  await press('Undo the last amount');

  expect(screen.getByLabelText('Given')).toHaveDisplayValue('500.000');
});

test('a bank account added offline from the sheet shows the code with the receipt number', async () => {
  await setOnline(await openPayment(), false);

  await fillBankAccount('0000 1234 56789');

  expect(await screen.findByLabelText('Transfer code for 362.000 ₫')).toBeOnTheScreen();
  expect(screen.getByText('MB Bank · 0000123456789')).toBeOnTheScreen();
  expect(screen.getByText('Note: A0001')).toBeOnTheScreen();
});

test('an account number with punctuation is rejected', async () => {
  await openPayment();

  await fillBankAccount('12#45');

  expect(await screen.findByText('Enter up to 19 digits')).toBeOnTheScreen();
});

test('the amount given survives a look at another payment method', async () => {
  await openPayment();
  await press(/^500\.000/);

  await press('Transfer', 'radio');
  await press('Cash', 'radio');

  expect(screen.getByLabelText('Given')).toHaveDisplayValue('500.000');
});

test('a sale on credit shows the transfer code for the part that is paid now', async () => {
  await openPayment();
  await fillBankAccount('0000123456789');
  await press('On credit', 'radio');
  await fill("Customer's name", 'Lan');
  await press(/“Lan”/);
  await fill('Paid now', '62k');

  await userEvent.press(within(await screen.findByLabelText('Paid now by')).getByText('Transfer'));

  expect(await screen.findByLabelText('Transfer code for 62.000 ₫')).toBeOnTheScreen();
});

test('cash that falls short becomes the paid part of a sale on credit', async () => {
  await openPayment();
  await press(/^200\.000/);

  await press('On credit', 'radio');
  await fill("Customer's name", 'Lan');
  await press(/“Lan”/);

  expect(await screen.findByLabelText('Paid now')).toHaveDisplayValue('200.000');
});
