import {
  calculateChangePercent,
  getComparisonRange,
  getLatestPeriod,
  listChartRanges,
  listRecentPeriods,
} from './revenuePeriods';

test('the latest week is the seven days that end today', () => {
  expect(getLatestPeriod('week', '2027-01-22')).toMatchObject({ from: '2027-01-16', to: '2027-01-22' });
});

test('the other listed weeks start on Monday', () => {
  const startDates = listRecentPeriods('week', '2027-01-22').map(period => period.from);

  expect(startDates.slice(0, 3)).toEqual(['2027-01-16', '2027-01-18', '2027-01-11']);
});

test('on a Sunday the last seven days are listed once', () => {
  const startDates = listRecentPeriods('week', '2027-01-10').map(period => period.from);

  expect(startDates.slice(0, 2)).toEqual(['2027-01-04', '2026-12-28']);
});

test.each([
  ['an unfinished month with the same days of the month before', '2027-01-10', '2026-12-01', '2026-12-10'],
  ['30 March with all of February', '2027-03-30', '2027-02-01', '2027-02-28'],
  ['a finished short month with all of the month before', '2027-02-28', '2027-01-01', '2027-01-31'],
])('the comparison pairs %s', (_description, today, from, to) => {
  expect(getComparisonRange(getLatestPeriod('month', today), today)).toEqual({ from, to });
});

test("a month's bars are its weeks, cut at the month's edges", () => {
  expect(listChartRanges(getLatestPeriod('month', '2026-12-05'))).toEqual([
    { from: '2026-12-01', to: '2026-12-06' },
    { from: '2026-12-07', to: '2026-12-13' },
    { from: '2026-12-14', to: '2026-12-20' },
    { from: '2026-12-21', to: '2026-12-27' },
    { from: '2026-12-28', to: '2026-12-31' },
  ]);
});

test.each([
  [109, 100, 9],
  [50, 100, -50],
  [100, 0, null],
])('the change to %i from %i is %s percent', (currentVnd, previousVnd, expectedPercent) => {
  expect(calculateChangePercent(currentVnd, previousVnd)).toBe(expectedPercent);
});
