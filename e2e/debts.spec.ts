import type { ShopItem } from '../src/shared/api/generated';
import { createItem, createOwner, createSaleInput } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';

test('selling 150,000, taking 50,000 and later 60,000 leaves a debt of 40,000 and revenue of 150,000', async ({
  page,
}) => {
  const owner = await createOwner();
  await createItem(owner, { sellPriceVnd: 150_000, stock: 10 });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await press(page, /Rice 5kg/);
  await press(page, 'Thanh toán');
  await press(page, 'Ghi nợ', 'radio');
  await fill(page, 'Tên khách ghi nợ', 'Chị Lan');
  await press(page, 'Thêm khách “Chị Lan”');
  await fill(page, 'Khách trả trước', '50k');
  await press(page, 'Ghi nợ, xong đơn');
  await expect(findText(page, 'Tiền mặt, ghi nợ')).toBeVisible();
  await press(page, 'Đóng');

  await press(page, 'Thêm', 'tab');
  await press(page, /^Sổ nợ/);
  await press(page, /Chị Lan/);
  await press(page, 'Thu nợ');
  await fill(page, 'Số tiền khách trả', '60k');
  await press(page, 'Đã nhận tiền');

  await expect(page.getByLabel('Còn nợ: 40.000 ₫')).toBeVisible();
  await expect(findText(page, 'chưa đồng bộ')).toBeHidden();
  await page.reload();
  await expect(page.getByLabel('Doanh thu hôm nay: 150.000 ₫')).toBeVisible();
});

test('an offline return reaches the server and restocks the item', async ({ page, context }) => {
  const owner = await createOwner();
  const item = await createItem(owner, { stock: 10 });
  await owner.http.post('/sales/sync', { sales: [createSaleInput(item, 2)] });
  await signIn(page, owner.phone);
  await press(page, '1 đơn');
  await press(page, /2\s×\sRice 5kg/);
  await context.setOffline(true);

  await press(page, 'Trả hàng');
  await press(page, 'Thêm Rice 5kg');
  await press(page, /^Nhận trả hàng 110\.000/);
  await expect(findText(page, 'Khách trả hàng')).toBeVisible();
  await context.setOffline(false);

  await expect.poll(async () => (await owner.http.get<ShopItem>(`/items/${item.id}`)).data.stock).toBe(9);
});
