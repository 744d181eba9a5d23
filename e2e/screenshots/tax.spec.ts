import type { Page } from '@playwright/test';
import { getBusinessDate, getQuarter } from '@tiemloc/domain';
import { createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore, switchToEnglish } from './capture';

async function captureSheet(page: Page, buttonName: string | RegExp, name: string): Promise<void> {
  await press(page, buttonName);
  await capture(page, name);
  await press(page, 'Đóng');
}

test('revenue', async ({ page }) => {
  await openDemoShop(page);

  await press(page, 'Xem chi tiết doanh thu');
  await captureVariants(page, 'revenue');
  await findText(page, /^Đã bán/).waitFor();
  await page
    .getByText(/^Đã bán/)
    .last()
    .evaluate(element => element.scrollIntoView());
  await capture(page, 'revenue-best-sellers');
  await findText(page, 'Lãi bán hàng').evaluate(element => element.scrollIntoView());
  await capture(page, 'revenue-profit');
  await press(page, 'Ngày', 'radio');
  await capture(page, 'revenue-day');
  await press(page, 'Tháng', 'radio');
  await capture(page, 'revenue-month');
  await captureSheet(page, /^Chọn thời gian/, 'revenue-periods');
});

test('tax help', async ({ page }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Hỗ trợ thuế');
  await captureVariants(page, 'tax');
  await captureSheet(page, /Hạn báo doanh thu/, 'tax-deadlines');
  await captureSheet(page, 'Đổi kỳ', 'tax-periods');
  await captureSheet(page, 'Cách tính', 'tax-calculation-exempt');
  await captureSheet(page, 'Xuất sổ', 'tax-book');
  await captureSheet(page, /^Ngành chính/, 'tax-activity-group');
  await capture(page, 'tax-settings');
  await press(page, /^Kê khai thuế/);
  await capture(page, 'tax-request');
  await press(page, 'Quay lại');
  await switchToEnglish(page);
  await press(page, 'View revenue details');
  await capture(page, 'revenue-english');
  await press(page, 'More', 'tab');
  await press(page, 'Tax help');
  await page.getByText('Revenue this year').scrollIntoViewIfNeeded();
  await capture(page, 'tax-english');
});

test('a new shop, near and above the threshold, and as a company', async ({ page }) => {
  const [year, quarterNumber] = getQuarter(getBusinessDate(new Date())).split('-Q');
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Xem chi tiết doanh thu');
  await capture(page, 'revenue-empty');
  await openFromMore(page, 'Hỗ trợ thuế');
  for (const [name, amountText] of Object.entries({ near: '850.000.000', above: '2.555.000.000' })) {
    await press(page, /^Doanh thu ngoài ứng dụng/);
    await fill(page, `Quý ${quarterNumber}/${year}`, amountText);
    await capture(page, 'tax-outside-revenue');
    await press(page, 'Lưu');
    await expect(page.getByRole('dialog')).toBeHidden();
    await findText(page, 'Doanh thu từ đầu năm').scrollIntoViewIfNeeded();
    await capture(page, `tax-${name}`);
  }
  await captureSheet(page, 'Cách tính', 'tax-calculation');
  await press(page, /^Tiệm đăng ký là/);
  await capture(page, 'tax-regime');
  await press(page, /^Công ty/, 'radio');
  await findText(page, 'Doanh thu từ đầu năm').scrollIntoViewIfNeeded();
  await capture(page, 'tax-company');
});

test('tax help before the rules are cached', async ({ page }) => {
  await page.route('**/tax/rules', route => route.abort());
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, 'Hỗ trợ thuế');
  await expect(page.getByRole('button', { name: 'Thử lại' })).toBeVisible();
  await capture(page, 'tax-offline');
});

test('tax help while loading', async ({ page }) => {
  await page.route('**/tax/rules', () => undefined);
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, 'Hỗ trợ thuế');
  await capture(page, 'tax-loading');
});
