import { createSignedInPhone } from '../../../../test/TestPhone';
import { addBarcode } from './itemOperations';
import { selectItem } from './itemSelectors';

const BARCODE = '8930000000011';

test('a barcode added to the base unit keeps the earlier ones', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ barcodes: ['8930000000028'] });

  await phone.dispatch(addBarcode(item, 'bag', BARCODE));

  expect(selectItem(phone.state, item.id)?.barcodes).toEqual(['8930000000028', '8930000000011']);
});

test('an item without a price takes no barcode', async () => {
  const phone = await createSignedInPhone();
  const item = { ...(await phone.addItem()), needsPrice: true };

  await expect(phone.dispatch(addBarcode(item, 'bag', BARCODE))).rejects.toMatchObject({ code: 'item_needs_price' });
});

test('a unit with 20 barcodes takes no more', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem({ barcodes: Array.from({ length: 20 }, (_, index) => `code-${index}`) });

  await expect(phone.dispatch(addBarcode(item, 'bag', BARCODE))).rejects.toMatchObject({
    code: 'barcode_limit_reached',
  });
});
