import { createOwner, createPhoneNumber } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore, switchToEnglish } from './capture';

test('sign in', async ({ page, context }) => {
  await page.goto('/');
  await fill(page, 'Số điện thoại', createPhoneNumber());
  await captureVariants(page, 'sign-in');
  await context.setOffline(true);
  await press(page, 'Nhận mã');
  await capture(page, 'sign-in-offline');
  await context.setOffline(false);
  await press(page, 'Nhận mã');
  await fill(page, 'Mã đăng nhập', '482');
  await capture(page, 'sign-in-code');
  await fill(page, 'Mã đăng nhập', '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'sign-in-code-error');
});

test('shop setup', async ({ page }) => {
  await signIn(page, createPhoneNumber());
  await capture(page, 'shop-setup');
  await press(page, 'Mở tiệm');
  await capture(page, 'shop-setup-errors');
  await press(page, /Tỉnh, thành phố/);
  await capture(page, 'shop-setup-province');
});

test('a new shop', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await expect(findText(page, 'Bán đơn đầu tiên')).toBeVisible();
  await capture(page, 'home-empty');
  await press(page, 'Bán', 'tab');
  await capture(page, 'sell-empty');
  await press(page, 'Đơn đã bán');
  await capture(page, 'sales-empty');
});

test('home, more and settings', async ({ page }) => {
  await openDemoShop(page);
  await captureVariants(page, 'home');
  await press(page, 'Thêm', 'tab');
  await captureVariants(page, 'more');
  await openFromMore(page, 'Cài đặt');
  await capture(page, 'settings');
  await press(page, 'Đăng xuất');
  await capture(page, 'settings-sign-out');
  await press(page, 'Ở lại');
  await press(page, /Tạp hóa Hạnh Phát/);
  await capture(page, 'shop-profile');
});

test('English', async ({ page }) => {
  await openDemoShop(page);
  await switchToEnglish(page);
  await capture(page, 'home-en');
  await press(page, 'Sell', 'tab');
  await capture(page, 'sell-en');
  await press(page, 'More', 'tab');
  await capture(page, 'more-en');
});
