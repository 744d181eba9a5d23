import type { Page } from '@playwright/test';
import { createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, switchToEnglish } from './capture';

const SEARCH_LABEL = 'Tìm hàng, nhà phân phối';
const FIRST_PRODUCT = 'Coca-Cola lon 320ml';
const isSearchUrl = (url: URL): boolean => url.pathname === '/catalog';

async function openSource(page: Page): Promise<void> {
  await openDemoShop(page);
  await press(page, 'Nhập', 'tab');
}

/** The demo shop shows the products of its orders while the catalog is unavailable. */
async function openSourceOfNewShop(page: Page): Promise<void> {
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Nhập', 'tab');
}

test('source', async ({ page }) => {
  await openSource(page);
  await press(page, `Thêm ${FIRST_PRODUCT}`);
  await captureVariants(page, 'source');
  await press(page, /^Sửa số lượng/);
  await capture(page, 'source-quantity');
  await press(page, 'Xong');
  await press(page, 'Hàng Tết', 'radio');
  await capture(page, 'source-category');
  await fill(page, SEARCH_LABEL, 'nuoc mam');
  await expect(findText(page, 'Tìm ở mọi nhóm')).toBeVisible();
  await capture(page, 'source-no-matches');
  await press(page, 'Tìm ở mọi nhóm');
  await capture(page, 'source-search');
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(false));
  await fill(page, SEARCH_LABEL, 'sua');
  await capture(page, 'source-offline');
});

test('catalog product', async ({ page }) => {
  await openSource(page);
  await press(page, /^Mì Hảo Hảo/);
  await expect(findText(page, 'Giá ở nhà phân phối khác')).toBeVisible();
  await captureVariants(page, 'catalog-product');
  await press(page, 'Thêm vào giỏ');
  await findText(page, 'Giá ở nhà phân phối khác').evaluate(heading => heading.scrollIntoView());
  await capture(page, 'catalog-product-offers');
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(false));
  await findText(page, /^Đang mất mạng/).scrollIntoViewIfNeeded();
  await capture(page, 'catalog-product-offline');
});

test('source in English', async ({ page }) => {
  await openDemoShop(page);
  await switchToEnglish(page);
  await press(page, 'Source', 'tab');
  await press(page, `Add ${FIRST_PRODUCT}`);
  await capture(page, 'source-english');
  await press(page, /^Coca-Cola lon/);
  await capture(page, 'catalog-product-english');
  await press(page, 'View cart');
  await capture(page, 'sourcing-cart-english');
});

test('source while loading', async ({ page }) => {
  await page.route(isSearchUrl, () => undefined);
  await openSourceOfNewShop(page);
  await capture(page, 'source-loading');
});

test('source without products', async ({ page }) => {
  await page.route(isSearchUrl, route => route.abort());
  await openSourceOfNewShop(page);
  await expect(findText(page, 'Thử lại')).toBeVisible();
  await capture(page, 'source-error');
  await page.route(isSearchUrl, route => route.fulfill({ json: { products: [], nextCursor: null } }));
  await press(page, 'Thử lại');
  await expect(findText(page, 'Chưa có hàng để nhập')).toBeVisible();
  await capture(page, 'source-empty');
});
