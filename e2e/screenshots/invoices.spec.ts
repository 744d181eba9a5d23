import type { Page } from '@playwright/test';
import { apiUrl } from '../support/addresses';
import { createOwner, type Owner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import {
  createSigningOwner,
  createSyncedSale,
  reviewSignatureRequest,
  submitSignatureRequest,
} from '../support/invoices';
import { capture, captureVariants, openDemoShop, switchToEnglish } from './capture';

const MAX_BLANK_IMAGE_BYTES = 20_000;

async function openInvoices(page: Page, owner: Owner): Promise<void> {
  await signIn(page, owner.phone);
  await press(page, 'Hóa đơn', 'tab');
}

async function scrollTo(page: Page, text: string | RegExp): Promise<void> {
  await findText(page, text).evaluate(element => element.scrollIntoView());
}

/** The browser's viewer exposes no loading state. Its blank page compresses to a far smaller image than an invoice. */
async function hasRenderedPdf(page: Page): Promise<boolean> {
  const image = await page.getByLabel(/^hoa-don/).screenshot();
  return image.length > MAX_BLANK_IMAGE_BYTES;
}

test('invoices of the demo shop', async ({ page }) => {
  await openDemoShop(page);
  await press(page, 'Hóa đơn', 'tab');
  await expect(findText(page, 'Công ty TNHH Xây dựng An Phú')).toBeVisible();
  await captureVariants(page, 'invoices');
  await press(page, 'Cài đặt hóa đơn');
  await capture(page, 'invoices-settings');
  await press(page, /^Chữ ký số/);
  await capture(page, 'signature-active');
  await press(page, 'Quay lại');
  await press(page, /An Phú/);
  await captureVariants(page, 'invoice-issued');
  await scrollTo(page, 'Hủy hóa đơn');
  await capture(page, 'invoice-issued-end');
  await press(page, 'Hủy hóa đơn');
  await capture(page, 'invoice-cancel');
  await press(page, 'Giữ lại');
  await press(page, /^Xem đơn bán/);
  await scrollTo(page, /^Muốn hủy đơn này/);
  await capture(page, 'sale-with-invoice');
  await press(page, 'Quay lại');
  await press(page, 'Xem bản in');
  await expect.poll(() => hasRenderedPdf(page), { timeout: 30_000 }).toBe(true);
  await capture(page, 'invoice-pdf');
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await press(page, 'Đã hủy', 'radio');
  await press(page, /Đã hủy/);
  await capture(page, 'invoice-cancelled');
  await press(page, 'Quay lại');
  await press(page, 'Tất cả', 'radio');
  await switchToEnglish(page);
  await press(page, 'Invoices', 'tab');
  await capture(page, 'invoices-english');
  await press(page, /An Phú/);
  await capture(page, 'invoice-english');
  await page.route('**/pdf', () => undefined);
  await press(page, 'View PDF');
  await capture(page, 'invoice-pdf-loading');
});

test('issuing', async ({ page }) => {
  const owner = await createSigningOwner();
  await createSyncedSale(owner);
  await owner.http.post('/dev/invoice-issuer', { phone: owner.phone, mode: 'pending' });
  await openInvoices(page, owner);
  await expect(findText(page, '1 đơn chưa có hóa đơn')).toBeVisible();
  await press(page, 'Xuất hóa đơn');
  await capture(page, 'invoice-sale-picker');
  await press(page, 'Ngày trước');
  await capture(page, 'invoice-sale-picker-empty');
  await press(page, 'Ngày sau');
  await press(page, /^Đơn A0001/);
  await capture(page, 'invoice-form');
  await press(page, 'Công ty', 'radio');
  await fill(page, 'Tên công ty, hộ kinh doanh', 'Công ty TNHH Xây dựng An Phú');
  await press(page, 'Ký và gửi cơ quan thuế');
  await capture(page, 'invoice-form-errors');
  await press(page, 'Cá nhân', 'radio');
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(false));
  await press(page, 'Ký và gửi cơ quan thuế');
  await capture(page, 'invoice-form-offline');
  await press(page, 'Xóa hóa đơn');
  await capture(page, 'invoice-draft-delete');
  await press(page, 'Giữ lại');
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(true));
  await capture(page, 'invoices-unsent');
  await press(page, /^Còn 1 hóa đơn chưa gửi/);
  await press(page, 'Ký và gửi cơ quan thuế');
  await expect(findText(page, /^Đã gửi, đang chờ/)).toBeVisible();
  await capture(page, 'invoice-pending');
  await owner.http.post('/dev/invoice-issuer', { phone: owner.phone, mode: 'reject' });
  await expect(findText(page, /^Cơ quan thuế từ chối/)).toBeVisible({ timeout: 30_000 });
  await capture(page, 'invoice-rejected');
  await press(page, 'Sửa người mua');
  await capture(page, 'invoice-edit-buyer');
});

test('payment sheet', async ({ page }) => {
  const owner = await createSigningOwner();
  await createSyncedSale(owner);
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await press(page, /Gạo ST25/);
  await press(page, 'Thanh toán');
  await press(page, 'Xuất hóa đơn điện tử', 'switch');
  await capture(page, 'invoice-payment');
  await press(page, /^Người mua/);
  await press(page, 'Công ty', 'radio');
  await capture(page, 'invoice-payment-buyer');
});

test('signature registration', async ({ page }) => {
  const owner = await createOwner();
  await openInvoices(page, owner);
  await expect(findText(page, 'Chưa có hóa đơn nào')).toBeVisible();
  await capture(page, 'invoices-empty');
  await press(page, 'Xuất hóa đơn');
  await captureVariants(page, 'signature-form');
  await press(page, 'Gửi đăng ký');
  await capture(page, 'signature-form-errors');
  await press(page, /^2 năm/, 'radio');
  await scrollTo(page, 'Chọn gói');
  await capture(page, 'signature-packages');
  await submitSignatureRequest(owner);
  await reviewSignatureRequest(owner, 'verify');
  await page.reload();
  await press(page, 'Hóa đơn', 'tab');
  await press(page, /đang được xác minh/);
  await capture(page, 'signature-verifying');
});

for (const [action, notice] of [
  ['reject', /bị từ chối/],
  ['activate', /hết hạn ngày/],
] as const) {
  test(`signature after ${action}`, async ({ page }) => {
    const owner = await createOwner();
    await submitSignatureRequest(owner);
    await reviewSignatureRequest(owner, action, 20);
    await openInvoices(page, owner);
    await press(page, notice);
    await capture(page, action === 'reject' ? 'signature-rejected' : 'signature-expiring');
  });
}

test('invoices loading and offline', async ({ page }) => {
  await page.route(`${apiUrl}/invoices*`, () => undefined);
  await openInvoices(page, await createSigningOwner());
  await capture(page, 'invoices-loading');
  await page.route(`${apiUrl}/invoices*`, route => route.abort());
  await press(page, 'Đã xuất', 'radio');
  await expect(findText(page, 'Thử lại')).toBeVisible();
  await capture(page, 'invoices-offline');
});

test('an invoice that fails to load', async ({ page }) => {
  await openDemoShop(page);
  await press(page, 'Hóa đơn', 'tab');
  await page.route(`${apiUrl}/invoices/*`, route => route.abort());
  await press(page, /An Phú/);
  await expect(findText(page, 'Thử lại')).toBeVisible();
  await capture(page, 'invoice-error');
});
