import { createItem, createOwner } from '../support/apiClient';
import { expect, findText, press, signIn, test } from '../support/app';
import { chooseFile, kiotVietFile } from '../support/spreadsheets';
import { capture, captureVariants, openFromMore, switchToEnglish } from './capture';

test('importing a file', async ({ page }) => {
  const owner = await createOwner();
  await createItem(owner, { name: 'Gạo ST25', unit: 'kg', sellPriceVnd: 30_000, stock: 40 });
  await signIn(page, owner.phone);
  await openFromMore(page, 'Nhập, xuất Excel');
  await captureVariants(page, 'spreadsheets');
  await press(page, /Mỗi tháng một tệp/);
  await capture(page, 'spreadsheets-month');
  await press(page, 'Đóng');
  await chooseFile(page, 'Chọn tệp', kiotVietFile);
  await expect(findText(page, 'Lưu 4 mặt hàng')).toBeVisible();
  await captureVariants(page, 'import-preview');
  await press(page, 'Dòng lỗi', 'radio');
  await capture(page, 'import-row-errors');
  await press(page, 'Các cột', 'radio');
  await capture(page, 'import-mapping');

  await page.route('**/item-imports', route => route.abort(), { times: 1 });
  await press(page, 'Lưu 4 mặt hàng');
  await expect(findText(page, 'Lưu tiếp')).toBeVisible();
  await capture(page, 'import-interrupted');
  await press(page, 'Lưu tiếp');
  await expect(findText(page, 'Đã lưu 4 mặt hàng')).toBeVisible();
  await capture(page, 'import-result');
});

test('unknown headers, in English', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await switchToEnglish(page);
  await press(page, 'More', 'tab');
  await press(page, 'My products');
  await capture(page, 'import-from-products-en');
  await press(page, 'Add products from Excel');
  await capture(page, 'spreadsheets-en');
  await chooseFile(page, 'Choose a file', Buffer.from('Món;Tiền\nMuối;5k'));
  await expect(findText(page, 'Choose another file')).toBeVisible();
  await capture(page, 'import-missing-columns-en');
  await press(page, /Sell price/);
  await capture(page, 'import-column-sheet-en');
});

test('progress, and exporting offline', async ({ page, context }) => {
  const rows = Array.from({ length: 1200 }, (_, index) => `Hàng ${index},5000`);
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, 'Nhập, xuất Excel');
  await context.setOffline(true);
  await press(page, /Ai nợ bao nhiêu/);
  await capture(page, 'spreadsheets-offline');
  await context.setOffline(false);
  await chooseFile(page, 'Chọn tệp', Buffer.from(['Tên hàng,Giá bán', ...rows].join('\n')));
  // The second batch gets no response, which holds the progress bar still.
  await page.route('**/item-imports', () => undefined);
  await page.route('**/item-imports', route => route.continue(), { times: 1 });
  await press(page, 'Lưu 1.200 mặt hàng');
  await expect(findText(page, '500 / 1.200')).toBeVisible();
  await capture(page, 'import-progress');
});
