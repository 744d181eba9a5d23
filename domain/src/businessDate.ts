/** A calendar date in Vietnam (UTC+7), as YYYY-MM-DD. */
export type BusinessDate = string;
export type Interval = 'day' | 'week' | 'month';

const VIETNAM_OFFSET_MS = 7 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

function formatVietnamDateTime(instant: Date | string): string {
  return new Date(new Date(instant).getTime() + VIETNAM_OFFSET_MS).toISOString();
}

export function getBusinessDate(instant: Date | string): BusinessDate {
  return formatVietnamDateTime(instant).slice(0, 10);
}

/** Returns the time of day in Vietnam as HH:mm. */
export function getBusinessTime(instant: Date | string): string {
  return formatVietnamDateTime(instant).slice(11, 16);
}

/** Returns the instant at which `date` begins in Vietnam. */
export function getStartOfDay(date: BusinessDate): Date {
  return new Date(Date.parse(date) - VIETNAM_OFFSET_MS);
}

export function addDays(date: BusinessDate, dayCount: number): BusinessDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: BusinessDate, to: BusinessDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Also accepts a tax period, which starts with its year. */
export function getYear(date: BusinessDate): number {
  return Number(date.slice(0, 4));
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: BusinessDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getIntervalStart(date: BusinessDate, interval: Interval): BusinessDate {
  switch (interval) {
    case 'day':
      return date;
    case 'week':
      return addDays(date, -getWeekdayIndex(date));
    case 'month':
      return `${date.slice(0, 7)}-01`;
  }
}

/** Lists every date from `from` through `to`, inclusive. */
export function listDates(from: BusinessDate, to: BusinessDate): BusinessDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

/** Formats as DD/MM/YYYY. */
export function formatDate(date: BusinessDate): string {
  return date.split('-').reverse().join('/');
}

/** Formats as DD/MM. */
export function formatDayAndMonth(date: BusinessDate): string {
  return formatDate(date).slice(0, 5);
}

/** Formats as "HH:mm · DD/MM/YYYY" in Vietnam's time zone. */
export function formatDateTime(instant: Date | string): string {
  return `${getBusinessTime(instant)} · ${formatDate(getBusinessDate(instant))}`;
}

/** Returns the first day of the month that is `monthCount` months after the month of `date`. */
export function addMonths(date: BusinessDate, monthCount: number): BusinessDate {
  const firstDay = new Date(getIntervalStart(date, 'month'));
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return firstDay.toISOString().slice(0, 10);
}
