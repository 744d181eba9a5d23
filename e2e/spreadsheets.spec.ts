import { readFile } from 'node:fs/promises';
import { createOwner } from './support/apiClient';
import { expect, findText, press, signIn, test } from './support/app';
import { chooseFile, kiotVietFile } from './support/spreadsheets';

test('a KiotViet file is imported, and its export imports back unchanged', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Thêm', 'tab');
  await press(page, 'Nhập, xuất Excel');

  await chooseFile(page, 'Chọn tệp', kiotVietFile);
  await press(page, 'Lưu 4 mặt hàng');
  await expect(findText(page, 'Đã lưu 4 mặt hàng')).toBeVisible();
  await press(page, 'Xong');

  const download = page.waitForEvent('download');
  await press(page, /Danh sách hàng/);
  await chooseFile(page, 'Chọn tệp', await readFile(await (await download).path()));
  await expect(findText(page, 'Hàng trong tệp đã có đủ trong tiệm, không có gì thay đổi.')).toBeVisible();
});
