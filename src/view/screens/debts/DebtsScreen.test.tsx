import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCreditSale, createPhoneWithDebtHistory, delayDebtReads } from '../../../../test/debts';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openDebts(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press(/Debt book/);
}

/** Opens a customer who owes 100,000 VND, offline. */
async function openCustomer(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);
  phone.setOnline(false);
  await openDebts(phone);
  await press(/Chị Lan/);
  return phone;
}

async function recordRepayment(amount: string): Promise<void> {
  await press('Take a repayment');
  await fill('Amount paid', amount);
  await press('Money received');
}

test("a new customer's opening balance is in the total owed", async () => {
  await openDebts(await createSignedInPhone());

  await press('Add the first customer');
  await fill('Customer name', 'Chú Tư');
  await fill('Earlier debt, if any', '350k');
  await press('Save');

  expect(await screen.findByLabelText(/Total owed: 350\.000/)).toBeOnTheScreen();
});

test('an offline repayment lowers the debt', async () => {
  await openCustomer();

  await recordRepayment('60k');

  expect(await screen.findByLabelText(/Owes: 40\.000/)).toBeOnTheScreen();
});

test('a repayment above the debt shows the limit', async () => {
  await openCustomer();

  await recordRepayment('600k');

  expect(await screen.findByText(/at most 100\.000/i)).toBeOnTheScreen();
});

test('voiding a repayment restores the debt', async () => {
  await openCustomer();
  await recordRepayment('60k');

  await press(/Paid in cash/);
  await press('Void entry');

  expect(await screen.findByLabelText(/Owes: 100\.000/)).toBeOnTheScreen();
});

test('the text reminder names the customer, the shop and the debt', async () => {
  const phone = await openCustomer();

  await press('Remind');
  await press('Send as text');

  expect(phone.dependencies.fileSharing.sharedTexts).toEqual([
    'Hello Chị Lan, your balance at Tạp hóa Mẫu is 100.000\u00a0₫. Thank you for your custom!',
  ]);
});

test('the image reminder is shared as a PNG file', async () => {
  const phone = await openCustomer();
  await press('Remind');
  fireEvent(await screen.findByTestId('paper'), 'layout', { nativeEvent: { layout: { width: 320, height: 40 } } });

  await press('Send as picture');

  await waitFor(() => expect(phone.dependencies.fileSharing.sharedFiles).toMatchObject([{ name: 'reminder.png' }]));
});

describe('while the debt entries are being read', () => {
  test('the debt book waits for them', async () => {
    const { phone } = await createPhoneWithDebtHistory();
    delayDebtReads(phone);
    await openDebts(phone);

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/Total owed: 4\.000\.000/)).toBeOnTheScreen();
  });

  test('a sale on credit waits for them before it lists the customers', async () => {
    const { phone } = await createPhoneWithDebtHistory();
    delayDebtReads(phone);
    await phone.addItem();
    await renderApp(phone);
    await press('Sell', 'tab');
    await press(/Rice 5kg/);
    await press('Pay');
    await press('On credit', 'radio');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /Chú Tư/ })).toHaveTextContent(/4\.000\.000/);
  });

  test('a failed read offers a retry that opens the shop again', async () => {
    const { phone } = await createPhoneWithDebtHistory();
    delayDebtReads(phone);
    await renderApp(phone);
    phone.storage.failsReads = true;
    await screen.findByRole('button', { name: 'Try again' });
    phone.storage.failsReads = false;

    await press('Try again');
    await press('More', 'tab');
    await press(/Debt book/);

    expect(await screen.findByLabelText(/Total owed: 4\.000\.000/)).toBeOnTheScreen();
  });
});
