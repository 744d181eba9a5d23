import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../../../test/renderApp';
import { HttpError } from '../../../../test/server/types';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openRejectedSale(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());
  phone.server.failOnce('syncSales', new HttpError(400, 'sale_too_large'));
  await renderApp(phone);
  await press('1 entry needs your attention');
  return phone;
}

test('a rejected sale shows its reason', async () => {
  await openRejectedSale();

  expect(await screen.findByText('The sale is too large. Split it into several.')).toBeOnTheScreen();
});

test('a rejected sale can be resent', async () => {
  const phone = await openRejectedSale();

  await press('Resend');

  await screen.findByText('Everything is synced');
  expect(phone.serverShop.list('sales')).toHaveLength(1);
});

test('a rejected sale is discarded after a confirmation', async () => {
  const phone = await openRejectedSale();

  await press('Discard');
  await screen.findByText('Discard this entry?');
  await press('Discard');

  await screen.findByText('Everything is synced');
  expect(phone.serverShop.list('sales')).toEqual([]);
});

test('a rejected sale reopens in the cart for correction', async () => {
  await openRejectedSale();

  await press('Edit');

  expect(await screen.findByLabelText('View the sale: 1 item, 110.000 ₫')).toBeOnTheScreen();
});

test('with an expired session, the sync screen leads to signing in again', async () => {
  const phone = await createSignedInPhone();
  await phone.dependencies.tokenStorage.clear();
  await renderApp(phone);
  await press('More', 'tab');
  await press(/^Sync/);

  await press('Sign in again');

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});
