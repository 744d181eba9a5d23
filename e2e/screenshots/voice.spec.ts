import { expect, findText, press, test } from '../support/app';
import { blockMicrophone, speakOrder, startListening } from '../support/voice';
import { capture, captureVariants, openDemoShop, switchToEnglish } from './capture';
import { withPendingRequests } from './requestStates';

// The pulsing microphone would never give two equal frames.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => openDemoShop(page));

test('voice order', async ({ page }) => {
  await press(page, 'Bán', 'tab');
  await startListening(page);
  await capture(page, 'voice-listening');
  await page.evaluate(() =>
    window.fakes.speechRecognizer.speakPartially(
      'hai túi gạo ST25 năm ký, ba lon cô ca, một bịch bánh tráng mười lăm nghìn',
    ),
  );
  await capture(page, 'voice-partial');
  await withPendingRequests(page, /^\/voice\/parse/, async () => {
    await press(page, 'Đọc xong');
    await capture(page, 'voice-loading');
  });
  await expect(findText(page, 'Cần xem lại')).toBeVisible();
  await captureVariants(page, 'voice-draft');
  await speakOrder(page, 'một thùng mì Hảo Hảo với hai chai nước mắm', 'Nói lại');
  await expect(findText(page, 'Có phải món này không?')).toBeVisible();
  await capture(page, 'voice-suggestions');
  await press(page, 'Nhập giá');
  await capture(page, 'voice-price');
  await press(page, 'Đóng');
  await press(page, 'Chọn hàng');
  await capture(page, 'voice-picker');
});

test('voice failures', async ({ page, context }) => {
  await press(page, 'Bán', 'tab');
  await speakOrder(page, 'hôm nay trời nóng quá');
  await expect(findText(page, /^Chưa nghe rõ/)).toBeVisible();
  await capture(page, 'voice-not-understood');
  await press(page, 'Gõ chữ');
  await capture(page, 'voice-typing');
  await press(page, 'Đóng');
  await context.setOffline(true);
  await speakOrder(page, 'hai lon Coca', 'Nói lại');
  await expect(findText(page, 'Bỏ đi')).toBeVisible();
  await capture(page, 'voice-offline');
  await press(page, 'Đóng');
  await capture(page, 'voice-kept-draft');
  await blockMicrophone(page);
  await press(page, 'Mở đơn đang đọc dở');
  await capture(page, 'voice-permission-denied');
});

test('voice order in English', async ({ page }) => {
  await switchToEnglish(page);
  await press(page, 'Sell', 'tab');
  await speakOrder(page, 'three cans of Coca and one umbrella', 'Sell by voice');
  await expect(findText(page, 'Needs review')).toBeVisible();
  await capture(page, 'voice-draft-en');
});
