import { screen, waitFor } from '@testing-library/react-native';
import { createSigningPhone } from '../../../../test/invoices';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { createItemLine } from '../../../shared/redux/counter/Cart';
import { lineAdded } from '../../../shared/redux/counter/counterSlice';
import { catalogs } from '../../../shared/i18n/catalogs';

async function openPayment(phone: TestPhone): Promise<void> {
  phone.dispatch(lineAdded(createItemLine(await phone.addItem(), 1)));
  await phone.sync();
  await renderApp(phone);
  await press('Sell', 'tab');
  await press(catalogs.en.sell.pay);
}

test('without a signature, the switch opens Signature registration', async () => {
  await openPayment(await createSignedInPhone());

  await press('Issue an e-invoice', 'switch');

  expect(await screen.findByRole('heading', { name: 'Signature registration' })).toBeOnTheScreen();
});

test('with the switch on, the sale gets an invoice for its buyer', async () => {
  const phone = await createSigningPhone();
  await openPayment(phone);
  await press('Issue an e-invoice', 'switch');
  await press(/^Buyer/);
  await press('Person', 'radio');
  await fill("Buyer's name", 'Anh Ba');
  await press('Done');

  await press(catalogs.en.sell.confirmPayment);
  await waitFor(() => expect(phone.server.requestLog).toContain('issueInvoice'));
  await press(catalogs.en.sell.nextSale);
  await press('Invoices', 'tab');

  expect(await screen.findByText('Anh Ba')).toBeOnTheScreen();
});
