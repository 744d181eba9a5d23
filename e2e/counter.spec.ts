import { getBusinessDate } from '@tiemloc/domain';
import { QRPay } from 'vietnam-qr-pay';
import { decodeEscPos } from '../dev/fakes/decodeEscPos';
import type { SaleList, ShopItem } from '../src/shared/api/generated';
import { createItem, createOwner, createPhoneNumber, type Owner } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';
import { countConnectedComponents, decodeQrCode } from './support/raster';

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

test('offline, a scanned case and can are paid by a transfer code that an independent decoder reads', async ({
  page,
  context,
}) => {
  const owner = await createOwner();
  const bankAccount = { bankBin: '970422', accountNumber: '0000123456789', holderName: 'NGUYEN THI BA' };
  await owner.http.patch('/shop', { bankAccount });
  const sellingUnits = [{ unit: 'thùng', factor: 24, sellPriceVnd: 240_000, barcodes: ['8930000000028'] }];
  const item = await createItem(owner, {
    name: 'Bia',
    unit: 'lon',
    sellPriceVnd: 11_000,
    barcodes: ['8930000000011'],
    sellingUnits,
    stock: 48,
  });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await expect(findText(page, 'Bia')).toBeVisible();
  await context.setOffline(true);

  await page.getByRole('searchbox').click();
  await page.keyboard.type('8930000000028\n8930000000011\n');
  await press(page, 'Thanh toán');
  await press(page, 'Chuyển khoản', 'radio');

  await expect
    .poll(async () => new QRPay(decodeQrCode(await page.screenshot())))
    .toMatchObject({
      isValid: true,
      amount: '251000',
      consumer: { bankBin: '970422', bankNumber: '0000123456789' },
      additionalData: { purpose: 'B0001' },
    });
  await press(page, 'Đã nhận tiền, xong đơn');
  await context.setOffline(false);
  await expect.poll(async () => (await owner.http.get<ShopItem>(`/items/${item.id}`)).data.stock).toBe(23);
});

test('a 58 mm printout is 384 dots wide and has every accent of "Nước mắm Đệ Nhị"', async ({ page }) => {
  const owner = await createOwner();
  await createItem(owner, { name: 'Nước mắm Đệ Nhị', stock: 1 });
  await signIn(page, owner.phone);
  await press(page, 'Bán', 'tab');
  await press(page, /Nước mắm/);
  await press(page, 'Thanh toán');
  await press(page, 'Đã nhận tiền, xong đơn');
  await press(page, 'In phiếu');

  await press(page, 'PT-210');

  await expect(findText(page, 'Đã gửi sang máy in PT-210')).toBeVisible();
  const bytes = await page.evaluate(() => [...(window.fakes.printerTransport.jobs[0]?.bytes ?? [])]);
  const { width, rows } = decodeEscPos(Uint8Array.from(bytes));
  const [top, bottom] = await page
    .getByTestId('paper')
    .getByText('Nước mắm Đệ Nhị', { exact: true })
    .evaluate((name, dotCount) => {
      const paperBox = name.closest('[data-testid="paper"]')?.getBoundingClientRect() ?? new DOMRect();
      const nameBox = name.getBoundingClientRect();
      return [nameBox.top, nameBox.bottom].map(y => Math.round(((y - paperBox.top) * dotCount) / paperBox.width));
    }, width);
  expect(width).toBe(384);
  // 12 letters, and 7 detached marks: one on ớ, and two each on ắ, ệ and ị.
  expect(countConnectedComponents(rows.slice(top, bottom))).toBe(19);
});
