import { act, screen, waitFor } from '@testing-library/react-native';
import { fill, press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';

function listPendingKinds(phone: TestPhone): string[] {
  return [...new Set(phone.dependencies.reminders.pending.map(reminder => reminder.target.kind))].sort();
}

/** Resolves once the launch has scheduled the fortune and tax reminders. */
async function launchWithPermission(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  phone.dependencies.reminders.isGranted = true;
  await renderApp(phone);
  await waitFor(() => expect(listPendingKinds(phone)).toEqual(['fortune', 'tax']));
  return phone;
}

async function openSettings(): Promise<void> {
  await press('More', 'tab');
  await press('Settings');
}

test('turning a switch off cancels its reminders', async () => {
  const phone = await launchWithPermission();
  await openSettings();
  await press('Lunar days 1 and 15', 'switch');

  await waitFor(() => expect(listPendingKinds(phone)).toEqual(['tax']));
});

test('signing out cancels every reminder', async () => {
  const phone = await launchWithPermission();
  await openSettings();
  await press('Sign out');
  await press('Sign out');

  await waitFor(() => expect(listPendingKinds(phone)).toEqual([]));
});

test('saving an event asks for the permission and schedules its reminder', async () => {
  const phone = await createSignedInPhone();
  await renderApp(phone);
  await press(/Lunar day 3, month 12/);
  await press(/^12\/01\/2027/, 'radio');
  await press('Add event');
  await fill('Event name', 'Pay rent');
  await press('Save event');

  await waitFor(() =>
    expect(phone.dependencies.reminders.pending[0]).toMatchObject({
      title: 'Pay rent',
      triggerAt: new Date('2027-01-12T07:00:00+07:00'),
    }),
  );
});

test("a denied permission leads to the phone's settings", async () => {
  const phone = await createSignedInPhone();
  phone.dependencies.reminders.grantsRequest = false;
  await renderApp(phone);
  await openSettings();
  await press('Allow notifications to get reminders');
  await press(/^Notifications are blocked/);

  expect(phone.dependencies.reminders.settingsOpenCount).toBe(1);
});

test.each([
  ['event', 'Lunar day 7, month 2'],
  ['fortune', "Today's fortune"],
  ['tax', 'Tax help'],
] as const)('a tap on a reminder of kind %s opens "%s"', async (kind, expectedHeading) => {
  const phone = await launchWithPermission();
  act(() => phone.dependencies.reminders.press({ kind, date: '2027-03-14' }));

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
