import { getBusinessDate } from '@tiemloc/domain';
import type { SaleList, ShopItem } from '../src/shared/api/generated';
import { createItem, createOwner, createPhoneNumber, type Owner } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';

async function listTodaysTotals({ http }: Owner): Promise<number[]> {
  const { data } = await http.get<SaleList>('/sales', { params: { date: getBusinessDate(new Date()) } });
  return data.sales.map(sale => sale.totalVnd);
}

test('Acceptance 1: a new number signs in, completes setup, and Home shows 0 revenue, Member and 0 stamps', async ({
  page,
}) => {
  await signIn(page, createPhoneNumber());

  await fill(page, 'Tên tiệm', 'Tạp hóa Mẫu');
  await fill(page, 'Tên chủ tiệm', 'cô Ba');
  await press(page, /Tỉnh, thành phố/);
  await press(page, 'Hà Nội', 'radio');
  await fill(page, 'Địa chỉ nhận hàng', '12 Đường Số 1');
  await press(page, 'Mở tiệm');

  await expect(page.getByLabel('Doanh thu hôm nay: 0 ₫')).toBeVisible();
  await expect(findText(page, 'Thành viên')).toBeVisible();
  await expect(findText(page, '0 tem')).toBeVisible();
});

test('Acceptance 12: an offline cash sale is listed as not synced until the connection returns', async ({
  page,
  context,
}) => {
  const owner = await createOwner();
  await createItem(owner, { stock: 10 });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await expect(findText(page, 'Rice 5kg')).toBeVisible();
  await context.setOffline(true);

  await press(page, /Rice 5kg/);
  await press(page, 'Tiền mặt');
  await press(page, 'Đơn đã bán');
  await expect(findText(page, 'chưa đồng bộ')).toBeVisible();

  await context.setOffline(false);
  await expect(findText(page, 'chưa đồng bộ')).toBeHidden();
  expect(await listTodaysTotals(owner)).toEqual([110_000]);
});

test('a sale whose response is lost reaches PostgreSQL once', async ({ page }) => {
  const owner = await createOwner();
  const item = await createItem(owner, { stock: 10 });
  await signIn(page, owner.phone);
  await page.route('**/sales/sync', route => route.fetch().then(() => route.abort()), { times: 1 });
  await press(page, 'Bán', 'tab');

  await press(page, /Rice 5kg/);
  await press(page, 'Tiền mặt');
  await press(page, 'Đơn đã bán');

  await expect(findText(page, 'Đơn B0001')).toBeVisible();
  await expect(findText(page, 'chưa đồng bộ')).toBeHidden();
  expect((await owner.http.get<ShopItem>(`/items/${item.id}`)).data.stock).toBe(9);
});

test('the cart survives a restart', async ({ page }) => {
  const owner = await createOwner();
  await createItem(owner, { stock: 10 });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await press(page, /Rice 5kg/);
  await press(page, 'Tiệm', 'tab');

  await page.reload();
  await press(page, 'Bán', 'tab');

  await expect(page.getByLabel('Xem đơn: 1 món, 110.000 ₫')).toBeVisible();
});
