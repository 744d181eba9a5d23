import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { createFreeTextLine } from './Cart';
import { completeSale } from './completeSale';
import { selectCart, selectCartTotals, selectSavedCarts } from './counterSelectors';
import { cartSaved, lineAdded, lineChanged, saleDiscountChanged, savedCartResumed } from './counterSlice';
import { reserveReceiptNumber } from './reserveReceiptNumber';

const savedAt = '2027-01-10T02:30:00.000Z';

function addLine(phone: TestPhone, name: string, qty = 1): string {
  phone.dispatch(lineAdded(createFreeTextLine({ key: name, name, qty, unitPriceVnd: 10_000 })));
  return selectCart(phone.state)?.saleId ?? '';
}

test('lowering a quantity caps the line discount at the line amount', async () => {
  const phone = await createSignedInPhone();
  addLine(phone, 'Tea', 3);
  phone.dispatch(lineChanged({ key: 'Tea', discountVnd: 25_000 }));

  phone.dispatch(lineChanged({ key: 'Tea', qty: 1 }));

  expect(selectCart(phone.state)?.lines).toMatchObject([{ discountVnd: 10_000 }]);
});

test('lowering a quantity caps the sale discount at the subtotal', async () => {
  const phone = await createSignedInPhone();
  addLine(phone, 'Tea', 3);
  phone.dispatch(saleDiscountChanged(25_000));

  phone.dispatch(lineChanged({ key: 'Tea', qty: 2 }));

  expect(await phone.dispatch(completeSale({ payMethod: 'cash' }))).toMatchObject({ discountVnd: 20_000, totalVnd: 0 });
});

test('resuming a saved cart saves the current one', async () => {
  const phone = await createSignedInPhone();
  const saleId = addLine(phone, 'Tea', 3);
  phone.dispatch(cartSaved({ savedAt }));
  addLine(phone, 'Salt');

  phone.dispatch(savedCartResumed({ saleId, savedAt }));

  expect(selectCartTotals(phone.state).totalVnd).toBe(30_000);
  expect(selectSavedCarts(phone.state)).toMatchObject([{ cart: { lines: [{ name: 'Salt' }] } }]);
});

test('saved carts survive a restart', async () => {
  const phone = await createSignedInPhone();
  addLine(phone, 'Tea');
  phone.dispatch(cartSaved({ savedAt }));
  await phone.sync();

  await phone.restart();

  expect(selectSavedCarts(phone.state)).toMatchObject([{ cart: { lines: [{ name: 'Tea' }] } }]);
});

test('a cart whose transfer code was shown keeps its receipt number while other sales complete', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();
  const saleId = addLine(phone, 'Tea');
  phone.dispatch(reserveReceiptNumber());
  phone.dispatch(cartSaved({ savedAt }));

  const cashSale = await phone.sell(item);
  phone.dispatch(savedCartResumed({ saleId, savedAt }));
  const transferSale = await phone.dispatch(completeSale({ payMethod: 'transfer' }));
  const nextSale = await phone.sell(item);

  expect([transferSale, cashSale, nextSale].map(sale => sale?.receiptNumber)).toEqual(['A0001', 'A0002', 'A0003']);
});
