import { screen } from '@testing-library/react-native';
import { addToSourcingCart, advanceOrderTo, chooseNewVoucher, orderCart } from '../../../../test/orders';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { setLifetimeStamps } from '../../../../test/server/handlers/orderHandlers';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

const BARCODE = '8930000000019';

async function openOrderFromHome(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press(/River Depot/);
}

test('Acceptance 4: cancelling a placed order returns its voucher', async () => {
  const phone = await createSignedInPhone();
  await chooseNewVoucher(phone);
  addToSourcingCart(phone, 12);
  await orderCart(phone);
  await openOrderFromHome(phone);

  await press('Cancel order');
  await press('Yes, cancel it');

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
  await press('Back');
  await press('Rewards', 'tab');
  expect(await screen.findByRole('button', { name: 'Use Loyalty gift' })).toBeOnTheScreen();
});

test('Acceptance 5: receiving an order of 1,200,000 VND adds 2 stamps and the stock', async () => {
  const phone = await createSignedInPhone();
  await phone.addItem({ barcodes: [BARCODE], stock: 5 });
  addToSourcingCart(phone, 120, { barcode: BARCODE });
  await orderCart(phone, 'delivered');
  await openOrderFromHome(phone);

  await press('Confirm receipt');

  expect(await screen.findByText('+2 stamps')).toBeOnTheScreen();
  expect(phone.serverShop.list('stockLevels')).toMatchObject([{ stockThousandths: 125_000 }]);
});

test('Acceptance 6: a shop with 49 stamps shows Silver after an order that earns 1', async () => {
  const phone = await createSignedInPhone();
  setLifetimeStamps(phone.serverShop, 49);
  addToSourcingCart(phone, 60);
  await orderCart(phone, 'delivered');
  await openOrderFromHome(phone);

  await press('Confirm receipt');
  await press('Done');
  await press('Back');

  expect(await screen.findByText('Silver')).toBeOnTheScreen();
  expect(screen.getByText('50 stamps')).toBeOnTheScreen();
});

test('a cancellation that comes too late shows the new status', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  const order = await orderCart(phone);
  await openOrderFromHome(phone);
  await press('Cancel order');
  advanceOrderTo(phone, order.id, 'confirmed');

  await press('Yes, cancel it');

  expect(await screen.findByText('The order is now “Confirmed”, so this is no longer possible.')).toBeOnTheScreen();
  expect(await screen.findByText('Being packed')).toBeOnTheScreen();
});

test('an item that a receipt creates asks for its sell price', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await orderCart(phone, 'delivered');
  await openOrderFromHome(phone);

  await press('Confirm receipt');
  await press('Done');

  expect(await screen.findByRole('button', { name: 'New item: set its sell price' })).toBeOnTheScreen();
});

test("the receipt summary opens a new item's form", async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await orderCart(phone, 'delivered');
  await openOrderFromHome(phone);
  await press('Confirm receipt');

  await press('1 new item has no sell price. Tap to set it.');

  expect(await screen.findByDisplayValue('Cola')).toBeOnTheScreen();
});

test('a line is relinked to an existing item with a factor', async () => {
  const phone = await createSignedInPhone();
  await phone.addItem({ name: 'Loose rice', unit: 'kg' });
  addToSourcingCart(phone, 12, { name: 'Rice 2.5kg', unit: 'bag' });
  await orderCart(phone, 'delivered');
  await openOrderFromHome(phone);

  await press(/Change the stock item for Rice 2.5kg/);
  await press(/Loose rice/);
  await fill('How many kg in stock is 1 bag ordered?', '2,5');
  await press('Save');

  expect(await screen.findByText('Stock +30 kg: Loose rice')).toBeOnTheScreen();
});

test("ordering again fills the cart at today's prices", async () => {
  const phone = await createSignedInPhone();
  const product = addToSourcingCart(phone, 24);
  await orderCart(phone);
  phone.server.catalogProducts.set(product.id, { ...product, priceVnd: 9_000 });
  await openOrderFromHome(phone);

  await press('Order again');

  expect(await screen.findByText('Price changed from 10.000 ₫ to 9.000 ₫')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Cola.*24/ })).toBeOnTheScreen();
});

test('the support button starts a ticket about the order', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await orderCart(phone);
  await openOrderFromHome(phone);

  await press('Ask support about this order');

  expect(await screen.findByDisplayValue('Order NH-0001')).toBeOnTheScreen();
});

test('the list filters by status', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await orderCart(phone);
  addToSourcingCart(phone, 12);
  await orderCart(phone, 'shipping');
  await renderApp(phone);
  await press(/Open orders/);

  await press('Shipping · 1', 'radio');

  expect(screen.getByText(/NH-0002/)).toBeOnTheScreen();
  expect(screen.queryByText(/NH-0001/)).toBeNull();
});
