import { screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openSettings(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press('Settings');
}

async function confirmSignOut(): Promise<void> {
  await press('Sign out');
  await screen.findByText('Sign out of this phone?');
  await press('Sign out');
}

test('changing the language translates the screen', async () => {
  await openSettings(await createSignedInPhone());

  await press('Tiếng Việt', 'radio');

  expect(await screen.findByText('Ngôn ngữ')).toBeOnTheScreen();
});

test('edited shop details reach the server', async () => {
  const phone = await createSignedInPhone();
  await openSettings(phone);

  await press(/Tạp hóa Mẫu/);
  await fill('Tax code (optional)', '0199999014001');
  await press('Save');

  await waitFor(() => expect(phone.serverShop.details.taxCode).toBe('0199999014-001'));
});

test('signing out returns to Sign in', async () => {
  const phone = await createSignedInPhone();
  await openSettings(phone);

  await confirmSignOut();

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(phone.reportedErrors).toEqual([]);
});

test('signing out offline shows the number of unsynced entries', async () => {
  const phone = await createSignedInPhone();
  await phone.sell(await phone.addItem());
  phone.setOnline(false);
  await openSettings(phone);

  await confirmSignOut();

  expect(await screen.findByText('2 entries not synced')).toBeOnTheScreen();
});
