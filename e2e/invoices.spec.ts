import { createOwner } from './support/apiClient';
import { expect, findText, press, signIn, test } from './support/app';
import { createSigningOwner, createSyncedSale } from './support/invoices';

test('Acceptance 9: without an active signature, issuing opens Signature registration', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Hóa đơn', 'tab');

  await press(page, 'Xuất hóa đơn');

  await expect(page.getByRole('heading', { name: 'Đăng ký chữ ký số' })).toBeVisible();
});

test('Acceptance 10: a rejected invoice shows the message, and its retry is issued with a number', async ({ page }) => {
  const owner = await createSigningOwner();
  await createSyncedSale(owner);
  await signIn(page, owner.phone);
  await press(page, 'Hóa đơn', 'tab');
  await expect(findText(page, '1 đơn chưa có hóa đơn')).toBeVisible();
  await press(page, 'Xuất hóa đơn');
  await press(page, /^Đơn A0001/);

  await press(page, 'Ký và gửi cơ quan thuế');
  await expect(findText(page, /^Cơ quan thuế từ chối: 9999/)).toBeVisible();
  await press(page, 'Gửi lại');

  await expect(findText(page, 'Hóa đơn 00000001')).toBeVisible();
  await expect(findText(page, /^00[0-9A-F]{32}$/)).toBeVisible();
});
