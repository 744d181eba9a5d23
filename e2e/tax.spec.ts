import { createItem, createOwner, createSaleInput } from './support/apiClient';
import { expect, findText, press, signIn, test } from './support/app';

test("Home, Revenue, Tax help and the accountant's ticket show the same revenue", async ({ page }) => {
  const owner = await createOwner();
  await owner.http.post('/sales/sync', { sales: [createSaleInput(await createItem(owner), 3)] });
  await signIn(page, owner.phone);
  await expect(page.getByLabel(/^Doanh thu hôm nay: 330\.000/)).toBeVisible();

  await press(page, 'Xem chi tiết doanh thu');
  await expect(page.getByLabel(/^7 ngày qua: 330\.000/)).toBeVisible();

  await press(page, 'Thêm', 'tab');
  await press(page, 'Hỗ trợ thuế');
  await expect(page.getByLabel(/^Doanh thu từ đầu năm: 330\.000/)).toBeVisible();

  await press(page, /^Kê khai thuế/);
  await press(page, 'Gửi yêu cầu');
  await expect(findText(page, /Doanh thu: 330\.000/)).toBeVisible();
});
