import { createItem, createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, openDemoShop, openFromMore } from './capture';
import { withFailingRequests, withoutNetwork, withPendingRequests } from './requestStates';

test("a new shop's first product and first sale", async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, 'Hàng của tiệm');
  await capture(page, 'products-empty');
  await press(page, 'Quay lại');
  await press(page, 'Bán', 'tab');
  await capture(page, 'sell-empty');
  await press(page, 'Đơn đã bán');
  await capture(page, 'sales-empty');
  await press(page, 'Tổng kết');
  await capture(page, 'day-close-empty');
  await press(page, 'Quay lại');
  await press(page, 'Bán hàng');
  await press(page, 'Thêm mặt hàng đầu tiên');
  await fill(page, 'Tên hàng', 'Bánh mì');
  await fill(page, 'Giá bán', '5000');
  await capture(page, 'product-new');
  await press(page, 'Lưu mặt hàng');
  await press(page, /^Bánh mì/);
  await press(page, 'Tiền mặt');
  await capture(page, 'sell-first-sale');
});

test('the first download', async ({ page }) => {
  const owner = await createOwner();
  await withPendingRequests(page, /^\/changes/, async () => {
    await signIn(page, owner.phone);
    await press(page, 'Bán', 'tab');
    await capture(page, 'sell-loading');
    for (const [title, name] of [
      ['Hàng của tiệm', 'products-loading'],
      ['Sổ nợ', 'debts-loading'],
      ['Tổng kết ngày', 'day-close-loading'],
    ] as const) {
      await openFromMore(page, title);
      await capture(page, name);
      await press(page, 'Quay lại');
    }
  });
});

test('screens that wait for an index', async ({ page }) => {
  // Each step then uses the whole frame budget, and the remaining steps never run.
  await page.addInitScript(() => {
    const getNowMs = performance.now.bind(performance);
    let offsetMs = 0;
    performance.now = () => getNowMs() + (offsetMs += 5);
    window.requestIdleCallback = () => 0;
  });
  await openDemoShop(page);
  await openFromMore(page, 'Hàng của tiệm');
  await capture(page, 'products-loading-index');
  await press(page, 'Quay lại');
  await press(page, 'Bán', 'tab');
  await capture(page, 'sell-loading-index');
  await press(page, 'Quét mã vạch');
  await page.waitForFunction(() => window.fakes.barcodeScanner.camera);
  await page.evaluate(() => window.fakes.barcodeScanner.scan('8930000000035'));
  await press(page, 'Gắn mã vào hàng đã có');
  await fill(page, 'Tìm hàng của tiệm', 'mi');
  await capture(page, 'item-picker-loading-index');
});

test('a day that only the server has', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, 'Đơn đã bán');
  await press(page, /^Hôm nay/);
  for (let monthCount = 0; monthCount < 5; monthCount++) {
    await press(page, 'Tháng trước');
  }
  await withPendingRequests(page, /^\/sales$/, async () => {
    await press(page, /, 15\//);
    await capture(page, 'sales-loading');
  });
  await withFailingRequests(page, /^\/sales$/, async () => {
    await press(page, 'Ngày trước');
    await capture(page, 'sales-error');
  });
  await withoutNetwork(page, async () => {
    await press(page, 'Ngày trước');
    await capture(page, 'sales-error-offline');
  });
});

test('long names and billions of đồng', async ({ page }) => {
  const owner = await createOwner();
  for (const [variant, sellPriceVnd] of [
    ['có đường', 1_250_000_000],
    ['ít đường', 12_500_000],
  ] as const) {
    await createItem(owner, {
      name: `Sữa tươi tiệt trùng Vinamilk thùng 48 hộp ${variant}`,
      unit: 'thùng',
      sellPriceVnd,
    });
  }
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await press(page, /có đường/);
  await press(page, /ít đường/);
  await capture(page, 'long-sell');
  await press(page, /^Xem đơn/);
  await capture(page, 'long-cart');
  await press(page, 'Thanh toán');
  await capture(page, 'long-payment');
  await press(page, 'Ghi nợ', 'radio');
  await fill(page, 'Tên khách ghi nợ', 'Chị Nguyễn Thị Ngọc Phượng bán hủ tiếu đầu hẻm');
  await press(page, /^Thêm khách/);
  await press(page, 'Ghi nợ, xong đơn');
  await press(page, 'Gửi phiếu');
  await capture(page, 'long-receipt');
  await press(page, 'Quay lại');
  await press(page, 'Đơn đã bán');
  await capture(page, 'long-sales');
  await press(page, 'Tổng kết');
  await capture(page, 'long-day-close');
  await press(page, 'Quay lại');
  await press(page, /^Đơn B0001/);
  await expect(findText(page, 'Số đơn')).toBeVisible();
  await capture(page, 'long-sale-detail');
  await page.reload();
  await openFromMore(page, /^Sổ nợ/);
  await capture(page, 'long-debts');
  await press(page, /^Chị Nguyễn/);
  await capture(page, 'long-customer');
});
