import { screen } from '@testing-library/react-native';
import { addToSourcingCart, chooseNewVoucher, orderCart, publishVoucher } from '../../../../test/orders';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { setLifetimeStamps } from '../../../../test/server/handlers/orderHandlers';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { receiveOrder } from '../../../shared/redux/orders/orderOperations';

async function openRewards(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Rewards', 'tab');
}

test('166 stamps show 6 on the card, 34 to Gold, and those of open orders', async () => {
  const phone = await createSignedInPhone();
  setLifetimeStamps(phone.serverShop, 166);
  addToSourcingCart(phone, 156);
  await orderCart(phone);

  await openRewards(phone);

  expect(await screen.findByText('Stamp card 6/10')).toBeOnTheScreen();
  expect(screen.getByText('34 more stamps to reach Gold')).toBeOnTheScreen();
  expect(screen.getByText('3 on the way')).toBeOnTheScreen();
});

test('a claimed voucher becomes usable', async () => {
  const phone = await createSignedInPhone();
  publishVoucher(phone);
  await openRewards(phone);

  await press('Claim Loyalty gift');

  expect(await screen.findByRole('button', { name: 'Use Loyalty gift' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim Loyalty gift' })).toBeNull();
});

test("a higher tier's voucher is listed without a claim button", async () => {
  const phone = await createSignedInPhone();
  publishVoucher(phone, { minTier: 'Gold' });

  await openRewards(phone);

  expect(await screen.findByText('Loyalty gift')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Claim Loyalty gift' })).toBeNull();
});

test.each([
  ['WRONG', 'No such code. Check each letter.'],
  ['GOLD8', 'This voucher needs Gold or above.'],
])('the typed code %s shows "%s"', async (code, expectedMessage) => {
  const phone = await createSignedInPhone();
  publishVoucher(phone, { code: 'GOLD8', minTier: 'Gold' });
  await openRewards(phone);

  await press('Enter a code');
  await fill('Voucher code', code);
  await press('Claim voucher');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('offline, owned vouchers stay visible and new ones say why they are missing', async () => {
  const phone = await createSignedInPhone();
  await chooseNewVoucher(phone);
  await renderApp(phone);
  await setOnline(phone, false);

  await press('Rewards', 'tab');

  expect(await screen.findByText("New vouchers did not load: You're offline")).toBeOnTheScreen();
  expect(screen.getByText('Loyalty gift')).toBeOnTheScreen();
});

test('the history lists the stamps of a received order', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 120);
  await phone.dispatch(receiveOrder((await orderCart(phone, 'delivered')).id));
  await openRewards(phone);

  await press('Stamp history');

  expect(await screen.findByRole('button', { name: /NH-0001/ })).toHaveTextContent(/\+2 stamps/);
});
