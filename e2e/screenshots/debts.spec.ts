import { createItem, createOwner } from '../support/apiClient';
import { fill, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore, switchToEnglish } from './capture';

test('debt book', async ({ page }) => {
  await openDemoShop(page);
  await openFromMore(page, /^Sổ nợ/);
  await captureVariants(page, 'debts');
  await fill(page, 'Tìm tên, số điện thoại', 'bay');
  await capture(page, 'debts-no-matches');
  await press(page, 'Xóa chữ đang tìm');
  await press(page, /Chị Lan/);
  await captureVariants(page, 'debts-customer');
  await press(page, 'Ghi nợ cũ');
  await capture(page, 'debts-add-debt');
  await press(page, 'Đóng');
  await press(page, 'Thu nợ');
  await press(page, 'Chuyển khoản', 'radio');
  await capture(page, 'debts-repayment');
  await press(page, 'Đóng');
  await press(page, /^Trả tiền mặt/);
  await capture(page, 'debts-void-entry');
  await press(page, 'Giữ lại');
  await press(page, 'Nhắc nợ');
  await capture(page, 'debts-reminder');
});

test('end of day', async ({ page }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Tổng kết ngày');
  await captureVariants(page, 'day-close');
  await press(page, 'Quay lại');

  await switchToEnglish(page);
  await press(page, 'More', 'tab');
  await press(page, /^Debt book/);
  await capture(page, 'debts-english');
});

test('credit sale and return, offline', async ({ page, context }) => {
  const owner = await createOwner();
  await createItem(owner, { name: 'Sữa tươi Vinamilk có đường 180ml', unit: 'hộp', sellPriceVnd: 8_000, stock: 48 });
  await createItem(owner, { name: 'Gạo ST25 túi 5 kg', unit: 'túi', sellPriceVnd: 180_000, stock: 10 });
  await owner.http.patch('/shop', {
    bankAccount: { bankBin: '970436', accountNumber: '0000000000', holderName: 'NGUYEN THI BA' },
  });
  await signIn(page, owner.phone);
  await openFromMore(page, /^Sổ nợ/);
  await capture(page, 'debts-empty');
  await press(page, 'Thêm khách');
  await fill(page, 'Số điện thoại (không bắt buộc)', '09');
  await press(page, 'Lưu');
  await capture(page, 'debts-new-customer-errors');
  await fill(page, 'Số điện thoại (không bắt buộc)', '');
  await press(page, 'Đóng');
  await press(page, 'Quay lại');
  await press(page, 'Bán', 'tab');
  await context.setOffline(true);
  await press(page, /Gạo ST25.*₫/);
  await press(page, /Sữa tươi.*₫/);
  await press(page, 'Thanh toán');
  await press(page, 'Ghi nợ', 'radio');
  await fill(page, 'Tên khách ghi nợ', 'Chị Lan');
  await capture(page, 'credit-customer');
  await press(page, 'Thêm khách “Chị Lan”');
  await fill(page, 'Khách trả trước', '50k');
  await capture(page, 'credit-payment');
  await press(page, 'Ghi nợ, xong đơn');
  await capture(page, 'credit-success');
  await press(page, 'Đóng');
  await openFromMore(page, /^Sổ nợ/);
  await press(page, /Chị Lan/);
  await capture(page, 'debts-customer-offline');
  await press(page, 'Nhắc nợ');
  await capture(page, 'debts-reminder-qr');
  await press(page, 'Quay lại');
  await press(page, /^Mua hàng/);
  await press(page, 'Trả hàng');
  await press(page, /^Sửa số lượng Sữa/);
  await capture(page, 'return-quantity');
  await press(page, 'Đóng');
  await press(page, /^Thêm Gạo/);
  await captureVariants(page, 'return');
  await press(page, /^Nhận trả/);
  await page.getByText('Đã nhập lại kho').scrollIntoViewIfNeeded();
  await capture(page, 'return-saved');
});
