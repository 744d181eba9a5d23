import { findLunation, getNewMoonDayNumber, getSunLongitude } from './astronomy';
import { addDays, countDaysBetween, getYear, type BusinessDate } from './businessDate';

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  isLeapMonth: boolean;
}

interface LunarMonth extends Omit<LunarDate, 'day'> {
  startDayNumber: number;
  dayCount: number;
}

export const FIRST_CALENDAR_YEAR = 1968;
export const LAST_CALENDAR_YEAR = 2100;

const DAY_ZERO = '1970-01-01';
const SOLSTICE_LONGITUDE = 270;
const PRINCIPAL_TERM_DEGREES = 30;

/** A month grid converts 42 dates of one year, so the astronomy runs once per year. */
const monthsBySolsticeYear = new Map<number, LunarMonth[]>();

export function getDayNumber(date: BusinessDate): number {
  return countDaysBetween(DAY_ZERO, date);
}

export function isInCalendarRange(date: BusinessDate): boolean {
  const year = getYear(date);
  return year >= FIRST_CALENDAR_YEAR && year <= LAST_CALENDAR_YEAR;
}

/** Month 11 is the month that holds the December solstice. */
function findMonth11Lunation(year: number): number {
  const lunation = findLunation(getDayNumber(`${year}-12-31`));
  return getSunLongitude(getNewMoonDayNumber(lunation)) >= SOLSTICE_LONGITUDE ? lunation - 1 : lunation;
}

function hasPrincipalTerm(startDayNumber: number, endDayNumber: number): boolean {
  const getTermIndex = (dayNumber: number): number => Math.floor(getSunLongitude(dayNumber) / PRINCIPAL_TERM_DEGREES);
  return getTermIndex(startDayNumber) !== getTermIndex(endDayNumber);
}

/** Lists the months from month 11 of `solsticeYear` until the next month 11. Of 13, the first without a principal term is leap. */
function calculateMonths(solsticeYear: number): LunarMonth[] {
  const firstLunation = findMonth11Lunation(solsticeYear);
  const monthCount = findMonth11Lunation(solsticeYear + 1) - firstLunation;
  const months: LunarMonth[] = [];
  let needsLeapMonth = monthCount === 13;
  let month = 10;
  let startDayNumber = getNewMoonDayNumber(firstLunation);

  for (let index = 1; index <= monthCount; index++) {
    const endDayNumber = getNewMoonDayNumber(firstLunation + index);
    const isLeapMonth = needsLeapMonth && !hasPrincipalTerm(startDayNumber, endDayNumber);
    if (isLeapMonth) {
      needsLeapMonth = false;
    } else {
      month = (month % 12) + 1;
    }
    const year = month >= 11 ? solsticeYear : solsticeYear + 1;
    months.push({ year, month, isLeapMonth, startDayNumber, dayCount: endDayNumber - startDayNumber });
    startDayNumber = endDayNumber;
  }
  return months;
}

function getMonths(solsticeYear: number): LunarMonth[] {
  const months = monthsBySolsticeYear.get(solsticeYear) ?? calculateMonths(solsticeYear);
  monthsBySolsticeYear.set(solsticeYear, months);
  return months;
}

export function convertSolarToLunar(solarDate: BusinessDate): LunarDate {
  const dayNumber = getDayNumber(solarDate);
  const solarYear = getYear(solarDate);
  const containsDay = ({ startDayNumber, dayCount }: LunarMonth): boolean =>
    dayNumber >= startDayNumber && dayNumber < startDayNumber + dayCount;
  const lunarMonth = getMonths(solarYear - 1).find(containsDay) ?? getMonths(solarYear).find(containsDay);
  if (!lunarMonth) {
    throw new RangeError(`solarDate must be a date as YYYY-MM-DD, received "${solarDate}"`);
  }
  const { year, month, isLeapMonth, startDayNumber } = lunarMonth;
  return { year, month, day: dayNumber - startDayNumber + 1, isLeapMonth };
}

/** A yearly lunar date falls in the regular month, never the leap month, and day 30 falls back to day 29. */
export function getLunarAnniversary({ month, day }: Pick<LunarDate, 'month' | 'day'>, lunarYear: number): BusinessDate {
  const lunarMonth = getMonths(month >= 11 ? lunarYear : lunarYear - 1).find(
    candidate => candidate.month === month && !candidate.isLeapMonth,
  );
  if (!lunarMonth) {
    throw new RangeError(`month must be from 1 through 12, received ${month}`);
  }
  return addDays(DAY_ZERO, lunarMonth.startDayNumber + Math.min(day, lunarMonth.dayCount) - 1);
}

/** Formats as YYYY-MM-DD with the lunar year, and with an L after a leap month: 2028-05L-15. */
export function formatLunarKey({ year, month, day, isLeapMonth }: LunarDate): string {
  return `${year}-${String(month).padStart(2, '0')}${isLeapMonth ? 'L' : ''}-${String(day).padStart(2, '0')}`;
}
