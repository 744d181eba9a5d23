import { createSignedInPhone } from '../../../../test/TestPhone';
import type { Item } from '../../api/generated';
import type { RootState } from '../rootReducer';
import { createItemRecord } from './createItemRecord';
import { selectBarcodeMatch, selectItemsByBarcodeKey } from './itemBarcodes';

const BARCODE = '8930000000011';

/** The last of 1,000 items, none of which is indexed yet, has `fields` and the id `last`. */
async function createUnindexedState(fields: Partial<Item>): Promise<RootState> {
  const phone = await createSignedInPhone();
  const createItem = (id: string): Item => createItemRecord(id, { name: id, unit: 'can', sellPriceVnd: 1, vatRate: 0 });
  for (let index = 1; index < 1000; index++) {
    phone.serverShop.put('items', { ...createItem(`item-${index}`), barcodes: [String(index)] });
  }
  phone.serverShop.put('items', { ...createItem('last'), ...fields });
  await phone.sync();
  return phone.state;
}

describe('before the barcodes are indexed', () => {
  test('a scan finds its item', async () => {
    const state = await createUnindexedState({ barcodes: [BARCODE] });

    expect(selectBarcodeMatch(state, BARCODE)?.item.id).toBe('last');
  });

  test('a scan does not wait for the index', async () => {
    const state = await createUnindexedState({ barcodes: [BARCODE] });

    selectBarcodeMatch(state, BARCODE);

    expect(selectItemsByBarcodeKey.advance(state)).toBe(true);
  });

  test('a scan finds a selling unit', async () => {
    const sellingUnit = { unit: 'case', factor: 24, sellPriceVnd: 240_000, barcodes: [BARCODE] };
    const state = await createUnindexedState({ sellingUnits: [sellingUnit] });

    expect(selectBarcodeMatch(state, BARCODE)?.sellingUnit?.unit).toBe('case');
  });

  test.each([
    ['012345678905', '0012345678905'],
    ['0012345678905', '012345678905'],
  ])('the UPC-A code %s is found as %s', async (storedBarcode, scannedBarcode) => {
    const state = await createUnindexedState({ barcodes: [storedBarcode] });

    expect(selectBarcodeMatch(state, scannedBarcode)?.item.id).toBe('last');
  });

  test('a barcode with another digit in front finds nothing', async () => {
    const state = await createUnindexedState({ barcodes: ['012345678905'] });

    expect(selectBarcodeMatch(state, '9012345678905')).toBeUndefined();
  });

  test('a deleted item is not found', async () => {
    const state = await createUnindexedState({ barcodes: [BARCODE], deleted: true });

    expect(selectBarcodeMatch(state, BARCODE)).toBeUndefined();
  });
});
