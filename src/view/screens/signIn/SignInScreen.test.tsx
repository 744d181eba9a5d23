import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressBackButton } from '../../../../test/pressBackButton';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { HttpError } from '../../../../test/server/types';
import { createSignedInPhone, TEST_PHONE_NUMBER, TestPhone } from '../../../../test/TestPhone';

async function requestCode(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await fill('Phone number', '0912.345.678');
  await press('Send code');
}

/** One text change, as SMS autofill makes. The field is gone before any later event of a paste could reach it. */
async function enterSentCode(phone: TestPhone): Promise<void> {
  const codeInput = await screen.findByLabelText('Sign-in code');
  await fireEventAsync.changeText(codeInput, phone.server.codesByPhone.get(TEST_PHONE_NUMBER) ?? '');
}

test('Acceptance 1: a new number signs in, completes setup, and Home shows 0 revenue, Member and 0 stamps', async () => {
  const phone = new TestPhone();
  await requestCode(phone);
  await enterSentCode(phone);

  await fill('Shop name', 'Tạp hóa Mẫu');
  await fill("Owner's name", 'Hạnh');
  await press(/Province or city/);
  await fill('Search by new or former name', 'binh duong');
  await press(/Hồ Chí Minh/, 'radio');
  await fill('Delivery address', '12 Đường Số 1');
  await press('Open my shop');

  expect(await screen.findByLabelText("Today's revenue: 0 ₫")).toBeOnTheScreen();
  expect(screen.getByText('Member')).toBeOnTheScreen();
  expect(screen.getByText('0 stamps')).toBeOnTheScreen();
});

test("Android's back button asks before it discards the typed shop details", async () => {
  const phone = new TestPhone();
  await requestCode(phone);
  await enterSentCode(phone);
  await fill('Shop name', 'Tạp hóa Mẫu');

  await pressBackButton();

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});

test('the phone number uses the phone keypad', async () => {
  await renderApp(new TestPhone());

  expect(screen.getByLabelText('Phone number')).toHaveProp('inputMode', 'tel');
});

test('the code uses the numeric keypad', async () => {
  await requestCode(new TestPhone());

  expect(await screen.findByLabelText('Sign-in code')).toHaveProp('inputMode', 'numeric');
});

test('an owner who has a shop lands on Home', async () => {
  const phone = new TestPhone((await createSignedInPhone()).server);
  await requestCode(phone);

  await enterSentCode(phone);

  expect(await screen.findByText('Hello, Hạnh')).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  await requestCode(new TestPhone());

  await fill('Sign-in code', '000000');

  expect(await screen.findByText('The code is wrong or has expired.')).toBeOnTheScreen();
});

test('a locked phone number shows the remaining time', async () => {
  const phone = new TestPhone();
  phone.server.failOnce('requestCode', new HttpError(429, 'phone_locked', { retryAfterMinutes: 10 }));

  await requestCode(phone);

  expect(await screen.findByText('Too many wrong codes. Try again in 10 min.')).toBeOnTheScreen();
});

test('signing in offline shows the offline message and stores no credentials', async () => {
  const phone = new TestPhone();
  phone.setOnline(false);

  await requestCode(phone);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await phone.dependencies.tokenStorage.load()).toBeNull();
});

test('setup rejects an invalid tax code beside its field', async () => {
  const phone = new TestPhone();
  await requestCode(phone);
  await enterSentCode(phone);

  await fill('Tax code (optional)', '0199999015');
  await press('Open my shop');

  expect(await screen.findByText(/Enter a 12-digit ID number/)).toBeOnTheScreen();
});

test('an expired session is renewed from the banner on Home', async () => {
  const phone = await createSignedInPhone();
  phone.server.usersByAccessToken.clear();
  phone.server.usersByRefreshToken.clear();
  await renderApp(phone);

  await press(/Enter a new code to sync/);
  await press('Send code');
  await enterSentCode(phone);

  expect(await screen.findByText('Hello, Hạnh')).toBeOnTheScreen();
  expect(screen.queryByText(/Enter a new code to sync/)).not.toBeOnTheScreen();
});
