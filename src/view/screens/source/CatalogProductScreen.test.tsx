import { screen } from '@testing-library/react-native';
import { press, renderApp, setOnline } from '../../../../test/renderApp';
import { addCatalogProduct } from '../../../../test/server/catalog';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import type { CatalogProduct } from '../../../shared/api/generated';

async function openSourceWithOffers(): Promise<{ phone: TestPhone; product: CatalogProduct }> {
  const phone = await createSignedInPhone();
  const barcode = '8930000000001';
  const product = addCatalogProduct(phone.server, { name: 'Cola', barcode, priceVnd: 8000, minQty: 24 });
  addCatalogProduct(phone.server, { barcode, priceVnd: 9000, supplierName: 'Kho A' });
  addCatalogProduct(phone.server, { barcode, priceVnd: 7500, supplierName: 'Kho B' });
  await renderApp(phone);
  await press('Source', 'tab');
  await screen.findByText('Cola');
  return { phone, product };
}

async function expectOffersCheapestFirst(): Promise<void> {
  const [firstOffer, secondOffer] = await screen.findAllByRole('button', { name: /^Kho / });
  expect(firstOffer).toHaveTextContent(/^Kho B7\.500\s₫\/lon500\s₫ less/);
  expect(secondOffer).toHaveTextContent(/^Kho A9\.000\s₫\/lonThùng/);
}

test("other suppliers' prices are listed cheapest first", async () => {
  await openSourceWithOffers();

  await press(/^Cola/);

  await expectOffersCheapestFirst();
});

test('offline, the cached offers are listed cheapest first', async () => {
  const { phone } = await openSourceWithOffers();
  await setOnline(phone, false);

  await press(/^Cola/);

  await expectOffersCheapestFirst();
});

test("an offer can be opened and added at its supplier's price", async () => {
  await openSourceWithOffers();
  await press(/^Cola/);

  await press(/^Kho B/);
  await screen.findByRole('heading', { name: 'Coca-Cola lon 320ml' });
  await press('Add to cart');

  expect(screen.getByRole('button', { name: /^Edit the quantity of Coca-Cola.*now 12$/ })).toBeOnTheScreen();
});

test('a product that became inactive cannot be added', async () => {
  const { phone, product } = await openSourceWithOffers();
  phone.server.catalogProducts.set(product.id, { ...product, active: false });

  await press(/^Cola/);

  expect(await screen.findByText('This supplier no longer sells this product.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add to cart' })).not.toBeOnTheScreen();
});
