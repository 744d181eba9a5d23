import { addDays, addMonths, getYear, type BusinessDate } from './businessDate';

/** A year as YYYY, or a quarter as YYYY-Qn. */
export type TaxPeriod = string;

export const TAX_PERIOD_PATTERN = /^2\d{3}(-Q[1-4])?$/;
export const QUARTER_PATTERN = /^2\d{3}-Q[1-4]$/;

export interface DateRange {
  from: BusinessDate;
  /** Inclusive. */
  to: BusinessDate;
}

export function getQuarter(date: BusinessDate): TaxPeriod {
  return `${getYear(date)}-Q${Math.ceil(Number(date.slice(5, 7)) / 3)}`;
}

/** Returns 1 through 4, or null when `period` is a year. */
export function findQuarterNumber(period: TaxPeriod): number | null {
  return QUARTER_PATTERN.test(period) ? Number(period.slice(-1)) : null;
}

export function listQuarters(year: number): TaxPeriod[] {
  return [1, 2, 3, 4].map(quarterNumber => `${year}-Q${quarterNumber}`);
}

/** Returns a year's four quarters, or the quarter itself. */
export function listPeriodQuarters(period: TaxPeriod): TaxPeriod[] {
  return findQuarterNumber(period) === null ? listQuarters(getYear(period)) : [period];
}

export function getPeriodRange(period: TaxPeriod): DateRange {
  const quarterNumber = findQuarterNumber(period);
  const from = addMonths(`${getYear(period)}-01-01`, ((quarterNumber ?? 1) - 1) * 3);
  return { from, to: addDays(addMonths(from, quarterNumber === null ? 12 : 3), -1) };
}
