import type { Page } from '@playwright/test';
import { createOwner } from './support/apiClient';
import { expect, fill, findText, press, signIn, test } from './support/app';

const SEARCH_LABEL = 'Tìm hàng, nhà phân phối';

function getAddButtonTop(page: Page, productName: string): Promise<number> {
  const addButton = page.getByRole('button', { name: `Thêm ${productName}` }).first();
  return addButton.evaluate(button => button.getBoundingClientRect().top);
}

test.beforeEach(async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Nhập', 'tab');
});

test('scrolling to the end of the grid loads the next page', async ({ page }) => {
  const nextPageResponse = page.waitForResponse(/\/catalog\?.*cursor=/);
  await findText(page, 'Coca-Cola lon 320ml').hover();

  await page.mouse.wheel(0, 5000);

  expect((await nextPageResponse).status()).toBe(200);
});

// Guards the patch of @shopify/flash-list. Without it, these two categories leave a row with the height of its
// shorter tile, and the next row overlaps the taller one.
test("a row's tiles have one height after a category change", async ({ page }) => {
  // The grid stays mounted only when it changes to a category that is already cached.
  await press(page, 'Bánh kẹo', 'radio');
  await expect(findText(page, 'Kem ốc quế Merino vani dâu')).toBeVisible();
  await press(page, 'Mì, gạo', 'radio');
  await expect(findText(page, 'Kem ốc quế Merino vani dâu')).toBeHidden();
  await expect(findText(page, /^Mì Hảo Hảo/)).toBeVisible();

  await press(page, 'Bánh kẹo', 'radio');

  const shortTileTop = await getAddButtonTop(page, 'Kem ốc quế Merino vani dâu');
  expect(await getAddButtonTop(page, 'Bánh mì tươi Kinh Đô nhân bơ sữa 80g')).toBe(shortTileTop);
});

test('a product found online is found again offline', async ({ page }) => {
  await fill(page, SEARCH_LABEL, 'keo gung');
  await expect(findText(page, /^Kẹo gừng Hải Hà/)).toBeVisible();
  await fill(page, SEARCH_LABEL, '');
  await expect(findText(page, /^Kẹo gừng Hải Hà/)).toBeHidden();
  await page.evaluate(() => window.fakes.networkMonitor.setOnline(false));

  await fill(page, SEARCH_LABEL, 'hai ha gung');

  await expect(findText(page, /^Kẹo gừng Hải Hà/)).toBeVisible();
});
