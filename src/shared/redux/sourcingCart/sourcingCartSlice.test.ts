import { addCatalogProduct } from '../../../../test/server/catalog';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { selectSourcingLines } from './sourcingCartSelectors';
import { sourcingProductsReplaced, sourcingQuantitySet } from './sourcingCartSlice';

test('the cart survives a restart', async () => {
  const phone = await createSignedInPhone();
  const product = addCatalogProduct(phone.server);
  phone.dispatch(sourcingQuantitySet({ product, qty: 24 }));
  await phone.sync();

  await phone.restart();

  expect(selectSourcingLines(phone.state)).toEqual([{ product, qty: 24 }]);
});

test('replacing a snapshot reprices its line and adds no other product', async () => {
  const phone = await createSignedInPhone();
  const product = addCatalogProduct(phone.server, { priceVnd: 10_000 });
  phone.dispatch(sourcingQuantitySet({ product, qty: 12 }));

  phone.dispatch(sourcingProductsReplaced([{ ...product, priceVnd: 11_000 }, addCatalogProduct(phone.server)]));

  expect(selectSourcingLines(phone.state)).toMatchObject([{ product: { priceVnd: 11_000 }, qty: 12 }]);
});
