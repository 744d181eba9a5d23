import {
  addDays,
  addMonths,
  countDaysBetween,
  getIntervalStart,
  listDates,
  type BusinessDate,
  type Interval,
} from './businessDate';
import type { DateRange } from './taxPeriod';

const DAYS_PER_WEEK = 7;
const LISTED_PERIOD_COUNTS: Record<Interval, number> = { day: 31, week: 12, month: 24 };

/** A day, seven consecutive days or a calendar month. It can end after today. */
export interface RevenuePeriod extends DateRange {
  interval: Interval;
}

function createPeriod(interval: Interval, from: BusinessDate): RevenuePeriod {
  return { interval, from, to: addDays(shiftStart(interval, from, 1), -1) };
}

function shiftStart(interval: Interval, from: BusinessDate, periodCount: number): BusinessDate {
  if (interval === 'month') {
    return addMonths(from, periodCount);
  }
  return addDays(from, periodCount * (interval === 'week' ? DAYS_PER_WEEK : 1));
}

/** Returns today, the seven days that end today, or this month. */
export function getLatestPeriod(interval: Interval, today: BusinessDate): RevenuePeriod {
  const from = interval === 'week' ? addDays(today, 1 - DAYS_PER_WEEK) : getIntervalStart(today, interval);
  return createPeriod(interval, from);
}

/** Returns the latest period, then the calendar days, weeks (from Monday) or months before it, newest first. */
export function listRecentPeriods(interval: Interval, today: BusinessDate): RevenuePeriod[] {
  const latestPeriod = getLatestPeriod(interval, today);
  const calendarPeriods = Array.from({ length: LISTED_PERIOD_COUNTS[interval] }, (_, index) =>
    createPeriod(interval, shiftStart(interval, getIntervalStart(today, interval), -index)),
  );
  return [latestPeriod, ...calendarPeriods.filter(period => period.from !== latestPeriod.from)];
}

/** Returns the preceding period. For an unfinished period, it is cut to the number of days that have passed. */
export function getComparisonRange(period: RevenuePeriod, today: BusinessDate): DateRange {
  const { from, to } = createPeriod(period.interval, shiftStart(period.interval, period.from, -1));
  const matchingDate = addDays(from, countDaysBetween(period.from, today));
  return { from, to: period.to > today && matchingDate < to ? matchingDate : to };
}

/** Returns the chart's bars: the seven days through the period's end, or a month's weeks cut at its edges. */
export function listChartRanges({ interval, from, to }: RevenuePeriod): DateRange[] {
  if (interval !== 'month') {
    return listDates(addDays(to, 1 - DAYS_PER_WEEK), to).map(date => ({ from: date, to: date }));
  }
  return listDates(from, to)
    .filter(date => date === from || date === getIntervalStart(date, 'week'))
    .map(startDate => {
      const weekEnd = addDays(getIntervalStart(startDate, 'week'), DAYS_PER_WEEK - 1);
      return { from: startDate, to: weekEnd < to ? weekEnd : to };
    });
}

/** Returns a whole percentage, or null when previousVnd gives no base. */
export function calculateChangePercent(currentVnd: number, previousVnd: number): number | null {
  return previousVnd > 0 ? Math.round(((currentVnd - previousVnd) * 100) / previousVnd) : null;
}
