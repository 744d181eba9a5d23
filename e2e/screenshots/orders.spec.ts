import type { Page } from '@playwright/test';
import { createItem, createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { saveCatalogProduct } from '../support/catalog';
import { deliverOrder, placeOrder } from '../support/orders';
import { capture, captureVariants, openDemoShop, scrollToEnd, switchToEnglish } from './capture';

async function scrollTo(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

test('sourcing cart', async ({ page, context }) => {
  const owner = await createOwner();
  await owner.http.post('/vouchers/claim', { code: 'LOC50' });
  await owner.http.post('/vouchers/claim', { code: 'TET5' });
  await signIn(page, owner.phone);
  await press(page, 'Nhập', 'tab');
  for (const name of [/^Thêm Coca-Cola/, /^Thêm Coca-Cola/, /^Thêm Coca-Cola/, /^Thêm Mì Hảo Hảo/]) {
    await press(page, name);
  }
  await press(page, /Xem giỏ/);
  await page
    .getByRole('button', { name: /^Sửa số lượng Mì/ })
    .last()
    .click();
  await fill(page, 'Số lượng', '100');
  await press(page, 'Xong');
  await captureVariants(page, 'sourcing-cart');
  await press(page, /^Lấy \d+/);
  await press(page, /Dùng phiếu giảm giá/);
  await capture(page, 'sourcing-cart-vouchers');
  await press(page, 'Dùng phiếu Nhập hàng Tết');
  await scrollTo(page, 'Giao tới');
  await capture(page, 'sourcing-cart-summary');
  await context.setOffline(true);
  await press(page, 'Đặt hàng');
  await capture(page, 'sourcing-cart-offline');
  await context.setOffline(false);
  await press(page, 'Đặt hàng');
  await expect(findText(page, 'Theo dõi đơn')).toBeVisible();
  await capture(page, 'sourcing-cart-placed');
  await press(page, 'Theo dõi đơn');
  await page
    .getByRole('button', { name: /NH-\d+/ })
    .last()
    .click();
  await capture(page, 'order-placed');
  await press(page, 'Hủy đơn');
  await capture(page, 'order-cancel');
  await press(page, 'Giữ lại');
  await press(page, 'Mua lại');
  await press(page, 'Xóa giỏ hàng');
  await capture(page, 'sourcing-cart-clear');
  await press(page, 'Xóa hết');
  await capture(page, 'sourcing-cart-empty');
});

test('purchase orders', async ({ page, context }) => {
  await openDemoShop(page);

  await press(page, /Đã giao/);
  await captureVariants(page, 'order-delivered');
  await scrollToEnd(page);
  await capture(page, 'order-delivered-end');
  await page
    .getByRole('button', { name: /^Đổi hàng trong kho/ })
    .first()
    .click();
  await capture(page, 'order-relink-items');
  await press(page, /Tính theo/);
  await capture(page, 'order-relink-factor');
  await press(page, 'Đóng');
  await press(page, 'Quay lại');
  await press(page, 'Xem hết: Đơn nhập đang chờ');
  await captureVariants(page, 'orders');
  await press(page, /NH-.*Đã hủy|Đã hủy.*NH-/);
  await capture(page, 'order-cancelled');
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await switchToEnglish(page);
  await context.setOffline(true);
  await press(page, /: Open orders$/);
  await capture(page, 'orders-offline-english');
  await press(page, /Shipping.*NH-/);
  await capture(page, 'order-offline-english');
});

test('order receipt', async ({ page }) => {
  const owner = await createOwner();
  await createItem(owner);
  await signIn(page, owner.phone);
  await press(page, 'Ưu đãi', 'tab');
  await capture(page, 'rewards-new-shop');
  await press(page, 'Lịch sử tích tem');
  await capture(page, 'stamp-history-empty');
  await press(page, 'Xem nhà phân phối');
  await press(page, /^Đơn nhập/);
  await capture(page, 'orders-empty');
  await deliverOrder(
    await placeOrder(
      owner,
      await saveCatalogProduct({ priceVnd: 210_000, unit: 'hộp', name: 'Bánh quy bơ hộp thiếc' }),
      120,
    ),
  );
  await page.reload();
  await press(page, /Đã giao/);
  await press(page, 'Đã nhận đủ hàng');
  await expect(findText(page, 'Xong')).toBeVisible();
  await capture(page, 'order-receipt');
  await press(page, 'Xong');
  await capture(page, 'order-received');
});

test('rewards', async ({ page, context }) => {
  await openDemoShop(page);
  await press(page, 'Ưu đãi', 'tab');
  await expect(findText(page, 'Nhập hàng Tết')).toBeVisible();
  await captureVariants(page, 'rewards');
  await scrollTo(page, 'Bạch kim');
  await capture(page, 'rewards-tiers');
  await press(page, 'Lịch sử tích tem');
  await capture(page, 'stamp-history');
  await press(page, 'Quay lại');
  await press(page, 'Xem hết: Phiếu giảm giá');
  await captureVariants(page, 'vouchers');
  await press(page, 'Nhập mã giảm giá');
  await fill(page, 'Mã giảm giá', 'SAIMA');
  await press(page, 'Nhận phiếu');
  await capture(page, 'voucher-code-error');
  await press(page, 'Đóng');
  await press(page, 'Quay lại');
  await switchToEnglish(page);
  await context.setOffline(true);
  await press(page, 'Rewards', 'tab');
  await capture(page, 'rewards-offline-english');
});

test('vouchers while loading', async ({ page }) => {
  await page.route('**/vouchers', () => undefined);
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Ưu đãi', 'tab');
  await press(page, 'Xem hết: Phiếu giảm giá');
  await capture(page, 'vouchers-loading');
});
