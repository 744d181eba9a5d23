import type { Page } from '@playwright/test';
import { createItem, createOwner, createSaleInput } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore, switchToEnglish } from './capture';
import { withoutNetwork, withPendingRequests } from './requestStates';

async function showLowStockCard(page: Page, title: RegExp): Promise<void> {
  await page.getByRole('button', { name: title }).scrollIntoViewIfNeeded();
}

test('reorder', async ({ page, context }) => {
  await openDemoShop(page);
  await showLowStockCard(page, /Sắp hết/);
  await capture(page, 'reorder-home');
  await page.setViewportSize({ width: 320, height: 640 });
  await showLowStockCard(page, /Sắp hết/);
  await capture(page, 'reorder-home-320');
  await page.setViewportSize({ width: 390, height: 844 });
  await press(page, /Sắp hết/);
  await captureVariants(page, 'reorder');
  await press(page, 'Cho vào giỏ');
  await capture(page, 'reorder-cart');
  await press(page, 'Quay lại');
  await capture(page, 'reorder-in-cart');
  await press(page, 'Quay lại');
  await switchToEnglish(page);
  await context.setOffline(true);
  await press(page, /Running low/);
  await expect(findText(page, /Sales and prices are from/)).toBeVisible();
  await capture(page, 'reorder-offline-en');
});

test('purchase and history', async ({ page, context }) => {
  await openDemoShop(page);
  await openFromMore(page, 'Hàng của tiệm');
  await press(page, /Bia Saigon Lager/);
  await capture(page, 'stock-card');
  await withPendingRequests(page, /stock-movements$/, async () => {
    await press(page, 'Lịch sử');
    await capture(page, 'stock-history-loading');
  });
  await captureVariants(page, 'stock-history');
  // The demo shop is shared, so its changes stay on this page's device.
  await context.setOffline(true);
  await press(page, 'Nhập thêm');
  await fill(page, 'Số lượng mua', '2');
  await fill(page, 'Tổng tiền mua', '520k');
  await capture(page, 'stock-purchase-warning');
  await press(page, /^thùng/, 'radio');
  await capture(page, 'stock-purchase');
  await press(page, 'Nhập vào kho');
  await expect(findText(page, 'chưa đồng bộ')).toBeVisible();
  await capture(page, 'stock-history-offline');
  await press(page, /Ghi nhầm/);
  await capture(page, 'stock-void');
});

test('a new shop', async ({ page }) => {
  const owner = await createOwner();
  const item = await createItem(owner, { name: 'Bánh tráng Tây Ninh', unit: 'xấp', stock: 6 });
  await signIn(page, owner.phone);
  await openFromMore(page, 'Hàng sắp hết');
  await capture(page, 'reorder-empty');
  await press(page, 'Hàng của tiệm');
  await press(page, /Bánh tráng/);
  await withoutNetwork(page, async () => {
    await press(page, 'Lịch sử');
    await capture(page, 'stock-history-error');
  });

  await owner.http.post('/sales/sync', { sales: [createSaleInput(item, 6)] });
  await page.reload();
  await openFromMore(page, 'Hàng sắp hết');
  await capture(page, 'reorder-no-offer');
});
