import { listDates } from './businessDate';
import { createFortuneDraw, findNextFortuneDate, isFortuneDate } from './fortune';

const SHOP_ID = '0b6f1f0e-5a57-4b7c-9d57-3c1f6f0a8e21';

test.each([
  ['2027-01-21T16:59:59Z', undefined],
  ['2027-01-21T17:00:00Z', '2026-12-15'],
  ['2027-01-22T17:00:00Z', undefined],
  ['2028-06-23T02:00:00Z', '2028-05L-01'],
])('a draw at %s has the key %s', (drawnAt, expectedKey) => {
  expect(createFortuneDraw(SHOP_ID, drawnAt)?.lunarKey).toBe(expectedKey);
});

test('48 consecutive draws give each of the 48 slips once', () => {
  const dates = listDates('2027-01-01', '2029-06-01').filter(isFortuneDate).slice(0, 48);
  const slipIds = dates.map(date => createFortuneDraw(SHOP_ID, `${date}T02:00:00Z`)?.slipId);

  expect(new Set(slipIds)).toEqual(new Set(Array.from({ length: 48 }, (_, index) => index + 1)));
});

test('the fortune date after day 15 is day 1 of the next month', () => {
  expect(findNextFortuneDate('2027-01-22')).toBe('2027-02-06');
});
