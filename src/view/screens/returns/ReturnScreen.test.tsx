import { screen, waitFor } from '@testing-library/react-native';
import { createCreditSale, createPhoneWithDebtHistory, delayDebtReads } from '../../../../test/debts';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function navigateToReturn(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('1 sale');
  await press(/Sale A0001/);
  await press('Return goods');
}

/** Opens the return of a sale of 3 × 50,000 VND, of which 100,000 is on credit. */
async function openReturn(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);
  await navigateToReturn(phone);
  return phone;
}

test('a refund settles the debt first, and the rest is paid in cash', async () => {
  const phone = await openReturn();

  await press('All');
  await press(/Accept return/);

  await waitFor(() =>
    expect(phone.serverShop.list('saleReturns')).toMatchObject([
      { totalVnd: 150_000, creditVnd: 100_000, payMethod: 'cash' },
    ]),
  );
});

test('a typed quantity above the unreturned one shows the limit', async () => {
  await openReturn();

  await press(/quantity.*Rice 5kg/i);
  await fill('Quantity returned', '4');
  await press('Done');

  expect(await screen.findByRole('alert')).toHaveTextContent('At most 3 can be returned');
});

test('a return needs a line', async () => {
  await openReturn();

  await press('Accept return');

  expect(await screen.findByText('Choose at least one item to return.')).toBeOnTheScreen();
});

test('a sale with a return lists it and offers no void', async () => {
  await openReturn();

  await press('All');
  await press(/Accept return/);

  expect(await screen.findByText('Returned goods')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void sale' })).toBeNull();
});

test("the return of a sale on credit waits until the customer's debt is read", async () => {
  const { phone } = await createPhoneWithDebtHistory();
  await createCreditSale(phone);
  delayDebtReads(phone);

  await navigateToReturn(phone);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /Accept return/ })).toBeOnTheScreen();
});
