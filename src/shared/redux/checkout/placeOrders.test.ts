import { addToSourcingCart, chooseNewVoucher } from '../../../../test/orders';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import type { CatalogProduct } from '../../api/generated';
import { selectSourcingLines } from '../sourcingCart/sourcingCartSelectors';
import { sourcingQuantitySet } from '../sourcingCart/sourcingCartSlice';
import { voucherChosen } from './checkoutSlice';
import { placeOrders } from './placeOrders';

async function placeOrdersWithLostResponse(phone: TestPhone): Promise<CatalogProduct> {
  const product = addToSourcingCart(phone, 12);
  phone.server.failOnce('placeOrders', 'dropResponse');
  await expect(phone.dispatch(placeOrders())).rejects.toMatchObject({ code: 'network_error' });
  await phone.sync();
  return product;
}

test('a retry after a lost response and a restart creates no second order', async () => {
  const phone = await createSignedInPhone();
  await chooseNewVoucher(phone);
  await placeOrdersWithLostResponse(phone);
  await phone.restart();

  await phone.dispatch(placeOrders());

  expect(phone.serverShop.list('purchaseOrders')).toMatchObject([{ totalVnd: 70_000 }]);
});

test('a cart edited after a lost response is rejected once, and can then be ordered', async () => {
  const phone = await createSignedInPhone();
  const product = await placeOrdersWithLostResponse(phone);
  phone.dispatch(sourcingQuantitySet({ product, qty: 24 }));

  await expect(phone.dispatch(placeOrders())).rejects.toMatchObject({ code: 'checkout_key_reused' });

  expect(await phone.dispatch(placeOrders())).toMatchObject([{ totalVnd: 240_000 }]);
});

test('a cart that was emptied and filled again is a new checkout', async () => {
  const phone = await createSignedInPhone();
  const product = await placeOrdersWithLostResponse(phone);
  phone.dispatch(sourcingQuantitySet({ product, qty: 0 }));
  phone.dispatch(sourcingQuantitySet({ product, qty: 12 }));

  await phone.dispatch(placeOrders());

  expect(phone.serverShop.list('purchaseOrders')).toHaveLength(2);
});

test('a phone whose voucher another phone has used is rejected and keeps its cart', async () => {
  const phone = await createSignedInPhone();
  const voucher = await chooseNewVoucher(phone);
  const secondPhone = await createSignedInPhone(phone.server);
  secondPhone.dispatch(voucherChosen({ voucherId: voucher.id, supplierId: null }));
  addToSourcingCart(phone, 12);
  addToSourcingCart(secondPhone, 24);
  await phone.dispatch(placeOrders());

  await expect(secondPhone.dispatch(placeOrders())).rejects.toMatchObject({ code: 'voucher_used' });

  expect(selectSourcingLines(secondPhone.state)).toMatchObject([{ qty: 24 }]);
});
