import { screen } from '@testing-library/react-native';
import { createCreditSale } from '../../../../test/debts';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone } from '../../../../test/TestPhone';

/** Opens the return of a sale of 3 × 50,000 VND, of which 100,000 is on credit, offline. */
async function openReturn(): Promise<void> {
  const phone = await createSignedInPhone();
  await createCreditSale(phone);
  phone.setOnline(false);
  await renderApp(phone);
  await press('1 sale');
  await press(/Sale A0001/);
  await press('Return goods');
}

test('a refund settles the debt first, and the rest is paid in cash', async () => {
  await openReturn();

  await press('All');

  expect(screen.getByText('Deducted from debt').parent?.parent).toHaveTextContent(/100\.000/);
  expect(screen.getByText('Cash refund').parent?.parent).toHaveTextContent(/50\.000/);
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
