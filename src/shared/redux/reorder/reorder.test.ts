import { orderCart } from '../../../../test/orders';
import { createPhoneWithCola } from '../../../../test/reorder';
import { addCatalogProduct } from '../../../../test/server/catalog';
import { selectSourcingLines } from '../sourcingCart/sourcingCartSelectors';
import { sourcingQuantitySet } from '../sourcingCart/sourcingCartSlice';
import { fillSourcingCart, refreshStaleReorderCandidates } from './reorderOperations';
import { selectLowStockItems, selectReorderFetchedAt } from './reorderSelectors';

test('an item with 7 days of stock is not low', async () => {
  const { phone } = await createPhoneWithCola(14);

  expect(selectLowStockItems(phone.state)).toEqual([]);
});

test('an offline sale after a restart makes an item low', async () => {
  const { phone, item } = await createPhoneWithCola(14);
  phone.setOnline(false);
  await phone.restart();

  await phone.sell(item);

  expect(selectLowStockItems(phone.state)).toMatchObject([{ itemId: item.id, stockThousandths: 13_000 }]);
});

test('a sale of another item does not recalculate the list', async () => {
  const { phone } = await createPhoneWithCola(4);
  const otherItem = await phone.addItem({ stock: 100 });
  const expectedList = selectLowStockItems(phone.state);

  await phone.sell(otherItem);

  expect(selectLowStockItems(phone.state)).toBe(expectedList);
});

test('the cart is filled in whole packs from the cheapest supplier', async () => {
  const { phone } = await createPhoneWithCola(5);

  phone.dispatch(fillSourcingCart());

  expect(selectSourcingLines(phone.state)).toMatchObject([{ product: { supplierName: 'River Depot' }, qty: 24 }]);
});

test('an item that the cart already holds from another supplier is not added', async () => {
  const { phone } = await createPhoneWithCola(5);
  const product = addCatalogProduct(phone.server, { barcode: '893001', supplierName: 'Hill Depot' });
  phone.dispatch(sourcingQuantitySet({ product, qty: 12 }));

  phone.dispatch(fillSourcingCart());

  expect(selectSourcingLines(phone.state)).toMatchObject([{ product: { supplierName: 'Hill Depot' }, qty: 12 }]);
});

test('an ordered item leaves the list', async () => {
  const { phone } = await createPhoneWithCola(5);
  phone.dispatch(fillSourcingCart());

  await orderCart(phone);

  expect(selectLowStockItems(phone.state)).toEqual([]);
});

test.each([
  ['2027-01-10T02:45:00.000Z', '2027-01-10T02:30:00.000Z'],
  ['2027-01-10T02:46:00.000Z', '2027-01-10T02:46:00.000Z'],
])('a refresh of stale candidates at %s leaves those of %s', async (now, expectedFetchedAt) => {
  const { phone } = await createPhoneWithCola(5);
  phone.dependencies.clock.setNow(now);

  await phone.dispatch(refreshStaleReorderCandidates());

  expect(selectReorderFetchedAt(phone.state)).toBe(expectedFetchedAt);
});
