import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp, setOnline } from '../../../../test/renderApp';
import { HttpError } from '../../../../test/server/types';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

async function openSettingsRow(phone: TestPhone, name: RegExp): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press('Settings');
  await press(name);
}

async function confirmDeletion(): Promise<void> {
  await press('Delete my account');
  await press('Lock and delete');
}

test('diagnostics shares the version, the device and the unsynced count', async () => {
  const phone = await createSignedInPhone();
  await phone.addItem();
  phone.setOnline(false);
  await openSettingsRow(phone, /App and phone details/);

  await press('Share');

  expect(phone.dependencies.fileSharing.sharedTexts[0]?.split('\n')).toEqual([
    'Version: 1.0 (1)',
    'Phone: Demo A05',
    'System: Android 14',
    'Receipt prefix: A',
    'Network: Offline',
    'Entries not synced: 1',
  ]);
});

test('the export is shared as a dated ZIP file', async () => {
  const phone = await createSignedInPhone();

  await openSettingsRow(phone, /Export all my data/);

  await waitFor(() =>
    expect(phone.dependencies.fileSharing.sharedFiles).toMatchObject([{ name: 'tiem-loc-2027-01-10.zip' }]),
  );
});

test("the deletion screen offers the export and states the server's window", async () => {
  await openSettingsRow(await createSignedInPhone(), /Delete account/);

  expect(await screen.findByText('Deleted for good after 30 days')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Export all my data/ })).toBeOnTheScreen();
});

test('a deletion request signs out and revokes the tokens', async () => {
  const phone = await createSignedInPhone();
  await openSettingsRow(phone, /Delete account/);

  await confirmDeletion();

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
  expect(phone.server.usersByRefreshToken.size).toBe(0);
  expect(phone.reportedErrors).toEqual([]);
});

test('deletion is rejected while entries are unsynced', async () => {
  const phone = await createSignedInPhone();
  phone.server.findFault = endpoint => (endpoint === 'saveItem' ? new HttpError(503, 'internal_error') : undefined);
  await phone.addItem();
  await openSettingsRow(phone, /Delete account/);

  await confirmDeletion();

  expect(await screen.findByRole('heading', { name: '1 entry not synced' })).toBeOnTheScreen();
  expect(phone.server.requestLog).not.toContain('requestAccountDeletion');
});

test('a failed deletion request keeps the owner signed in', async () => {
  const phone = await createSignedInPhone();
  await openSettingsRow(phone, /Delete account/);
  await screen.findByText('Deleted for good after 30 days');
  await setOnline(phone, false);

  await confirmDeletion();

  expect(await screen.findByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});
