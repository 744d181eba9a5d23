import { screen } from '@testing-library/react-native';
import { createPhoneWithCola } from '../../../../test/reorder';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openFromMore(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press('Reorder list');
}

test('Home leads to the low item and its suggested order', async () => {
  await renderApp((await createPhoneWithCola(5)).phone);

  await press(/Running low/);

  expect(await screen.findByText('2 days left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2 case (24 can)' })).toHaveTextContent(/River Depot/);
});

test('the cart is filled offline in one tap', async () => {
  const { phone } = await createPhoneWithCola(5);
  phone.setOnline(false);
  await renderApp(phone);
  await press(/Running low/);

  await press('Fill the cart');

  expect(await screen.findByRole('button', { name: 'Place order' })).toBeEnabled();
});

test('a purchase of an item without a supplier takes it off the list', async () => {
  const { phone } = await createPhoneWithCola(5);
  phone.server.catalogProducts.clear();
  await openFromMore(phone);

  await press('Add stock');
  await fill('Quantity bought', '24');
  await fill('Total paid', '192k');
  await press('Add to stock');

  expect(await screen.findByText('Nothing is running low')).toBeOnTheScreen();
});

test('a list that was never loaded offers a retry while offline', async () => {
  const phone = await createSignedInPhone();
  phone.setOnline(false);

  await openFromMore(phone);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
