import type { Page } from '@playwright/test';
import { createItem, createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore } from './capture';

async function tapTiles(page: Page, tileIndexes: number[]): Promise<void> {
  for (const index of tileIndexes) {
    await page.getByRole('button', { name: /\d\s₫/ }).filter({ visible: true }).nth(index).click();
  }
}

test('sell', async ({ page }) => {
  await openDemoShop(page);
  await press(page, 'Bán', 'tab');
  await tapTiles(page, [0, 0, 0, 1, 2, 2]);
  await captureVariants(page, 'sell');
  await fill(page, 'Tìm tên hàng', 'banh trang tron');
  await capture(page, 'sell-no-matches');
  await press(page, 'Bán món lẻ');
  await fill(page, 'Đơn giá', '15k');
  await capture(page, 'sell-free-text');
  await press(page, 'Thêm vào đơn');
  await press(page, /^Xem đơn/);
  await capture(page, 'sell-cart');
  await press(page, /^Sửa số lượng/);
  await capture(page, 'sell-edit-line');
  await press(page, 'Xong');
  await press(page, 'Thanh toán');
  await captureVariants(page, 'sell-payment');
  await press(page, 'Đã nhận tiền, xong đơn');
  await capture(page, 'sell-success');
});

test('products', async ({ page }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Hàng của tiệm');
  await captureVariants(page, 'products');
  await tapTiles(page, [1]);
  await capture(page, 'product-edit');
  await press(page, 'Kiểm kho');
  await capture(page, 'product-stock-count');
  await press(page, 'Đóng');
  await press(page, /^Hình mặt hàng/);
  await capture(page, 'product-picture');
  await press(page, 'Đóng');
  await press(page, 'Quay lại');
  await press(page, 'Thêm mặt hàng');
  await press(page, 'Lưu mặt hàng');
  await capture(page, 'product-new-errors');
});

test('sales', async ({ page }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Đơn đã bán');
  await press(page, /^Hôm nay/);
  await capture(page, 'sales-choose-day');
  await press(page, 'Đóng');
  await press(page, 'Ngày trước');
  await expect(findText(page, /^Đơn Z/)).toBeVisible();
  await captureVariants(page, 'sales');
  await press(page, /^Đơn Z/);
  await capture(page, 'sale-detail');
  await press(page, 'Hủy đơn');
  await capture(page, 'sale-void');
});

test('offline and rejected sales', async ({ page, context }) => {
  const owner = await createOwner();
  await createItem(owner, {
    name: 'Sữa tươi tiệt trùng có đường thùng 48 hộp 180ml',
    unit: 'thùng',
    sellPriceVnd: 1_250_000_000,
  });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await tapTiles(page, [0]);
  await context.setOffline(true);
  await capture(page, 'sell-offline');
  await press(page, 'Tiền mặt');
  await capture(page, 'sell-sold');
  await openFromMore(page, 'Đơn đã bán');
  await expect(findText(page, /^Đã bán/)).toBeHidden();
  await capture(page, 'sales-offline');
  await press(page, 'Quay lại');
  await press(page, /^Đồng bộ/);
  await capture(page, 'outbox-pending');
  const rejection = { error: { code: 'sale_too_large', message: 'lines total too much' } };
  await page.route('**/sales/sync', route =>
    route.fulfill({ status: 400, json: rejection, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await context.setOffline(false);
  await expect(findText(page, 'Gửi lại')).toBeVisible();
  await capture(page, 'outbox-rejected');
});
