import { createItem, createOwner, createPhoneNumber, createSaleInput } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import {
  capture,
  captureLargeText,
  captureVariants,
  openDemoShop,
  openFromMore,
  scrollToEnd,
  switchToEnglish,
} from './capture';
import { withFailingRequests, withoutNetwork, withPendingRequests } from './requestStates';

test('sign in', async ({ page }) => {
  await page.goto('/');
  await press(page, 'English');
  await press(page, 'Send code');
  await capture(page, 'sign-in-invalid-en');
  await press(page, 'Tiếng Việt');
  await fill(page, 'Số điện thoại', createPhoneNumber().replace('+84', '0'));
  await captureVariants(page, 'sign-in');
  await withoutNetwork(page, async () => {
    await press(page, 'Nhận mã');
    await capture(page, 'sign-in-offline');
  });
  await press(page, 'Nhận mã');
  await fill(page, 'Mã đăng nhập', '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-code-error');
  await page.evaluate(() => window.fakes.clock.setNow(new Date(Date.now() + 60_000)));
  await expect(findText(page, 'Gửi lại mã')).toBeVisible();
  await fill(page, 'Mã đăng nhập', '482');
  await capture(page, 'sign-in-code');
});

test("a new owner's first day", async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await capture(page, 'shop-setup');
  await press(page, 'Mở tiệm');
  await capture(page, 'shop-setup-errors');
  await fill(page, 'Tên tiệm', 'Tạp hóa Cô Ba');
  await fill(page, 'Tên chủ tiệm', 'cô Ba');
  await press(page, /Tỉnh, thành phố/);
  await capture(page, 'shop-setup-province');
  await fill(page, 'Tìm theo tên mới hoặc tên cũ', 'Hà Tây');
  await capture(page, 'shop-setup-province-no-match');
  await press(page, 'Xóa chữ đang tìm');
  await press(page, 'Hà Nội', 'radio');
  await fill(page, 'Địa chỉ nhận hàng', '12 Hàng Bạc, Hoàn Kiếm');
  await press(page, 'Dùng số khác');
  await capture(page, 'discard-dialog');
  await press(page, 'Nhập tiếp');
  await press(page, 'Mở tiệm');
  await expect(findText(page, 'Bán đơn đầu tiên')).toBeVisible();
  await capture(page, 'home-empty');
  await press(page, /Thêm hàng của tiệm/);
  await fill(page, 'Tên hàng', 'Mì Hảo Hảo');
  await fill(page, 'Giá bán', '5');
  await capture(page, 'first-product');
  await press(page, 'Thêm ba số 0');
  await press(page, 'Lưu mặt hàng');
  await capture(page, 'home-first-product');
  await press(page, /Bán đơn đầu tiên/);
  await press(page, /^Mì Hảo Hảo/);
  await press(page, 'Tiền mặt');
  await press(page, 'Tiệm', 'tab');
  await capture(page, 'home-first-sale');
  await press(page, 'Nhập', 'tab');
  await press(page, /^Thêm Coca-Cola/);
  await press(page, /Xem giỏ/);
  await press(page, 'Đặt hàng');
  await expect(findText(page, 'Theo dõi đơn')).toBeVisible();
  await capture(page, 'first-order');
  await press(page, 'Theo dõi đơn');
  await press(page, 'Quay lại');
  await press(page, 'Tiệm', 'tab');
  await capture(page, 'home-first-order');
});

test('home, more and settings', async ({ page }) => {
  await openDemoShop(page);
  await captureVariants(page, 'home');
  await page.setViewportSize({ width: 320, height: 640 });
  await scrollToEnd(page);
  await capture(page, 'home-end');
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, 'Thêm', 'tab');
  await captureVariants(page, 'more');
  await scrollToEnd(page);
  await capture(page, 'more-end');
  await press(page, 'Cài đặt');
  await captureVariants(page, 'settings');
  await press(page, 'Đăng xuất');
  await capture(page, 'settings-sign-out');
  await press(page, 'Ở lại');
  await press(page, /Tạp hóa Hạnh Phát/);
  await capture(page, 'shop-profile');
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await switchToEnglish(page);
  await capture(page, 'home-en');
  await press(page, 'More', 'tab');
  await capture(page, 'more-en');
  await press(page, 'Settings');
  await capture(page, 'settings-en');
});

test('long names and large amounts', async ({ page }) => {
  const owner = await createOwner();
  const item = await createItem(owner, { sellPriceVnd: 98_765_000 });
  await owner.http.post('/sales/sync', { sales: [createSaleInput(item, 12)] });
  await signIn(page, owner.phone);
  await openFromMore(page, /Tạp hóa Mẫu/);
  await fill(page, 'Tên tiệm', 'Cửa hàng bách hóa tổng hợp Nguyễn Thị Phương Thảo chi nhánh 2');
  await fill(page, 'Tên chủ tiệm', 'Nguyễn Hoàng Thị Phương Thảo');
  await press(page, 'Lưu');
  await expect(findText(page, 'Sổ sách')).toBeVisible();
  await expect(findText(page, /^Đã lưu/)).toBeHidden();
  await page.setViewportSize({ width: 320, height: 640 });
  await capture(page, 'more-long-names');
  await press(page, 'Tiệm', 'tab');
  await capture(page, 'home-long-names');
  await captureLargeText(page, 'home-long-names');
});

test('the first download on a new phone', async ({ page }) => {
  const { phone } = await createOwner();
  await withPendingRequests(page, /^\/changes$/, async () => {
    await signIn(page, phone);
    await capture(page, 'home-loading');
    await press(page, 'Hỗ trợ');
    await capture(page, 'support-loading');
    await press(page, 'Quay lại');
    await openFromMore(page, /Đối tác trưng bày/);
    await capture(page, 'display-loading');
  });
});

test('sync states', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, /^Đồng bộ/);
  await capture(page, 'outbox-empty');
  await withFailingRequests(page, /^\/changes$/, async () => {
    await press(page, 'Đồng bộ ngay');
    await expect(page.getByRole('alert')).toBeVisible();
    await capture(page, 'outbox-error');
  });
  await press(page, 'Quay lại');
  await withoutNetwork(page, async () => {
    await press(page, 'Tiệm', 'tab');
    await capture(page, 'home-offline');
    await openFromMore(page, 'Văn khấn');
    await press(page, /^Lưu bài/);
    await press(page, 'Quay lại');
    await press(page, 'Cài đặt');
    await press(page, 'Đăng xuất');
    await page.getByRole('alertdialog').getByRole('button', { name: 'Đăng xuất' }).click();
    await expect(findText(page, 'Xem các mục này')).toBeVisible();
    await capture(page, 'settings-sign-out-blocked');
    await press(page, 'Xem các mục này');
    await capture(page, 'outbox-offline');
  });
});

test('an expired session', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await expect(findText(page, 'Bán đơn đầu tiên')).toBeVisible();
  await page.evaluate(() => window.fakes.tokenStorage.clear());
  await page.reload();
  await expect(findText(page, /^Cần nhập mã mới/)).toBeVisible();
  await capture(page, 'home-session-expired');
  await openFromMore(page, /^Đồng bộ/);
  await capture(page, 'outbox-session-expired');
  await press(page, 'Đăng nhập lại');
  await capture(page, 'renew-session');
});

test('a crash and unreadable storage', async ({ page }) => {
  // Both failures are reported, which would fail the test.
  await page.addInitScript(() => (window.reportError = () => undefined));
  await signIn(page, (await createOwner()).phone);
  await page.evaluate(() => Object.assign(window.fakes, { deviceInfo: undefined }));
  await openFromMore(page, 'Cài đặt');
  await expect(findText(page, 'Mở lại')).toBeVisible();
  await capture(page, 'crash');
  await page.addInitScript(() => Object.assign(IDBDatabase.prototype, { transaction: undefined }));
  await page.reload();
  await expect(findText(page, 'Chưa mở được sổ của tiệm')).toBeVisible();
  await capture(page, 'startup-error');
});
