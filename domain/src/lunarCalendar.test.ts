import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addDays } from './businessDate';
import { convertSolarToLunar, formatLunarKey } from './lunarCalendar';

/** Their new moons are within 80 s of midnight, so either day is defensible. */
const AMBIGUOUS_START_DATES = ['2054-05-08', '2072-12-09', '2077-11-15', '2085-10-18'];

function readReferenceDays(): { startDate: string; solarDate: string; expectedKey: string }[] {
  const rows = readFileSync(join(__dirname, '../fixtures/lunar-months.csv'), 'utf8').trim().split('\n').slice(1);
  return rows.flatMap(row => {
    const [startDate = '', year, month, isLeapMonth, dayCount] = row.split(',');
    const lunarMonth = { year: Number(year), month: Number(month), isLeapMonth: isLeapMonth === 'true' };
    return Array.from({ length: Number(dayCount) }, (_, index) => ({
      startDate,
      solarDate: addDays(startDate, index),
      expectedKey: formatLunarKey({ ...lunarMonth, day: index + 1 }),
    }));
  });
}

test('every day of lunar years 1968 to 2100 matches the ephemeris, apart from four ambiguous months', () => {
  const days = readReferenceDays().filter(({ startDate }) => !AMBIGUOUS_START_DATES.includes(startDate));

  expect(days.length).toBeGreaterThan(48_000);
  expect(days.filter(day => formatLunarKey(convertSolarToLunar(day.solarDate)) !== day.expectedKey)).toEqual([]);
});

test('2028-06-23 is day 1 of leap month 5', () => {
  expect(convertSolarToLunar('2028-06-23')).toEqual({ year: 2028, month: 5, day: 1, isLeapMonth: true });
});

test('the day before a late new moon is day 30, not day 0', () => {
  expect(convertSolarToLunar('2062-04-09').day).toBe(30);
});

test('text that is not a date is rejected with its value', () => {
  expect(() => convertSolarToLunar('tomorrow')).toThrow('received "tomorrow"');
});

test.each([
  ['2027-01-22', '2026-12-15'],
  ['2028-07-07', '2028-05L-15'],
])('the lunar key of %s is %s', (solarDate, expectedKey) => {
  expect(formatLunarKey(convertSolarToLunar(solarDate))).toBe(expectedKey);
});
