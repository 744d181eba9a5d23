import { getReminderInstant, listEventDates } from './eventSchedule';
import { convertSolarToLunar, formatLunarKey } from './lunarCalendar';

function listYearlyKeys(solarDate: string, from: string, to: string): string[] {
  return listEventDates({ solarDate, repeatLunarYearly: true }, from, to).map(convertSolarToLunar).map(formatLunarKey);
}

test('a single event falls only on its date', () => {
  expect(listEventDates({ solarDate: '2027-01-12', repeatLunarYearly: false }, '2026-01-01', '2030-01-01')).toEqual([
    '2027-01-12',
  ]);
});

test('a yearly event does not fall before its first date', () => {
  expect(listYearlyKeys('2027-02-06', '2025-01-01', '2028-12-31')).toEqual(['2027-01-01', '2028-01-01']);
});

test('a yearly event on day 30 falls on day 29 of a short month', () => {
  expect(listYearlyKeys('2024-02-09', '2024-01-01', '2025-12-31')).toEqual(['2023-12-30', '2024-12-29']);
});

test('a yearly event skips the leap month', () => {
  expect(listYearlyKeys('2027-06-09', '2028-01-01', '2028-12-31')).toEqual(['2028-05-05']);
});

test('a yearly event from a leap month repeats in the regular month', () => {
  expect(listYearlyKeys('2028-06-23', '2028-01-01', '2029-12-31')).toEqual(['2028-05L-01', '2029-05-01']);
});

test.each([
  [null, 0, '2027-01-12T00:00:00.000Z'],
  ['14:30', 1440, '2027-01-11T07:30:00.000Z'],
])('time %s with a reminder %i minutes before fires at %s', (time, reminderMinutes, expectedInstant) => {
  expect(getReminderInstant('2027-01-12', time, reminderMinutes).toISOString()).toBe(expectedInstant);
});
