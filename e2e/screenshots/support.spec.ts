import shelfPhoto from '../../dev/fakes/shelfPhoto.json';
import type { DisplayApplication } from '../../src/shared/api/generated';
import { createAgentClient } from '../support/agent';
import { createOwner } from '../support/apiClient';
import { expect, fill, findText, press, signIn, test } from '../support/app';
import { capture, captureVariants, openDemoShop, openFromMore, switchToEnglish } from './capture';
import { withFailingRequests, withoutNetwork, withPendingRequests } from './requestStates';

test('tickets and chat', async ({ page }) => {
  await openDemoShop(page);
  await press(page, 'Hỗ trợ');
  await captureVariants(page, 'support');
  await press(page, /Thùng mì bị móp/);
  await captureVariants(page, 'ticket');
  await press(page, 'Quay lại');
  await press(page, /Cách in hóa đơn/);
  await capture(page, 'ticket-closed');
  await press(page, 'Quay lại');
  await press(page, 'Quay lại');
  await switchToEnglish(page);
  await press(page, 'Support');
  await capture(page, 'support-en');
  await press(page, 'Back');
  await press(page, 'More', 'tab');
  await press(page, /Display partner/);
  await capture(page, 'display-en');
});

test('a first ticket, offline', async ({ page, context }) => {
  await signIn(page, (await createOwner()).phone);
  await press(page, 'Hỗ trợ');
  await expect(findText(page, 'Cần giúp gì, cứ nhắn')).toBeVisible();
  await capture(page, 'support-empty');
  await context.setOffline(true);
  await press(page, 'Gửi yêu cầu mới');
  await press(page, 'Gửi yêu cầu');
  await capture(page, 'new-ticket-errors');
  await press(page, 'Giao hàng', 'radio');
  await fill(page, 'Nội dung', 'Chiều nay tiệm đóng cửa sớm, giao trước 3 giờ giúp cô nhé.');
  await capture(page, 'new-ticket');
  await press(page, 'Gửi yêu cầu');
  await fill(page, 'Tin nhắn', 'Tới nơi gọi cô trước');
  await capture(page, 'ticket-offline');
  await press(page, 'Quay lại');
  await capture(page, 'support-offline');
});

test('a display application', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, /Đối tác trưng bày/);
  await captureVariants(page, 'display');
  await press(page, 'Đăng ký ngay');
  await press(page, 'Gửi đăng ký');
  await capture(page, 'display-form-errors');
  await press(page, 'Chụp ảnh');
  await press(page, 'Cạnh cửa ra vào', 'radio');
  await capture(page, 'display-form');
  await page.evaluate(() => (window.fakes.imagePicker.image = { mimeType: 'application/pdf', base64: 'JVBERg==' }));
  await press(page, 'Chọn ảnh');
  await capture(page, 'display-form-invalid-photo');
  await press(page, 'Gửi đăng ký');
  await expect(findText(page, 'Đã nhận đăng ký của tiệm')).toBeVisible();
  await capture(page, 'display-submitted');
});

test('display decisions', async ({ page }) => {
  const { http, phone } = await createOwner();
  const { data } = await http.post<DisplayApplication>('/display-applications', {
    placement: 'Cạnh cửa ra vào',
    photoBase64: shelfPhoto.base64,
  });
  const sendDecision = (decision: object): Promise<unknown> =>
    createAgentClient().post(`/operations/display-applications/${data.number}/decision`, decision);
  await sendDecision({ status: 'approved', benefitNote: 'Thưởng 300.000 ₫ mỗi tháng, tặng một kệ 3 tầng.' });
  await signIn(page, phone);
  await press(page, 'Thêm', 'tab');
  await expect(findText(page, 'Đã duyệt')).toBeVisible();
  await page.route('**/photo', route => route.abort(), { times: 1 });
  await press(page, /Đối tác trưng bày/);
  await capture(page, 'display-approved-photo-error');
  await press(page, 'Thử lại');
  await sendDecision({ status: 'active' });
  await expect(findText(page, 'Tiệm là đối tác trưng bày')).toBeVisible();
  await capture(page, 'display-active');
  await sendDecision({ status: 'rejected', rejectionReason: 'Kệ đã chuyển vào góc khuất, khách khó thấy.' });
  await expect(findText(page, 'Lần này chưa phù hợp')).toBeVisible();
  await capture(page, 'display-rejected');
});

test('diagnostics, export and deletion', async ({ page }) => {
  await signIn(page, (await createOwner()).phone);
  await openFromMore(page, 'Cài đặt');
  await page.getByRole('button', { name: 'Đăng xuất' }).scrollIntoViewIfNeeded();
  await capture(page, 'settings-account');
  await press(page, /Thông tin máy/);
  await capture(page, 'diagnostics');
  await press(page, 'Đóng');
  await withFailingRequests(page, /deletion-policy/, async () => {
    await withoutNetwork(page, async () => {
      await press(page, 'Xóa tài khoản');
      await capture(page, 'delete-account-offline');
    });
    await expect(findText(page, 'Chưa tải được')).toBeVisible();
    await capture(page, 'delete-account-error');
  });
  await withPendingRequests(page, /deletion-policy/, async () => {
    await press(page, 'Thử lại');
    await capture(page, 'delete-account-loading');
  });
  await expect(findText(page, 'Đổi ý vẫn kịp')).toBeVisible();
  await capture(page, 'delete-account');
  const download = page.waitForEvent('download');
  await page
    .getByRole('button', { name: /Tải toàn bộ dữ liệu/ })
    .last()
    .click();
  expect((await download).suggestedFilename()).toMatch(/^tiem-loc-.*\.zip$/);
  await press(page, 'Xóa tài khoản của tôi');
  await capture(page, 'delete-account-confirm');
  await press(page, 'Khóa và xóa');
  await expect(findText(page, /Đã khóa tài khoản/)).toBeVisible();
  await capture(page, 'delete-account-done');
});
