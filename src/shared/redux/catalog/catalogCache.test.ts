import { addCatalogProduct } from '../../../../test/server/catalog';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { signOut } from '../session/signOut';
import { cacheProducts, MAX_CACHED_PRODUCTS, restoreCatalog } from './catalogCache';
import { selectCachedMatches, selectCachedProduct } from './catalogSelectors';

const PAGE_SIZE = 20;

test('a cached product is searchable after a restart', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(cacheProducts([addCatalogProduct(phone.server, { name: 'Đường cát' })]));

  await phone.restart();
  await phone.dispatch(restoreCatalog());

  expect(selectCachedMatches(phone.state, 'duong', null)).toMatchObject([{ name: 'Đường cát' }]);
});

test('a full cache evicts the least recently fetched product from storage', async () => {
  const phone = await createSignedInPhone();
  const oldProduct = addCatalogProduct(phone.server);
  await phone.dispatch(cacheProducts([oldProduct]));
  phone.dependencies.clock.setNow('2027-01-11T09:30:00+07:00');

  for (let count = 0; count < MAX_CACHED_PRODUCTS; count += PAGE_SIZE) {
    await phone.dispatch(cacheProducts(Array.from({ length: PAGE_SIZE }, () => addCatalogProduct(phone.server))));
  }
  await phone.restart();
  await phone.dispatch(restoreCatalog());

  expect(selectCachedProduct(phone.state, oldProduct.id)).toBeUndefined();
  expect(selectCachedMatches(phone.state, '', null)).toHaveLength(2000);
});

test('a product that was fetched as inactive leaves the cached matches', async () => {
  const phone = await createSignedInPhone();
  const product = addCatalogProduct(phone.server);
  await phone.dispatch(cacheProducts([product]));

  await phone.dispatch(cacheProducts([{ ...product, active: false }]));

  expect(selectCachedMatches(phone.state, '', null)).toEqual([]);
});

test('signing out removes the cache', async () => {
  const phone = await createSignedInPhone();
  await phone.dispatch(cacheProducts([addCatalogProduct(phone.server)]));

  await phone.dispatch(signOut());
  await phone.signIn();
  await phone.dispatch(restoreCatalog());

  expect(selectCachedMatches(phone.state, '', null)).toEqual([]);
});
