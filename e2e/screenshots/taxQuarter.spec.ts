// A new owner's quarter from the first order to the declaration, with long names and amounts in the billions.
import type { Page } from '@playwright/test';
import type { PurchaseOrder, PurchaseOrderList } from '../../src/shared/api/generated';
import { createItem, createOwner, createSaleInput, type Owner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { saveCatalogProduct } from '../support/catalog';
import { reviewSignatureRequest } from '../support/invoices';
import { deliverOrder } from '../support/orders';
import { capture, openFromMore, scrollToEnd } from './capture';

const PRODUCT_NAME = 'Yến sào Khánh Hòa thượng hạng chưng đường phèn hộp quà Tết 12 hũ × 70ml';
const SUPPLIER_NAME = 'Công ty Cổ phần Thương mại và Phân phối Đặc sản Nam Trung Bộ';
const BUYER_NAME = 'Công ty TNHH Một thành viên Đầu tư Xây dựng và Thương mại Hoàng Phương Nam';
const TAX_CODE = '079175009876';

async function captureWithEnd(page: Page, name: string): Promise<void> {
  await capture(page, name);
  await scrollToEnd(page);
  await capture(page, `${name}-end`);
}

async function orderWithVoucher(page: Page): Promise<PurchaseOrder[]> {
  await press(page, 'Nhập', 'tab');
  await fill(page, 'Tìm hàng, nhà phân phối', 'yen sao khanh hoa thuong hang');
  await press(page, `Thêm ${PRODUCT_NAME}`);
  await capture(page, 'quarter-source');
  await press(page, /^Yến sào/);
  await capture(page, 'quarter-product');
  await press(page, 'Xem giỏ');
  await press(page, /Dùng phiếu giảm giá/);
  await capture(page, 'quarter-vouchers');
  await press(page, 'Nhận phiếu Nhập hàng Tết');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithEnd(page, 'quarter-cart');
  const [response] = await Promise.all([
    page.waitForResponse(candidate => candidate.request().method() === 'POST' && candidate.url().endsWith('/orders')),
    press(page, 'Đặt hàng'),
  ]);
  await expect(findText(page, 'Theo dõi đơn')).toBeVisible();
  await capture(page, 'quarter-placed');
  await press(page, 'Theo dõi đơn');
  return ((await response.json()) as PurchaseOrderList).orders;
}

async function receiveOrder(page: Page): Promise<void> {
  await page.reload();
  await press(page, /Đã giao/);
  await captureWithEnd(page, 'quarter-order');
  await press(page, 'Đã nhận đủ hàng');
  await expect(findText(page, 'Xong')).toBeVisible();
  await capture(page, 'quarter-receipt');
  await press(page, 'Xong');
  await press(page, 'Quay lại');
  await press(page, 'Ưu đãi', 'tab');
  await capture(page, 'quarter-rewards');
  await press(page, 'Lịch sử tích tem');
  await capture(page, 'quarter-stamps');
  await press(page, 'Quay lại');
}

async function registerSignature(page: Page, owner: Owner): Promise<void> {
  await press(page, 'Hóa đơn', 'tab');
  await press(page, 'Xuất hóa đơn');
  await fill(page, 'Tên trên giấy phép kinh doanh', 'Hộ kinh doanh Tạp hóa và Đặc sản Nguyễn Thị Phương Thảo');
  await fill(page, 'Mã số thuế', TAX_CODE);
  await press(page, TAX_CODE, 'radio');
  await capture(page, 'quarter-signature-form');
  await press(page, /^1 năm/, 'radio');
  await press(page, 'Gửi đăng ký');
  await expect(findText(page, 'Các bước')).toBeVisible();
  await reviewSignatureRequest(owner, 'activate');
  await page.reload();
  await press(page, 'Hóa đơn', 'tab');
}

async function issueAndCancelInvoice(page: Page): Promise<void> {
  await expect(findText(page, /chưa có chữ ký số|chờ duyệt/)).toBeHidden();
  await press(page, 'Xuất hóa đơn');
  await press(page, /^Đơn A0001/);
  await press(page, 'Công ty', 'radio');
  await fill(page, 'Tên công ty, hộ kinh doanh', BUYER_NAME);
  await fill(page, 'Mã số thuế người mua', '0312345673');
  await fill(
    page,
    'Địa chỉ người mua',
    'Tầng 12, 1234/56 Đường Nguyễn Thị Minh Khai, Phường Bến Thành, TP. Hồ Chí Minh',
  );
  await capture(page, 'quarter-invoice-form');
  await press(page, 'Ký và gửi cơ quan thuế');
  await press(page, 'Gửi lại');
  await expect(findText(page, 'Hóa đơn 00000001')).toBeVisible();
  await captureWithEnd(page, 'quarter-invoice');
  await press(page, 'Hủy hóa đơn');
  await press(page, 'Đúng, hủy hóa đơn');
  await findText(page, /^Hóa đơn này đã hủy|^Chưa hủy được/).scrollIntoViewIfNeeded();
  await capture(page, 'quarter-invoice-cancelled');
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await capture(page, 'quarter-invoices');
}

async function declareTax(page: Page): Promise<void> {
  await openFromMore(page, 'Doanh thu');
  await captureWithEnd(page, 'quarter-revenue');
  await openFromMore(page, 'Hỗ trợ thuế');
  await capture(page, 'quarter-tax');
  await press(page, 'Cách tính');
  await capture(page, 'quarter-tax-calculation');
  await press(page, 'Đóng');
  await press(page, 'Xuất sổ');
  await Promise.all([page.waitForEvent('download'), press(page, 'Lưu hoặc gửi sổ')]);
  await press(page, /^Kê khai thuế/);
  await capture(page, 'quarter-tax-request');
  await press(page, 'Gửi yêu cầu');
  await expect(findText(page, 'Gửi yêu cầu')).toBeHidden();
  await capture(page, 'quarter-tax-ticket');
}

test("a new owner's tax quarter", async ({ page }) => {
  test.slow();
  const owner = await createOwner();
  await saveCatalogProduct({
    name: PRODUCT_NAME,
    supplierName: SUPPLIER_NAME,
    unit: 'hộp',
    priceVnd: 12_500_000,
    packSize: 120,
    minQty: 120,
  });
  const item = await createItem(owner, { name: PRODUCT_NAME, unit: 'hộp', sellPriceVnd: 18_900_000 });
  await owner.http.post('/sales/sync', { sales: [{ ...createSaleInput(item, 115), receiptNumber: 'A0001' }] });
  await signIn(page, owner.phone);

  await Promise.all((await orderWithVoucher(page)).map(deliverOrder));
  await receiveOrder(page);
  await registerSignature(page, owner);
  await issueAndCancelInvoice(page);
  await declareTax(page);
});
