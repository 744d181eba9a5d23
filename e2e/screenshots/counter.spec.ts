import type { Page } from '@playwright/test';
import { createItem, createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore, switchToEnglish } from './capture';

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
  await press(page, 'Bỏ đơn');
  await capture(page, 'sell-clear');
  await press(page, 'Giữ lại');
  await press(page, 'Thanh toán');
  await press(page, /^200\.000/);
  await press(page, /^200\.000/);
  await captureVariants(page, 'sell-payment');
  await press(page, 'Đã nhận tiền, xong đơn');
  await capture(page, 'sell-success');
});

test('products', async ({ page, context }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Hàng của tiệm');
  await captureVariants(page, 'products');
  await tapTiles(page, [1]);
  await capture(page, 'product-edit');
  await press(page, /^Hình mặt hàng/);
  await capture(page, 'product-picture');
  await press(page, 'Đóng');
  // The demo shop is shared, so its changes stay on this page's device.
  await context.setOffline(true);
  await press(page, 'Xóa mặt hàng');
  await capture(page, 'product-delete');
  await press(page, 'Giữ lại');
  await press(page, 'Kiểm kho');
  await fill(page, 'Số đếm được', '21');
  await capture(page, 'product-stock-count');
  await press(page, 'Lưu số đã đếm');
  await press(page, 'Quay lại');
  await press(page, 'Thêm');
  await press(page, 'Lưu mặt hàng');
  await capture(page, 'product-new-errors');
});

test('sales', async ({ page, context }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Đơn đã bán');
  await press(page, /^Hôm nay/);
  await capture(page, 'sales-choose-day');
  await press(page, 'Đóng');
  // Yesterday's demo sales have invoices, which rule out a void.
  await press(page, 'Ngày trước');
  await press(page, 'Ngày trước');
  await expect(findText(page, /^Đơn Z/)).toBeVisible();
  await captureVariants(page, 'sales');
  await press(page, /^Đơn Z/);
  await capture(page, 'sale-detail');
  await press(page, 'Hủy đơn');
  await capture(page, 'sale-void');
  await context.setOffline(true);
  await press(page, 'Bấm nhầm', 'radio');
  await press(page, 'Hủy đơn này');
  await capture(page, 'sale-voided');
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

async function openStockedShop(page: Page): Promise<void> {
  const owner = await createOwner();
  await createItem(owner, {
    name: 'Nước mắm Đệ Nhị chai 900ml',
    unit: 'chai',
    sellPriceVnd: 38_000,
    vatRate: 8,
    picture: 'sauce',
    stock: 20,
  });
  await createItem(owner, {
    name: 'Bia Sài Gòn',
    unit: 'lon',
    sellPriceVnd: 13_000,
    picture: 'beer',
    barcodes: ['8930000000011'],
    sellingUnits: [
      { unit: 'lốc', factor: 6, sellPriceVnd: 75_000, barcodes: [] },
      { unit: 'thùng', factor: 24, sellPriceVnd: 290_000, barcodes: ['8930000000028'] },
    ],
    stock: 96,
  });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await expect(findText(page, 'Bia Sài Gòn')).toBeVisible();
}

function scanBarcode(page: Page, barcode: string): Promise<void> {
  return page.evaluate(value => window.fakes.barcodeScanner.scan(value), barcode);
}

test('scanner', async ({ page }) => {
  await openStockedShop(page);
  await press(page, 'Quét mã vạch');
  await capture(page, 'scanner');
  await scanBarcode(page, '8930000000028');
  await capture(page, 'scanner-scanned');
  await page.evaluate(() => window.fakes.barcodeScanner.camera?.onUnavailable());
  await capture(page, 'scanner-unavailable');
  await press(page, 'Thử lại');
  await expect(findText(page, 'Không mở được máy ảnh')).toBeHidden();
  await scanBarcode(page, '8930000000035');
  await capture(page, 'scanner-unknown-barcode');
  await press(page, 'Gắn mã vào hàng đã có');
  await capture(page, 'scanner-link-barcode');
  await press(page, /^Nước mắm.* chai/);
  await page.evaluate(() => (window.fakes.barcodeScanner.isPermitted = false));
  await press(page, 'Quét mã vạch');
  await capture(page, 'scanner-denied');
  await press(page, 'Đóng');
  await openFromMore(page, 'Hàng của tiệm');
  await press(page, /^Bia Sài Gòn/);
  await fill(page, 'Mã vạch của lốc', '8930000000011');
  await press(page, 'Lưu mặt hàng');
  await capture(page, 'product-selling-units');
});

test('units, discounts, transfer and receipt', async ({ page }) => {
  await openStockedShop(page);
  await press(page, 'Chọn đơn vị của Bia Sài Gòn');
  await capture(page, 'sell-units');
  await press(page, /^1 thùng/);
  await press(page, /^Nước mắm/);
  await press(page, /^Xem đơn/);
  await press(page, /^Sửa số lượng/);
  await press(page, '5%', 'radio');
  await press(page, 'Xong');
  await press(page, /^Giảm giá cả đơn/);
  await fill(page, 'Số tiền giảm', '3.500');
  await capture(page, 'sell-discount');
  await press(page, 'Xong');
  await captureVariants(page, 'sell-cart-discounts');
  await press(page, 'Để chờ');
  await press(page, /^Đơn chờ/);
  await capture(page, 'sell-saved-carts');
  await press(page, /^Bia Sài Gòn, /);
  await press(page, 'Thanh toán');
  await press(page, /^200\.000/);
  await capture(page, 'sell-payment-short');
  await press(page, 'Chuyển khoản', 'radio');
  await capture(page, 'sell-transfer-no-account');
  await press(page, 'Thêm tài khoản ngân hàng');
  await press(page, /^Ngân hàng:/);
  await capture(page, 'bank-account-banks');
  await press(page, /^MB Bank/, 'radio');
  await fill(page, 'Số tài khoản', '0000123456789');
  await fill(page, 'Tên chủ tài khoản', 'NGUYEN THI BA');
  await capture(page, 'bank-account');
  await press(page, 'Lưu tài khoản');
  await capture(page, 'sell-transfer');
  await press(page, 'Đã nhận tiền, xong đơn');
  await press(page, 'Gửi phiếu');
  await captureVariants(page, 'receipt');
  await Promise.all([page.waitForEvent('download'), press(page, 'Gửi PDF')]);
  await press(page, 'Máy in');
  await capture(page, 'printer-none');
  await page.evaluate(() => (window.fakes.printerTransport.failureCode = 'bluetooth_off'));
  await press(page, 'Tìm máy in');
  await capture(page, 'printer-search-error');
  await page.evaluate(() => (window.fakes.printerTransport.failureCode = undefined));
  await press(page, 'Tìm lại');
  await capture(page, 'printer-search');
  await press(page, 'PT-210');
  await press(page, '80 mm', 'radio');
  await capture(page, 'printer');
  await press(page, 'Quay lại');
  await page.evaluate(() => (window.fakes.printerTransport.failureCode = 'printer_unreachable'));
  await press(page, 'In phiếu');
  await expect(findText(page, /^Máy in không trả lời/)).toBeVisible();
  await capture(page, 'receipt-print-failed');
  await press(page, 'Quay lại');
  await press(page, 'Đơn đã bán');
  await press(page, /^Đơn B0001/);
  await capture(page, 'sale-detail-discounts');
});

test('sell in English', async ({ page }) => {
  await openStockedShop(page);
  await switchToEnglish(page);
  await press(page, 'Sell', 'tab');
  await press(page, /^Nước mắm/);
  await capture(page, 'sell-en');
  await press(page, 'Pay');
  await press(page, /^50\.000/);
  await capture(page, 'sell-payment-en');
  await press(page, 'Payment received');
  await press(page, 'Send receipt');
  await capture(page, 'receipt-en');
  await press(page, 'Back');
  await press(page, 'Sales');
  await capture(page, 'sales-en');
  await press(page, 'Summary');
  await capture(page, 'day-close-en');
});
