import { getDayCanChi, getMonthCanChi, getYearCanChi, listAuspiciousHours } from './canChi';
import { convertSolarToLunar } from './lunarCalendar';

test.each([
  ['2026-02-10', 'Ất Mão', 'Kỷ Sửu', 'Ất Tỵ'],
  ['2026-02-17', 'Nhâm Tuất', 'Canh Dần', 'Bính Ngọ'],
  ['2028-02-26', 'Tân Tỵ', 'Ất Mão', 'Mậu Thân'],
])('%s is day %s, month %s, year %s', (date, ...expectedNames) => {
  const lunarDate = convertSolarToLunar(date);

  expect([getDayCanChi(date), getMonthCanChi(lunarDate), getYearCanChi(lunarDate.year)]).toEqual(expectedNames);
});

test.each([
  ['2026-02-10', 'Tý Dần Mão Ngọ Mùi Dậu'],
  ['2026-02-17', 'Dần Thìn Tỵ Thân Dậu Hợi'],
  ['2028-02-26', 'Sửu Thìn Ngọ Mùi Tuất Hợi'],
])('the auspicious hours of %s are %s', (date, expectedBranches) => {
  expect(listAuspiciousHours(date).map(hour => hour.branch)).toEqual(expectedBranches.split(' '));
});

test('the hour of Tý spans midnight', () => {
  expect(listAuspiciousHours('2026-02-10')[0]).toEqual({ branch: 'Tý', startHour: 23, endHour: 1 });
});
