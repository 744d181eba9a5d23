import { randomUUID } from 'node:crypto';
import type { ChangePage, ShopItem } from '../src/shared/api/generated';
import { createItem, createOwner, createSaleInput } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';
import { saveCatalogProduct } from './support/catalog';

test('receiving 2 thùng of 24 and selling 1 lốc of 6 and 1 lon, all offline, leaves 41 lon', async ({
  page,
  context,
}) => {
  const owner = await createOwner();
  const sellingUnits = [
    { unit: 'lốc', factor: 6, sellPriceVnd: 60_000, barcodes: [] },
    { unit: 'thùng', factor: 24, sellPriceVnd: 230_000, barcodes: [] },
  ];
  const item = await createItem(owner, { name: 'Nước ngọt', unit: 'lon', sellPriceVnd: 11_000, sellingUnits });
  await signIn(page, owner.phone);
  await press(page, /1 mặt hàng/);
  await press(page, /Nước ngọt/);
  await context.setOffline(true);

  await press(page, 'Nhập thêm');
  await press(page, 'thùng 24 lon', 'radio');
  await fill(page, 'Số lượng mua', '2');
  await fill(page, 'Tổng tiền mua', '384k');
  await press(page, 'Nhập vào kho');
  await expect(findText(page, 'Đã nhập 2 thùng')).toBeVisible();
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await press(page, 'Bán', 'tab');
  await press(page, /^(?!Chọn).*Nước ngọt/);
  await press(page, 'Chọn đơn vị của Nước ngọt');
  await press(page, /1 lốc/);
  await press(page, 'Tiền mặt');
  await press(page, 'Thêm', 'tab');
  await press(page, 'Hàng của tiệm');

  await expect(findText(page, /41 lon/)).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await owner.http.get<ShopItem>(`/items/${item.id}`)).data.stock).toBe(41);
});

test('the reorder list gives a cart that passes checkout', async ({ page }) => {
  const owner = await createOwner();
  const barcode = randomUUID();
  await saveCatalogProduct({ barcode, supplierName: 'Kho Giá Cao', priceVnd: 9_000 });
  await saveCatalogProduct({ barcode, supplierName: 'Kho Giá Rẻ', priceVnd: 8_000, packSize: 24, minQty: 48 });
  const item = await createItem(owner, { name: 'Nước ngọt', unit: 'lon', barcodes: [barcode], stock: 10 });
  await owner.http.post('/sales/sync', { sales: [createSaleInput(item, 6)] });
  await signIn(page, owner.phone);

  await press(page, /Sắp hết/);
  await press(page, 'Cho vào giỏ');
  await press(page, 'Đặt hàng');

  await expect(page.getByRole('button', { name: 'Theo dõi đơn' })).toBeVisible();
  const { records } = (await owner.http.get<ChangePage>('/changes')).data;
  expect(records.purchaseOrders).toMatchObject([
    { supplierName: 'Kho Giá Rẻ', lines: [{ qty: 48 }], totalVnd: 384_000 },
  ]);
});
