import type { Item } from '../src/shared/api/generated';
import { refreshReorderCandidates } from '../src/shared/redux/reorder/reorderOperations';
import { addCatalogProduct } from './server/catalog';
import { createSignedInPhone, type TestPhone } from './TestPhone';

/** Cola sells 2 cans a day and has `stock` left. Two suppliers offer it in cases of 12, the cheaper at 8,000 VND. */
export async function createPhoneWithCola(stock: number): Promise<{ phone: TestPhone; item: Item }> {
  const phone = await createSignedInPhone();
  const product = { name: 'Cola', unit: 'can', packName: 'case', barcode: '893001' };
  addCatalogProduct(phone.server, { ...product, supplierName: 'Hill Depot', priceVnd: 9_000 });
  addCatalogProduct(phone.server, { ...product, supplierName: 'River Depot', priceVnd: 8_000 });
  const item = await phone.addItem({ name: 'Cola', unit: 'can', barcodes: ['893001'], stock: stock + 6 });
  await phone.sell(item, 6);
  await phone.dispatch(refreshReorderCandidates());
  return { phone, item };
}
