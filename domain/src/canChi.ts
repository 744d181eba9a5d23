import type { BusinessDate } from './businessDate';
import { getDayNumber, type LunarDate } from './lunarCalendar';

const STEMS = ['Giáp', 'Ất', 'Bính', 'Đinh', 'Mậu', 'Kỷ', 'Canh', 'Tân', 'Nhâm', 'Quý'];
const BRANCHES = ['Tý', 'Sửu', 'Dần', 'Mão', 'Thìn', 'Tỵ', 'Ngọ', 'Mùi', 'Thân', 'Dậu', 'Tuất', 'Hợi'];
const DAY_ZERO_JULIAN_DAY_NUMBER = 2440588;
const AUSPICIOUS_HOUR_OFFSETS = [0, 1, 3, 6, 8, 9];

export interface AuspiciousHour {
  branch: string;
  startHour: number;
  endHour: number;
}

function formatCanChi(stemIndex: number, branchIndex: number): string {
  return `${STEMS[stemIndex % 10]} ${BRANCHES[branchIndex % 12]}`;
}

function getJulianDayNumber(date: BusinessDate): number {
  return DAY_ZERO_JULIAN_DAY_NUMBER + getDayNumber(date);
}

export function getYearCanChi(lunarYear: number): string {
  return formatCanChi(lunarYear + 6, lunarYear + 8);
}

export function getMonthCanChi({ year, month }: LunarDate): string {
  return formatCanChi(year * 12 + month + 3, month + 1);
}

export function getDayCanChi(date: BusinessDate): string {
  const julianDayNumber = getJulianDayNumber(date);
  return formatCanChi(julianDayNumber + 9, julianDayNumber + 1);
}

/** Lists the day's six auspicious two-hour periods (giờ hoàng đạo), starting from Tý at 23:00. */
export function listAuspiciousHours(date: BusinessDate): AuspiciousHour[] {
  const dayBranchIndex = (getJulianDayNumber(date) + 1) % 12;
  const auspiciousIndexes = AUSPICIOUS_HOUR_OFFSETS.map(offset => (offset + 2 * dayBranchIndex) % 12);
  return BRANCHES.flatMap((branch, index) =>
    auspiciousIndexes.includes(index) ? { branch, startHour: (2 * index + 23) % 24, endHour: 2 * index + 1 } : [],
  );
}
