import { getBusinessDate, getIntervalStart } from './businessDate';

test.each([
  ['2027-03-31T16:59:59Z', '2027-03-31'],
  ['2027-03-31T17:00:00Z', '2027-04-01'],
])('assigns %s to the business date %s', (instant, expectedDate) => {
  expect(getBusinessDate(instant)).toBe(expectedDate);
});

test('starts the week of a Sunday on the preceding Monday', () => {
  expect(getIntervalStart('2027-01-10', 'week')).toBe('2027-01-04');
});
