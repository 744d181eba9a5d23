import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { CatalogProduct, ChangePage, ShopItem } from '../src/shared/api/generated';
import { createItem, createOwner } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';
import { saveCatalogProduct, type ProductFields } from './support/catalog';
import { createVoucher, deliverOrder, placeOrder } from './support/orders';

function saveUniqueProduct(fields: ProductFields = {}): Promise<CatalogProduct> {
  return saveCatalogProduct({ name: `Hàng ${randomUUID().slice(0, 8)}`, ...fields });
}

async function addToCart(page: Page, { name }: CatalogProduct): Promise<void> {
  await press(page, 'Nhập', 'tab');
  await fill(page, 'Tìm hàng, nhà phân phối', name);
  await press(page, `Thêm ${name}`);
}

test('Acceptance 2: a quantity of 10 with pack size 12 blocks checkout with a pack-size message', async ({ page }) => {
  const product = await saveUniqueProduct({ packSize: 12 });
  await signIn(page, (await createOwner()).phone);
  await addToCart(page, product);
  await press(page, /Xem giỏ/);

  await page
    .getByRole('button', { name: /^Sửa số lượng/ })
    .last()
    .click();
  await fill(page, 'Số lượng', '10');
  await press(page, 'Xong');

  await expect(findText(page, 'Cần đặt chẵn thùng, mỗi thùng 12 lon')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Đặt hàng' })).toBeDisabled();
});

test('Acceptance 3: two suppliers in the cart create two placed orders', async ({ page }) => {
  const owner = await createOwner();
  await signIn(page, owner.phone);
  await addToCart(page, await saveUniqueProduct({ supplierName: 'Kho Thử Một' }));
  await addToCart(page, await saveUniqueProduct({ supplierName: 'Kho Thử Hai' }));

  await press(page, /Xem giỏ/);
  await press(page, 'Đặt hàng');
  await press(page, 'Theo dõi đơn');

  await expect(findText(page, 'Đã đặt · 2')).toBeVisible();
  const { records } = (await owner.http.get<ChangePage>('/changes')).data;
  expect(records.purchaseOrders).toMatchObject([
    { supplierName: 'Kho Thử Một', status: 'placed' },
    { supplierName: 'Kho Thử Hai', status: 'placed' },
  ]);
});

test('Acceptance 4: cancelling a placed order returns its voucher', async ({ page }) => {
  const owner = await createOwner();
  const voucher = await createVoucher();
  await owner.http.post('/vouchers/claim', { code: voucher.code });
  await placeOrder(owner, await saveUniqueProduct(), 12, voucher.id);
  await signIn(page, owner.phone);
  await press(page, /Đại lý Mẫu/);

  await press(page, 'Hủy đơn');
  await press(page, 'Đúng, hủy đơn');

  await expect(findText(page, 'Đơn đã hủy')).toBeVisible();
  await press(page, 'Quay lại');
  await press(page, 'Ưu đãi', 'tab');
  await expect(page.getByRole('button', { name: 'Dùng phiếu Quà thử' })).toBeVisible();
});

test('Acceptance 5: receiving an order of 1,200,000 VND adds 2 stamps and the stock', async ({ page }) => {
  const owner = await createOwner();
  const barcode = randomUUID();
  const item = await createItem(owner, { barcodes: [barcode], stock: 5 });
  await deliverOrder(await placeOrder(owner, await saveUniqueProduct({ barcode, priceVnd: 10_000 }), 120));
  await signIn(page, owner.phone);
  await press(page, /Đại lý Mẫu/);

  await press(page, 'Đã nhận đủ hàng');

  await expect(findText(page, '+2 tem')).toBeVisible();
  expect((await owner.http.get<ShopItem>(`/items/${item.id}`)).data.stock).toBe(125);
});

test('Acceptance 6: a shop with 49 stamps shows Silver after an order that earns 1', async ({ page }) => {
  const owner = await createOwner();
  const product = await saveUniqueProduct({ priceVnd: 500_000, packSize: 1, minQty: 1 });
  const earlierOrder = await placeOrder(owner, product, 49);
  await deliverOrder(earlierOrder);
  await owner.http.post(`/orders/${earlierOrder.id}/receive`);
  await deliverOrder(await placeOrder(owner, product, 1));
  await signIn(page, owner.phone);
  await expect(findText(page, '49 tem')).toBeVisible();
  await press(page, /Đại lý Mẫu/);

  await press(page, 'Đã nhận đủ hàng');
  await press(page, 'Xong');
  await press(page, 'Quay lại');

  await expect(findText(page, 'Hạng Bạc')).toBeVisible();
});
