import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { saveCalendarEvent } from '../../../shared/redux/calendar/calendarOperations';

async function openCalendar({ hasEvent = false } = {}): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  if (hasEvent) {
    const eventInput = {
      title: 'Anniversary',
      solarDate: '2027-01-12',
      time: null,
      repeatLunarYearly: true,
      reminderMinutes: null,
    };
    await phone.dispatch(saveCalendarEvent(randomUUID(), eventInput));
  }
  await renderApp(phone);
  await press(/Lunar day 3, month 12/);
  return phone;
}

async function jumpToMonth(year: string, month: string): Promise<void> {
  await press(/^Choose a month/);
  await fill('Year', year);
  await press(month);
}

test('a selected day shows its can chi', async () => {
  await openCalendar();
  await press(/^22\/01\/2027/, 'radio');

  expect(await screen.findByText('Day Tân Sửu, month Tân Sửu, year Bính Ngọ')).toBeOnTheScreen();
});

test('the calendar ends at December 2100', async () => {
  await openCalendar();
  await jumpToMonth('2100', 'Dec');

  expect(await screen.findByText('Dec 2100')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('a year before 1968 is refused with the range', async () => {
  await openCalendar();
  await press(/^Choose a month/);
  await fill('Year', '1967');

  expect(await screen.findByText('Enter a year from 1968 to 2100')).toBeOnTheScreen();
});

test('an event added offline is marked until it syncs', async () => {
  const phone = await openCalendar();
  await setOnline(phone, false);
  await press(/No events yet/);
  await fill('Event name', 'Pay the rice supplier');
  await press('Save event');
  expect(await screen.findByText('not synced')).toBeOnTheScreen();
  await setOnline(phone, true);

  await waitFor(() =>
    expect(phone.serverShop.list('calendarEvents')).toMatchObject([
      { title: 'Pay the rice supplier', solarDate: '2027-01-10' },
    ]),
  );
});

test('an event needs a name', async () => {
  await openCalendar();
  await press('Add event');
  await press('Save event');

  expect(await screen.findByText("Enter the event's name")).toBeOnTheScreen();
});

test('editing stores the picked time', async () => {
  const phone = await openCalendar({ hasEvent: true });
  await press(/Anniversary/);
  await press(/^Time/);
  await fill('HH:mm', '14:30');
  await press('Done');
  await press('Save event');

  await waitFor(() =>
    expect(phone.serverShop.list('calendarEvents')).toMatchObject([{ solarDate: '2027-01-12', time: '14:30' }]),
  );
});

test('a yearly event appears on the same lunar day of the next year', async () => {
  await openCalendar({ hasEvent: true });
  await jumpToMonth('2028', 'Jan');

  expect(
    await screen.findByRole('radio', { name: /^01\/01\/2028, Lunar day 5, month 12.*Anniversary$/ }),
  ).toBeOnTheScreen();
});

test('a deleted event leaves the calendar', async () => {
  await openCalendar({ hasEvent: true });
  await press(/Anniversary/);
  await press('Delete event');
  await press('Delete event');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('the next tax deadline is listed', async () => {
  await openCalendar();

  expect(await screen.findByRole('button', { name: /01\/02 · Lunar day 25, month 12/ })).toBeOnTheScreen();
});
