import { screen } from '@testing-library/react-native';
import { addToSourcingCart, chooseNewVoucher, publishVoucher } from '../../../../test/orders';
import { pressBackButton } from '../../../../test/pressBackButton';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openCart(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('Source', 'tab');
  await press(/View cart/);
}

test('Acceptance 2: a quantity of 10 with pack size 12 blocks checkout with a pack-size message', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 10, { packSize: 12 });

  await openCart(phone);

  expect(await screen.findByText('Order whole packs of 12 can')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Place order' })).toBeDisabled();
});

test('one tap raises a quantity to the minimum and enables checkout', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12, { minQty: 24 });
  await openCart(phone);

  await press('Take 24 can');

  expect(screen.getByRole('button', { name: 'Place order' })).toBeEnabled();
});

test('Acceptance 3: two suppliers in the cart create two placed orders', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12, { supplierName: 'River Depot' });
  addToSourcingCart(phone, 24, { supplierName: 'Hill Depot' });
  await openCart(phone);

  await press('Place order');
  await press('Track delivery');

  expect(await screen.findByRole('radio', { name: 'Placed · 2' })).toBeOnTheScreen();
  expect(phone.serverShop.list('purchaseOrders')).toMatchObject([
    { supplierName: 'River Depot', status: 'placed' },
    { supplierName: 'Hill Depot', status: 'placed' },
  ]);
});

test('a typed code discounts the supplier that the owner picks', async () => {
  const phone = await createSignedInPhone();
  publishVoucher(phone, { code: 'TET5', discountType: 'percent', value: 5 });
  addToSourcingCart(phone, 12, { supplierName: 'River Depot' });
  addToSourcingCart(phone, 24, { supplierName: 'Hill Depot' });
  await openCart(phone);

  await press(/Use a voucher/);
  await press('River Depot', 'radio');
  await press('Enter a code');
  await fill('Voucher code', 'tet5');
  await press('Claim voucher');
  await press('Place order');

  await screen.findByText('2 orders sent. Pay on delivery.');
  expect(phone.serverShop.list('purchaseOrders')).toMatchObject([{ totalVnd: 114_000 }, { totalVnd: 240_000 }]);
});

test('a voucher below its minimum says how much is missing', async () => {
  const phone = await createSignedInPhone();
  await chooseNewVoucher(phone, { minOrderVnd: 200_000 });
  addToSourcingCart(phone, 12);

  await openCart(phone);

  expect(await screen.findByText('Add 80.000 ₫ to use this voucher.')).toBeOnTheScreen();
});

test('a changed price is shown on its line, and nothing is ordered', async () => {
  const phone = await createSignedInPhone();
  const product = addToSourcingCart(phone, 12);
  await openCart(phone);
  phone.server.catalogProducts.set(product.id, { ...product, priceVnd: 11_000 });

  await press('Place order');

  expect(await screen.findByText('Price changed from 10.000 ₫ to 11.000 ₫')).toBeOnTheScreen();
  expect(phone.serverShop.list('purchaseOrders')).toEqual([]);
});

test('a withdrawn product blocks checkout until it is removed', async () => {
  const phone = await createSignedInPhone();
  const product = addToSourcingCart(phone, 12);
  await openCart(phone);
  phone.server.catalogProducts.set(product.id, { ...product, active: false });

  await press('Place order');
  await press('Remove');

  expect(await screen.findByText('Your cart is empty')).toBeOnTheScreen();
});

test('an offline checkout says so and keeps the cart', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await openCart(phone);
  await setOnline(phone, false);

  await press('Place order');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('1 product · 1 supplier')).toBeOnTheScreen();
});

test('a voucher that is claimed in the cart applies at once', async () => {
  const phone = await createSignedInPhone();
  publishVoucher(phone);
  addToSourcingCart(phone, 12);
  await openCart(phone);
  await press(/Use a voucher/);

  await press('Claim Loyalty gift');

  expect(await screen.findByText('70.000 ₫')).toBeOnTheScreen();
});

test('a placed order opens from its row', async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12, { supplierName: 'River Depot' });
  addToSourcingCart(phone, 24, { supplierName: 'Hill Depot' });
  await openCart(phone);
  await press('Place order');

  await press(/NH-0002/);

  expect(await screen.findByRole('heading', { name: 'Order NH-0002' })).toBeOnTheScreen();
});

test("Android's back button closes the voucher sheet, then the cart, and keeps its lines", async () => {
  const phone = await createSignedInPhone();
  addToSourcingCart(phone, 12);
  await openCart(phone);
  await press(/Use a voucher/);

  await pressBackButton();
  expect(await screen.findByRole('button', { name: 'Place order' })).toBeOnTheScreen();
  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'View cart' })).toBeOnTheScreen();
});
